import { buildGasItem, buildWaterItem, createBuyer, createOnlineSeller } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { addToCart, openStore } from '../support/checkout';
import { getButton, getHeading } from '../support/controls';
import { delayRequests, failRequests } from '../support/network';
import { createAcceptedOrder } from '../support/orders';
import { runServerCommand } from '../support/server';
import { expect, test } from '../support/test';
import { getText, pickSample } from '../support/texts';

test('store: products, another cart, busy and empty', async ({ openApp }) => {
  const items = [
    buildGasItem(),
    buildGasItem({ sizeLabel: '45 kg', priceCents: pickSample(44_900, 449_900), stock: 0 }),
    buildWaterItem({ stock: 3 }),
    buildWaterItem({ isRefill: false, priceCents: 4200 }),
  ];
  const seller = await createOnlineSeller({ items, profile: { ratingAvg: 4.9, ratingCount: 212 } });
  const otherSeller = await createOnlineSeller({ name: 'Marta Silveira', distanceKm: 1.4 });
  const busySeller = await createOnlineSeller({ name: 'João Becker', distanceKm: 2 });
  const emptySeller = await createOnlineSeller({ name: 'Bia Nunes', distanceKm: 3, items: [] });
  await createAcceptedOrder(await createBuyer(), busySeller);
  const page = await openApp(await createBuyer());

  await openStore(page, seller);
  for (const item of [seller.water, seller.water, seller.gas]) await addToCart(page, item);
  await getHeading(page, 'common.categories.gas').scrollIntoViewIfNeeded();
  await captureScreen(page, 'store');

  await getButton(page, 'common.back').click();
  await openStore(page, otherSeller);
  await addToCart(page, otherSeller.gas);
  await captureScreen(page, 'store-replace-cart');
  await getButton(page, 'cart.keep').click();

  for (const [state, stateSeller] of Object.entries({ busy: busySeller, empty: emptySeller })) {
    await getButton(page, 'common.back').click();
    await openStore(page, stateSeller);
    await expect(getButton(page, 'checkout.seeOtherSellers')).toBeVisible();
    await captureScreen(page, `store-${state}`);
  }
});

test('store: loading, error, offline seller, no connection and removed', async ({ openApp }) => {
  const seller = await createOnlineSeller();
  const page = await openApp(await createBuyer());
  const restoreRequests = await failRequests(page, new RegExp(seller.id));
  const releaseRequests = await delayRequests(page, new RegExp(seller.id));

  await openStore(page, seller);
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen(page, 'store-loading');

  releaseRequests();
  await expect(getButton(page, 'common.tryAgain')).toBeVisible();
  await captureScreen(page, 'store-error');

  await restoreRequests();
  await seller.api.PUT('/sellers/me/availability', { body: { online: false } });
  await getButton(page, 'common.tryAgain').click();
  await expect(getButton(page, 'checkout.seeOtherSellers')).toBeVisible();
  await captureScreen(page, 'store-seller-offline');

  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'store-offline');

  await runServerCommand('updateSellerProfile', { userId: seller.id, verification: 'rejected' });
  await page.context().setOffline(false);
  await expect(page.getByText(getText('checkout.unavailable.notFound.title'))).toBeVisible();
  await captureScreen(page, 'store-not-found');
});
