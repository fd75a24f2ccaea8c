// The expected state, derived from successful responses. Its updates commute,
// so it does not depend on the order in which the server ran concurrent requests.
import { runConcurrently } from '../concurrency.js';
import { createCatalogItem, createOnlineSeller } from '../factories/sellers.js';
import { createBuyer } from '../factories/users.js';

const SAO_PAULO_UTC_OFFSET_MS = -3 * 60 * 60 * 1000;

async function createSeller() {
  const seller = await createOnlineSeller({ priceCents: 11_490, stock: 6 });
  const water = await createCatalogItem(seller, { category: 'water', priceCents: 1_633, stock: 4 });
  return { ...seller, items: [seller.item, water] };
}

export async function createModel() {
  const sellers = await runConcurrently(2, createSeller);
  const items = sellers.flatMap((seller) => seller.items);
  return {
    sellers,
    buyers: await runConcurrently(2, createBuyer),
    stockByItemId: Object.fromEntries(items.map((item) => [item.id, item.stock])),
    activeOrderCountBySellerId: Object.fromEntries(sellers.map((seller) => [seller.id, 0])),
    deliveredOrdersById: new Map(),
  };
}

export function recordAcceptance(model, order) {
  model.activeOrderCountBySellerId[order.sellerId] += 1;
  for (const item of order.items) model.stockByItemId[item.catalogItemId] -= item.qty;
}

export function recordCancellation(model, order) {
  if (!order.acceptedAt) return;

  model.activeOrderCountBySellerId[order.sellerId] -= 1;
  for (const item of order.items) model.stockByItemId[item.catalogItemId] += item.qty;
}

export function recordDelivery(model, order) {
  if (model.deliveredOrdersById.has(order.id)) return;

  model.activeOrderCountBySellerId[order.sellerId] -= 1;
  model.deliveredOrdersById.set(order.id, order);
}

/** 3% of the seller's deliveries in each month that has any, by YYYY-MM. */
export function calculateFeeCentsByPeriod(model, seller) {
  const grossCentsByPeriod = new Map();
  for (const order of model.deliveredOrdersById.values()) {
    if (order.sellerId !== seller.id) continue;

    const localTime = new Date(Date.parse(order.deliveredAt) + SAO_PAULO_UTC_OFFSET_MS);
    const period = localTime.toISOString().slice(0, 'YYYY-MM'.length);
    grossCentsByPeriod.set(period, (grossCentsByPeriod.get(period) ?? 0) + order.subtotalCents);
  }
  return Object.fromEntries(
    [...grossCentsByPeriod].map(([period, cents]) => [period, Math.floor((cents * 3) / 100)]),
  );
}
