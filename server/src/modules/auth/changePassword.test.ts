import { expect, it } from 'vitest';
import { runConcurrently } from '../../../test/concurrency.js';
import {
  createPasswordUser,
  CREDENTIALS,
  getSessionUser,
  signIn,
} from '../../../test/factories/accounts.js';
import { createPasskeyUser } from '../../../test/factories/passkeys.js';
import { db } from '../../../test/testServer.js';
import { sessions } from '../../db/schema/users.js';

function changePassword(user, fields = { currentPassword: CREDENTIALS.password }) {
  return user.client.put('/me/password').send({ newPassword: 'new-password', ...fields });
}

it('makes the new password valid', async () => {
  await changePassword(await createPasswordUser());

  expect((await signIn({ password: 'new-password' })).status).toBe(200);
});

it('keeps the current token', async () => {
  const user = await createPasswordUser();

  await changePassword(user).expect(200);

  expect((await user.client.get('/me')).status).toBe(200);
});

it("revokes the user's other tokens", async () => {
  const user = await createPasswordUser();
  const otherSession = await getSessionUser(signIn());

  await changePassword(user);

  expect((await otherSession.client.get('/me')).body.code).toBe('UNAUTHENTICATED');
});

it('leaves no session to concurrent sign-ins with the old password', async () => {
  const user = await createPasswordUser();

  await Promise.all([changePassword(user), runConcurrently(8, signIn)]);

  expect(await db.$count(sessions)).toBe(1);
});

it.each(['wrong-password', undefined])(
  'refuses currentPassword=%s without a 401',
  async (currentPassword) => {
    const response = await changePassword(await createPasswordUser(), { currentPassword });

    expect(response).toMatchObject({ status: 409, body: { code: 'WRONG_PASSWORD' } });
  },
);

it('sets the first password of an account that has only passkeys', async () => {
  await changePassword(await createPasskeyUser(), { currentPassword: undefined });

  expect((await signIn({ password: 'new-password' })).status).toBe(200);
});

it('limits a user to 10 wrong passwords', async () => {
  const user = await createPasswordUser();
  await runConcurrently(10, () => changePassword(user, { currentPassword: 'wrong' }));

  const response = await changePassword(user);

  expect(response.body.code).toBe('RATE_LIMITED');
});
