import {
  createBuyer,
  createOnlineSeller,
  getPositionAtDistance,
  sendPing,
} from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getButton, getHeading } from '../support/controls';
import { getProofPhoto, openTracking } from '../support/delivery';
import { dragMap } from '../support/device';
import { delayRequests, failRequests } from '../support/network';
import { openNotifications } from '../support/notifications';
import {
  buildCashOrderFields,
  createAcceptedOrder,
  createDeliveredOrder,
  createOnTheWayOrder,
  deliverOrder,
  placeOrder,
  runOrderAction,
} from '../support/orders';
import { advanceClock } from '../support/server';
import { expect, test } from '../support/test';
import { getText, pickSample } from '../support/texts';

const BUYER_OPTIONS = { device: { permissions: { notifications: 'granted' } } };
const RATED_PROFILE = { ratingAvg: 4.9, ratingCount: 212 };
const SELLER_REASONS = [
  'buyer_request',
  'buyer_absent',
  'address_not_found',
  'no_empty_container',
  'payment_failed',
  'out_of_stock',
  'vehicle_problem',
  'other',
];

async function createParties() {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller({ profile: RATED_PROFILE });
  return { buyer, seller, name: seller.name.split(' ')[0] };
}

async function createOtherSellers() {
  await createOnlineSeller({ name: 'Marta Silveira', distanceKm: 1.4, profile: RATED_PROFILE });
  await createOnlineSeller({ name: 'João Becker', distanceKm: 3 });
}

async function captureEnding(page, ending, name) {
  await expect(getHeading(page, `tracking.endings.${ending}.title`, { name })).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, `ending-${ending}`);
  await getButton(page, 'tracking.seeAllSellers').click();
}

test('tracking: from pending to an unresponsive driver', async ({ openApp }) => {
  const { buyer, seller, name } = await createParties();
  const page = await openApp(buyer, BUYER_OPTIONS);
  const order = await placeOrder(buyer, seller);

  await openTracking(page);
  await captureScreen(page, 'tracking-pending');
  await runOrderAction(seller, order, 'accept');
  await sendPing(seller, getPositionAtDistance(0.8));
  await expect(page.getByText(getText('tracking.live'), { exact: true })).toBeVisible();
  await captureScreen(page, 'tracking-accepted');

  await runOrderAction(seller, order, 'pickup');
  await sendPing(seller, getPositionAtDistance(0.6));
  await dragMap(page, getText('tracking.map.label'), { x: -30, y: -20 });
  await expect(getHeading(page, 'tracking.on_the_way.estimate', { minutes: 2 })).toBeVisible();
  await captureScreen(page, 'tracking-on-the-way');

  await page.context().setOffline(true);
  await getButton(page, 'tracking.map.recenter').click();
  await captureScreen(page, 'tracking-offline');
  await advanceClock(60_000);
  await page.context().setOffline(false);
  await expect(page.getByText(getText('tracking.delayed.title'))).toBeVisible();
  await captureScreen(page, 'tracking-delayed');

  await advanceClock(10 * 60_000);
  await expect(page.getByText(getText('tracking.overdue.title'))).toBeVisible();
  await captureScreen(page, 'tracking-overdue');
  await getButton(page, 'tracking.pending.cancel').click();
  await captureScreen(page, 'tracking-arrival-question');
  await getButton(page, 'tracking.overdue.cancel').click();
  await captureEnding(page, 'seller_unresponsive', name);
});

