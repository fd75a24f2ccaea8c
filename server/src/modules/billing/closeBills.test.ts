import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import {
  createClosedBill,
  deliverOrderAt,
  listBillNotifications,
  listBills,
  runBillingCycleAt,
} from '../../../test/factories/bills.js';
import { createOnTheWayOrder, deliverOrder } from '../../../test/factories/orders.js';
import { createOnlineSeller } from '../../../test/factories/sellers.js';
import { db, setClock } from '../../../test/testServer.js';
import { bills } from '../../db/schema/bills.js';

const MARCH_20 = '2027-03-20T12:00-03:00';
const APRIL_1 = '2027-04-01T00:00-03:00';

async function createSellerWithDeliveries(isoTime: string, pricesCents: number[]) {
  const seller = await createOnlineSeller();
  for (const priceCents of pricesCents) await deliverOrderAt(isoTime, seller, priceCents);
  return seller;
}

async function listPastBills(seller) {
  return (await listBills(seller)).slice(1);
}

/** Creates `sellerCount` sellers, each with a copy of every existing order. */
async function copyOrdersToNewSellers(sellerCount: number) {
  await db.execute(sql`
    with new_users as (
      insert into users (role, name, phone, created_at)
      select 'seller', 'Carlos Lima', '', now() from generate_series(1, ${sellerCount}) returning id
    ), new_sellers as (
      insert into seller_profiles (user_id) select id from new_users returning user_id
    )
    insert into orders (seller_id, idempotency_key, buyer_id, request_hash, address_snapshot, items,
      distance_km, subtotal_cents, payment_method, status, created_at, expires_at, delivered_at)
    select user_id, user_id, buyer_id, request_hash, address_snapshot, items,
      distance_km, subtotal_cents, payment_method, status, created_at, expires_at, delivered_at
    from new_sellers, orders`);
}

it('closes a month of R$2,000.00 as a bill of R$60.00 due on day 10', async () => {
  const seller = await createSellerWithDeliveries(MARCH_20, [120_000, 80_000]);

  await runBillingCycleAt(APRIL_1);

  expect(await listPastBills(seller)).toMatchObject([
    {
      period: '2027-03',
      status: 'closed',
      deliveredOrders: 2,
      grossCents: 200_000,
      feeCents: 6000,
      dueDate: '2027-04-10',
    },
  ]);
});

it('floors the fee once, on the monthly total', async () => {
  const seller = await createSellerWithDeliveries(MARCH_20, [1033, 1033]);

  await runBillingCycleAt(APRIL_1);

  expect(await listPastBills(seller)).toMatchObject([{ feeCents: 61 }]);
});

it('keeps a month open until it ends in São Paulo', async () => {
  const seller = await createSellerWithDeliveries(MARCH_20, [10_000]);

  await runBillingCycleAt('2027-03-31T23:59-03:00');

  expect(await listPastBills(seller)).toEqual([]);
});

it.each([
  ['2027-03-31T23:59:59.999-03:00', '2027-03', '2027-04-10'],
  ['2027-04-01T00:00:00.000-03:00', '2027-04', '2027-05-10'],
  ['2027-12-31T23:59:00.000-03:00', '2027-12', '2028-01-10'],
])('bills a delivery at %s in %s', async (deliveredAt, period, dueDate) => {
  const seller = await createSellerWithDeliveries(deliveredAt, [10_000]);
  await runBillingCycleAt(deliveredAt);

  await runBillingCycleAt('2028-01-01T00:00-03:00');

  expect(await listPastBills(seller)).toMatchObject([{ period, dueDate }]);
});

it('bills an order in the month of its delivery, not of its placement', async () => {
  setClock(MARCH_20);
  const seller = await createOnlineSeller();
  const order = await createOnTheWayOrder({ seller });
  await runBillingCycleAt(APRIL_1);
  await deliverOrder(seller, order);

  await runBillingCycleAt('2027-05-01T00:00-03:00');

  expect(await listPastBills(seller)).toMatchObject([{ period: '2027-04' }]);
});

it("does not bill a seller for another seller's orders", async () => {
  const seller = await createSellerWithDeliveries(MARCH_20, [10_000]);
  await createSellerWithDeliveries(MARCH_20, [50_000]);

  await runBillingCycleAt(APRIL_1);

  expect(await listPastBills(seller)).toMatchObject([{ grossCents: 10_000 }]);
});

it('closes each missed month separately after downtime', async () => {
  const seller = await createSellerWithDeliveries(MARCH_20, [10_000]);
  await deliverOrderAt('2027-05-20T12:00-03:00', seller, 20_000);

  await runBillingCycleAt('2027-06-02T09:00-03:00');

  expect(await listPastBills(seller)).toMatchObject([
    { period: '2027-05', feeCents: 600, status: 'closed' },
    { period: '2027-03', feeCents: 300, status: 'overdue' },
  ]);
});

it('closes the bills of more sellers than one batch holds', async () => {
  await createSellerWithDeliveries(MARCH_20, [10_000]);
  await copyOrdersToNewSellers(400);

  await runBillingCycleAt(APRIL_1);

  expect(await db.$count(bills)).toBe(401);
});

it('keeps the id of the open bill', async () => {
  const seller = await createSellerWithDeliveries(MARCH_20, [10_000]);
  const [openBill] = await listBills(seller);

  await runBillingCycleAt(APRIL_1);

  expect(await listPastBills(seller)).toMatchObject([{ id: openBill.id }]);
});

it('closes a bill of R$0.00 as paid', async () => {
  const bill = await createClosedBill({ grossCents: 33 });

  expect(bill).toMatchObject({ feeCents: 0, status: 'paid' });
});

it('notifies the seller of the fee', async () => {
  const bill = await createClosedBill({ grossCents: 200_000 });

  expect(await listBillNotifications(bill.seller)).toMatchObject([
    { refId: bill.id, title: 'Your March bill is ready', body: expect.stringContaining('R$60.00') },
  ]);
});
