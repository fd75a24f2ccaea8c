import { expect, it } from 'vitest';
import { createDeliveredOrder, createOnTheWayOrder } from '../../../test/factories/orders.js';
import { createCatalogItem, createOnlineSeller } from '../../../test/factories/sellers.js';
import { setClock } from '../../../test/testServer.js';

const EMPTY_SUMMARY = { deliveredOrders: 0, unitsSold: 0, grossCents: 0 };

async function getSummary(seller) {
  return (await seller.client.get('/sellers/me/summary')).body;
}

it("totals the orders, units and value of today's deliveries", async () => {
  const seller = await createOnlineSeller({ priceCents: 10_000 });
  const water = await createCatalogItem(seller, { category: 'water', priceCents: 1500 });
  await createDeliveredOrder({ seller, qty: 2 });
  await createDeliveredOrder({
    seller,
    lines: [
      { item: seller.item, qty: 1 },
      { item: water, qty: 2 },
    ],
  });

  expect(await getSummary(seller)).toEqual({
    deliveredOrders: 2,
    unitsSold: 5,
    grossCents: 33_000,
  });
});

it('excludes an order that is still on the way', async () => {
  const seller = await createOnlineSeller();
  await createOnTheWayOrder({ seller });

  expect(await getSummary(seller)).toEqual(EMPTY_SUMMARY);
});

it("excludes another seller's delivery", async () => {
  await createDeliveredOrder();

  expect(await getSummary(await createOnlineSeller())).toEqual(EMPTY_SUMMARY);
});

it('keeps a delivery until the day ends in São Paulo', async () => {
  setClock('2027-03-20T00:00:00-03:00');
  const seller = await createOnlineSeller();
  await createDeliveredOrder({ seller });

  setClock('2027-03-20T23:59:59-03:00');

  expect((await getSummary(seller)).deliveredOrders).toBe(1);
});

it('resets at midnight in São Paulo', async () => {
  setClock('2027-03-20T23:59:59-03:00');
  const seller = await createOnlineSeller();
  await createDeliveredOrder({ seller });

  setClock('2027-03-21T00:00:00-03:00');

  expect(await getSummary(seller)).toEqual(EMPTY_SUMMARY);
});
