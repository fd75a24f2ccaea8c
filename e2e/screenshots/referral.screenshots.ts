import { createApprovedSeller, createBuyer } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getButton, getField } from '../support/controls';
import { delayRequests, failRequests } from '../support/network';
import { expect, test } from '../support/test';
import { getText } from '../support/texts';

test('referral code: typing, lookup and each failure', async ({ openApp }) => {
  const offlineSeller = await createApprovedSeller();
  const page = await openApp(await createBuyer());
  const codeField = getField(page, 'referral.codeLabel');

  await getButton(page, 'home.codeField').click();
  await codeField.fill('w7m');
  await captureScreen(page, 'referral-typing');

  const releaseRequests = await delayRequests(page, /by-code/);
  await codeField.fill('w7mw2z');
  await captureScreen(page, 'referral-loading');
  releaseRequests();
  await expect(page.getByText(getText('referral.notFound.title'))).toBeVisible();
  await captureScreen(page, 'referral-not-found');

  await codeField.fill(offlineSeller.referralCode);
  await expect(getButton(page, 'referral.sellerOffline.action')).toBeVisible();
  await captureScreen(page, 'referral-seller-offline');

  await failRequests(page, /by-code/);
  await codeField.fill('ABC234');
  await expect(getButton(page, 'common.tryAgain')).toBeVisible();
  await captureScreen(page, 'referral-error');

  await page.context().setOffline(true);
  await codeField.fill('DEF567');
  await expect(page.getByText(getText('referral.waitingForConnection'))).toBeVisible();
  await captureScreen(page, 'referral-offline');
});
