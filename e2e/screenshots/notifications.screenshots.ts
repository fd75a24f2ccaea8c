import { createBuyer, createOnlineSeller } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { delayRequests, failRequests } from '../support/network';
import { openNotifications } from '../support/notifications';
import { createDeliveredOrder, placeOrder } from '../support/orders';
import { advanceClock } from '../support/server';
import { expect, test } from '../support/test';
import { getText } from '../support/texts';

test('notifications: list and offline', async ({ openApp }) => {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller();
  await createDeliveredOrder(buyer, seller);
  await buyer.api.POST('/notifications/read-all');
  await placeOrder(buyer, seller);
  await advanceClock(5 * 60_000);
  const page = await openApp(buyer);

  await openNotifications(page);
  await expect(page.getByText(getText('notifications.markAllRead'))).toBeVisible();
  await captureScreen(page, 'notifications-list');

  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'notifications-offline');
});

test('notifications: empty', async ({ openApp }) => {
  const device = { permissions: { notifications: 'granted' } };
  const page = await openApp(await createBuyer(), { device });

  await openNotifications(page);
  await expect(page.getByText(getText('notifications.empty.title'))).toBeVisible();
  await captureScreen(page, 'notifications-empty');
});

test('notifications: loading', async ({ openApp }) => {
  const page = await openApp(await createBuyer(), {
    beforeLoad: (page) => delayRequests(page, /notifications/),
  });

  await openNotifications(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'notifications-loading');
});

test('notifications: error', async ({ openApp }) => {
  const page = await openApp(await createBuyer(), {
    beforeLoad: (page) => failRequests(page, /notifications/),
  });

  await openNotifications(page);
  await expect(page.getByText(getText('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'notifications-error');
});
