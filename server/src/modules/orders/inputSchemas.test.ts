import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createAcceptedOrder, placeOrder } from '../../../test/factories/orders.js';
import { createOnlineSeller } from '../../../test/factories/sellers.js';
import { createBuyer } from '../../../test/factories/users.js';

let buyer;
let seller;

function createLine(qty = 1) {
  return { catalogItemId: randomUUID(), qty };
}

beforeEach(async () => {
  buyer = await createBuyer();
  seller = await createOnlineSeller({ priceCents: 9_500 });
});

it.each([
  ['no line', { items: [] }, 'items'],
  ['21 lines', { items: Array.from({ length: 21 }, () => createLine()) }, 'items'],
  ['duplicate lines', { items: Array(2).fill(createLine()) }, 'items'],
  ['qty 0', { items: [createLine(0)] }, 'items.0.qty'],
  ['qty 11', { items: [createLine(11)] }, 'items.0.qty'],
  ['qty 1.5', { items: [createLine(1.5)] }, 'items.0.qty'],
  ['an unknown payment method', { paymentMethod: 'cheque' }, 'paymentMethod'],
  ['change for a PIX payment', { paymentMethod: 'pix', changeForCents: 10_000 }, 'changeForCents'],
  ['change below the subtotal', { paymentMethod: 'cash', changeForCents: 9_499 }, 'changeForCents'],
  ['change for 0', { paymentMethod: 'cash', changeForCents: 0 }, 'changeForCents'],
  ['change over 32 bits', { paymentMethod: 'cash', changeForCents: 2 ** 31 }, 'changeForCents'],
  ['an empty Idempotency-Key', { idempotencyKey: '' }, 'idempotency-key'],
  ['an oversized Idempotency-Key', { idempotencyKey: 'k'.repeat(129) }, 'idempotency-key'],
])('refuses an order with %s and names the field', async (_case, fields, expectedField) => {
  const response = await placeOrder({ seller, buyer, ...fields });

  expect(Object.keys(response.body.fieldErrors)).toEqual([expectedField]);
});

it.each([9_500, 10_000, null])('stores changeForCents=%s with cash', async (changeForCents) => {
  const response = await placeOrder({ seller, buyer, paymentMethod: 'cash', changeForCents });

  expect(response.body).toMatchObject({ paymentMethod: 'cash', changeForCents });
});

it('reads an upper-case catalogItemId', async () => {
  const items = [{ catalogItemId: seller.item.id.toUpperCase(), qty: 1 }];

  const response = await placeOrder({ seller, buyer, items });

  expect(response.body.items[0].catalogItemId).toBe(seller.item.id);
});

it.each([
  ['no reason', {}, 'reason'],
  ["a buyer's reason", { reason: 'seller_unresponsive' }, 'reason'],
  ['reason=other and a blank note', { reason: 'other', note: '  ' }, 'note'],
  ['a note over 300 characters', { reason: 'other', note: 'a'.repeat(301) }, 'note'],
])("refuses a seller's cancellation with %s", async (_case, body, expectedField) => {
  const order = await createAcceptedOrder({ seller, buyer });

  const response = await seller.client.post(`/orders/${order.id}/cancel`).send(body);

  expect(Object.keys(response.body.fieldErrors)).toEqual([expectedField]);
});
