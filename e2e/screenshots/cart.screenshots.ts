import { buildGasItem, buildWaterItem, createBuyer, createOnlineSeller } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import {
  fillCart,
  getButtonContaining,
  getPlaceOrderButton,
  updateCatalogItem,
} from '../support/checkout';
import { getButton, getField, openTab } from '../support/controls';
import { failRequests } from '../support/network';
import { createDeliveredOrder } from '../support/orders';
import { expect, test } from '../support/test';
import { getText, pickSample } from '../support/texts';

test('cart: empty, filled, clearing and no connection', async ({ openApp }) => {
  const seller = await createOnlineSeller();
  const page = await openApp(await createBuyer());

  await openTab(page, 'Cart');
  await captureScreen(page, 'cart-empty');

  await getButton(page, 'cart.empty.action').click();
  await fillCart(page, seller, [seller.gas, seller.water, seller.water]);
  await captureScreen(page, 'cart');

  await page.getByRole('radio', { name: getText('common.paymentMethods.cash') }).click();
  const changeField = getField(page, 'checkout.change.label');
  await expect(page.getByText(getText('checkout.change.hint'))).toBeInViewport({ ratio: 1 });
  await changeField.fill(pickSample('200', '2.000'));
  await changeField.blur();
  await captureScreen(page, 'cart-cash');

  await getButton(page, 'cart.clear.action').click();
  await captureScreen(page, 'cart-clear');
  await getButton(page, 'cart.keep').click();

  await page.context().setOffline(true);
  await expect(getPlaceOrderButton(page)).toBeDisabled();
  await captureScreen(page, 'cart-offline');

  await page.context().setOffline(false);
  await failRequests(page, /^\/orders$/);
  await getPlaceOrderButton(page).click();
  await expect(getButtonContaining(page, 'common.tryAgain')).toBeVisible();
  await captureScreen(page, 'cart-unconfirmed');
});

test('cart: changed catalog and offline seller', async ({ openApp }) => {
  const items = [buildGasItem(), buildWaterItem(), buildWaterItem({ sizeLabel: '10 L' })];
  const seller = await createOnlineSeller({ items });
  const [gas, water, smallWater] = seller.catalog;
  const page = await openApp(await createBuyer());
  await fillCart(page, seller, [gas, water, water, smallWater]);

  await updateCatalogItem(seller, gas, { priceCents: gas.priceCents + 500 });
  await updateCatalogItem(seller, water, { stock: 1 });
  await updateCatalogItem(seller, smallWater, { active: false });
  await getPlaceOrderButton(page).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'cart-changes-dialog');

  await getButton(page, 'checkout.changes.review').click();
  await captureScreen(page, 'cart-changes');

  await openTab(page, 'Home');
  await seller.api.PUT('/sellers/me/availability', { body: { online: false } });
  await openTab(page, 'Cart');
  await expect(getButton(page, 'checkout.seeOtherSellers')).toBeVisible();
  await captureScreen(page, 'cart-seller-offline');
});

test('cart: ordering again, without an address and without stock', async ({ openApp }) => {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller();
  await createDeliveredOrder(buyer, seller);
  await buyer.api.DELETE(`/addresses/${buyer.address.id}`);
  const page = await openApp(buyer);

  await openTab(page, 'Orders');
  await getButton(page, 'checkout.orderAgain').click();
  await expect(getPlaceOrderButton(page)).toBeDisabled();
  await captureScreen(page, 'cart-no-address');

  await openTab(page, 'Orders');
  await getButton(page, 'checkout.orderAgain').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'order-again-replace-cart');
  await getButton(page, 'cart.keep').click();

  await updateCatalogItem(seller, seller.gas, { stock: 0 });
  await getButton(page, 'checkout.orderAgain').click();
  await expect(getButton(page, 'common.notNow')).toBeVisible();
  await captureScreen(page, 'order-again-out-of-stock');
  await getButton(page, 'common.notNow').click();

  await openTab(page, 'Cart');
  await expect(getButton(page, 'checkout.seeOtherSellers')).toBeVisible();
  await captureScreen(page, 'cart-out-of-stock');
});
