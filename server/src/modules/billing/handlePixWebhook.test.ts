import { describe, expect, it } from 'vitest';
import {
  buildPixTransfer,
  callPixWebhook,
  createClosedBill,
  createOverdueBill,
  getBill,
  listBillNotifications,
  runBillingCycleAt,
  setSellerOnline,
} from '../../../test/factories/bills.js';
import { dependencies } from '../../../test/testServer.js';
import { handlePixWebhook } from './handlePixWebhook.js';

describe('a bill of R$60.00', () => {
  it.each([
    [['60.00'], 'paid', 6000],
    [['59.99'], 'closed', 5999],
    [['59.99', '0.01'], 'paid', 6000],
    [['60.00', '60.00'], 'paid', 12_000],
  ])('after transfers of %j is %s', async (amounts, status, paidCents) => {
    const bill = await createClosedBill();

    await callPixWebhook(amounts.map((amount) => buildPixTransfer(bill, amount)));

    expect(await getBill(bill)).toMatchObject({ status, paidCents });
  });

  it('counts a repeated transfer once', async () => {
    const bill = await createClosedBill();
    const transfer = buildPixTransfer(bill, '30.00');

    await Promise.all([callPixWebhook([transfer, transfer]), callPixWebhook([transfer])]);

    expect(await getBill(bill)).toMatchObject({ status: 'closed', paidCents: 3000 });
  });

  it('adds up concurrent transfers', async () => {
    const bill = await createClosedBill();
    const transfers = ['10.00', '20.00', '30.00'].map((amount) => buildPixTransfer(bill, amount));

    await Promise.all(transfers.map((transfer) => callPixWebhook([transfer])));

    expect((await getBill(bill)).status).toBe('paid');
  });

  it('causes one notification when it is paid twice', async () => {
    const bill = await createClosedBill();

    await callPixWebhook([buildPixTransfer(bill), buildPixTransfer(bill)]);

    expect(await listBillNotifications(bill.seller)).toMatchObject([
      { kind: 'bill_closed' },
      { kind: 'bill_paid' },
    ]);
  });
});

it('lets a blocked seller go online again', async () => {
  const bill = await createOverdueBill();

  await callPixWebhook([buildPixTransfer(bill)]);

  expect((await setSellerOnline(bill.seller)).body.online).toBe(true);
});

it('pays every bill of a batch that also has an unknown txid', async () => {
  const bills = [await createClosedBill(), await createClosedBill()];

  await callPixWebhook([{ txid: 'unknown' }, ...bills].map((bill) => buildPixTransfer(bill)));

  expect(await Promise.all(bills.map(getBill))).toMatchObject([
    { status: 'paid' },
    { status: 'paid' },
  ]);
});

it.each(['unknown', '***', null, undefined])('answers 200 for txid=%s', async (txid) => {
  const response = await callPixWebhook([buildPixTransfer({ txid })]);

  expect(response.status).toBe(200);
});

it.each(['-60.00', '60,00', '6e1', '99999999999.00'])('answers 400 for valor=%s', async (valor) => {
  const response = await callPixWebhook([buildPixTransfer({ txid: 'unknown' }, valor)]);

  expect(response.status).toBe(400);
});

describe('the secret', () => {
  it('gives 404 when it is wrong', async () => {
    const response = await callPixWebhook([], 'wrong-secret');

    expect(response.status).toBe(404);
  });

  it('must be right for a transfer to be recorded', async () => {
    const bill = await createClosedBill();

    await callPixWebhook([buildPixTransfer(bill)], 'wrong-secret');

    expect((await getBill(bill)).paidCents).toBe(0);
  });

  it('never matches when PIX_WEBHOOK_SECRET is unset', async () => {
    const config = { ...dependencies.config, PIX_WEBHOOK_SECRET: undefined };

    const call = handlePixWebhook({ ...dependencies, config }, '', []);

    await expect(call).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });
});

describe('a refund', () => {
  const refund = { valor: '10.00', status: 'DEVOLVIDO' };

  async function createPaidBill() {
    const bill = await createClosedBill();
    const transfer = buildPixTransfer(bill, '60.00');
    await callPixWebhook([transfer]);
    return { bill, transfer };
  }

  it.each([
    ['an array', [refund]],
    ['a single object', refund],
  ])('sent as %s makes the bill unpaid again', async (_description, devolucoes) => {
    const { bill, transfer } = await createPaidBill();

    await callPixWebhook([{ ...transfer, devolucoes }]);

    expect(await getBill(bill)).toMatchObject({ status: 'closed', paidCents: 5000, paidAt: null });
  });

  it.each(['EM_PROCESSAMENTO', 'NAO_REALIZADO'])('is ignored with status=%s', async (status) => {
    const { bill, transfer } = await createPaidBill();

    await callPixWebhook([{ ...transfer, devolucoes: [{ ...refund, status }] }]).expect(200);

    expect((await getBill(bill)).status).toBe('paid');
  });

  it('is not undone by a late repetition of the original call', async () => {
    const { bill, transfer } = await createPaidBill();
    await callPixWebhook([{ ...transfer, devolucoes: [refund] }]);

    await callPixWebhook([transfer]);

    expect((await getBill(bill)).paidCents).toBe(5000);
  });

  it('of a duplicate payment leaves the bill paid', async () => {
    const { bill, transfer } = await createPaidBill();
    await callPixWebhook([buildPixTransfer(bill, '60.00')]);

    await callPixWebhook([{ ...transfer, devolucoes: [{ ...refund, valor: '60.00' }] }]);

    expect(await getBill(bill)).toMatchObject({ status: 'paid', paidCents: 6000 });
  });

  it('lets the bill become overdue', async () => {
    const { bill, transfer } = await createPaidBill();
    await callPixWebhook([{ ...transfer, devolucoes: [refund] }]);

    await runBillingCycleAt('2027-04-20T12:00-03:00');

    expect((await getBill(bill)).status).toBe('overdue');
  });
});
