import { getPixPayloadInfo } from '@brazilian-utils/brazilian-utils';
import { assert, integer, property } from 'fast-check';
import { expect, it } from 'vitest';
import {
  buildPixTransfer,
  callPixWebhook,
  createClosedBill,
} from '../../../test/factories/bills.js';
import { createApprovedSeller } from '../../../test/factories/sellers.js';
import { dependencies } from '../../../test/testServer.js';
import { buildBrCode } from './pixCode.js';

const { config } = dependencies;

function getPixCode(bill, seller = bill.seller) {
  return seller.client.get(`/bills/${bill.id}/pix`);
}

it("reproduces Banco Central's example of a static BR Code", () => {
  const payload = buildBrCode({
    PIX_KEY: '123e4567-e12b-12d1-a456-426655440000',
    PIX_MERCHANT_NAME: 'Fulano de Tal',
    PIX_MERCHANT_CITY: 'BRASILIA',
  });

  expect(payload).toBe(
    '00020126580014br.gov.bcb.pix0136123e4567-e12b-12d1-a456-4266554400005204000053039865802BR5913Fulano de Tal6008BRASILIA62070503***63041D3D',
  );
});

it("removes the accents from the merchant's name and city", () => {
  const payload = buildBrCode({
    ...config,
    PIX_MERCHANT_NAME: 'Botijá',
    PIX_MERCHANT_CITY: 'São Paulo',
  });

  expect(getPixPayloadInfo(payload)).toMatchObject({
    merchantName: 'Botija',
    merchantCity: 'Sao Paulo',
  });
});

it('encodes any amount to the cent', () => {
  const amountProperty = property(integer({ min: 1, max: 1_000_000_000 }), (amountCents) => {
    const { amount } = getPixPayloadInfo(buildBrCode(config, { amountCents, txid: 'bill1' }));

    expect(Math.round(amount * 100)).toBe(amountCents);
  });

  assert(amountProperty, { seed: 1, numRuns: 1000 });
});

it("encodes the operator's key and the bill's fee and txid", async () => {
  const bill = await createClosedBill({ grossCents: 200_000 });

  const { body } = await getPixCode(bill);

  expect(getPixPayloadInfo(body.payload)).toMatchObject({
    key: config.PIX_KEY,
    amount: 60,
    txid: bill.txid,
  });
});

it('charges only the outstanding amount after a short payment', async () => {
  const bill = await createClosedBill({ grossCents: 200_000 });
  await callPixWebhook([buildPixTransfer(bill, '40.01')]);

  const { body } = await getPixCode(bill);

  expect([body.amountCents, getPixPayloadInfo(body.payload).amount]).toEqual([1999, 19.99]);
});

it('refuses a paid bill', async () => {
  const bill = await createClosedBill();
  await callPixWebhook([buildPixTransfer(bill)]);

  const response = await getPixCode(bill);

  expect(response).toMatchObject({ status: 409, body: { code: 'BILL_ALREADY_PAID' } });
});

it("hides another seller's bill", async () => {
  const bill = await createClosedBill();

  const response = await getPixCode(bill, await createApprovedSeller());

  expect(response.status).toBe(404);
});
