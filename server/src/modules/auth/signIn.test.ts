import { beforeEach, describe, expect, it } from 'vitest';
import { runConcurrently } from '../../../test/concurrency.js';
import { CREDENTIALS, getSessionUser, signIn, signUp } from '../../../test/factories/accounts.js';
import { createPasskeyUser } from '../../../test/factories/passkeys.js';
import { dependencies } from '../../../test/testServer.js';
import { signIn as signInFromAddress } from './signIn.js';

const INVALID_CREDENTIALS = { status: 401, body: { code: 'INVALID_CREDENTIALS' } };

beforeEach(async () => {
  await signUp({ email: 'ana@example.com' });
});

it('returns a token that authenticates the user', async () => {
  const { client } = await getSessionUser(signIn());

  expect((await client.get('/me')).body.email).toBe('ana@example.com');
});

it("ignores the email's case and surrounding spaces", async () => {
  const response = await signIn({ email: ' Ana@Example.COM ' });

  expect(response.status).toBe(200);
});

it('accepts either Unicode form of an accented password', async () => {
  await signUp({ email: 'bia@example.com', password: 'botijão-cheio'.normalize('NFC') });

  const response = await signIn({
    email: 'bia@example.com',
    password: 'botijão-cheio'.normalize('NFD'),
  });

  expect(response.status).toBe(200);
});

it('refuses a wrong password', async () => {
  expect(await signIn({ password: 'wrong-password' })).toMatchObject(INVALID_CREDENTIALS);
});

it('refuses an unknown email like a wrong password', async () => {
  expect(await signIn({ email: 'unknown@example.com' })).toMatchObject(INVALID_CREDENTIALS);
});

it('refuses an empty password for an account that has only passkeys', async () => {
  const { email } = await createPasskeyUser({ email: 'bia@example.com' });

  expect(await signIn({ email, password: '' })).toMatchObject(INVALID_CREDENTIALS);
});

it('does not count successful sign-ins against the rate limit', async () => {
  await runConcurrently(10, () => signIn());

  expect((await signIn()).status).toBe(200);
});

describe('after 10 failures', () => {
  beforeEach(async () => {
    await runConcurrently(10, () => signIn({ password: 'wrong' }).expect(401));
  });

  it('refuses the correct password', async () => {
    expect((await signIn()).body.code).toBe('RATE_LIMITED');
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    const response = await signIn().set('X-Forwarded-For', '203.0.113.7');

    expect(response.body.code).toBe('RATE_LIMITED');
  });

  it('accepts the same email from another client address', async () => {
    const session = await signInFromAddress(dependencies, CREDENTIALS, '203.0.113.7');

    expect(session.user.email).toBe('ana@example.com');
  });

  it('accepts another email from the same client address', async () => {
    await signUp({ email: 'bia@example.com' });

    expect((await signIn({ email: 'bia@example.com' })).status).toBe(200);
  });
});
