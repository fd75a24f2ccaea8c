import { createApprovedSeller } from '../support/accounts';
import {
  advanceClockToDay,
  createSellerWithClosedBill,
  deliverGas,
  sendPixWebhook,
} from '../support/bills';
import { captureScreen } from '../support/captureScreen';
import { getButton, openTab } from '../support/controls';
import { delayRequests, failRequests } from '../support/network';
import { expect, test } from '../support/test';
import { pickSample } from '../support/texts';

test('billing: bills, overdue and payment', async ({ openApp }) => {
  const seller = await createSellerWithClosedBill({ priceCents: pickSample(20_000, 499_990) });
  await sendPixWebhook();
  await deliverGas(seller, 8);
  await advanceClockToDay(1);
  await deliverGas(seller, 4);
  await deliverGas(seller, 2);
  await advanceClockToDay(2);
  const page = await openApp(seller);

  await openTab(page, 'Bill');
  await getButton(page, 'billing.pix.open').waitFor();
  await captureScreen(page, 'billing-list');

  await sendPixWebhook(1000);
  await advanceClockToDay(16);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'billing-overdue');

  const restoreRequests = await failRequests(page, /pix$/);
  const releaseRequests = await delayRequests(page, /pix$/);
  await getButton(page, 'billing.pix.open').click();
  await expect(page.getByRole('progressbar')).toBeInViewport();
  await captureScreen(page, 'billing-pix-loading');

  releaseRequests();
  await getButton(page, 'common.tryAgain').waitFor();
  await captureScreen(page, 'billing-pix-error');

  await restoreRequests();
  await getButton(page, 'common.tryAgain').click();
  await getButton(page, 'billing.pix.copy').waitFor();
  await captureScreen(page, 'billing-pix');

  await sendPixWebhook();
  await getButton(page, 'billing.receipt.done').waitFor();
  await captureScreen(page, 'billing-paid');
});

test('billing: loading, error, empty and offline', async ({ openApp }) => {
  const page = await openApp(await createApprovedSeller());
  const restoreRequests = await failRequests(page, /bills$/);
  const releaseRequests = await delayRequests(page, /bills$/);

  await openTab(page, 'Bill');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'billing-loading');

  releaseRequests();
  await getButton(page, 'common.tryAgain').waitFor();
  await captureScreen(page, 'billing-error');

  await restoreRequests();
  await getButton(page, 'common.tryAgain').click();
  await getButton(page, 'common.support.action').waitFor();
  await captureScreen(page, 'billing-empty');

  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'billing-offline');
});
