import { expect, it } from 'vitest';
import { createAssertion, createAuthenticator } from '../../../test/authenticator.js';
import { getSessionUser } from '../../../test/factories/accounts.js';
import {
  createPasskeyUser,
  exchangeCode,
  obtainCode,
  openPage,
  startSignInFlow,
  submitCeremony,
} from '../../../test/factories/passkeys.js';
import { anonymousClient, dependencies, setClock } from '../../../test/testServer.js';
import { suspendUser } from '../accounts/suspension.js';

it("returns a token of the passkey's owner", async () => {
  const user = await createPasskeyUser();
  const code = await obtainCode(startSignInFlow(), user.authenticator);

  const { client } = await getSessionUser(exchangeCode(code));

  expect((await client.get('/me')).body.id).toBe(user.id);
});

it.each([
  { rememberMe: true, expiresAt: '2027-03-31T00:00:00.000Z' },
  { rememberMe: false, expiresAt: '2027-03-02T00:00:00.000Z' },
])('applies rememberMe=$rememberMe to the session', async ({ rememberMe, expiresAt }) => {
  setClock('2027-03-01T00:00:00Z');
  const { authenticator } = await createPasskeyUser();
  const code = await obtainCode(startSignInFlow({ rememberMe }), authenticator);

  const response = await exchangeCode(code);

  expect(response.body.expiresAt).toBe(expiresAt);
});

it('refuses an unknown passkey', async () => {
  const page = await openPage(startSignInFlow());

  const response = await submitCeremony(page, createAuthenticator());

  expect(response.body.code).toBe('INVALID_CREDENTIALS');
});

it.each([
  ['from another origin', { origin: 'https://other.example' }],
  ['without user verification', { isUserVerified: false }],
  ['signed with another key', { privateKey: createAuthenticator().privateKey }],
  ['with another user handle', { userHandle: 'b3RoZXI' }],
])('refuses an assertion %s', async (_case, overrides) => {
  const { authenticator } = await createPasskeyUser();
  const page = await openPage(startSignInFlow());

  const response = await submitCeremony(page, { ...authenticator, ...overrides });

  expect(response.body.code).toBe('INVALID_PASSKEY');
});

it("refuses an assertion of another flow's challenge", async () => {
  const { authenticator } = await createPasskeyUser();
  const assertion = createAssertion(authenticator, (await openPage(startSignInFlow())).options);
  const { path } = await openPage(startSignInFlow());

  const response = await anonymousClient.post(`${path}/authentication`).send(assertion);

  expect(response.body.code).toBe('INVALID_PASSKEY');
});

it('refuses a signature count that did not increase', async () => {
  const authenticator = { ...(await createPasskeyUser()).authenticator, signatureCount: 5 };
  await exchangeCode(await obtainCode(startSignInFlow(), authenticator));

  const response = await submitCeremony(await openPage(startSignInFlow()), authenticator);

  expect(response.body.code).toBe('INVALID_PASSKEY');
});

it('refuses a registration in a sign-in flow', async () => {
  const { path, options } = await openPage(startSignInFlow());
  const registrationOptions = { ...options, rp: { id: options.rpId }, user: { id: '' } };

  const response = await submitCeremony(
    { path, ceremonyType: 'registration', options: registrationOptions },
    createAuthenticator(),
  );

  expect(response.body.code).toBe('NOT_FOUND');
});

it('refuses a suspended user', async () => {
  const user = await createPasskeyUser();
  await suspendUser(dependencies, user.email);

  const response = await exchangeCode(await obtainCode(startSignInFlow(), user.authenticator));

  expect(response.body.code).toBe('ACCOUNT_SUSPENDED');
});
