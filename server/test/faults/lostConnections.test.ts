import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { waitUntilBlocked, waitUntilListening } from '../backends.js';
import { createPendingOrder, getOrder, placeOrder } from '../factories/orders.js';
import { buildPing, createOnlineSeller } from '../factories/sellers.js';
import { createBuyer } from '../factories/users.js';
import { connectSocket, waitForEvent } from '../sockets.js';
import {
  calculateExpectedStocks,
  listStocks,
  listStoredOrderIds,
  retryPlacements,
  runOrderStream,
} from './support/orderStream.js';
import { startOutage, terminateBackends } from './support/outage.js';
import { createBilledSeller, runWithSellerLocked } from './support/sellerLock.js';
import {
  bindUser,
  makeOffersOverdue,
  startServerProcess,
  waitForOutput,
} from './support/serverProcess.js';

describe('an outage during a stream of orders', () => {
  async function interruptOrderStream(server) {
    let endOutage;
    const stream = await runOrderStream(server, async () => {
      endOutage = await startOutage(server);
    });
    await endOutage();
    return stream;
  }

  it('answers every interrupted client with 503', async () => {
    const { errors } = await interruptOrderStream(await startServerProcess());

    expect(new Set(errors.map((error) => error.status))).toEqual(new Set([503]));
  });

  it('leaves one order for each placement that is retried on the same process', async () => {
    const server = await startServerProcess();
    const stream = await interruptOrderStream(server);

    await retryPlacements(stream, server);

    expect(await listStoredOrderIds()).toHaveLength(stream.placements.length);
  });

  it('leaves stock that matches the stored orders', async () => {
    const stream = await interruptOrderStream(await startServerProcess());

    expect(await listStocks(stream)).toEqual(await calculateExpectedStocks(stream));
  });
});

describe('during an outage', () => {
  it('a ping is acknowledged with SERVICE_UNAVAILABLE', async () => {
    const server = await startServerProcess();
    const socket = await connectSocket(await createOnlineSeller(), server.url);
    await startOutage(server);

    const acknowledgement = await socket.emitWithAck('ping', buildPing());

    expect(acknowledgement.code).toBe('SERVICE_UNAVAILABLE');
  });

  it('a handshake is refused with SERVICE_UNAVAILABLE', async () => {
    const server = await startServerProcess();
    const buyer = await createBuyer();
    await startOutage(server);

    await expect(connectSocket(buyer, server.url)).rejects.toThrow('SERVICE_UNAVAILABLE');
  });
});

describe('after an outage', () => {
  it("a socket that stayed connected receives another instance's offer", async () => {
    const server = await startServerProcess();
    const seller = await createOnlineSeller();
    const offer = waitForEvent(await connectSocket(seller, server.url), 'offer:new');
    const endOutage = await startOutage(server);
    await endOutage();
    await waitUntilListening(server);

    const order = await createPendingOrder({ seller });

    expect(await offer).toMatchObject({ id: order.id });
  });

  it('a job that failed runs again', async () => {
    const server = await startServerProcess();
    const buyer = await createBuyer();
    const order = await createPendingOrder({ buyer });
    const endOutage = await startOutage(server);
    await waitForOutput(server, /"job":"expirePendingOrders","msg":"Job failed"/);
    await endOutage();

    await makeOffersOverdue();

    await expect.poll(() => getOrder(buyer, order)).toMatchObject({ status: 'expired' });
  });
});

it('answers 503 when the backend of a transaction in progress is terminated', async () => {
  const server = await startServerProcess();
  const [buyer, seller] = [bindUser(await createBuyer(), server), await createBilledSeller()];

  const [response] = await runWithSellerLocked(seller, () =>
    Promise.all([
      placeOrder({ buyer, seller }),
      waitUntilBlocked(server).then(() => terminateBackends(server)),
    ]),
  );

  expect(response).toMatchObject({ status: 503, body: { code: 'SERVICE_UNAVAILABLE' } });
});

it('leaks no pool slot when the LISTEN connection is terminated', async () => {
  // LISTEN takes one of the two slots, so a single leak would leave none for requests.
  const server = await startServerProcess({ variables: { DATABASE_POOL_SIZE: '2' } });

  await terminateBackends(server);
  await waitUntilListening(server);

  expect((await supertest(server.url).get('/health')).status).toBe(200);
});
