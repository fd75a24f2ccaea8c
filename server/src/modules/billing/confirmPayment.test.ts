import { expect, it } from 'vitest';
import {
  buildPixTransfer,
  callPixWebhook,
  createClosedBill,
  createOverdueBill,
  getBill,
  listBills,
} from '../../../test/factories/bills.js';
import { createApprovedSeller, setSellerOnline } from '../../../test/factories/sellers.js';
import { createReviewer } from '../../../test/factories/users.js';
import { connectSocket, waitForEvent } from '../../../test/sockets.js';
import { clock } from '../../../test/testServer.js';

async function confirmPayment(bill, { paymentRef = 'E123', user } = {}) {
  const { client } = user ?? (await createReviewer());
  return client.post(`/bills/${bill.id}/confirm-payment`).send({ paymentRef });
}

it('marks the bill paid', async () => {
  const bill = await createClosedBill();

  const response = await confirmPayment(bill, { paymentRef: 'E123' });

  expect(response.body).toMatchObject({
    status: 'paid',
    paidCents: bill.feeCents,
    paymentRef: 'E123',
    paidAt: clock.getNow().toISOString(),
  });
});

it('lets a blocked seller go online again', async () => {
  const bill = await createOverdueBill();

  await confirmPayment(bill);

  expect((await setSellerOnline(bill.seller)).body.online).toBe(true);
});

it('keeps the block while another bill is overdue', async () => {
  const bill = await createClosedBill({ period: '2027-03' });
  await createOverdueBill({ period: '2027-04', seller: bill.seller });

  await confirmPayment(bill);

  expect((await setSellerOnline(bill.seller)).body.code).toBe('BILLING_BLOCKED');
});

it('clears the block when the other unpaid bill is not yet overdue', async () => {
  const bill = await createClosedBill({ period: '2027-03' });
  await createClosedBill({ period: '2027-04', seller: bill.seller });
  await setSellerOnline(bill.seller).expect(409);

  await confirmPayment(bill);

  expect((await setSellerOnline(bill.seller)).body.online).toBe(true);
});

it('notifies the seller', async () => {
  const bill = await createClosedBill();
  const notification = waitForEvent(await connectSocket(bill.seller), 'notification:new');

  await confirmPayment(bill);

  expect(await notification).toMatchObject({ kind: 'bill_paid', refId: bill.id });
});

it('records only the outstanding amount after a short payment', async () => {
  const bill = await createClosedBill();
  await callPixWebhook([buildPixTransfer(bill, '10.00')]);

  const response = await confirmPayment(bill);

  expect(response.body.paidCents).toBe(bill.feeCents);
});

it('refuses the reference of a short payment that is already recorded', async () => {
  const bill = await createClosedBill();
  const transfer = buildPixTransfer(bill, '10.00');
  await callPixWebhook([transfer]);

  const response = await confirmPayment(bill, { paymentRef: transfer.endToEndId });

  expect(response.body.fieldErrors).toHaveProperty('paymentRef');
});

it('records one payment when two reviewers confirm concurrently', async () => {
  const bill = await createClosedBill();

  await Promise.all(['E1', 'E2'].map((paymentRef) => confirmPayment(bill, { paymentRef })));

  expect((await getBill(bill)).paidCents).toBe(bill.feeCents);
});

it('answers 404 for an open bill', async () => {
  const [openBill] = await listBills(await createApprovedSeller());

  const response = await confirmPayment(openBill);

  expect(response.status).toBe(404);
});

it("is forbidden to the bill's seller", async () => {
  const bill = await createClosedBill();

  const response = await confirmPayment(bill, { user: bill.seller });

  expect(response.status).toBe(403);
});
