import {
  buildGasItem,
  createApprovedSeller,
  createBuyer,
  createOnlineSeller,
  getPositionAtDistance,
} from './support/accounts';
import { getButton, openTab } from './support/controls';
import { setDeviceState } from './support/device';
import { placeOrder } from './support/orders';
import { expect, test } from './support/test';

/** Opens the app of a seller who holds an offer of 2 cylinders against a stock of 5. */
async function openOffer(openApp) {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller({ items: [buildGasItem({ stock: 5 })] });
  const page = await openApp(seller);
  await expect(page.getByText("You're online")).toBeVisible();
  const order = await placeOrder(buyer, seller, { lines: [{ item: seller.gas, qty: 2 }] });
  await expect(getOffer(page)).toContainText('5 in stock');
  return { page, buyer, seller, order };
}

function getOffer(page) {
  return page.getByRole('dialog', { name: 'New order' });
}

test("a seller who goes online appears on a buyer's Home at the phone's position", async ({
  openApp,
}) => {
  const buyer = await createBuyer();
  const seller = await createApprovedSeller();
  const sellerPage = await openApp(seller, { device: { position: getPositionAtDistance(3) } });

  await getButton(sellerPage, 'dashboard.blockers.locationNotGranted.action').click();
  await sellerPage.getByRole('switch', { name: 'Online' }).click();
  await getButton(sellerPage, 'dashboard.notificationDialog.action').click();

  const buyerPage = await openApp(buyer);
  await expect(buyerPage.getByText('Carlos Lima')).toBeVisible();
  await expect(buyerPage.getByText('3.0 km')).toBeVisible();
});

test("an online seller's new position reaches the nearby list after a restart", async ({
  openApp,
}) => {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller({ distanceKm: 0.8 });
  const page = await openApp(seller, {
    device: { permissions: { location: 'granted' }, position: null },
  });
  await expect(page.getByText("You're online")).toBeVisible();

  await setDeviceState(page, { position: getPositionAtDistance(2) });

  const query = { lat: buyer.address.lat, lng: buyer.address.lng, radiusKm: 5 };
  await expect
    .poll(async () => (await buyer.api.GET('/sellers/nearby', { params: { query } })).data.items)
    .toMatchObject([{ distanceKm: 2 }]);
});

test("accepting opens the delivery with the buyer's full address", async ({ openApp }) => {
  const { page } = await openOffer(openApp);

  await getButton(page, 'offers.accept').click();

  await expect(page.getByText('Rua Felipe Camarão, 410')).toBeVisible();
});

test('accepting 2 units against a stock of 5 leaves 3 in the catalog', async ({ openApp }) => {
  const { page } = await openOffer(openApp);

  await getButton(page, 'offers.accept').click();

  await getButton(page, 'common.back').click();
  await openTab(page, 'Catalog');
  await expect(page.getByText('3', { exact: true })).toBeVisible();
});

test('"Update stock" is fixed in the offer, which is then accepted', async ({ openApp }) => {
  const { page, seller } = await openOffer(openApp);
  await seller.api.PUT('/catalog', { body: { items: [{ ...seller.gas, stock: 1 }] } });
  await getButton(page, 'offers.accept').click();
  await expect(getOffer(page)).toContainText('Update stock');

  await getButton(page, 'common.increase', { name: 'Cooking gas' }).click();
  await getButton(page, 'offers.updateStock.action').click();

  await expect(getButton(page, 'delivery.pickUp')).toBeVisible();
  expect((await seller.api.GET('/catalog')).data.items).toMatchObject([{ stock: 3 - 2 }]);
});

test('an offer survives a reload', async ({ openApp }) => {
  const { page } = await openOffer(openApp);

  await page.reload();

  await expect(getOffer(page)).toContainText('R$230.00');
});

test('an offer appears on another tab', async ({ openApp }) => {
  const seller = await createOnlineSeller();
  const page = await openApp(seller);
  await openTab(page, 'Catalog');

  await placeOrder(await createBuyer(), seller);

  await expect(getOffer(page)).toContainText('R$115.00');
});

test("declining closes the offer and cancels the buyer's order", async ({ openApp }) => {
  const { page, buyer, order } = await openOffer(openApp);

  await getButton(page, 'offers.decline').click();

  await expect(getOffer(page)).toBeHidden();
  expect((await buyer.api.GET(`/orders/${order.id}`)).data.cancelReason).toBe('declined');
});
