import { Agent } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { waitUntilBlocked } from '../backends.js';
import { runConcurrently } from '../concurrency.js';
import { getPayloads } from '../events.js';
import { createPendingOrder, placeOrder } from '../factories/orders.js';
import { createBuyer } from '../factories/users.js';
import { connectSocket, recordEvents, waitForEvent } from '../sockets.js';
import { startOutage } from './support/outage.js';
import { createBilledSeller, runWithSellerLocked } from './support/sellerLock.js';
import {
  bindUser,
  makeOffersOverdue,
  startServerProcess,
  waitForOutput,
} from './support/serverProcess.js';

/** Sends SIGTERM while the order's transaction is in progress, on a keep-alive connection. */
async function placeOrderDuringShutdown(seller) {
  const server = await startServerProcess();
  const buyer = bindUser(await createBuyer(), server);
  const disconnection = waitForEvent(await connectSocket(buyer, server.url), 'disconnect');
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  onTestFinished(() => agent.destroy());

  let response;
  await runWithSellerLocked(seller, async () => {
    response = Promise.resolve(placeOrder({ buyer, seller }).agent(agent));
    await waitUntilBlocked(server);
    server.stop('SIGTERM');
    await disconnection;
  });
  return { server, buyer, agent, response: await response };
}

async function sendRequestsUntilRefused({ client }, agent) {
  let response;
  do {
    response = await client
      .get('/me')
      .agent(agent)
      .catch((error) => error);
  } while (response.ok);
}

it.each(['SIGTERM', 'SIGINT'])('exits with code 0 on %s', async (signal) => {
  const server = await startServerProcess();

  expect(await server.stop(signal)).toBe(0);
});

it('exits with code 0 while the database is unavailable', async () => {
  const server = await startServerProcess();
  await startOutage(server);
  await waitForOutput(server, /Job failed/);

  expect(await server.stop('SIGTERM')).toBe(0);
});

it('answers a request in progress', async () => {
  const { response } = await placeOrderDuringShutdown(await createBilledSeller());

  expect(response.status).toBe(200);
});

it('sends the events of a request in progress to other instances', async () => {
  const seller = await createBilledSeller();
  const offer = waitForEvent(await connectSocket(seller), 'offer:new');

  const { response } = await placeOrderDuringShutdown(seller);

  expect(await offer).toMatchObject({ id: response.body.id });
});

it('sends every event of a job in progress to other instances', async () => {
  const seller = await createBilledSeller();
  await runConcurrently(10, () => createPendingOrder({ seller }));
  await makeOffersOverdue();
  const events = recordEvents(await connectSocket(seller));

  await runWithSellerLocked(seller, async () => {
    const server = await startServerProcess();
    await waitUntilBlocked(server);
    server.stop('SIGTERM');
    await waitForOutput(server, /Server stopping/);
  });

  await expect.poll(() => getPayloads(events, 'order:update')).toHaveLength(10);
});

it('exits with code 0 although a client keeps its keep-alive connection busy', async () => {
  const { server, buyer, agent } = await placeOrderDuringShutdown(await createBilledSeller());

  await sendRequestsUntilRefused(buyer, agent);

  expect(await server.exitCode).toBe(0);
});

it('disconnects a socket with a reason after which the client reconnects', async () => {
  const server = await startServerProcess();
  const socket = await connectSocket(await createBuyer(), server.url);
  const disconnectReason = waitForEvent(socket, 'disconnect');

  await server.stop('SIGTERM');

  expect(await disconnectReason).toBe('transport close');
});
