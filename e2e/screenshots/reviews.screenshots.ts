import { createBuyer, createOnlineSeller } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getButton } from '../support/controls';
import { delayRequests, failRequests } from '../support/network';
import { createDeliveredOrder } from '../support/orders';
import { expect, test } from '../support/test';
import { getText } from '../support/texts';

const RATINGS = [
  { stars: 3, comment: 'Demorou um pouco mais do que o previsto.' },
  { stars: 5, comment: 'Sempre pontual.' },
  { stars: 4 },
  {
    stars: 5,
    comment: 'Subiu três andares, instalou o botijão e conferiu se não tinha vazamento.',
  },
  { stars: 5, comment: 'Chegou em dez minutos e salvou o almoço!' },
];

function openReviews(page) {
  return page.getByRole('button', { name: getText('store.reviews') }).click();
}

test('reviews: loading and list', async ({ openApp }) => {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller();
  for (const rating of RATINGS) {
    const order = await createDeliveredOrder(buyer, seller);
    await buyer.api.POST('/ratings', { body: { orderId: order.id, ...rating } });
  }
  const page = await openApp(buyer, { path: `/seller/${seller.referralCode}` });
  const releaseRequests = await delayRequests(page, /ratings/);

  await openReviews(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'reviews-loading');

  releaseRequests();
  await expect(page.getByText(getText('sellers.reviews.source'))).toBeVisible();
  await captureScreen(page, 'reviews-list');
});

test('reviews: error and empty', async ({ openApp }) => {
  const seller = await createOnlineSeller();
  const page = await openApp(await createBuyer(), { path: `/seller/${seller.referralCode}` });
  const restoreRequests = await failRequests(page, /ratings/);

  await openReviews(page);
  await expect(page.getByText(getText('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'reviews-error');

  await restoreRequests();
  await getButton(page, 'common.tryAgain').click();
  await expect(page.getByText(getText('sellers.reviews.empty.title'))).toBeVisible();
  await captureScreen(page, 'reviews-empty');
});
