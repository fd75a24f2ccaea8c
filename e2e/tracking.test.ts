import {
  createAddress,
  createBuyer,
  createOnlineSeller,
  buildGasItem,
  getPositionAtDistance,
} from './support/accounts';
import { openTracking, SELLER_DEVICE } from './support/delivery';
import { dragMap, setDeviceState } from './support/device';
import { failRequests } from './support/network';
import { createOnTheWayOrder, listOrders, placeOrder, runOrderAction } from './support/orders';
import { advanceClock } from './support/server';
import { expect, test } from './support/test';

async function openOrderOnTheWay(openApp) {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller({ distanceKm: 0.8 });
  await createOnTheWayOrder(buyer, seller);
  const sellerPage = await openApp(seller, { device: SELLER_DEVICE });
  const buyerPage = await openApp(buyer);
  await openTracking(buyerPage);
  await expect(sellerPage.getByRole('button', { name: 'Delivered' })).toBeVisible();
  await expect(buyerPage.getByText('Carlos is on the way · 0.8 km')).toBeVisible();
  return { buyerPage, sellerPage };
}

function moveSeller(sellerPage, distanceKm) {
  const position = { ...getPositionAtDistance(distanceKm), heading: 135 };
  return setDeviceState(sellerPage, { position });
}

function getMarkerBox(page, name) {
  return page.getByRole('img', { name }).boundingBox();
}

test('an ignored order expires after 60 s and notifies the buyer', async ({ openApp }) => {
  const buyer = await createBuyer();
  await createOnlineSeller({ items: [buildGasItem({ priceCents: 9500 })] });
  const page = await openApp(buyer);
  await page.getByRole('button', { name: 'Order from Carlos' }).click();
  await page.getByRole('radio', { name: 'Cash' }).click();
  await page.getByRole('textbox', { name: 'Change for' }).fill('100');
  await page.getByRole('button', { name: 'Place order' }).click();
  await expect(page.getByText('Cash · R$5.00 in change')).toBeVisible();

  await advanceClock(60_000);

  await expect(page.getByRole('heading', { name: "Carlos didn't answer" })).toBeVisible();
  await page.getByRole('button', { name: 'See all drivers' }).click();
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await expect(page.getByRole('button', { name: 'Order expired' })).toBeVisible();
});

test('after an expiry, two taps order from another driver with the same address and payment', async ({
  openApp,
}) => {
  const buyer = await createBuyer();
  const workAddress = await createAddress(buyer, { label: 'Work', number: '900' });
  const payment = { paymentMethod: 'cash', changeForCents: 20_000 };
  const page = await openApp(buyer);
  await placeOrder(buyer, await createOnlineSeller(), { addressId: workAddress.id, ...payment });
  await openTracking(page);
  const otherSeller = await createOnlineSeller({ name: 'Marta Silveira' });
  await advanceClock(60_000);

  await page.getByRole('button', { name: 'Order from Marta' }).click();
  await page.getByRole('button', { name: 'Place order' }).click();

  await expect(page.getByRole('heading', { name: 'Waiting for Marta' })).toBeVisible();
  const [newOrder] = await listOrders(buyer);
  expect(newOrder).toMatchObject({
    sellerId: otherSeller.id,
    addressSnapshot: { id: workAddress.id },
    ...payment,
  });
});

test("the scooter moves at the seller's next ping, without a refetch", async ({ openApp }) => {
  const { buyerPage, sellerPage } = await openOrderOnTheWay(openApp);
  // With every HTTP request failing, only the socket's `ping` event can carry the position.
  await failRequests(buyerPage, /./);
  const startBox = await getMarkerBox(buyerPage, "Driver's position");

  await moveSeller(sellerPage, 0.5);

  await expect(buyerPage.getByText('Carlos is on the way · 0.5 km')).toBeVisible();
  await expect
    .poll(async () => (await getMarkerBox(buyerPage, "Driver's position")).x)
    .toBeGreaterThan(startBox.x);
});

test('a dragged map stays where the buyer left it until Recenter', async ({ openApp }) => {
  const { buyerPage, sellerPage } = await openOrderOnTheWay(openApp);
  const scooter = buyerPage.getByRole('img', { name: "Driver's position" });
  await dragMap(buyerPage, 'Delivery map', { x: -90, y: 60 });
  const draggedBox = await getMarkerBox(buyerPage, 'Delivery address');

  await moveSeller(sellerPage, 3);
  await expect(buyerPage.getByText('Carlos is on the way · 3.0 km')).toBeVisible();
  expect(await getMarkerBox(buyerPage, 'Delivery address')).toEqual(draggedBox);
  await expect(scooter).not.toBeInViewport();

  await buyerPage.getByRole('button', { name: 'Recenter' }).click();
  await expect(scooter).toBeInViewport();
});

test('a status change missed while disconnected appears after reconnecting', async ({
  openApp,
}) => {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller();
  const order = await createOnTheWayOrder(buyer, seller);
  // Chromium's offline mode can leave an open WebSocket working, so no event is let through.
  const page = await openApp(buyer, {
    beforeLoad: (page) => page.routeWebSocket(/socket\.io/, (socket) => socket.close()),
  });
  await openTracking(page);
  await page.context().setOffline(true);
  await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toBeVisible();
  await runOrderAction(seller, order, 'cancel', { reason: 'vehicle_problem' });

  await page.context().setOffline(false);

  await expect(page.getByRole('heading', { name: 'Carlos had a vehicle problem' })).toBeVisible();
});
