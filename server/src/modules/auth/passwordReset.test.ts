import { describe, expect, it, vi } from 'vitest';
import { countOutcomes, runConcurrently } from '../../../test/concurrency.js';
import {
  createUserWithResetCode,
  getSessionUser,
  signIn,
} from '../../../test/factories/accounts.js';
import {
  createPasskey,
  createPasskeyUser,
  listPasskeys,
} from '../../../test/factories/passkeys.js';
import { createBuyer } from '../../../test/factories/users.js';
import {
  advanceClock,
  anonymousClient,
  db,
  dependencies,
  mailer,
} from '../../../test/testServer.js';
import { passwordResetCodes } from '../../db/schema/passwordResets.js';
import { MINUTE_MS } from '../../utils/time.js';
import { suspendUser } from '../accounts/suspension.js';
import { requestPasswordReset } from './passwordReset.js';
import { deleteExpiredResetCodes } from './resetCodes.js';

function requestReset({ email }) {
  return anonymousClient.post('/auth/password-reset/request').send({ email });
}

function confirmReset({ email, code }) {
  return anonymousClient
    .post('/auth/password-reset/confirm')
    .send({ email, code, newPassword: 'new-password' });
}

function submitWrongCodes({ email, code }, attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return runConcurrently(attemptCount, () => confirmReset({ email, code: wrongCode }).expect(400));
}

describe('requesting a code', () => {
  it.each([
    ['en', 'Your Botijá password reset code'],
    ['pt-BR', 'Seu código para redefinir a senha do Botijá'],
  ])("writes in the recipient's locale %s", async (locale, subject) => {
    const user = await createBuyer({ locale });

    await requestReset(user);

    expect(mailer.sendMail.mock.calls).toMatchObject([[{ to: user.email, subject }]]);
  });

  it('answers an unknown email like a known one', async () => {
    expect((await requestReset({ email: 'unknown@example.com' })).status).toBe(204);
  });

  it('sends nothing to an unknown email', async () => {
    await requestReset({ email: 'unknown@example.com' });

    expect(mailer.sendMail).not.toHaveBeenCalled();
  });

  it('responds without waiting for the SMTP server', async () => {
    mailer.sendMail.mockReturnValue(new Promise(() => {}));

    expect((await requestReset(await createBuyer())).status).toBe(204);
  });

  it('logs an SMTP failure', async () => {
    const { email } = await createBuyer();
    const logger = { error: vi.fn() };
    mailer.sendMail.mockRejectedValue(new Error('SMTP failure'));

    await requestPasswordReset({ ...dependencies, logger }, email, '::1');

    await expect.poll(() => logger.error).toHaveBeenCalledOnce();
  });

  it('is refused without an SMTP server', async () => {
    const request = requestPasswordReset({ ...dependencies, mailer: null }, 'a@example.com', '::1');

    await expect(request).rejects.toMatchObject({ code: 'PASSWORD_RESET_DISABLED' });
  });

  it('limits an email to 5 requests', async () => {
    const user = await createBuyer();
    await runConcurrently(5, () => requestReset(user).expect(204));

    expect((await requestReset(user)).body.code).toBe('RATE_LIMITED');
  });
});

describe('confirming a code', () => {
  it('signs the user in', async () => {
    const user = await createUserWithResetCode();

    const { client } = await getSessionUser(confirmReset(user));

    expect((await client.get('/me')).body.id).toBe(user.id);
  });

  it('sets the new password', async () => {
    const user = await createUserWithResetCode();

    await confirmReset(user);

    expect((await signIn({ email: user.email, password: 'new-password' })).status).toBe(200);
  });

  it("revokes the user's other tokens", async () => {
    const user = await createUserWithResetCode();

    await confirmReset(user);

    expect((await user.client.get('/me')).body.code).toBe('UNAUTHENTICATED');
  });

  it("removes the user's passkeys", async () => {
    const user = await createUserWithResetCode();
    await createPasskey(user);

    const sessionUser = await getSessionUser(confirmReset(user));

    expect(await listPasskeys(sessionUser)).toEqual([]);
  });

  it("keeps another user's passkey", async () => {
    const otherUser = await createPasskeyUser();

    await confirmReset(await createUserWithResetCode()).expect(200);

    expect(await listPasskeys(otherUser)).toHaveLength(1);
  });

  it('accepts a code typed with spaces', async () => {
    const { email, code } = await createUserWithResetCode();

    const response = await confirmReset({ email, code: ` ${code.slice(0, 3)} ${code.slice(3)} ` });

    expect(response.status).toBe(200);
  });

  it('accepts a code once, also from concurrent requests', async () => {
    const user = await createUserWithResetCode();

    const responses = await Promise.all([confirmReset(user), confirmReset(user)]);

    expect(countOutcomes(responses)).toEqual({ OK: 1, INVALID_RESET_CODE: 1 });
  });

  it('refuses a code after 15 minutes', async () => {
    const user = await createUserWithResetCode();
    advanceClock(15 * MINUTE_MS);

    expect((await confirmReset(user)).body.code).toBe('INVALID_RESET_CODE');
  });

  it("refuses another user's code", async () => {
    const { code } = await createUserWithResetCode();
    const { email } = await createBuyer();

    expect((await confirmReset({ email, code })).body.code).toBe('INVALID_RESET_CODE');
  });

  it('refuses a code that a newer request replaced', async () => {
    const user = await createUserWithResetCode();
    await requestReset(user);

    expect((await confirmReset(user)).body.code).toBe('INVALID_RESET_CODE');
  });

  it('refuses a code after a password change', async () => {
    const user = await createUserWithResetCode();
    await user.client.put('/me/password').send({ newPassword: 'changed-password' });

    expect((await confirmReset(user)).body.code).toBe('INVALID_RESET_CODE');
  });

  it('accepts the code after 4 wrong ones', async () => {
    const user = await createUserWithResetCode();
    await submitWrongCodes(user, 4);

    expect((await confirmReset(user)).status).toBe(200);
  });

  it('refuses the code after 5 wrong ones', async () => {
    const user = await createUserWithResetCode();
    await submitWrongCodes(user, 5);

    expect((await confirmReset(user)).body.code).toBe('INVALID_RESET_CODE');
  });

  it('limits an email and client address to 10 wrong codes', async () => {
    const user = await createUserWithResetCode();
    await submitWrongCodes(user, 10);

    expect((await confirmReset(user)).body.code).toBe('RATE_LIMITED');
  });

  it('refuses a suspended user', async () => {
    const user = await createUserWithResetCode();
    await suspendUser(dependencies, user.email);

    expect((await confirmReset(user)).body.code).toBe('ACCOUNT_SUSPENDED');
  });
});

it('deletes only expired codes', async () => {
  await createUserWithResetCode();
  advanceClock(15 * MINUTE_MS);
  const user = await createUserWithResetCode();

  await deleteExpiredResetCodes(dependencies);

  expect(await db.select().from(passwordResetCodes)).toMatchObject([{ userId: user.id }]);
});
