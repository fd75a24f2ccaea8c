import { describe, expect, it } from 'vitest';
import { createPendingOrder, getOrder } from '../factories/orders.js';
import { createBuyer } from '../factories/users.js';
import {
  calculateExpectedStocks,
  listStocks,
  listStoredOrderIds,
  retryPlacements,
  runOrderStream,
} from './support/orderStream.js';
import { bindUser, makeOffersOverdue, startServerProcess } from './support/serverProcess.js';

describe('after SIGKILL during a stream of orders, and a restart', () => {
  async function crashAndRestart() {
    const server = await startServerProcess();
    const stream = await runOrderStream(server, () => server.stop('SIGKILL'));
    return { stream, restartedServer: await startServerProcess() };
  }

  it('every acknowledged order exists', async () => {
    const { stream } = await crashAndRestart();

    const acknowledgedIds = stream.placements.flatMap(({ orderId }) => orderId ?? []);
    expect(await listStoredOrderIds()).toEqual(expect.arrayContaining(acknowledgedIds));
  });

  it('retrying every placement leaves one order for each', async () => {
    const { stream, restartedServer } = await crashAndRestart();

    await retryPlacements(stream, restartedServer);

    expect(await listStoredOrderIds()).toHaveLength(stream.placements.length);
  });

  it('stock matches the stored orders', async () => {
    const { stream } = await crashAndRestart();

    expect(await listStocks(stream)).toEqual(await calculateExpectedStocks(stream));
  });
});

it('expires an offer that became overdue between SIGKILL and the restart', async () => {
  const server = await startServerProcess();
  const buyer = await createBuyer();
  const order = await createPendingOrder({ buyer: bindUser(buyer, server) });
  await server.stop('SIGKILL');
  await makeOffersOverdue();

  await startServerProcess();

  await expect.poll(() => getOrder(buyer, order)).toMatchObject({ status: 'expired' });
});
