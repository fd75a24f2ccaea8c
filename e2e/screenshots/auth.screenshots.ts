import { createBuyer } from '../support/accounts';
import { signIn, startSignUp } from '../support/auth';
import { captureScreen } from '../support/captureScreen';
import { getButton, getField, getHeading } from '../support/controls';
import { delayRequests } from '../support/network';
import { runServerCommand } from '../support/server';
import { expect, test } from '../support/test';
import { getText, pickSample } from '../support/texts';

test('auth: sign-in and its refusals', async ({ openApp }) => {
  const buyer = await createBuyer();
  await runServerCommand('suspendUser', buyer.email);
  const page = await openApp();

  await expect(getButton(page, 'common.support.action')).toBeVisible();
  await captureScreen(page, 'auth-sign-in');

  await signIn(page, { ...buyer, password: 'wrong password' });
  await expect(page.getByText(getText('errors.INVALID_CREDENTIALS'))).toBeVisible();
  await captureScreen(page, 'auth-sign-in-wrong-password');

  await signIn(page, buyer);
  await expect(page.getByText(getText('errors.ACCOUNT_SUSPENDED'))).toBeVisible();
  await captureScreen(page, 'auth-sign-in-suspended');

  await page.context().setOffline(true);
  await signIn(page, buyer);
  await expect(page.getByText(getText('errors.NETWORK_ERROR'))).toBeVisible();
  await captureScreen(page, 'auth-sign-in-offline');
});

test('auth: sign-in in progress', async ({ openApp }) => {
  const buyer = await createBuyer();
  const page = await openApp();

  await delayRequests(page, /sign-in/);
  await signIn(page, buyer);
  await captureScreen(page, 'auth-sign-in-loading');
});

test('auth: sign-up', async ({ openApp }) => {
  const buyer = await createBuyer();
  const page = await openApp();

  await page.getByRole('tab', { name: getText('auth.signUp.action') }).click();
  await captureScreen(page, 'auth-sign-up-profile');

  await getButton(page, 'common.continue').click();
  await expect(page.getByText(getText('common.validation.phone'))).toBeVisible();
  await captureScreen(page, 'auth-sign-up-invalid');

  await startSignUp(page, {
    role: pickSample('buyer', 'seller'),
    name: pickSample('Bia Ramos', 'Maximiliano Vasconcellos'),
  });
  await expect(getButton(page, 'auth.signUp.withPasskey')).toBeVisible();
  await captureScreen(page, 'auth-sign-up-credentials');

  await getField(page, 'auth.email').fill(buyer.email);
  await getButton(page, 'auth.signUp.withPasskey').click();
  await expect(page.getByText(getText('errors.EMAIL_TAKEN'))).toBeVisible();
  await captureScreen(page, 'auth-sign-up-email-taken');
});

test('auth: password reset', async ({ openApp }) => {
  const page = await openApp();

  await getButton(page, 'auth.signIn.forgotPassword').click();
  await expect(getHeading(page, 'auth.reset.request.title')).toBeVisible();
  await captureScreen(page, 'auth-reset-request');

  await getField(page, 'auth.email').fill(
    pickSample('ana@example.com', 'maria.aparecida.albuquerque@example.com'),
  );
  await getButton(page, 'auth.reset.request.action').click();
  await expect(getHeading(page, 'auth.reset.confirm.title')).toBeVisible();
  await captureScreen(page, 'auth-reset-code');

  await getField(page, 'auth.reset.confirm.code').fill('123456');
  await getField(page, 'auth.newPassword').fill('a new password');
  await getButton(page, 'auth.reset.confirm.action').click();
  await expect(page.getByText(getText('errors.INVALID_RESET_CODE'))).toBeVisible();
  await captureScreen(page, 'auth-reset-wrong-code');
});

test('auth: password reset without a mail server', async ({ openApp }) => {
  const json = { supportContact: 'ajuda@botija.example', isPasswordResetEnabled: false };
  const page = await openApp(undefined, {
    beforeLoad: (page) => page.route('**/config', (route) => route.fulfill({ json })),
  });

  await getButton(page, 'auth.signIn.forgotPassword').click();
  await expect(getHeading(page, 'auth.reset.unavailable.title')).toBeVisible();
  await captureScreen(page, 'auth-reset-unavailable');
});
