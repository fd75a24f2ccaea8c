import type { Page } from '@playwright/test';
import { getButton, getField, openTab } from './controls';
import { getText } from './texts';

export async function signIn(page: Page, { email, password }) {
  await getField(page, 'auth.email').fill(email);
  await getField(page, 'auth.password').fill(password);
  await getButton(page, 'auth.signIn.action').click();
}

/** Completes the first step of signing up. */
export async function startSignUp(page: Page, { role = 'buyer', name = 'Bia Ramos' } = {}) {
  await page.getByRole('tab', { name: getText('auth.signUp.action') }).click();
  await page.getByRole('radio', { name: getText(`auth.signUp.roles.${role}.title`) }).click();
  await getField(page, 'auth.name').fill(name);
  await getField(page, 'auth.phone').fill('+55 51 99876-5432');
  await getButton(page, 'common.continue').click();
}

/** Presses the row of the Account tab whose title is the text at `titleKey`. */
export async function openAccountRow(page: Page, titleKey: string) {
  await openTab(page, 'Account');
  await page.getByRole('button', { name: new RegExp(`^${getText(titleKey)}`) }).click();
}

export async function signOut(page: Page) {
  await openAccountRow(page, 'account.signOut.action');
  await getButton(page.getByRole('dialog'), 'account.signOut.action').click();
}

export async function requestDeletion(page: Page) {
  await openAccountRow(page, 'account.deletion.title');
  await getButton(page, 'account.deletion.action').click();
  await getButton(page, 'account.deletion.title').click();
}

/**
 * Presses the button at `buttonKey` and completes the popup with a virtual authenticator. Each popup
 * has its own, so signing in takes the `credential` that a registration returned.
 */
export async function completePasskeyPopup(page: Page, buttonKey: string, credential?) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, buttonKey).click(),
  ]);
  await popup.waitForLoadState();
  const devTools = await page.context().newCDPSession(popup);
  await devTools.send('WebAuthn.enable');
  const { authenticatorId } = await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  if (credential) await devTools.send('WebAuthn.addCredential', { authenticatorId, credential });

  let registeredCredential;
  devTools.on('WebAuthn.credentialAdded', (event) => (registeredCredential = event.credential));
  await Promise.all([popup.waitForEvent('close'), popup.getByRole('button').click()]);
  return registeredCredential;
}
