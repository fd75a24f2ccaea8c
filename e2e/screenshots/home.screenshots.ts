import {
  buildGasItem,
  buildWaterItem,
  createBuyer,
  createBuyerWithoutAddress,
  createOnlineSeller,
  getPositionAtDistance,
  sendPing,
} from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getButton, getHeading } from '../support/controls';
import { delayRequests, failRequests } from '../support/network';
import { createAcceptedOrder, createOnTheWayOrder, placeOrder } from '../support/orders';
import { expect, test } from '../support/test';
import { getText, pickSample } from '../support/texts';

function createNeighbourhood() {
  const sellers = [
    { distanceKm: 0.8, bearingDegrees: 300, profile: { ratingAvg: 4.9, ratingCount: 212 } },
    {
      name: 'Marta Silveira',
      distanceKm: 1.4,
      bearingDegrees: 110,
      profile: { ratingAvg: 4.8, ratingCount: pickSample(147, 12_470) },
      items: [buildGasItem({ priceCents: 10_990 })],
    },
    {
      name: 'João Becker',
      distanceKm: 3,
      bearingDegrees: 262,
      profile: { ratingAvg: 4.6, ratingCount: 58 },
      items: [
        buildGasItem({ priceCents: 11_900 }),
        buildGasItem({ sizeLabel: 'P45', priceCents: 42_000 }),
      ],
    },
    { name: 'Lúcia Prado', distanceKm: 3.4, bearingDegrees: 108, items: [buildWaterItem()] },
    { name: 'Rafael Dutra', distanceKm: 2.9, bearingDegrees: 81 },
    {
      name: 'Bruno Kessler',
      distanceKm: 4.4,
      bearingDegrees: 284,
      items: [buildGasItem({ isRefill: false, priceCents: 31_000 })],
    },
  ];
  return Promise.all(sellers.map((fields) => createOnlineSeller(fields)));
}

/** The golden angle spreads indexes 0 to 49 evenly over the default radius. */
async function createSpreadSellers(startIndex: number, endIndex: number) {
  for (let index = startIndex; index < endIndex; index++) {
    await createOnlineSeller({
      name: ['Carlos Lima', 'Marta Silveira', 'João Becker'][index % 3],
      distanceKm: 0.1 + 0.68 * Math.sqrt(index),
      bearingDegrees: 137.5 * index,
    });
  }
}

function openOptions(page, labelKey: string) {
  return page.getByRole('button', { name: getText(labelKey) }).click();
}

test('home: list, map, filters and open orders', async ({ openApp }) => {
  const buyer = await createBuyer();
  const [nearestSeller, cheapestSeller, pinnedSeller, , busySeller] = await createNeighbourhood();
  await createAcceptedOrder(await createBuyer(), busySeller);
  const page = await openApp(buyer);

  await expect(page.getByText(nearestSeller.name)).toBeVisible();
  await captureScreen(page, 'home-list');

  await getButton(page, 'home.map.expand').click();
  await captureScreen(page, 'home-map-expanded');
  await getButton(page, 'home.map.sellerPin', { name: pinnedSeller.name }).click();
  await expect(page.getByText(pinnedSeller.name)).toBeInViewport();
  await captureScreen(page, 'home-pin-tapped');
  await getButton(page, 'home.map.collapse').click();

  await openOptions(page, 'home.sort.label');
  await captureScreen(page, 'home-sort-sheet');
  await page.getByRole('radio', { name: getText('home.sort.bestRated') }).click();
  await openOptions(page, 'home.size.label');
  await captureScreen(page, 'home-size-sheet');
  await page.getByRole('radio', { name: '45 kg' }).click();

  await createOnTheWayOrder(buyer, nearestSeller);
  await sendPing(nearestSeller, getPositionAtDistance(0.6));
  await expect(page.getByText(getText('home.activeOrder.estimate', { minutes: 2 }))).toBeVisible();
  await captureScreen(page, 'home-filtered-with-order');

  await placeOrder(buyer, cheapestSeller);
  await expect(
    page.getByText(getText('home.activeOrder.several', { orderCount: 2 })),
  ).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'home-offline-with-orders');
});

test('home: loading, empty, all busy, outdated and error', async ({ openApp }) => {
  let releaseRequests;
  const page = await openApp(await createBuyer(), {
    beforeLoad: async (page) => (releaseRequests = await delayRequests(page, /nearby/)),
  });
  await expect(page.getByText(getText('home.searching'))).toBeVisible();
  await captureScreen(page, 'home-loading');

  releaseRequests();
  await expect(page.getByText(getText('home.empty.title'))).toBeVisible();
  await captureScreen(page, 'home-empty');

  await createAcceptedOrder(await createBuyer(), await createOnlineSeller({ distanceKm: 3 }));
  await expect(page.getByText(getText('home.unavailable.allBusy'))).toBeVisible({
    timeout: 40_000,
  });
  await captureScreen(page, 'home-all-busy');

  await failRequests(page, /nearby/);
  await getButton(page, 'common.tryAgain').click();
  await expect(
    page.getByText(new RegExp(getText('home.refreshFailed', { time: '.+' }))),
  ).toBeVisible();
  await captureScreen(page, 'home-refresh-failed');

  await getButton(page, 'sellers.widenRadius', { radiusKm: 10 }).click();
  await expect(page.getByText(getText('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'home-error');
});

test('home: 3 and 50 drivers', async ({ openApp }) => {
  await createSpreadSellers(0, 3);
  const page = await openApp(await createBuyer());
  await expect(getHeading(page, 'home.sellerCount', { count: 3 })).toBeVisible();
  await captureScreen(page, 'home-3-drivers');

  await createSpreadSellers(3, 50);
  await page.reload();
  await expect(getHeading(page, 'home.sellerCount', { count: 50 })).toBeVisible();
  await captureScreen(page, 'home-50-drivers');
  await getButton(page, 'home.map.expand').click();
  await captureScreen(page, 'home-50-drivers-expanded');
});

test('home: first address', async ({ openApp }) => {
  const page = await openApp(await createBuyerWithoutAddress());

  await expect(getButton(page, 'home.firstAddress.action')).toBeVisible();
  await captureScreen(page, 'home-first-address');
});
