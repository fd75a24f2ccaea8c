import { beforeEach, expect, it } from 'vitest';
import { createPendingOrder, getOrder, placeOrder } from '../../../test/factories/orders.js';
import {
  createCatalogItem,
  createOnlineSeller,
  getStock,
  updateCatalogItem,
} from '../../../test/factories/sellers.js';
import { createBuyer } from '../../../test/factories/users.js';

let buyer;
let seller;

beforeEach(async () => {
  buyer = await createBuyer();
  seller = await createOnlineSeller({ priceCents: 11_500, stock: 5 });
});

it('sums the lines at the catalog prices', async () => {
  const water = await createCatalogItem(seller, { category: 'water', priceCents: 1_600 });
  const lines = [
    { item: seller.item, qty: 2 },
    { item: water, qty: 3 },
  ];

  const { body: order } = await placeOrder({ seller, buyer, lines });

  expect(order).toMatchObject({
    subtotalCents: 27_800,
    items: [
      { category: 'gas', unitPriceCents: 11_500, qty: 2 },
      { category: 'water', unitPriceCents: 1_600, qty: 3 },
    ],
  });
});

it.each([11_400, 11_600])('refuses the order when the price changed to %i', async (priceCents) => {
  await updateCatalogItem(seller.item, { priceCents });

  const response = await placeOrder({ seller, buyer, expectedSubtotalCents: 11_500 });

  expect(response.body.code).toBe('PRICE_CHANGED');
});

it("keeps an order's price after a catalog edit", async () => {
  const order = await createPendingOrder({ seller, buyer });

  await updateCatalogItem(seller.item, { priceCents: 12_500 });

  expect((await getOrder(buyer, order)).items[0].unitPriceCents).toBe(11_500);
});

it('allows the whole stock without reserving it', async () => {
  await placeOrder({ seller, buyer, qty: 5 }).expect(200);

  expect(await getStock(seller.item)).toBe(5);
});

it('refuses a qty above the stock', async () => {
  const response = await placeOrder({ seller, buyer, qty: 6 });

  expect(response.body.code).toBe('INSUFFICIENT_STOCK');
});

it('refuses an inactive item', async () => {
  await updateCatalogItem(seller.item, { active: false });

  const response = await placeOrder({ seller, buyer });

  expect(response.body.code).toBe('INSUFFICIENT_STOCK');
});

it('refuses a deleted item', async () => {
  await seller.client.delete(`/catalog/${seller.item.id}`);

  const response = await placeOrder({ seller, buyer });

  expect(response.body.code).toBe('INSUFFICIENT_STOCK');
});

it("refuses another seller's item", async () => {
  const otherSeller = await createOnlineSeller();

  const response = await placeOrder({ seller, buyer, lines: [{ item: otherSeller.item, qty: 1 }] });

  expect(response.body.code).toBe('INSUFFICIENT_STOCK');
});
