import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { createReviewer } from './support/accounts';
import {
  advanceClockToDay,
  createBillableSeller,
  createSellerWithClosedBill,
  deliverGas,
  sendPixWebhook,
} from './support/bills';
import { openTab } from './support/controls';
import { openNotifications } from './support/notifications';
import { expect, test } from './support/test';

const PERMISSIONS_GRANTED = {
  device: { permissions: { location: 'granted', notifications: 'granted' } },
};

async function openPixSheet(page) {
  await openTab(page, 'Bill');
  await page.getByRole('button', { name: 'Pay with PIX' }).click();
}

async function decodeQrCode(page) {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(data, width, height, { inversionAttempts: 'dontInvert' })?.data;
}

async function confirmPayment(reviewerPage, paymentRef) {
  await openTab(reviewerPage, 'UnpaidBills');
  await reviewerPage.getByRole('button', { name: 'Confirm payment' }).click();
  await reviewerPage.getByLabel('Payment reference').fill(paymentRef);
  await reviewerPage.getByRole('button', { name: 'Mark as paid' }).click();
}

test('closes a month of R$2,000.00 as a bill of R$60.00 due on day 10', async ({ openApp }) => {
  const seller = await createBillableSeller({ priceCents: 12_500 });
  await deliverGas(seller, 10);
  await deliverGas(seller, 6);

  await advanceClockToDay(1);

  const page = await openApp(seller);
  await openTab(page, 'Bill');
  await expect(page.getByText('3% of R$2,000.00 · 2 deliveries')).toBeVisible();
  await expect(page.getByText('R$60.00')).toBeVisible();
  await expect(page.getByText(/^Due 10 /)).toBeVisible();
});

test('disables the online toggle with a payment prompt on day 16', async ({ openApp }) => {
  const page = await openApp(await createSellerWithClosedBill(), PERMISSIONS_GRANTED);
  const toggle = page.getByRole('switch', { name: 'Online' });
  await expect(toggle).toBeEnabled();

  await advanceClockToDay(16);

  await expect(page.getByRole('button', { name: 'Pay the bill' })).toBeVisible();
  await expect(toggle).toBeDisabled();
});

test("lets a blocked seller go online after the bank's webhook, without a refresh", async ({
  openApp,
}) => {
  const seller = await createSellerWithClosedBill();
  await advanceClockToDay(16);
  const page = await openApp(seller, PERMISSIONS_GRANTED);
  await page.getByRole('button', { name: 'Pay the bill' }).click();
  await page.getByRole('button', { name: 'Pay with PIX' }).click();
  await page.getByRole('img', { name: 'PIX QR code' }).waitFor();

  await sendPixWebhook();

  await page
    .getByRole('dialog', { name: 'Bill paid' })
    .getByRole('button', { name: 'Done' })
    .click();
  await openTab(page, 'Today');
  await page.getByRole('switch', { name: 'Online' }).click();
  await expect(page.getByText("You're online")).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`shows a QR code that decodes to the copied text in the ${colorScheme} theme`, async ({
    openApp,
  }) => {
    const page = await openApp(await createSellerWithClosedBill(), {
      beforeLoad: (page) => page.emulateMedia({ colorScheme }),
    });
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await openPixSheet(page);

    await page.getByRole('button', { name: 'Copy PIX code' }).click();

    await expect(async () => {
      const copiedText = await page.evaluate(() => navigator.clipboard.readText());
      expect(await decodeQrCode(page)).toBe(copiedText);
    }).toPass();
  });
}

test('opens the PIX code from the notification of a closed bill', async ({ openApp }) => {
  const page = await openApp(await createSellerWithClosedBill());
  await openNotifications(page);

  await page.getByRole('button', { name: 'R$60.00' }).click();

  await expect(page.getByRole('heading', { name: 'Pay R$60.00 with PIX' })).toBeInViewport();
});

test("turns the seller's bill to paid when a reviewer confirms the payment", async ({
  openApp,
}) => {
  const sellerPage = await openApp(await createSellerWithClosedBill());
  await openTab(sellerPage, 'Bill');
  await sellerPage.getByText('To pay', { exact: true }).waitFor();
  const reviewerPage = await openApp(await createReviewer());

  await confirmPayment(reviewerPage, 'E18236120202701091200');

  await expect(reviewerPage.getByText('Every bill is paid')).toBeVisible();
  await expect(sellerPage.getByText('Paid', { exact: true })).toBeVisible();
});
