import type { Page } from '@playwright/test';
import { createBuyer, createOnlineSeller } from './support/accounts';
import { openTab } from './support/controls';
import { failRequests } from './support/network';
import { createDeliveredOrder } from './support/orders';
import { expect, test } from './support/test';

// The stored notifications also hold the order's id, as `refId`.
function waitUntilStored(page: Page, orderId: string) {
  return page.waitForFunction(
    (text) => Object.values(localStorage).join().includes(text),
    `"id":"${orderId}"`,
  );
}

/** An offline browser could not load the page itself, so only the API is made unreachable. */
async function restartWithoutNetwork(page: Page) {
  await failRequests(page, /./);
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.reload();
  await expect(page.getByRole('alert')).toContainText("You're offline");
}

test('an order opens from the history after a start without a network', async ({ openApp }) => {
  const buyer = await createBuyer();
  const order = await createDeliveredOrder(buyer, await createOnlineSeller());
  const page = await openApp(buyer);
  await waitUntilStored(page, order.id);
  await restartWithoutNetwork(page);

  await openTab(page, 'Orders');
  await page.getByRole('button', { name: 'Carlos Lima Delivered' }).click();

  await expect(page.getByText('PIX · paid')).toBeVisible();
});
