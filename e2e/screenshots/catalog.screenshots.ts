import { buildGasItem, buildWaterItem, createApprovedSeller } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getButton, getField, getHeading, openTab } from '../support/controls';
import { delayRequests, failRequests } from '../support/network';
import { expect, test } from '../support/test';
import { getText } from '../support/texts';

test('catalog: list, editing, offline and deletion', async ({ openApp }) => {
  const items = [
    buildGasItem(),
    buildGasItem({ sizeLabel: '45 kg', priceCents: 44_900, stock: 0 }),
    buildWaterItem({ stock: 2 }),
    buildWaterItem({ sizeLabel: '10 L', isRefill: false, active: false }),
  ];
  const seller = await createApprovedSeller({ items });
  const page = await openApp(seller);

  await openTab(page, 'Catalog');
  await expect(page.getByText(getText('catalog.badges.outOfStock'), { exact: true })).toBeVisible();
  await captureScreen(page, 'catalog-list');
  await page.context().setOffline(true);
  await page.getByRole('switch').first().hover();
  await page.mouse.wheel(0, 1000);
  await captureScreen(page, 'catalog-offline');
  await page.mouse.wheel(0, -1000);

  await page.getByRole('button', { name: /13 kg.*R\$/ }).click();
  await getField(page, 'catalog.stock').fill('20');
  await seller.api.PUT('/catalog', { body: { items: [{ ...seller.gas, stock: 3 }] } });
  await page.context().setOffline(false);
  const stockChange = { from: 5, to: 3, result: 18 };
  await page.getByText(getText('catalog.form.stockChanged', stockChange)).scrollIntoViewIfNeeded();
  await captureScreen(page, 'catalog-item-stock-changed');
  await getButton(page, 'catalog.deletion.action').click();
  await captureScreen(page, 'catalog-item-deletion');

  await seller.api.DELETE(`/catalog/${seller.gas.id}`);
  await getButton(page, 'common.delete').click();
  await expect(page.getByText(getText('catalog.form.missingTitle'))).toBeVisible();
  await captureScreen(page, 'catalog-item-missing');
});

test('catalog: error, loading, empty and a new item', async ({ openApp }) => {
  let restoreRequests;
  const page = await openApp(await createApprovedSeller({ items: [] }), {
    beforeLoad: async (page) => (restoreRequests = await failRequests(page, /catalog/)),
  });

  await openTab(page, 'Catalog');
  await expect(getHeading(page, 'common.loadFailed')).toBeVisible();
  await captureScreen(page, 'catalog-error');
  await restoreRequests();
  const releaseRequests = await delayRequests(page, /catalog/);
  await getButton(page, 'common.tryAgain').click();
  await captureScreen(page, 'catalog-loading');
  releaseRequests();
  await expect(page.getByText(getText('catalog.empty.title'))).toBeVisible();
  await captureScreen(page, 'catalog-empty');

  await page.getByRole('button', { name: getText('catalog.defaultNames.gas') }).click();
  await captureScreen(page, 'catalog-item-new');
  await page.getByRole('radio', { name: getText('common.categories.water') }).click();
  await page.getByRole('radio', { name: getText('catalog.form.otherSize') }).click();
  await getButton(page, 'catalog.form.create').click();
  await captureScreen(page, 'catalog-item-errors');
});
