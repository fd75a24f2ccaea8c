import {
  createApprovedSeller,
  createBuyer,
  createOnlineSeller,
  getPositionAtDistance,
  sendPing,
} from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getButton, openTab } from '../support/controls';
import { delayRequests, failRequests } from '../support/network';
import {
  buildCashOrderFields,
  createAcceptedOrder,
  createDeliveredOrder,
  createOnTheWayOrder,
  placeOrder,
  runOrderAction,
} from '../support/orders';
import { advanceClock } from '../support/server';
import { expect, test } from '../support/test';
import { getText } from '../support/texts';

/** Oldest first: a rated, a cancelled, an expired and an unrated order. */
async function createHistory() {
  const buyer = await createBuyer({ address: { deliveryInstructions: 'Interfone 302' } });
  const seller = await createOnlineSeller();
  const ratedOrder = await createDeliveredOrder(buyer, seller);
  const rating = { orderId: ratedOrder.id, stars: 4, comment: 'Rápido e muito atencioso.' };
  await buyer.api.POST('/ratings', { body: rating });
  const cancelledOrder = await createAcceptedOrder(buyer, seller);
  await runOrderAction(seller, cancelledOrder, 'cancel', { reason: 'address_not_found' });
  await placeOrder(buyer, seller, { lines: [{ item: seller.water, qty: 2 }] });
  await advanceClock(60_000);
  await sendPing(seller, getPositionAtDistance(0.8));
  await createDeliveredOrder(buyer, seller, buildCashOrderFields(seller));
  return { buyer, seller };
}

function getOrderCards(page, status: string) {
  return page.getByRole('button', { name: getText(`orders.statuses.${status}`) });
}

async function captureDetail(page, card, name: string, { hasSecondPage = false } = {}) {
  await card.click();
  await expect(page.getByText(getText('orders.detail.total'))).toBeVisible();
  await captureScreen(page, name);
  if (hasSecondPage) {
    await getButton(page, 'common.support.action').scrollIntoViewIfNeeded();
    await captureScreen(page, `${name}-end`);
  }
  await getButton(page, 'common.back').click();
}

test("history: a buyer's list and details", async ({ openApp }) => {
  const { buyer, seller } = await createHistory();
  await createOnTheWayOrder(buyer, seller);
  const page = await openApp(buyer);
  const deliveredCards = getOrderCards(page, 'delivered');

  await openTab(page, 'Orders');
  await expect(page.getByText(getText('orders.earlier'))).toBeVisible();
  await captureScreen(page, 'history-buyer');

  await captureDetail(page, deliveredCards.first(), 'order-detail-delivered', {
    hasSecondPage: true,
  });
  await captureDetail(page, getOrderCards(page, 'expired'), 'order-detail-expired');
  await captureDetail(page, getOrderCards(page, 'cancelled'), 'order-detail-cancelled');

  await page.context().setOffline(true);
  await captureDetail(page, deliveredCards.last(), 'order-detail-rated-offline');
  await captureScreen(page, 'history-offline');
});

test("history: a seller's list and detail", async ({ openApp }) => {
  const { seller } = await createHistory();
  const page = await openApp(seller);

  await openTab(page, 'Orders');
  await expect(getOrderCards(page, 'expired')).toBeVisible();
  await captureScreen(page, 'history-seller');

  const card = getOrderCards(page, 'delivered').first();
  await captureDetail(page, card, 'order-detail-seller', { hasSecondPage: true });
});

test("history: loading and a buyer's empty list", async ({ openApp }) => {
  let releaseRequests;
  const page = await openApp(await createBuyer(), {
    beforeLoad: async (page) => (releaseRequests = await delayRequests(page, /orders/)),
  });

  await openTab(page, 'Orders');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'history-loading');

  releaseRequests();
  await expect(page.getByText(getText('orders.empty.title'))).toBeVisible();
  await captureScreen(page, 'history-empty-buyer');
});

test("history: error and a seller's empty list", async ({ openApp }) => {
  let restoreRequests;
  const page = await openApp(await createApprovedSeller(), {
    beforeLoad: async (page) => (restoreRequests = await failRequests(page, /orders/)),
  });

  await openTab(page, 'Orders');
  await expect(getButton(page, 'common.tryAgain')).toBeVisible();
  await captureScreen(page, 'history-error');

  await restoreRequests();
  await getButton(page, 'common.tryAgain').click();
  await expect(page.getByText(getText('orders.empty.title'))).toBeVisible();
  await captureScreen(page, 'history-empty-seller');
});
