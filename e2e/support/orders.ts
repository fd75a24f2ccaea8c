import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { pickSample } from './texts';

/** One cylinder and two jugs, paid in cash with change. */
export function buildCashOrderFields(seller) {
  return {
    lines: [
      { item: seller.gas, qty: 1 },
      { item: seller.water, qty: 2 },
    ],
    paymentMethod: 'cash',
    changeForCents: pickSample(20_000, 200_000),
  };
}

/** `lines` is a list of `{ item, qty }`; the default is one of the seller's gas item. */
export async function placeOrder(
  buyer,
  seller,
  { lines = [{ item: seller.gas, qty: 1 }], ...fields } = {},
) {
  const body = {
    sellerId: seller.id,
    addressId: buyer.address.id,
    items: lines.map(({ item, qty }) => ({ catalogItemId: item.id, qty })),
    paymentMethod: 'pix',
    expectedSubtotalCents: lines.reduce((sum, { item, qty }) => sum + item.priceCents * qty, 0),
    ...fields,
  };
  return (await buyer.api.POST('/orders', { body, headers: { 'Idempotency-Key': randomUUID() } }))
    .data;
}

/** Newest first. */
export async function listOrders(account) {
  return (await account.api.GET('/orders')).data.items;
}

/** `action` is accept, decline, pickup, cancel or deliver. */
export async function runOrderAction(account, order, action: string, body?: object) {
  return (await account.api.POST(`/orders/${order.id}/${action}`, { body })).data;
}

export async function deliverOrder(seller, order) {
  const form = new FormData();
  form.append('proof', await openAsBlob('dev/fakes/images/doorstep.jpg'));
  return runOrderAction(seller, order, 'deliver', form);
}

export async function createAcceptedOrder(buyer, seller, fields = {}) {
  return runOrderAction(seller, await placeOrder(buyer, seller, fields), 'accept');
}

export async function createOnTheWayOrder(buyer, seller, fields = {}) {
  return runOrderAction(seller, await createAcceptedOrder(buyer, seller, fields), 'pickup');
}

export async function createDeliveredOrder(buyer, seller, fields = {}) {
  return deliverOrder(seller, await createOnTheWayOrder(buyer, seller, fields));
}
