// Each action sends its request and, when the server allows it, updates the model.
// `target` is the buyer, seller, catalog and open order that the action's random index selected.
import { expect } from 'vitest';
import { runBillingCycle } from '../../src/modules/billing/runBillingCycle.js';
import { expirePendingOrders } from '../../src/modules/orders/expirePendingOrders.js';
import { deliverOrder, placeOrder } from '../factories/orders.js';
import { getPositionAtDistance, sendPing } from '../factories/sellers.js';
import { advanceClock, dependencies } from '../testServer.js';
import { recordAcceptance, recordCancellation, recordDelivery } from './model.js';

/** Returns the response's body, or null for a business refusal. Any other status fails the test. */
async function sendRequest(request) {
  const response = await request;
  expect(response.status, response.text).toBeOneOf([200, 409]);
  return response.ok ? response.body : null;
}

export async function placeNewOrder(_model, { buyer, seller, catalog }, { quantities }) {
  const lines = quantities.map((qty, index) => ({ item: catalog[index], qty }));
  await sendRequest(placeOrder({ seller, buyer, lines }));
}

export async function acceptOrder(model, { seller, order }) {
  const acceptedOrder = await sendRequest(seller.client.post(`/orders/${order.id}/accept`));
  if (acceptedOrder) recordAcceptance(model, acceptedOrder);
}

export async function declineOrder(_model, { seller, order }) {
  await sendRequest(seller.client.post(`/orders/${order.id}/decline`));
}

export async function pickUpAndDeliverOrder(model, { seller, order }) {
  await sendRequest(seller.client.post(`/orders/${order.id}/pickup`));
  const deliveredOrder = await sendRequest(deliverOrder(seller, order));
  if (deliveredOrder) recordDelivery(model, deliveredOrder);
}

export async function cancelOrder(model, target, { role }) {
  const request = target[role].client.post(`/orders/${target.order.id}/cancel`);
  const cancelledOrder = await sendRequest(request.send({ reason: 'buyer_request' }));
  if (cancelledOrder) recordCancellation(model, cancelledOrder);
}

/** The edit is based on the item as it was before the step, so a concurrent order makes it stale. */
export async function editCatalogItem(
  model,
  { seller, catalog },
  { itemIndex, stock, priceCents },
) {
  const item = catalog[itemIndex];
  const request = seller.client.put('/catalog').send({ items: [{ ...item, stock, priceCents }] });
  if (await sendRequest(request)) model.stockByItemId[item.id] += stock - item.stock;
}

export async function setAvailability(_model, { seller }, { online }) {
  const availability = { online, ...getPositionAtDistance(1) };
  await sendRequest(seller.client.put('/sellers/me/availability').send(availability));
}

/** Every seller also sends a ping, or a long duration would end all ordering. */
export async function advanceClockAndRunJobs(model, _target, { durationMs }) {
  advanceClock(durationMs);
  await Promise.all([
    expirePendingOrders(dependencies),
    runBillingCycle(dependencies),
    ...model.sellers.map((seller) => sendPing(seller).expect(200)),
  ]);
}
