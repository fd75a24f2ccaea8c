import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createAcceptedOrder,
  createDeliveredOrder,
  createOnTheWayOrder,
  createPendingOrder,
} from '../../../test/factories/orders.js';
import { createOnlineSeller } from '../../../test/factories/sellers.js';
import { createBuyer } from '../../../test/factories/users.js';
import { db, dependencies } from '../../../test/testServer.js';
import { runInTransaction } from '../../db/transaction.js';
import { listOpenOrders } from './openOrders.js';
import { listOrders } from './readOrders.js';

let buyer;
let seller;

async function insertExpiredCopies(order, copyCount) {
  await db.execute(sql`
    insert into orders (status, idempotency_key, buyer_id, seller_id, request_hash,
      address_snapshot, items, distance_km, subtotal_cents, payment_method, created_at, expires_at)
    select 'expired', copy_number, buyer_id, seller_id, request_hash,
      address_snapshot, items, distance_km, subtotal_cents, payment_method, created_at, expires_at
    from orders, generate_series(1, ${copyCount}::integer) as copy_number
    where id = ${order.id}`);
}

/** The number of rows of `orders` that PostgreSQL reads for one page. */
function countRowsRead(user, query) {
  const counterQuery = sql`
    select seq_tup_read + idx_tup_fetch as row_count
    from pg_stat_xact_user_tables where relname = 'orders'`;

  return runInTransaction(dependencies, async (transaction) => {
    const before = await transaction.db.execute(counterQuery);
    await listOrders(transaction, user, query);
    const after = await transaction.db.execute(counterQuery);
    return after.rows[0].row_count - before.rows[0].row_count;
  });
}

function getStatuses(orders) {
  return orders.map((order) => order.status);
}

beforeEach(async () => {
  buyer = await createBuyer();
  seller = await createOnlineSeller();
});

describe('a history with an order in each status', () => {
  beforeEach(async () => {
    await insertExpiredCopies(await createDeliveredOrder({ buyer }), 1);
    await createOnTheWayOrder({ buyer });
    await createAcceptedOrder({ buyer });
    await createPendingOrder({ buyer });
  });

  it.each([
    ['/orders', ['pending', 'accepted', 'on_the_way', 'expired', 'delivered']],
    ['/orders?status=open', ['pending', 'accepted', 'on_the_way']],
    ['/orders?status=delivered', ['delivered']],
  ])('is listed newest first by %s', async (path, expectedStatuses) => {
    const { body: page } = await buyer.client.get(path);

    expect(getStatuses(page.items)).toEqual(expectedStatuses);
  });

  it('is listed oldest first by listOpenOrders', async () => {
    const orders = await listOpenOrders(dependencies, buyer);

    expect(getStatuses(orders)).toEqual(['on_the_way', 'accepted', 'pending']);
  });
});

it('has no cursor when 20 orders fit one page', async () => {
  await insertExpiredCopies(await createPendingOrder({ seller, buyer }), 19);

  const { body: page } = await seller.client.get('/orders');

  expect(page.items).toHaveLength(20);
  expect(page.nextCursor).toBeUndefined();
});

it('continues from the cursor although a new order was placed', async () => {
  const oldestOrder = await createPendingOrder({ seller, buyer });
  await insertExpiredCopies(oldestOrder, 20);
  const { body: firstPage } = await seller.client.get('/orders');
  await createPendingOrder({ seller, buyer });

  const response = await seller.client.get('/orders').query({ cursor: firstPage.nextCursor });

  expect(response.body.items).toMatchObject([{ id: oldestOrder.id }]);
});

it('reads fewer than 50 rows for any page of a history of 100,000 orders', async () => {
  await createDeliveredOrder({ seller, buyer });
  await insertExpiredCopies(await createPendingOrder({ seller, buyer }), 100_000);
  await db.execute(sql`analyze`);
  const queries = [{}, { cursor: '50000' }, { status: 'open' }, { status: 'delivered' }];

  const rowCounts = await Promise.all(
    [buyer, seller].flatMap((user) => queries.map((query) => countRowsRead(user, query))),
  );

  expect(Math.max(...rowCounts)).toBeLessThan(50);
});
