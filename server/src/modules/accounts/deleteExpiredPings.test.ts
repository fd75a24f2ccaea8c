import { expect, it } from 'vitest';
import { createOnTheWayOrder, deliverOrder } from '../../../test/factories/orders.js';
import { createOnlineSeller, sendPing } from '../../../test/factories/sellers.js';
import { advanceClock, db, dependencies } from '../../../test/testServer.js';
import { locationPings } from '../../db/schema/pings.js';
import { DAY_MS } from '../../utils/time.js';
import { deleteExpiredPings } from './deleteExpiredPings.js';

async function createTrackedDelivery() {
  const seller = await createOnlineSeller();
  const order = await createOnTheWayOrder({ seller });
  await sendPing(seller);
  await deliverOrder(seller, order);
  return order;
}

it('deletes only the pings of orders that ended at least 30 days ago', async () => {
  await createTrackedDelivery();
  advanceClock(DAY_MS);
  const recentOrder = await createTrackedDelivery();
  advanceClock(29 * DAY_MS);

  await deleteExpiredPings(dependencies);

  expect(await db.select().from(locationPings)).toMatchObject([{ orderId: recentOrder.id }]);
});
