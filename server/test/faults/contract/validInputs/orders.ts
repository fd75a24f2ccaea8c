import { randomUUID } from 'node:crypto';
import {
  createAcceptedOrder,
  createDeliveredOrder,
  createOnTheWayOrder,
  createPendingOrder,
} from '../../../factories/orders.js';
import { createPhoto } from '../../../factories/photos.js';
import { createOnlineSeller } from '../../../factories/sellers.js';
import { createBuyer } from '../../../factories/users.js';

async function createOrderInput(createOrder, input = {}) {
  const seller = await createOnlineSeller();
  const { id } = await createOrder({ seller });
  return { user: seller, path: { id }, ...input };
}

export const ORDER_INPUTS = {
  async 'POST /orders'() {
    const [buyer, seller] = [await createBuyer(), await createOnlineSeller()];
    return {
      user: buyer,
      header: { 'idempotency-key': randomUUID() },
      body: {
        sellerId: seller.id,
        addressId: buyer.address.id,
        items: [{ catalogItemId: seller.item.id, qty: 1 }],
        paymentMethod: 'cash',
        expectedSubtotalCents: seller.item.priceCents,
      },
    };
  },
  'GET /orders': () => createOrderInput(createPendingOrder),
  'GET /orders/{id}': () => createOrderInput(createAcceptedOrder),
  'POST /orders/{id}/accept': () => createOrderInput(createPendingOrder),
  'POST /orders/{id}/decline': () => createOrderInput(createPendingOrder),
  'POST /orders/{id}/pickup': () => createOrderInput(createAcceptedOrder),
  'POST /orders/{id}/cancel': () =>
    createOrderInput(createAcceptedOrder, { body: { reason: 'buyer_absent' } }),
  'POST /orders/{id}/deliver': async () =>
    createOrderInput(createOnTheWayOrder, { body: { proof: await createPhoto() } }),
  'GET /orders/{id}/proof': () => createOrderInput(createDeliveredOrder),
  async 'POST /ratings'() {
    const buyer = await createBuyer();
    const order = await createDeliveredOrder({ buyer });
    return { user: buyer, body: { orderId: order.id, stars: 5 } };
  },
};
