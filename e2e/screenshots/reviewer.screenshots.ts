import { createReviewer } from '../support/accounts';
import { createSellerWithClosedBill, sendPixWebhook } from '../support/bills';
import { captureScreen } from '../support/captureScreen';
import { getButton, openTab } from '../support/controls';
import { delayRequests, failRequests } from '../support/network';
import { advanceClock } from '../support/server';
import { expect, test } from '../support/test';
import { getText, pickSample } from '../support/texts';
import { createPendingSeller, submitVerification } from '../support/verification';

const HOUR_MS = 3_600_000;

test('reviewer: queue and decision', async ({ openApp }) => {
  test.slow();
  await advanceClock(-50 * HOUR_MS);
  await createPendingSeller({ name: 'Paulo Teixeira', vehicle: 'car' });
  await advanceClock(48 * HOUR_MS);
  const seller = await createPendingSeller();
  await advanceClock(1.8 * HOUR_MS);
  await createPendingSeller({ name: 'Irene Duarte', vehicle: 'other', vehiclePlate: '' });
  const reviewer = await createReviewer();
  const page = await openApp(reviewer);

  await page.getByRole('button', { name: seller.name }).waitFor();
  await captureScreen(page, 'reviewer-queue');

  const releaseRequests = await delayRequests(page, /verifications\/./);
  await page.getByRole('button', { name: seller.name }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'reviewer-detail-loading');

  releaseRequests();
  const expandLabel = getText('photos.expand', { label: getText('reviewer.review.document') });
  await page.getByRole('button', { name: expandLabel }).waitFor();
  await captureScreen(page, 'reviewer-detail');

  await page.getByRole('button', { name: expandLabel }).click();
  await expect(page.getByRole('dialog').getByRole('img')).toBeVisible();
  await captureScreen(page, 'reviewer-photo');

  await getButton(page, 'common.close').click();
  await getButton(page, 'reviewer.rejection.action').click();
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'reviewer-reject');

  await getButton(page, 'common.close').click();
  await getButton(page, 'reviewer.approval.action').click();
  await getButton(page, 'reviewer.approval.confirm').waitFor();
  await captureScreen(page, 'reviewer-approve');

  const body = { reason: getText('reviewer.reasons.differentData.text') };
  await reviewer.api.POST(`/verifications/${seller.id}/reject`, { body });
  await submitVerification(seller);
  await getButton(page, 'reviewer.approval.confirm').click();
  await page.getByText(getText('reviewer.review.resubmitted')).waitFor();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'reviewer-resubmitted');

  await getButton(page, 'reviewer.approval.action').click();
  await reviewer.api.POST(`/verifications/${seller.id}/reject`, { body });
  await getButton(page, 'reviewer.approval.confirm').click();
  await getButton(page, 'reviewer.review.backToQueue').waitFor();
  await captureScreen(page, 'reviewer-already-reviewed');
});

test('reviewer: unpaid bills', async ({ openApp }) => {
  await createSellerWithClosedBill({ priceCents: pickSample(20_000, 499_990) });
  await sendPixWebhook(1000);
  await createSellerWithClosedBill({ name: 'Paulo Teixeira', priceCents: 11_500 });
  const page = await openApp(await createReviewer());

  await openTab(page, 'UnpaidBills');
  const confirmButton = getButton(page, 'reviewer.payment.title').first();
  await confirmButton.waitFor();
  await captureScreen(page, 'reviewer-bills');

  await confirmButton.click();
  await expect(getButton(page, 'reviewer.payment.confirm')).toBeInViewport();
  await captureScreen(page, 'reviewer-payment');

  await getButton(page, 'common.close').click();
  await page.context().setOffline(true);
  await expect(confirmButton).toBeDisabled();
  await captureScreen(page, 'reviewer-bills-offline');
});

test('reviewer: empty, loading and error', async ({ openApp }) => {
  const page = await openApp(await createReviewer());
  await expect(getButton(page, 'reviewer.refresh')).toBeEnabled();
  await captureScreen(page, 'reviewer-queue-empty');

  const restoreRequests = await failRequests(page, /unpaid/);
  const releaseRequests = await delayRequests(page, /unpaid/);
  await openTab(page, 'UnpaidBills');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'reviewer-loading');

  releaseRequests();
  await getButton(page, 'common.tryAgain').waitFor();
  await captureScreen(page, 'reviewer-error');

  await restoreRequests();
  await getButton(page, 'common.tryAgain').click();
  await getButton(page, 'reviewer.refresh').waitFor();
  await captureScreen(page, 'reviewer-bills-empty');
});
