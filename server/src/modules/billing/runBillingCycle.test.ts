import { describe, expect, it } from 'vitest';
import {
  buildPixTransfer,
  callPixWebhook,
  createClosedBill,
  createOverdueBill,
  deliverOrderAt,
  getBill,
  listBillNotifications,
  runBillingCycleAt,
} from '../../../test/factories/bills.js';
import {
  createOnTheWayOrder,
  createPendingOrder,
  deliverOrder,
  getOrder,
} from '../../../test/factories/orders.js';
import { createOnlineSeller, setSellerOnline } from '../../../test/factories/sellers.js';

const APRIL_1 = '2027-04-01T00:00-03:00';
const APRIL_10 = '2027-04-10T00:00-03:00';
const APRIL_16 = '2027-04-16T00:00-03:00';

async function listBillNotificationKinds(seller) {
  return (await listBillNotifications(seller)).map((notification) => notification.kind);
}

describe('an unpaid March bill', () => {
  it.each([
    ['closed', '2027-04-15T23:59-03:00'],
    ['overdue', APRIL_16],
  ])('is %s at %s', async (expectedStatus, isoTime) => {
    const bill = await createClosedBill();

    await runBillingCycleAt(isoTime);

    expect((await getBill(bill)).status).toBe(expectedStatus);
  });

  it('causes no reminder before day 10', async () => {
    const { seller } = await createClosedBill();

    await runBillingCycleAt('2027-04-09T23:59-03:00');

    expect(await listBillNotificationKinds(seller)).toEqual(['bill_closed']);
  });

  it('causes a reminder of the outstanding amount on day 10', async () => {
    const bill = await createClosedBill();
    await callPixWebhook([buildPixTransfer(bill, '45.00')]);

    await runBillingCycleAt(APRIL_10);

    expect((await listBillNotifications(bill.seller)).at(-1)).toMatchObject({
      kind: 'bill_due',
      body: expect.stringContaining('R$15.00'),
    });
  });

  it('causes no reminder when the job was down until day 16', async () => {
    const { seller } = await createClosedBill();

    await runBillingCycleAt(APRIL_16);

    expect(await listBillNotificationKinds(seller)).toEqual(['bill_closed', 'bill_overdue']);
  });
});

describe('an overdue bill', () => {
  it('blocks the seller and takes them offline', async () => {
    const { seller } = await createOverdueBill();

    const response = await seller.client.get('/sellers/me');

    expect(response.body).toMatchObject({ billingBlocked: true, online: false });
  });

  it('prevents going online', async () => {
    const { seller } = await createOverdueBill();

    const response = await setSellerOnline(seller);

    expect(response).toMatchObject({ status: 409, body: { code: 'BILLING_BLOCKED' } });
  });

  it("cancels the seller's pending offers", async () => {
    const { seller } = await createClosedBill();
    await runBillingCycleAt('2027-04-15T23:59:30-03:00');
    await setSellerOnline(seller);
    const order = await createPendingOrder({ seller });

    await runBillingCycleAt(APRIL_16);

    expect((await getOrder(seller, order)).cancelReason).toBe('seller_unavailable');
  });

  it('does not interrupt a delivery in progress', async () => {
    const { seller } = await createClosedBill();
    await setSellerOnline(seller);
    const order = await createOnTheWayOrder({ seller });
    await runBillingCycleAt(APRIL_16);

    const response = await deliverOrder(seller, order);

    expect(response.body.status).toBe('delivered');
  });
});

it('does not block a seller for a bill of R$0.00', async () => {
  const { seller } = await createClosedBill({ grossCents: 33 });

  await runBillingCycleAt(APRIL_16);

  expect((await setSellerOnline(seller)).status).toBe(200);
});

it('does not block a seller whose payment arrives during the run', async () => {
  const bill = await createClosedBill();

  await Promise.all([callPixWebhook([buildPixTransfer(bill)]), runBillingCycleAt(APRIL_16)]);

  expect((await setSellerOnline(bill.seller)).status).toBe(200);
});

it('leaves a paid bill paid on day 16', async () => {
  const bill = await createClosedBill();
  await callPixWebhook([buildPixTransfer(bill)]);

  await runBillingCycleAt(APRIL_16);

  expect((await getBill(bill)).status).toBe('paid');
});

it('performs each step once, however often and concurrently it runs', async () => {
  const seller = await createOnlineSeller();
  await deliverOrderAt('2027-03-20T12:00-03:00', seller);

  for (const isoTime of [APRIL_1, APRIL_1, APRIL_10, APRIL_10, APRIL_16, APRIL_16]) {
    await Promise.all([runBillingCycleAt(isoTime), runBillingCycleAt(isoTime)]);
  }

  expect(await listBillNotificationKinds(seller)).toEqual([
    'bill_closed',
    'bill_due',
    'bill_overdue',
  ]);
});
