import { createBuyer, createOnlineSeller } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getButton } from '../support/controls';
import { openTracking, SELLER_DEVICE } from '../support/delivery';
import { openNotifications } from '../support/notifications';
import { buildCashOrderFields, placeOrder, runOrderAction } from '../support/orders';
import { expect, test } from '../support/test';
import { getText } from '../support/texts';

async function openOffer(openApp) {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller();
  const page = await openApp(seller, { device: SELLER_DEVICE });
  await expect(page.getByText(getText('dashboard.summary.title'))).toBeVisible();
  const order = await placeOrder(buyer, seller, buildCashOrderFields(seller));
  await expect(page.getByRole('timer')).toBeVisible();
  return { page, buyer, seller, order };
}

async function acceptWithShortStock(page) {
  await getButton(page, 'offers.accept').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
}

test('offer: new, queued and offline', async ({ openApp }) => {
  const { page, buyer, seller, order } = await openOffer(openApp);
  await captureScreen(page, 'offer-new');

  await placeOrder(buyer, seller, { paymentMethod: 'card' });
  await placeOrder(buyer, seller);
  await runOrderAction(buyer, order, 'cancel', {});
  await expect(page.getByText(getText('offers.paymentHints.card'))).toBeVisible();
  await page.context().setOffline(true);
  await expect(getButton(page, 'offers.accept')).toBeDisabled();
  await captureScreen(page, 'offer-queued-offline');
});

test('offer: short stock', async ({ openApp }) => {
  const { page, seller } = await openOffer(openApp);
  await seller.api.PUT('/catalog', { body: { items: [{ ...seller.water, stock: 1 }] } });

  await acceptWithShortStock(page);
  await expect(page.getByText(getText('offers.updateStock.field'))).toBeVisible();
  await captureScreen(page, 'offer-update-stock');
});

test('offer: deleted item', async ({ openApp }) => {
  const { page, seller } = await openOffer(openApp);
  await seller.api.DELETE(`/catalog/${seller.water.id}`);

  await acceptWithShortStock(page);
  await expect(page.getByText(getText('offers.notInCatalog'))).toBeVisible();
  await captureScreen(page, 'offer-deleted-item');
});

test("a buyer's notification notice", async ({ openApp }) => {
  const buyer = await createBuyer();
  const page = await openApp(buyer);
  await openNotifications(page);
  await expect(page.getByText(getText('notifications.empty.title'))).toBeVisible();
  await captureScreen(page, 'notifications-permission');

  await getButton(page, 'notifications.empty.action').click();
  await placeOrder(buyer, await createOnlineSeller());
  await openTracking(page);
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(page, 'notifications-permission-tracking');
});
