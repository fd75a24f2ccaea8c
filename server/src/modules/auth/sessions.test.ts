import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createPasswordUser, getSessionUser, signIn } from '../../../test/factories/accounts.js';
import { buildPing, createOnlineSeller } from '../../../test/factories/sellers.js';
import { createBuyer } from '../../../test/factories/users.js';
import { connectSocket, waitForEvent } from '../../../test/sockets.js';
import { advanceClock, db, dependencies } from '../../../test/testServer.js';
import { sessions } from '../../db/schema/users.js';
import { hashSha256 } from '../../utils/hash.js';
import { DAY_MS } from '../../utils/time.js';
import { getSellerProfile } from '../sellers/profile.js';
import { deleteExpiredSessions, disconnectRevokedSessions } from './sessions.js';

it('stores the hash of a token', async () => {
  const { token } = await createPasswordUser();

  expect(await db.select().from(sessions)).toMatchObject([{ tokenHash: hashSha256(token) }]);
});

describe.each([
  { rememberMe: true, lifetimeDays: 30 },
  { rememberMe: false, lifetimeDays: 1 },
])('with rememberMe=$rememberMe and lifetimeDays=$lifetimeDays', ({ rememberMe, lifetimeDays }) => {
  it('accepts the token until it expires', async () => {
    const user = await createPasswordUser({ rememberMe });

    advanceClock(lifetimeDays * DAY_MS - 1);

    expect((await user.client.get('/me')).status).toBe(200);
  });

  it('refuses the expired token', async () => {
    const user = await createPasswordUser({ rememberMe });

    advanceClock(lifetimeDays * DAY_MS);

    expect((await user.client.get('/me')).body.code).toBe('UNAUTHENTICATED');
  });
});

it("disconnects an expired session's socket", async () => {
  const socket = await connectSocket(await createPasswordUser());
  const disconnectReason = waitForEvent(socket, 'disconnect');
  advanceClock(30 * DAY_MS);

  await deleteExpiredSessions(dependencies);

  expect(await disconnectReason).toBe('io server disconnect');
});

it('revokes only the session that expires first at the 21st sign-in', async () => {
  const firstSession = await createPasswordUser();
  advanceClock(DAY_MS);

  for (let index = 0; index < 20; index++) await signIn().expect(200);

  const tokenHashes = (await db.select().from(sessions)).map((session) => session.tokenHash);
  expect(tokenHashes).toHaveLength(20);
  expect(tokenHashes).not.toContain(hashSha256(firstSession.token));
});

describe('a revocation that the instance missed', () => {
  it("disconnects the session's socket at the next check", async () => {
    const disconnectReason = waitForEvent(await connectSocket(await createBuyer()), 'disconnect');
    await db.delete(sessions);

    await disconnectRevokedSessions(dependencies);

    expect(await disconnectReason).toBe('io server disconnect');
  });

  it('leaves the sockets of other sessions connected', async () => {
    const revokedUser = await createBuyer();
    const disconnection = waitForEvent(await connectSocket(revokedUser), 'disconnect');
    const otherSocket = await connectSocket(await createOnlineSeller());
    await db.delete(sessions).where(eq(sessions.userId, revokedUser.id));

    await Promise.all([disconnectRevokedSessions(dependencies), disconnection]);

    expect(await otherSocket.emitWithAck('ping', buildPing())).toMatchObject({ online: true });
  });
});

describe('signing out', () => {
  it('revokes the token', async () => {
    const user = await createBuyer();

    await user.client.post('/auth/sign-out');

    expect((await user.client.get('/me')).body.code).toBe('UNAUTHENTICATED');
  });

  it("keeps the user's other tokens", async () => {
    const user = await createPasswordUser();
    const otherSession = await getSessionUser(signIn());

    await user.client.post('/auth/sign-out').expect(204);

    expect((await otherSession.client.get('/me')).status).toBe(200);
  });

  it("disconnects the token's socket", async () => {
    const user = await createBuyer();
    const disconnectReason = waitForEvent(await connectSocket(user), 'disconnect');

    await user.client.post('/auth/sign-out');

    expect(await disconnectReason).toBe('io server disconnect');
  });

  it("refuses the token's next handshake", async () => {
    const user = await createBuyer();

    await user.client.post('/auth/sign-out');

    await expect(connectSocket(user)).rejects.toThrow('UNAUTHENTICATED');
  });

  it('takes a seller offline', async () => {
    const seller = await createOnlineSeller();

    await seller.client.post('/auth/sign-out');

    expect((await getSellerProfile(dependencies, seller.id)).online).toBe(false);
  });
});
