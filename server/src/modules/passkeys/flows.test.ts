import { expect, it } from 'vitest';
import { createAuthenticator } from '../../../test/authenticator.js';
import { countOutcomes, runConcurrently } from '../../../test/concurrency.js';
import {
  createPasskeyUser,
  exchangeCode,
  obtainCode,
  openPage,
  startSignInFlow,
  startSignUpFlow,
  submitCeremony,
} from '../../../test/factories/passkeys.js';
import { advanceClock, db, dependencies } from '../../../test/testServer.js';
import { passkeyFlows } from '../../db/schema/passkeys.js';
import { MINUTE_MS } from '../../utils/time.js';
import { deleteExpiredPasskeyFlows } from './flows.js';

async function obtainSignInCode() {
  const { authenticator } = await createPasskeyUser();
  return obtainCode(startSignInFlow(), authenticator);
}

it.each(['botija://passkey', 'http://localhost:8081/passkey'])(
  'redirects to %s with only a code and the state',
  async (redirectUri) => {
    const page = await openPage(startSignUpFlow({ redirectUri, state: 'a&b' }));

    const response = await submitCeremony(page, createAuthenticator());

    expect(response.body.redirectUrl.replace(/[\w-]{43}/, 'CODE')).toBe(
      `${redirectUri}?code=CODE&state=a%26b`,
    );
  },
);

it.each([
  'https://other.example/passkey',
  'botija://passkey.other.example',
  'botija://passkey?next=other',
  'http://localhost:8081/passkey/../other',
  '',
])('refuses the foreign redirect %j', async (redirectUri) => {
  const response = await startSignInFlow({ redirectUri });

  expect(response.body.fieldErrors).toHaveProperty('redirectUri');
});

it('refuses a replayed code', async () => {
  const code = await obtainSignInCode();
  await exchangeCode(code).expect(200);

  const response = await exchangeCode(code);

  expect(response.body.code).toBe('INVALID_PASSKEY_CODE');
});

it('accepts one of several concurrent exchanges', async () => {
  const code = await obtainSignInCode();

  const responses = await runConcurrently(5, () => exchangeCode(code));

  expect(countOutcomes(responses)).toEqual({ OK: 1, INVALID_PASSKEY_CODE: 4 });
});

it('refuses a wrong verifier', async () => {
  const code = await obtainSignInCode();

  const response = await exchangeCode(code, 'x'.repeat(43));

  expect(response.body.code).toBe('INVALID_PASSKEY_CODE');
});

it('refuses a code after 2 minutes', async () => {
  const code = await obtainSignInCode();
  advanceClock(2 * MINUTE_MS);

  const response = await exchangeCode(code);

  expect(response.body.code).toBe('INVALID_PASSKEY_CODE');
});

it('refuses a ceremony after 10 minutes', async () => {
  const page = await openPage(startSignUpFlow());
  advanceClock(10 * MINUTE_MS);

  const response = await submitCeremony(page, createAuthenticator());

  expect(response.body.code).toBe('NOT_FOUND');
});

it('refuses a second ceremony of one flow', async () => {
  const page = await openPage(startSignUpFlow());
  await submitCeremony(page, createAuthenticator()).expect(200);

  const response = await submitCeremony(page, createAuthenticator());

  expect(response.body.code).toBe('NOT_FOUND');
});

it('limits a client address to 100 sign-in flows', async () => {
  await runConcurrently(100, () => startSignInFlow().expect(200));

  const response = await startSignInFlow();

  expect(response.body.code).toBe('RATE_LIMITED');
});

it('deletes only expired flows', async () => {
  await startSignUpFlow({ state: 'expired' });
  advanceClock(10 * MINUTE_MS);
  await startSignUpFlow({ state: 'pending' });

  await deleteExpiredPasskeyFlows(dependencies);

  expect(await db.select().from(passkeyFlows)).toMatchObject([{ state: 'pending' }]);
});
