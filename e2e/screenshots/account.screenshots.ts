import { createBuyer, createOnlineSeller, createReviewer } from '../support/accounts';
import { completePasskeyPopup, openAccountRow, signIn, startSignUp } from '../support/auth';
import { captureScreen } from '../support/captureScreen';
import { getButton, getField, getHeading, openTab } from '../support/controls';
import { confirmDeliveryWithPhoto, SELLER_DEVICE } from '../support/delivery';
import { delayRequests, failRequests } from '../support/network';
import { createOnTheWayOrder, placeOrder, runOrderAction } from '../support/orders';
import { expect, test } from '../support/test';
import { getText } from '../support/texts';

async function captureAccountRow(page, titleKey, name) {
  await openAccountRow(page, titleKey);
  await expect(getHeading(page, titleKey)).toBeVisible();
  await captureScreen(page, name);
  await getButton(page, 'common.back').click();
}

test('account: buyer', async ({ openApp }) => {
  const page = await openApp(await createBuyer());

  await openTab(page, 'Account');
  await captureScreen(page, 'account-buyer');
  await captureAccountRow(page, 'account.profile.title', 'account-profile');
  await captureAccountRow(page, 'gasSafety.title', 'account-gas-safety');
  await captureAccountRow(page, 'privacy.title', 'account-privacy');
  await captureAccountRow(page, 'account.about.title', 'account-about');

  await openAccountRow(page, 'account.signOut.action');
  await captureScreen(page, 'account-sign-out');

  await getButton(page, 'common.cancel').click();
  await page.context().setOffline(true);
  await page.mouse.wheel(0, 1000);
  await captureScreen(page, 'account-offline');

  await openAccountRow(page, 'account.language.title');
  await expect(getHeading(page, 'account.language.title')).toBeInViewport();
  await captureScreen(page, 'account-language');
});

test('account: seller', async ({ openApp }) => {
  const seller = await createOnlineSeller();
  await createOnTheWayOrder(await createBuyer(), seller);
  const page = await openApp(seller, { device: SELLER_DEVICE });

  await getButton(page, 'common.back').click();
  await openTab(page, 'Account');
  await captureScreen(page, 'account-seller');
  await captureAccountRow(page, 'account.profile.title', 'account-seller-profile');
  await captureAccountRow(page, 'privacy.title', 'account-seller-privacy');
  await captureAccountRow(page, 'account.deletion.title', 'account-seller-deletion');

  await openAccountRow(page, 'account.signOut.action');
  await expect(page.getByText(getText('account.signOut.activeDelivery'))).toBeVisible();
  await captureScreen(page, 'account-seller-sign-out');
});

test('account: sign-out with an unsent proof', async ({ openApp }) => {
  const seller = await createOnlineSeller();
  await createOnTheWayOrder(await createBuyer(), seller);
  const page = await openApp(seller, { device: SELLER_DEVICE });
  await failRequests(page, /deliver$/);
  await confirmDeliveryWithPhoto(page);
  await getButton(page, 'delivery.upload.sendNow').waitFor();

  await getButton(page, 'common.back').click();
  await openAccountRow(page, 'account.signOut.action');
  await expect(page.getByText(getText('account.signOut.unsentProof'))).toBeVisible();
  await captureScreen(page, 'account-sign-out-unsent-proof');
});

test('account: password and passkeys', async ({ openApp }) => {
  const page = await openApp(await createReviewer());
  await openTab(page, 'Account');
  await captureScreen(page, 'account-reviewer');

  const restoreRequests = await failRequests(page, /passkeys/);
  const releaseRequests = await delayRequests(page, /passkeys/);
  await openAccountRow(page, 'account.signInMethods.title');
  await captureScreen(page, 'account-passkeys-loading');

  releaseRequests();
  await expect(getHeading(page, 'common.loadFailed')).toBeVisible();
  await captureScreen(page, 'account-passkeys-error');

  await restoreRequests();
  await getButton(page, 'common.tryAgain').click();
  await expect(getHeading(page, 'account.passkeys.empty')).toBeVisible();
  await captureScreen(page, 'account-passkeys-empty');

  await completePasskeyPopup(page, 'account.passkeys.add');
  await expect(page.getByText(getText('account.passkeys.neverUsed'))).toBeVisible();
  await captureScreen(page, 'account-passkeys');

  await page
    .getByRole('button', { name: getText('account.passkeys.remove.label', { date: '' }) })
    .click();
  await captureScreen(page, 'account-passkeys-remove');

  await getButton(page, 'common.cancel').click();
  await page.getByRole('button', { name: getText('account.password.change.title') }).click();
  await captureScreen(page, 'account-password');

  await getField(page, 'account.password.current').fill('wrong password');
  await getField(page, 'auth.newPassword').fill('a new password');
  await getButton(page, 'account.password.save').click();
  await expect(page.getByText(getText('errors.WRONG_PASSWORD'))).toBeVisible();
  await captureScreen(page, 'account-password-wrong');
});

test('account: a passkey as the only way to sign in', async ({ openApp }) => {
  const page = await openApp();
  await startSignUp(page);
  await getField(page, 'auth.email').fill('bia@example.com');
  await completePasskeyPopup(page, 'auth.signUp.withPasskey');

  await openAccountRow(page, 'account.signInMethods.title');
  await expect(page.getByText(getText('account.passkeys.onlyMethod'))).toBeVisible();
  await captureScreen(page, 'account-passkeys-only-method');
});

test('account: deletion', async ({ openApp }) => {
  const buyer = await createBuyer();
  const order = await placeOrder(buyer, await createOnlineSeller());
  const page = await openApp(buyer);

  await openAccountRow(page, 'account.deletion.title');
  await getButton(page, 'account.deletion.action').click();
  await captureScreen(page, 'account-deletion-dialog');

  await getButton(page, 'account.deletion.title').click();
  await expect(page.getByText(getText('errors.OPEN_ORDER_EXISTS'))).toBeVisible();
  await captureScreen(page, 'account-deletion-open-order');

  await runOrderAction(buyer, order, 'cancel', {});
  await getButton(page, 'account.deletion.action').click();
  await getButton(page, 'account.deletion.title').click();
  await signIn(page, buyer);
  await expect(getHeading(page, 'account.deletion.pending.title')).toBeVisible();
  await expect(page.getByText(getText('account.deletion.requested'))).toBeHidden();
  await captureScreen(page, 'account-deletion-pending');
});