test('tracking: delivered and rating', async ({ openApp }) => {
  const { buyer, seller, name } = await createParties();
  const order = await createOnTheWayOrder(buyer, seller, buildCashOrderFields(seller));
  const page = await openApp(buyer, BUYER_OPTIONS);
  await openTracking(page);
  await sendPing(seller, getPositionAtDistance(0.12));
  await expect(getHeading(page, 'tracking.arriving')).toBeVisible();
  await captureScreen(page, 'tracking-arriving');

  const restoreRequests = await failRequests(page, /proof/);
  await advanceClock(9 * 60_000);
  await deliverOrder(seller, order);
  await expect(page.getByText(getText('photos.loadFailed'))).toBeVisible();
  await captureScreen(page, 'tracking-photo-error');
  await restoreRequests();
  await getButton(page, 'common.tryAgain').click();
  await expect(getProofPhoto(page)).toBeVisible();
  await captureScreen(page, 'tracking-delivered');
  await getProofPhoto(page).click();
  await expect(page.getByRole('dialog').getByRole('img')).toBeVisible();
  await captureScreen(page, 'tracking-photo');
  await page.getByRole('dialog').dblclick();
  await captureScreen(page, 'tracking-photo-zoomed');
  await getButton(page, 'common.close').click();
  await getButton(page, 'common.support.action').scrollIntoViewIfNeeded();
  await captureScreen(page, 'tracking-delivered-end');

  await getButton(page, 'tracking.delivered.rate', { name }).click();
  await captureScreen(page, 'rating-empty');
  await page.getByRole('radio', { name: getText('rating.stars', { count: 4 }) }).click();
  await page
    .getByRole('textbox')
    .fill(pickSample('Quick, and checked the valve for leaks.', 'Rápido, e testou o registro.'));
  await captureScreen(page, 'rating-filled');
  await buyer.api.POST('/ratings', { body: { orderId: order.id, stars: 4 } });
  await expect(getHeading(page, 'rating.givenStars', { count: 4 })).toBeVisible();
  await captureScreen(page, 'rating-already-rated');
  await getButton(page, 'tracking.delivered.done').click();
  await captureScreen(page, 'tracking-rated');
});

test('tracking: endings of a pending order', async ({ openApp }) => {
  const { buyer, seller, name } = await createParties();
  const page = await openApp(buyer, BUYER_OPTIONS);
  await createOtherSellers();
  const endings = {
    expired: () => advanceClock(60_000),
    declined: (order) => runOrderAction(seller, order, 'decline'),
    async cancelledByBuyer() {
      await getButton(page, 'tracking.pending.cancel').click();
      await captureScreen(page, 'tracking-cancel-dialog');
      await getButton(page, 'tracking.pending.confirm').click();
    },
    seller_unavailable: () =>
      seller.api.PUT('/sellers/me/availability', { body: { online: false } }),
  };

  for (const [ending, endOrder] of Object.entries(endings)) {
    await sendPing(seller, getPositionAtDistance(0.8));
    const order = await placeOrder(buyer, seller);
    await openTracking(page);
    await endOrder(order);
    await captureEnding(page, ending, name);
  }
});

test("tracking: endings after a driver's cancellation", async ({ openApp }) => {
  const { buyer, seller, name } = await createParties();
  const page = await openApp(buyer, BUYER_OPTIONS);
  await createOtherSellers();

  for (const reason of SELLER_REASONS) {
    const note = reason === 'other' ? pickSample('The street is flooded.', 'Rua alagada.') : null;
    await sendPing(seller, getPositionAtDistance(0.8));
    const order = await createAcceptedOrder(buyer, seller);
    await openTracking(page);
    await runOrderAction(seller, order, 'cancel', { reason, note });
    await captureEnding(page, reason, name);
  }
});

test('tracking: from Home, in a build without a map', async ({ openApp }) => {
  const { buyer, seller } = await createParties();
  await createOtherSellers();
  const page = await openApp(buyer, { device: { ...BUYER_OPTIONS.device, hasMap: false } });
  await expect(page.getByText(seller.name)).toBeVisible();
  await captureScreen(page, 'home-no-map');

  const order = await placeOrder(buyer, seller);
  await openTracking(page);
  await captureScreen(page, 'tracking-no-map-pending');
  await runOrderAction(seller, order, 'accept');
  await runOrderAction(seller, order, 'pickup');
  await sendPing(seller, getPositionAtDistance(0.6));
  await expect(getHeading(page, 'tracking.on_the_way.estimate', { minutes: 2 })).toBeVisible();
  await captureScreen(page, 'tracking-no-map');
});

test('tracking: loading and error', async ({ openApp }) => {
  const { buyer, seller } = await createParties();
  await createDeliveredOrder(buyer, seller);
  const [notification] = (await buyer.api.GET('/notifications')).data.items;
  const page = await openApp(buyer, {
    ...BUYER_OPTIONS,
    beforeLoad: (page) => failRequests(page, /orders/),
  });
  const releaseRequests = await delayRequests(page, /orders\/.+/);

  await openNotifications(page);
  await page.getByRole('button', { name: notification.body }).click();
  await captureScreen(page, 'tracking-loading');
  releaseRequests();
  await expect(getHeading(page, 'common.loadFailed')).toBeVisible();
  await captureScreen(page, 'tracking-error');
});
