// Orders are created through the API, so stock, versions and notifications are as in production.
import { randomUUID } from 'node:crypto';
import { createPhoto } from './photos.js';
import { createOnlineSeller } from './sellers.js';
import { createBuyer } from './users.js';

/** Sends POST /orders for `qty` of the seller's item, or for `lines` of `{ item, qty }`. */
export function placeOrder({
  seller,
  buyer,
  qty = 1,
  lines = [{ item: seller.item, qty }],
  idempotencyKey = randomUUID(),
  ...fields
}) {
  return buyer.client
    .post('/orders')
    .set('Idempotency-Key', idempotencyKey)
    .send({
      sellerId: seller.id,
      addressId: buyer.address.id,
      items: lines.map((line) => ({ catalogItemId: line.item.id, qty: line.qty })),
      paymentMethod: 'pix',
      expectedSubtotalCents: lines.reduce((sum, line) => sum + line.item.priceCents * line.qty, 0),
      ...fields,
    });
}

export async function deliverOrder(seller, order) {
  const photo = await createPhoto();
  return seller.client.post(`/orders/${order.id}/deliver`).attach('proof', photo, 'proof.jpg');
}

/** The order as `user` sees it. */
export async function getOrder(user, order) {
  const response = await user.client.get(`/orders/${order.id}`).expect(200);
  return response.body;
}

/** Takes the options of `placeOrder`, and creates an omitted seller or buyer. */
export async function createPendingOrder(options = {}) {
  const seller = options.seller ?? (await createOnlineSeller());
  const buyer = options.buyer ?? (await createBuyer());
  const response = await placeOrder({ ...options, seller, buyer }).expect(200);
  return response.body;
}

export async function createAcceptedOrder(options = {}) {
  const seller = options.seller ?? (await createOnlineSeller());
  const order = await createPendingOrder({ ...options, seller });
  const response = await seller.client.post(`/orders/${order.id}/accept`).expect(200);
  return response.body;
}

export async function createOnTheWayOrder(options = {}) {
  const seller = options.seller ?? (await createOnlineSeller());
  const order = await createAcceptedOrder({ ...options, seller });
  const response = await seller.client.post(`/orders/${order.id}/pickup`).expect(200);
  return response.body;
}

export async function createDeliveredOrder(options = {}) {
  const seller = options.seller ?? (await createOnlineSeller());
  const response = await deliverOrder(seller, await createOnTheWayOrder({ ...options, seller }));
  if (response.error) throw response.error;
  return response.body;
}
