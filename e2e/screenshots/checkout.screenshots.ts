import { buildGasItem, buildWaterItem, createBuyer, createOnlineSeller } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import {
  getButtonContaining,
  getPlaceOrderButton,
  openQuickOrder,
  updateCatalogItem,
} from '../support/checkout';
import { getButton, getField } from '../support/controls';
import { delayRequests, failRequests } from '../support/network';
import { createAcceptedOrder, placeOrder, runOrderAction } from '../support/orders';
import { expect, test } from '../support/test';
import { getText, pickSample } from '../support/texts';

const RATED_PROFILE = { ratingAvg: 4.9, ratingCount: 212 };

/** Makes the app refetch the seller before its next poll. */
async function reconnectNetwork(page) {
  await page.context().setOffline(true);
  await expect(page.getByText(getText('common.offlineBanner.buyer')).first()).toBeAttached();
  await page.context().setOffline(false);
}

test('quick order: choices, sending and no connection', async ({ openApp }) => {
  const items = [
    buildGasItem(),
    buildGasItem({ sizeLabel: '45 kg', priceCents: pickSample(44_900, 449_900) }),
    buildGasItem({ isRefill: false, priceCents: pickSample(28_900, 289_900) }),
    buildWaterItem(),
  ];
  const seller = await createOnlineSeller({ items, profile: RATED_PROFILE });
  const page = await openApp(await createBuyer());

  await openQuickOrder(page, seller);
  await expect(page.getByRole('radio', { name: '45 kg' })).toBeVisible();
  await captureScreen(page, 'quick-order');

  await getButtonContaining(page, 'checkout.sheet.addWater', { price: '' }).click();
  const cashOption = page.getByRole('radio', { name: getText('common.paymentMethods.cash') });
  // For a control under the footer, Playwright would also scroll the sheet's clipped container.
  await page.mouse.wheel(0, 1000);
  await expect(cashOption).toBeInViewport({ ratio: 1 });
  await cashOption.click();
  const changeField = getField(page, 'checkout.change.label');
  await expect(page.getByText(getText('checkout.change.hint'))).toBeInViewport({ ratio: 1 });
  await changeField.fill('100');
  await getPlaceOrderButton(page).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'quick-order-change-too-low');

  await changeField.fill(pickSample('200', '2.000'));
  const releaseRequests = await delayRequests(page, /^\/orders$/);
  await getPlaceOrderButton(page).click();
  await expect(getPlaceOrderButton(page)).toBeDisabled();
  await captureScreen(page, 'quick-order-sending');

  await page.context().setOffline(true);
  releaseRequests();
  await expect(getButtonContaining(page, 'common.tryAgain')).toBeDisabled();
  await captureScreen(page, 'quick-order-unconfirmed');
});

test('quick order: refusals', async ({ openApp }) => {
  const seller = await createOnlineSeller({ profile: RATED_PROFILE });
  const page = await openApp(await createBuyer());
  await openQuickOrder(page, seller);
  await expect(getButtonContaining(page, 'checkout.sheet.addWater', { price: '' })).toBeVisible();

  const restoreRequests = await failRequests(page, new RegExp(seller.id));
  await updateCatalogItem(seller, seller.gas, { priceCents: seller.gas.priceCents + 500 });
  await getPlaceOrderButton(page).click();
  await expect(page.getByText(getText('checkout.changes.notLoaded'))).toBeVisible();
  await captureScreen(page, 'quick-order-changes-not-loaded');

  await restoreRequests();
  await reconnectNetwork(page);
  await expect(page.getByText(getText('checkout.changes.titles.priceChanged'))).toBeVisible();
  await captureScreen(page, 'quick-order-price-changed');

  await createAcceptedOrder(await createBuyer(), seller, {
    lines: [{ item: seller.water, qty: 1 }],
  });
  await reconnectNetwork(page);
  await expect(getButton(page, 'common.notNow')).toBeVisible();
  await captureScreen(page, 'quick-order-busy-dialog');

  await getButton(page, 'common.notNow').click();
  await captureScreen(page, 'quick-order-busy');
});

test('quick order: other orders in progress', async ({ openApp }) => {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller({ profile: RATED_PROFILE });
  for (let count = 0; count < 3; count++) await placeOrder(buyer, seller);
  const page = await openApp(buyer);

  await openQuickOrder(page, seller);
  await getPlaceOrderButton(page).click();
  await expect(getButton(page, 'checkout.secondOrder.confirm')).toBeVisible();
  await captureScreen(page, 'quick-order-second-order');

  await getButton(page, 'checkout.secondOrder.confirm').click();
  await expect(getButton(page, 'checkout.openOrderLimit.confirm')).toBeVisible();
  await captureScreen(page, 'quick-order-open-order-limit');
});

test('quick order: after a declined order of gas and water', async ({ openApp }) => {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller();
  const otherSeller = await createOnlineSeller({ name: 'Marta Silveira', distanceKm: 1.4 });
  const gasSeller = await createOnlineSeller({ name: 'João Becker', items: [buildGasItem()] });
  const lines = [seller.gas, seller.water].map((item) => ({ item, qty: 1 }));
  const order = await placeOrder(buyer, seller, { lines });
  const page = await openApp(buyer);
  await getButtonContaining(page, 'home.activeOrder.title', { name: '' }).click();
  await runOrderAction(seller, order, 'decline');

  await expect(page.getByText(getText('sellers.alternatives.title'))).toBeVisible();
  await captureScreen(page, 'ending-missing-items');

  await openQuickOrder(page, otherSeller);
  await captureScreen(page, 'quick-order-repeated');

  await getButton(page, 'common.close').click();
  await openQuickOrder(page, gasSeller);
  await captureScreen(page, 'quick-order-missing-items');
});
