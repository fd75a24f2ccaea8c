import { createBuyer, createOnlineSeller } from './support/accounts';
import {
  confirmDeliveryWithPhoto,
  getProofPhoto,
  openTracking,
  SELLER_DEVICE,
} from './support/delivery';
import { failRequests } from './support/network';
import { createOnTheWayOrder } from './support/orders';
import { expect, test } from './support/test';

async function openDelivery(openApp, sellerFields = {}) {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller(sellerFields);
  const order = await createOnTheWayOrder(buyer, seller);
  const sellerPage = await openApp(seller, { device: SELLER_DEVICE });
  const getStatus = async () => (await buyer.api.GET(`/orders/${order.id}`)).data.status;
  return { buyer, sellerPage, getStatus };
}

test('"Delivered" without a photo leaves the order on the way', async ({ openApp }) => {
  const { sellerPage, getStatus } = await openDelivery(openApp);

  await sellerPage.getByRole('button', { name: 'Delivered' }).click();

  await expect(sellerPage.getByText('A photo is needed to finish')).toBeVisible();
  await expect(sellerPage.getByRole('button', { name: 'Confirm delivery' })).toBeHidden();
  expect(await getStatus()).toBe('on_the_way');
});

test('a delivery with a photo shows its proof to the buyer', async ({ openApp }) => {
  const { buyer, sellerPage, getStatus } = await openDelivery(openApp);
  const buyerPage = await openApp(buyer);
  await openTracking(buyerPage);

  await confirmDeliveryWithPhoto(sellerPage);

  await expect(getProofPhoto(buyerPage)).toBeVisible();
  expect(await getStatus()).toBe('delivered');
});

test("a rating updates the seller's average and is not offered again", async ({ openApp }) => {
  const { buyer, sellerPage } = await openDelivery(openApp, {
    profile: { ratingAvg: 5, ratingCount: 1 },
  });
  const buyerPage = await openApp(buyer);
  await openTracking(buyerPage);
  await confirmDeliveryWithPhoto(sellerPage);

  await buyerPage.getByRole('button', { name: 'Rate Carlos' }).click();
  await buyerPage.getByRole('radio', { name: '4 stars' }).click();
  await buyerPage.getByRole('button', { name: 'Send rating' }).click();

  await buyerPage.getByRole('tab', { name: 'Orders' }).click();
  await buyerPage.getByRole('button', { name: 'Delivered' }).click();
  await expect(buyerPage.getByRole('img', { name: '4.0 out of 5 stars' })).toBeVisible();
  await expect(buyerPage.getByRole('button', { name: /^Rate/ })).toBeHidden();
  await sellerPage.reload();
  await expect(sellerPage.getByText('4.5', { exact: true })).toBeVisible();
});

test('a proof whose upload failed is sent after a restart', async ({ openApp }) => {
  const { sellerPage, getStatus } = await openDelivery(openApp);
  const restoreRequests = await failRequests(sellerPage, /deliver/);
  const failedUpload = sellerPage.waitForEvent('requestfailed', {
    predicate: (request) => request.url().endsWith('/deliver'),
    timeout: 0,
  });
  await confirmDeliveryWithPhoto(sellerPage);
  await failedUpload;
  await sellerPage.goto('about:blank');
  await restoreRequests();

  await sellerPage.goto('/');

  await expect.poll(getStatus).toBe('delivered');
});
