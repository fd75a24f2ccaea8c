import { createBuyer, createOnlineSeller } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getButton, getHeading } from '../support/controls';
import { getProofPhoto, SELLER_DEVICE } from '../support/delivery';
import { setDeviceState } from '../support/device';
import { delayRequests } from '../support/network';
import { buildCashOrderFields, createAcceptedOrder, createOnTheWayOrder } from '../support/orders';
import { expect, test } from '../support/test';
import { getText, pickSample } from '../support/texts';

test('delivery: from accepted to delivered', async ({ openApp }) => {
  const deliveryInstructions = pickSample(
    'Blue gate. Ring 302.',
    'Portão azul ao lado da farmácia. O interfone está quebrado.',
  );
  const buyer = await createBuyer({ address: { deliveryInstructions } });
  const seller = await createOnlineSeller();
  await createAcceptedOrder(buyer, seller, buildCashOrderFields(seller));
  const page = await openApp(seller, {
    device: { ...SELLER_DEVICE, permissions: { location: 'granted' } },
  });

  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'delivery-background-location');
  await getButton(page, 'common.continue').click();
  await captureScreen(page, 'delivery-accepted');
  await getButton(page, 'delivery.pickUp').click();
  await getButton(page, 'delivery.route.action').click();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'delivery-route');
  await getButton(page, 'common.close').click();
  await expect(getButton(page, 'delivery.deliver')).toBeVisible();
  await captureScreen(page, 'delivery-on-the-way');

  await getButton(page, 'delivery.deliver').click();
  await expect(getHeading(page, 'photos.permission.title')).toBeVisible();
  await captureScreen(page, 'proof-permission');
  await getButton(page, 'photos.permission.allow').click();
  await captureScreen(page, 'proof-camera');
  await getButton(page, 'photos.takePhoto').click();
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'proof-preview');

  await page.context().setOffline(true);
  await getButton(page, 'delivery.proof.confirm').click();
  await expect(getButton(page, 'delivery.upload.sendNow')).toBeVisible();
  await captureScreen(page, 'proof-unsent');
  const releaseRequests = await delayRequests(page, /deliver/);
  await page.context().setOffline(false);
  await expect(getButton(page, 'delivery.upload.sendingNow')).toBeVisible();
  await captureScreen(page, 'proof-sending');
  releaseRequests();
  await expect(getProofPhoto(page)).toBeVisible();
  await captureScreen(page, 'delivery-completed');
});

test('delivery: refused permissions and a cancellation', async ({ openApp }) => {
  const seller = await createOnlineSeller();
  await createOnTheWayOrder(await createBuyer(), seller);
  const page = await openApp(seller, { device: { permissions: { location: 'blocked' } } });

  await expect(getButton(page, 'delivery.deliver')).toBeVisible();
  await captureScreen(page, 'delivery-location-off');
  await getButton(page, 'delivery.deliver').click();
  await setDeviceState(page, { promptAnswer: 'blocked' });
  await getButton(page, 'photos.permission.allow').click();
  await captureScreen(page, 'proof-permission-blocked');
  await getButton(page, 'common.back').click();

  await getButton(page, 'delivery.problem.action').click();
  await captureScreen(page, 'delivery-problem');
  await getButton(page, 'delivery.problem.cancel').click();
  await captureScreen(page, 'delivery-cancel');
  await page.getByRole('radio', { name: getText('delivery.cancelReasons.other') }).click();
  await getButton(page, 'delivery.cancel.confirm').click();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'delivery-cancel-note');
  await page.getByRole('radio', { name: getText('delivery.cancelReasons.buyer_absent') }).click();
  await getButton(page, 'delivery.cancel.confirm').click();
  await expect(getHeading(page, 'delivery.cancelled.title')).toBeVisible();
  await captureScreen(page, 'delivery-cancelled');
});

test('delivery: no map and a camera error', async ({ openApp }) => {
  const seller = await createOnlineSeller();
  await createOnTheWayOrder(await createBuyer(), seller, buildCashOrderFields(seller));
  const page = await openApp(seller, {
    device: { ...SELLER_DEVICE, hasMap: false, isCameraAvailable: false },
  });

  await expect(getButton(page, 'delivery.deliver')).toBeVisible();
  await captureScreen(page, 'delivery-no-map');
  await getButton(page, 'delivery.deliver').click();
  await expect(getHeading(page, 'photos.cameraError.title')).toBeVisible();
  await captureScreen(page, 'proof-camera-error');
});
