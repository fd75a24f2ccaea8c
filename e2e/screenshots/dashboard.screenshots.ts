import {
  buildGasItem,
  buildWaterItem,
  createApprovedSeller,
  createBuyer,
  createOnlineSeller,
} from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getButton } from '../support/controls';
import { setDeviceState } from '../support/device';
import { delayRequests, failRequests } from '../support/network';
import { createAcceptedOrder, createDeliveredOrder } from '../support/orders';
import { runServerCommand } from '../support/server';
import { expect, test } from '../support/test';
import { getText } from '../support/texts';

/** The server emits no event for this change, so a reconnect makes the app read it. */
async function updateProfile(page, seller, fields) {
  await page.context().setOffline(true);
  await expect(page.getByText(getText('common.offlineBanner.seller'))).toBeVisible();
  await runServerCommand('updateSellerProfile', { userId: seller.id, ...fields });
  await page.context().setOffline(false);
}

async function captureWithText(page, textKey, name) {
  await expect(page.getByText(getText(textKey)).first()).toBeVisible();
  await captureScreen(page, `dashboard-${name}`);
}

test('dashboard: a working day', async ({ openApp }) => {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller({
    items: [buildGasItem({ stock: 20 }), buildWaterItem({ stock: 5 })],
    profile: { ratingAvg: 4.9, ratingCount: 212 },
  });
  await createDeliveredOrder(buyer, seller, { lines: [{ item: seller.gas, qty: 8 }] });
  await createDeliveredOrder(buyer, seller, {
    lines: [{ item: seller.water, qty: 3 }],
    paymentMethod: 'cash',
  });
  await createDeliveredOrder(buyer, seller);
  const page = await openApp(seller, {
    device: { permissions: { location: 'granted', notifications: 'granted' } },
  });
  await captureWithText(page, 'dashboard.stock.lowHint', 'online');

  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'dashboard-latest-deliveries');

  await page.mouse.wheel(0, -2000);
  await createAcceptedOrder(buyer, seller);
  await captureWithText(page, 'dashboard.activeDelivery.title', 'active-delivery');

  await page.context().setOffline(true);
  await captureWithText(page, 'common.offlineBanner.seller', 'no-connection');
});

test('dashboard: going online for the first time', async ({ openApp }) => {
  const page = await openApp(await createApprovedSeller({ items: [] }), {
    beforeLoad: (page) => page.clock.install(),
  });
  await captureWithText(page, 'dashboard.stock.emptyCatalog.title', 'location-permission');

  await getButton(page, 'dashboard.blockers.locationNotGranted.action').click();
  await captureWithText(page, 'dashboard.availability.hints.ready', 'offline');

  await page.getByRole('switch').click();
  await captureWithText(page, 'dashboard.notificationDialog.title', 'notification-dialog');

  await setDeviceState(page, { promptAnswer: 'blocked', position: null });
  await getButton(page, 'dashboard.notificationDialog.action').click();
  await page.clock.fastForward(46_000);
  await captureWithText(page, 'dashboard.noSignal.title', 'warnings');

  await page.getByRole('switch').click();
  await page.getByRole('switch', { checked: false }).click();
  await captureWithText(page, 'dashboard.locationFailed', 'no-position');
});

test('dashboard: reasons for a disabled toggle', async ({ openApp }) => {
  const seller = await createApprovedSeller();
  const page = await openApp(seller, { device: { permissions: { location: 'blocked' } } });
  await captureWithText(page, 'dashboard.blockers.locationBlocked.title', 'location-blocked');

  for (const [blocker, name, profile] of [
    ['overdueBill', 'overdue-bill', { billingBlocked: true }],
    ['pending_review', 'under-review', { verification: 'pending_review', referralCode: null }],
    ['rejected', 'rejected', { verification: 'rejected', rejectReason: 'Blurred photo' }],
  ]) {
    await updateProfile(page, seller, profile);
    await captureWithText(page, `dashboard.blockers.${blocker}.title`, name);
  }

  await updateProfile(page, seller, { verification: 'draft' });
  await getButton(page, 'common.back').click();
  await captureWithText(page, 'dashboard.blockers.draft.message', 'unregistered');
});

test('dashboard: loading and errors', async ({ openApp }) => {
  let releaseRequests;
  let restoreProfileRoute;
  const page = await openApp(await createApprovedSeller(), {
    device: { permissions: { location: 'granted' } },
    async beforeLoad(page) {
      await failRequests(page, /summary|orders/);
      restoreProfileRoute = await failRequests(page, /sellers\/me$/);
      releaseRequests = await delayRequests(page, /sellers\/me$/);
    },
  });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'dashboard-loading');

  releaseRequests();
  await captureWithText(page, 'common.loadFailed', 'error');

  await restoreProfileRoute();
  await getButton(page, 'common.tryAgain').click();
  await captureWithText(page, 'dashboard.latestDeliveries.loadFailed', 'card-errors');
});
