import { createAddress, createBuyer, createOnlineSeller } from './support/accounts';
import {
  addToCart,
  fillCart,
  getPlaceOrderButton,
  openQuickOrder,
  openStore,
  updateCatalogItem,
} from './support/checkout';
import { openTab } from './support/controls';
import { dropPostResponses, failRequests } from './support/network';
import { createDeliveredOrder, listOrders } from './support/orders';
import { expect, test } from './support/test';

function waitForTracking(page) {
  return expect(page.getByRole('heading', { name: 'Waiting for Carlos' })).toBeVisible();
}

/** Returns the order's request. */
async function sendQuickOrder(page, seller) {
  await openQuickOrder(page, seller);
  const orderRequest = page.waitForRequest((request) => 'idempotency-key' in request.headers());
  await getPlaceOrderButton(page).click();
  return orderRequest;
}

test('a returning buyer orders in two taps from Home', async ({ openApp }) => {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller();
  await createDeliveredOrder(buyer, seller);
  const page = await openApp(buyer);

  await openQuickOrder(page, seller);
  await getPlaceOrderButton(page).click();

  await waitForTracking(page);
  expect((await listOrders(buyer))[0]).toMatchObject({
    status: 'pending',
    addressSnapshot: { id: buyer.address.id },
    items: [{ catalogItemId: seller.gas.id, qty: 1 }],
  });
});

test('a retry after a lost response opens the order that the server created', async ({
  openApp,
}) => {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller();
  const page = await openApp(buyer);
  const restoreResponses = await dropPostResponses(page, /^\/orders$/);
  await openQuickOrder(page, seller);
  await getPlaceOrderButton(page).click();
  await expect(page.getByText("We couldn't confirm your order")).toBeVisible();
  await restoreResponses();

  await page.getByRole('button', { name: 'Try again' }).click();

  await waitForTracking(page);
  expect(await listOrders(buyer)).toHaveLength(1);
});

test('an unconfirmed order keeps its Idempotency-Key through a restart', async ({ openApp }) => {
  const seller = await createOnlineSeller();
  const page = await openApp(await createBuyer());
  await failRequests(page, /^\/orders$/);
  const firstRequest = await sendQuickOrder(page, seller);
  await page.reload();

  const secondRequest = await sendQuickOrder(page, seller);

  expect(secondRequest.headers()).toHaveProperty(
    'idempotency-key',
    firstRequest.headers()['idempotency-key'],
  );
});

test('a double tap on "Place order" leaves one order', async ({ openApp }) => {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller();
  const page = await openApp(buyer);
  await openQuickOrder(page, seller);

  // Both clicks run in one task, before React can disable the button.
  await getPlaceOrderButton(page).evaluate((button) => {
    button.click();
    button.click();
  });

  await waitForTracking(page);
  expect(await listOrders(buyer)).toHaveLength(1);
});

test('a changed price is ordered once the buyer confirms it', async ({ openApp }) => {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller();
  const page = await openApp(buyer);
  await openQuickOrder(page, seller);
  await expect(page.getByRole('button', { name: 'Add water' })).toBeVisible();
  await updateCatalogItem(seller, seller.gas, { priceCents: 12_000 });
  await getPlaceOrderButton(page).click();
  const dialog = page.getByRole('dialog', { name: 'The price has changed' });
  await expect(dialog).toContainText('Was R$115.00, now R$120.00');

  await dialog.getByRole('button', { name: 'Order for R$120.00' }).click();

  await waitForTracking(page);
  expect(await listOrders(buyer)).toMatchObject([{ subtotalCents: 12_000 }]);
});

test('the sheet keeps its choices while the buyer changes the address', async ({ openApp }) => {
  const buyer = await createBuyer();
  const workAddress = await createAddress(buyer, { label: 'Work', street: 'Rua Vasco da Gama' });
  const seller = await createOnlineSeller();
  const page = await openApp(buyer);
  await openQuickOrder(page, seller);
  await page.getByRole('button', { name: 'One more' }).click();
  await page.getByRole('radio', { name: 'Cash' }).click();
  await page.getByRole('textbox', { name: 'Change for' }).fill('250');

  await page.getByRole('button', { name: 'Change address' }).click();
  await page.getByText('Rua Vasco da Gama').click();
  await getPlaceOrderButton(page).click();

  await waitForTracking(page);
  expect(await listOrders(buyer)).toMatchObject([
    { addressSnapshot: { id: workAddress.id }, items: [{ qty: 2 }], changeForCents: 25_000 },
  ]);
});

test("adding another seller's item replaces the cart after a confirmation", async ({ openApp }) => {
  const firstSeller = await createOnlineSeller();
  const secondSeller = await createOnlineSeller({ name: 'Marta Silveira', distanceKm: 1.4 });
  const page = await openApp(await createBuyer());
  await fillCart(page, firstSeller, [firstSeller.gas]);
  await openTab(page, 'Home');
  await openStore(page, secondSeller);

  await addToCart(page, secondSeller.water);
  await page.getByRole('button', { name: 'Clear cart and add' }).click();

  await page.getByRole('button', { name: 'View cart' }).click();
  await expect(page.getByRole('heading', { name: 'From Marta' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'One more' })).toHaveAccessibleName(
    'One more: Mineral water 20 L',
  );
});

test("the cart's total equals the order's", async ({ openApp }) => {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller();
  const page = await openApp(buyer);
  await fillCart(page, seller, [seller.gas, seller.water, seller.water]);

  await page.getByRole('button', { name: 'Place order R$151.00' }).click();

  await waitForTracking(page);
  expect(await listOrders(buyer)).toMatchObject([{ subtotalCents: 15_100 }]);
});

test('the cart survives a restart', async ({ openApp }) => {
  const seller = await createOnlineSeller();
  const page = await openApp(await createBuyer());
  await fillCart(page, seller, [seller.gas, seller.water]);

  await page.reload();

  await openTab(page, 'Cart');
  await expect(getPlaceOrderButton(page)).toContainText('R$133.00');
});
