import { describe, expect, it } from 'vitest';
import {
  buildPixTransfer,
  callPixWebhook,
  createClosedBill,
  createOverdueBill,
  deliverOrderAt,
  listBills,
} from '../../../test/factories/bills.js';
import { createOnlineSeller } from '../../../test/factories/sellers.js';
import { createReviewer } from '../../../test/factories/users.js';
import { db } from '../../../test/testServer.js';
import { bills } from '../../db/schema/bills.js';
import { buildOpenBill } from './calculateBills.js';

/** One closed bill for each January from 2000. */
async function createSellerWithBills(billCount: number) {
  const seller = await createOnlineSeller();
  const totals = { sellerId: seller.id, deliveredOrders: 1, grossCents: 10_000 };
  const periods = Array.from({ length: billCount }, (_value, index) => `${2000 + index}-01`);
  await db
    .insert(bills)
    .values(
      periods.map((period) => ({ ...buildOpenBill({ ...totals, period }), status: 'closed' })),
    );
  return seller;
}

async function listSecondPage(user, path: string) {
  const { body: firstPage } = await user.client.get(path);
  return (await user.client.get(path).query({ cursor: firstPage.nextCursor })).body.items;
}

describe("a seller's bills", () => {
  it("start with the current month's running fee", async () => {
    const { seller } = await createClosedBill({ period: '2027-03' });
    await deliverOrderAt('2027-04-01T00:00-03:00', seller, 128_000);

    expect(await listBills(seller)).toMatchObject([
      { period: '2027-04', status: 'open', deliveredOrders: 1, feeCents: 3840, paidCents: 0 },
      { period: '2027-03', status: 'closed' },
    ]);
  });

  it('are one empty open bill before the first delivery', async () => {
    const seller = await createOnlineSeller();

    expect(await listBills(seller)).toMatchObject([{ status: 'open', grossCents: 0, feeCents: 0 }]);
  });

  it("omit another seller's bill", async () => {
    await createClosedBill();

    expect(await listBills(await createOnlineSeller())).toMatchObject([{ status: 'open' }]);
  });

  it('continue at nextCursor without the open bill', async () => {
    const seller = await createSellerWithBills(21);

    expect(await listSecondPage(seller, '/bills')).toMatchObject([{ period: '2000-01' }]);
  });
});

describe("the reviewer's unpaid bills", () => {
  async function listUnpaidBills() {
    const reviewer = await createReviewer();
    return (await reviewer.client.get('/bills/unpaid')).body.items;
  }

  it('are listed oldest first', async () => {
    await createOverdueBill({ period: '2027-03' });
    await createClosedBill({ period: '2027-04' });

    expect(await listUnpaidBills()).toMatchObject([{ period: '2027-03' }, { period: '2027-04' }]);
  });

  it("show the seller's name and phone", async () => {
    const { seller } = await createClosedBill();

    expect(await listUnpaidBills()).toMatchObject([
      { sellerName: seller.name, sellerPhone: seller.phone },
    ]);
  });

  it('omit a paid bill', async () => {
    await callPixWebhook([buildPixTransfer(await createClosedBill())]);

    expect(await listUnpaidBills()).toEqual([]);
  });

  it('continue at nextCursor', async () => {
    await createSellerWithBills(21);

    const items = await listSecondPage(await createReviewer(), '/bills/unpaid');

    expect(items).toMatchObject([{ period: '2020-01' }]);
  });
});
