import { createBuyer } from './support/accounts';
import { completePasskeyPopup, openAccountRow, signIn, signOut, startSignUp } from './support/auth';
import { getButton, getField } from './support/controls';
import { runServerCommand } from './support/server';
import { expect, test } from './support/test';

function getHomeTab(page) {
  return page.getByRole('tab', { name: 'Home' });
}

test('shows sign-in after a restart when "Remember me" was off', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('switch', { name: 'Remember me' }).uncheck();
  await signIn(page, await createBuyer());
  await getHomeTab(page).waitFor();

  await page.reload();

  await expect(getButton(page, 'auth.signIn.action')).toBeVisible();
});

test('stays signed in after a restart when "Remember me" was left on', async ({ openApp }) => {
  const page = await openApp();
  await signIn(page, await createBuyer());
  await getHomeTab(page).waitFor();

  await page.reload();

  await expect(getHomeTab(page)).toBeVisible();
});

test('fits the whole sign-in form on a 360 x 640 phone', async ({ openApp }) => {
  const page = await openApp(undefined, {
    beforeLoad: (page) => page.setViewportSize({ width: 360, height: 640 }),
  });

  await expect(getButton(page, 'auth.signIn.withPasskey')).toBeInViewport({ ratio: 1 });
});

test('opens Home for a new buyer', async ({ openApp }) => {
  const page = await openApp();
  await startSignUp(page, { role: 'buyer', name: 'Bia Ramos' });
  await getField(page, 'auth.email').fill(' Bia@Example.com ');
  await getField(page, 'auth.password').fill('a long password');

  await getButton(page, 'auth.signUp.action').click();

  await expect(page.getByText('Where should we deliver, Bia?')).toBeVisible();
});

test('opens onboarding for a seller who signs up with a passkey', async ({ openApp }) => {
  const page = await openApp();
  await startSignUp(page, { role: 'seller' });
  await getField(page, 'auth.email').fill('bia@example.com');

  await completePasskeyPopup(page, 'auth.signUp.withPasskey');

  await expect(page.getByRole('heading', { name: 'Your details' })).toBeVisible();
});

test('signs in with a passkey that was added in Account', async ({ openApp }) => {
  const page = await openApp(await createBuyer());
  await openAccountRow(page, 'account.signInMethods.title');
  const credential = await completePasskeyPopup(page, 'account.passkeys.add');
  await page.getByText('Not used yet').waitFor();
  await getButton(page, 'common.back').click();
  await signOut(page);

  await completePasskeyPopup(page, 'auth.signIn.withPasskey', credential);

  await expect(getHomeTab(page)).toBeVisible();
});

test('signs in with a password that was set with the mailed code', async ({ openApp }) => {
  const { email } = await createBuyer();
  const page = await openApp();
  await getField(page, 'auth.email').fill(email);
  await getButton(page, 'auth.signIn.forgotPassword').click();
  await getButton(page, 'auth.reset.request.action').click();
  await getField(page, 'auth.newPassword').fill('a new password');
  const [mail] = await runServerCommand('listSentMail');
  await getField(page, 'auth.reset.confirm.code').fill(mail.text.match(/\d{6}/)[0]);
  await getButton(page, 'auth.reset.confirm.action').click();
  await signOut(page);

  await signIn(page, { email, password: 'a new password' });

  await expect(getHomeTab(page)).toBeVisible();
});

test('returns to sign-in when the token is revoked', async ({ openApp }) => {
  const buyer = await createBuyer();
  const page = await openApp(buyer);
  await openAccountRow(page, 'privacy.title');

  await buyer.api.POST('/auth/sign-out');

  await expect(getButton(page, 'auth.signIn.action')).toBeVisible();
});
