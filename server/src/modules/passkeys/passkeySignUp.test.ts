import { expect, it } from 'vitest';
import { createAuthenticator } from '../../../test/authenticator.js';
import { signUp } from '../../../test/factories/accounts.js';
import {
  createPasskeyUser,
  exchangeCode,
  obtainCode,
  openPage,
  startSignUpFlow,
  submitCeremony,
} from '../../../test/factories/passkeys.js';
import { db } from '../../../test/testServer.js';
import { users } from '../../db/schema/users.js';

it('creates an account without a password', async () => {
  const code = await obtainCode(startSignUpFlow({ role: 'seller', locale: 'en' }));

  const response = await exchangeCode(code);

  expect(response.body.user).toMatchObject({ role: 'seller', locale: 'en', hasPassword: false });
});

it('creates no account before the exchange', async () => {
  await obtainCode(startSignUpFlow());

  expect(await db.$count(users)).toBe(0);
});

it('refuses a taken email before the ceremony', async () => {
  await signUp();

  const response = await startSignUpFlow();

  expect(response.body.code).toBe('EMAIL_TAKEN');
});

it('refuses an email that was taken during the ceremony', async () => {
  const code = await obtainCode(startSignUpFlow());
  await signUp();

  const response = await exchangeCode(code);

  expect(response.body.code).toBe('EMAIL_TAKEN');
});

it("refuses another account's credential id", async () => {
  const { authenticator } = await createPasskeyUser();
  const code = await obtainCode(startSignUpFlow({ email: 'bia@example.com' }), authenticator);

  const response = await exchangeCode(code);

  expect(response.body.code).toBe('INVALID_PASSKEY');
});

it.each([
  ['from another origin', { origin: 'https://other.example' }, /origin/],
  ['without user verification', { isUserVerified: false }, /verification/],
  ['with a certificate attestation', { attestationFormat: 'android-key' }, /fmt=android-key/],
])('refuses a registration %s', async (_case, overrides, expectedMessage) => {
  const page = await openPage(startSignUpFlow());

  const response = await submitCeremony(page, { ...createAuthenticator(), ...overrides });

  expect(response.body).toMatchObject({
    code: 'INVALID_PASSKEY',
    message: expect.stringMatching(expectedMessage),
  });
});
