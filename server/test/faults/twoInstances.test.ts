import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { waitUntilBlocked } from '../backends.js';
import { runConcurrently } from '../concurrency.js';
import { deliverOrderAt } from '../factories/bills.js';
import { createAcceptedOrder, createPendingOrder } from '../factories/orders.js';
import { buildPing, createOnlineSeller, updateSellerProfile } from '../factories/sellers.js';
import { createBuyer } from '../factories/users.js';
import { listNotificationKinds } from '../notifications.js';
import { connectSocket, recordEvents, waitForEvent } from '../sockets.js';
import { createBilledSeller, runWithSellerLocked } from './support/sellerLock.js';
import {
  bindUser,
  makeOffersOverdue,
  spawnServer,
  startServerProcess,
  waitUntilReady,
} from './support/serverProcess.js';

describe('an event on the first instance', () => {
  let first;
  let second;

  beforeAll(() => {
    [first, second] = [spawnServer(), spawnServer()];
    return Promise.all([first, second].map(waitUntilReady));
  });
  afterAll(() => Promise.all([first.stop(), second.stop()]));

  it('delivers an offer to a seller on the second', async () => {
    const seller = await createOnlineSeller();
    const offer = waitForEvent(await connectSocket(seller, second.url), 'offer:new');

    const order = await createPendingOrder({ seller, buyer: bindUser(await createBuyer(), first) });

    expect(await offer).toMatchObject({ id: order.id });
  });

  it('delivers an order update to a buyer on the second', async () => {
    const buyer = await createBuyer();
    const events = recordEvents(await connectSocket(buyer, second.url));

    await createAcceptedOrder({ buyer, seller: bindUser(await createOnlineSeller(), first) });

    await expect
      .poll(() => events)
      .toContainEqual({
        event: 'order:update',
        payload: expect.objectContaining({ status: 'accepted' }),
      });
  });

  it('delivers a ping to a buyer on the second', async () => {
    const [buyer, seller] = [await createBuyer(), await createOnlineSeller()];
    const order = await createAcceptedOrder({ buyer, seller });
    const ping = waitForEvent(await connectSocket(buyer, second.url), 'ping');
    const sellerSocket = await connectSocket(seller, first.url);

    sellerSocket.emit('ping', buildPing({ distanceKm: 0.4 }));

    expect(await ping).toMatchObject({ orderId: order.id, distanceKm: 0.4 });
  });

  it('disconnects the socket of a signed-out user on the second', async () => {
    const buyer = await createBuyer();
    const disconnectReason = waitForEvent(await connectSocket(buyer, second.url), 'disconnect');

    await bindUser(buyer, first).client.post('/auth/sign-out');

    expect(await disconnectReason).toBe('io server disconnect');
  });
});

describe('a job that both instances run at once', () => {
  /** Holds the seller's lock until both jobs wait for it. SIGTERM then waits for the jobs. */
  async function raceJobs(seller) {
    const servers = await runWithSellerLocked(seller, () =>
      runConcurrently(2, async () => {
        const server = await startServerProcess();
        await waitUntilBlocked(server);
        return server;
      }),
    );
    await Promise.all(servers.map((server) => server.stop('SIGTERM')));
  }

  it('expires an offer once', async () => {
    const [buyer, seller] = [await createBuyer(), await createBilledSeller()];
    await createPendingOrder({ buyer, seller });
    await makeOffersOverdue();

    await raceJobs(seller);

    expect(await listNotificationKinds(buyer)).toEqual(['order_expired']);
  });

  it('performs each billing step once', async () => {
    const seller = await createOnlineSeller();
    await deliverOrderAt('2025-03-05T12:00-03:00', seller);
    // Otherwise markSilentSellersOffline would add a notification if a minute began meanwhile.
    await updateSellerProfile(seller, { online: false });

    await raceJobs(seller);

    expect(await listNotificationKinds(seller)).toEqual([
      'bill_overdue',
      'bill_closed',
      'new_offer',
    ]);
  });
});
