import type { Page } from '@playwright/test';
import { getButton } from './controls';
import { getText } from './texts';

/** For a button whose name continues with an amount or a quantity. */
export function getButtonContaining(page: Page, key: string, values = {}) {
  return page.getByRole('button', { name: getText(key, values) });
}

export function getPlaceOrderButton(page: Page) {
  return getButtonContaining(page, 'checkout.placeOrder');
}

/** Taps "Order" on the seller's card. */
export function openQuickOrder(page: Page, seller) {
  return getButton(page, 'sellers.orderFrom', { name: seller.name }).click();
}

/** Taps the seller's card on Home. */
export function openStore(page: Page, seller) {
  return page.getByRole('button', { name: new RegExp(`^${seller.name}`) }).click();
}

/** `item` is a refill in the open store. */
export function addToCart(page: Page, item) {
  const size = getText('common.product.refillSize', { size: item.sizeLabel });
  return getButtonContaining(page, 'store.add', { name: `${item.name}, ${size}` }).click();
}

/** From Home, adds one unit for each of `items` in the seller's store and opens the cart. */
export async function fillCart(page: Page, seller, items) {
  await openStore(page, seller);
  for (const item of items) await addToCart(page, item);
  await getButtonContaining(page, 'store.viewCart', { count: items.length }).click();
}

export async function updateCatalogItem(seller, { id }, fields) {
  const { items } = (await seller.api.GET('/catalog')).data;
  const item = items.find((candidate) => candidate.id === id);
  await seller.api.PUT('/catalog', { body: { items: [{ ...item, ...fields }] } });
}
