import { createBuyer, createOnlineSeller } from './support/accounts';
import { getButton } from './support/controls';
import { expect, test } from './support/test';

function createSellersToTheEast(count: number) {
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      createOnlineSeller({
        name: `Driver ${index + 1}`,
        distanceKm: 0.6 * (index + 1),
        bearingDegrees: 100,
      }),
    ),
  );
}

test('a seller who goes online 3 km away replaces the empty state', async ({ openApp }) => {
  const page = await openApp(await createBuyer());
  await expect(page.getByText('No drivers nearby right now')).toBeVisible();

  await createOnlineSeller({ distanceKm: 3, profile: { ratingAvg: 4.86, ratingCount: 12 } });

  await expect(page.getByText('4.9 (12) · 3.0 km')).toBeVisible();
  await expect(page.getByText('R$115.00')).toBeVisible();
});

test('the radius and the size filter are remembered after a restart', async ({ openApp }) => {
  await createOnlineSeller({ distanceKm: 8 });
  const page = await openApp(await createBuyer());
  await page.getByRole('button', { name: 'Search 10 km' }).click();
  await page.getByRole('button', { name: 'Cylinder size' }).click();
  await page.getByRole('radio', { name: '45 kg' }).click();

  await page.reload();

  await expect(page.getByText('No 45 kg gas right now')).toBeVisible();
});

test('moving the slider lists a seller beyond the default radius', async ({ openApp }) => {
  const seller = await createOnlineSeller({ distanceKm: 7 });
  const page = await openApp(await createBuyer());
  await expect(page.getByText('No drivers nearby right now')).toBeVisible();

  // The centre of the slider is 8 km.
  await page.getByRole('slider').click();

  await expect(page.getByText(seller.name)).toBeVisible();
});

test("a tapped pin scrolls to its seller's card", async ({ openApp }) => {
  await createSellersToTheEast(6);
  await createOnlineSeller({ name: 'Driver 7', distanceKm: 4.2, bearingDegrees: 270 });
  const page = await openApp(await createBuyer());

  await getButton(page, 'home.map.sellerPin', { name: 'Driver 7' }).click();

  await expect(page.getByRole('button', { name: 'Order from Driver 7' })).toBeInViewport();
});

test.describe('on a short phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('the second seller can be ordered from without scrolling', async ({ openApp }) => {
    await createSellersToTheEast(2);

    const page = await openApp(await createBuyer());

    const button = page.getByRole('button', { name: 'Order from Driver 2' });
    const tabBarBox = await page.getByRole('tablist').boundingBox();
    await expect
      .poll(() => button.evaluate((element) => element.getBoundingClientRect().bottom))
      .toBeLessThan(tabBarBox.y);
  });
});
