import { describe, expect, it } from 'vitest';
import {
  buildPixTransfer,
  callPixWebhook,
  createClosedBill,
  createOverdueBill,
  getBill,
  listBillNotifications,
} from '../../../test/factories/bills.js';
import { setSellerOnline } from '../../../test/factories/sellers.js';
import { anonymousClient } from '../../../test/testServer.js';
import { checkWebhookSecret } from './handlePixWebhook.js';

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

describe('a refund', () => {
  async function payAndRefund(bill, status) {
    const transfer = buildPixTransfer(bill, '60.00');
    await callPixWebhook([transfer]);
    await callPixWebhook([{ ...transfer, devolucoes: [{ valor: '10.00', status }] }]).expect(200);
    return transfer;
  }

  it('reopens the bill when it is completed', async () => {
    const bill = await createClosedBill();

    await payAndRefund(bill, 'DEVOLVIDO');

    expect(await getBill(bill)).toMatchObject({ status: 'closed', paidCents: 5000 });
  });

  it('leaves the bill paid while it is in progress', async () => {
    const bill = await createClosedBill();

    await payAndRefund(bill, 'EM_PROCESSAMENTO');

    expect((await getBill(bill)).status).toBe('paid');
  });

  it('is not undone by a late repetition of its transfer', async () => {
    const bill = await createClosedBill();
    const transfer = await payAndRefund(bill, 'DEVOLVIDO');

    await callPixWebhook([transfer]);

    expect((await getBill(bill)).paidCents).toBe(5000);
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

  it.each([
    ['is not JSON', '{"pix":'],
    ['has the wrong type', '{"pix":1}'],
    ['is oversized', JSON.stringify({ pix: 'x'.repeat(200_000) })],
  ])('gives 404 when it is wrong and the body %s', async (_case, body) => {
    const request = anonymousClient.post('/webhooks/wrong-secret/pix').type('json');

    const response = await request.send(body);

    expect(response.status).toBe(404);
  });

  it('never matches when PIX_WEBHOOK_SECRET is unset', () => {
    expect(() => checkWebhookSecret('', undefined)).toThrow('No webhook matches the path');
  });
});
