import { buildGasItem, createApprovedSeller } from './support/accounts';
import { expect, test } from './support/test';

async function listCatalog(seller) {
  return (await seller.api.GET('/catalog')).data.items;
}

test('the empty catalog puts a first item on sale from a preset', async ({ openApp }) => {
  const seller = await createApprovedSeller({ items: [] });
  const page = await openApp(seller);

  await page.getByRole('tab', { name: 'Catalog' }).click();
  await page.getByRole('button', { name: 'Cooking gas' }).click();
  await page.getByRole('textbox', { name: 'Price' }).fill('119,90');
  await page.getByRole('textbox', { name: 'Stock' }).fill('12');
  await page.getByRole('button', { name: 'Put on sale' }).click();

  await expect(page.getByRole('switch', { name: 'On sale: Cooking gas 13 kg' })).toBeChecked();
  expect(await listCatalog(seller)).toMatchObject([{ priceCents: 11_990, stock: 12 }]);
});

test('the server receives every rapid tap on the stock stepper', async ({ openApp }) => {
  const seller = await createApprovedSeller({ items: [buildGasItem({ stock: 5 })] });
  const page = await openApp(seller);
  await page.getByRole('tab', { name: 'Catalog' }).click();

  await page.getByRole('button', { name: 'One more: stock' }).click({ clickCount: 15 });

  await expect.poll(() => listCatalog(seller)).toMatchObject([{ stock: 20 }]);
});
