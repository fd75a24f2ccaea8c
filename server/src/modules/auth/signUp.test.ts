import { expect, it } from 'vitest';
import { countOutcomes, runConcurrently } from '../../../test/concurrency.js';
import {
  createPasswordUser,
  CREDENTIALS,
  PROFILE,
  signUp,
} from '../../../test/factories/accounts.js';
import { startSignUpFlow } from '../../../test/factories/passkeys.js';
import { db } from '../../../test/testServer.js';
import { users } from '../../db/schema/users.js';

it('signs the new user in', async () => {
  const user = await createPasswordUser();

  const response = await user.client.get('/me');

  expect(response.body).toMatchObject({ ...PROFILE, email: CREDENTIALS.email, hasPassword: true });
});

it('gives a seller a draft profile', async () => {
  const seller = await createPasswordUser({ role: 'seller' });

  const response = await seller.client.get('/sellers/me');

  expect(response.body.verification).toBe('draft');
});

it('stores the password as an argon2id hash', async () => {
  await signUp();

  const [user] = await db.select().from(users);
  expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

it('keeps the password hash out of the response', async () => {
  const response = await signUp().expect(200);

  expect(response.text).not.toContain('argon2');
});

it.each([
  ['+55 51 99876-5432', '51998765432'],
  ['(51) 3333-4444', '5133334444'],
  ['051 9 9876 5432', '51998765432'],
  ['(55) 99876-5432', '55998765432'],
  ['+55 (55) 3222-1100', '5532221100'],
])('reads the phone %s as %s', async (phone, expectedPhone) => {
  const user = await createPasswordUser({ phone });

  expect(user.phone).toBe(expectedPhone);
});

it('refuses a taken email in another case and with spaces', async () => {
  await signUp({ email: 'ana@example.com' });

  const response = await signUp({ email: ' Ana@Example.COM ' });

  expect(response.body.code).toBe('EMAIL_TAKEN');
});

it('creates one account from concurrent requests', async () => {
  const responses = await Promise.all([signUp(), signUp(), signUp()]);

  expect(countOutcomes(responses)).toEqual({ OK: 1, EMAIL_TAKEN: 2 });
});

it.each([
  ['role', 'reviewer'],
  ['email', 'ana@example'],
  ['phone', '99876-5432'],
  ['password', '1234567'],
  ['password', 'x'.repeat(129)],
  ['name', '   '],
  ['name', 'Ana\0'],
])('names the field of an invalid %s (%#)', async (field, value) => {
  const response = await signUp({ [field]: value });

  expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
});

it('limits a client address to 100 sign-ups, with a password or a passkey', async () => {
  await runConcurrently(100, () => startSignUpFlow().expect(200));

  const response = await signUp();

  expect(response.body.code).toBe('RATE_LIMITED');
});
