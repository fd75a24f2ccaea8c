import { createBuyer, createBuyerWithoutAddress, createOnlineSeller } from './support/accounts';
import { getAddressPill, movePin, SAMPLE_HOUSE_POSITION } from './support/addresses';
import { runServerCommand } from './support/server';
import { expect, test } from './support/test';

function pressButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function listAddresses(buyer) {
  return (await buyer.api.GET('/addresses')).data.items;
}

test('a new buyer adds the first address by search', async ({ openApp }) => {
  const page = await openApp(await createBuyerWithoutAddress());

  await pressButton(page, 'Add my address');
  await fillField(page, 'Search street and number', 'r gen lima 740');
  await pressButton(page, 'Rua General Lima e Silva, 740');
  await movePin(page);
  await pressButton(page, 'Confirm location');
  await pressButton(page, 'Save address');

  await expect(getAddressPill(page)).toContainText('Rua General Lima e Silva, 740');
});

test('the current position gives an address without any typing', async ({ openApp }) => {
  await runServerCommand('importSampleAddresses');
  const page = await openApp(await createBuyer(), { device: { position: SAMPLE_HOUSE_POSITION } });

  await getAddressPill(page).click();
  await pressButton(page, 'Use my current location');
  await pressButton(page, 'Allow location');
  await pressButton(page, 'Confirm location');
  await pressButton(page, 'Save address');

  await expect(getAddressPill(page)).toContainText('Rua General Osório, 740');
});

test('a buyer who refuses the location permission adds an address in another city', async ({
  openApp,
}) => {
  const buyer = await createBuyerWithoutAddress();
  const page = await openApp(buyer, { device: { promptAnswer: 'denied' } });
  await pressButton(page, 'Add my address');
  await pressButton(page, 'Use my current location');
  await pressButton(page, 'Allow location');
  await pressButton(page.getByRole('dialog', { name: 'Location not allowed' }), 'Type my address');

  await pressButton(page, "Can't find your street?");
  await fillField(page, 'Search city', 'belem');
  await pressButton(page, 'Belém Pará');
  await movePin(page);
  await pressButton(page, 'Confirm location');
  await fillField(page, 'Street', 'Passagem das Flores');
  await fillField(page, 'District', 'Telégrafo');
  await page.getByRole('checkbox', { name: 'My address has no number' }).click();
  await pressButton(page, 'Save address');

  await expect(getAddressPill(page)).toContainText('Passagem das Flores, s/n');
  expect(await listAddresses(buyer)).toMatchObject([
    { city: 'Belém', state: 'PA', lat: expect.closeTo(-1.45, 1), lng: expect.closeTo(-48.5, 1) },
  ]);
});

test('an address added from the quick-order sheet keeps the order', async ({ openApp }) => {
  const buyer = await createBuyer();
  await createOnlineSeller();
  const page = await openApp(buyer);
  await pressButton(page, 'Order from Carlos');
  await pressButton(page, 'One more');
  await page.getByRole('radio', { name: 'Cash' }).click();
  await fillField(page, 'Change for (optional)', '250');

  await pressButton(page, 'Change address');
  await pressButton(page, 'Add an address');
  await fillField(page, 'Search street and number', 'lima e silva 740');
  await pressButton(page, 'Rua General Lima e Silva, 740');
  await movePin(page);
  await pressButton(page, 'Confirm location');
  await pressButton(page, 'Save address');
  await pressButton(page, 'Place order');

  await expect
    .poll(async () => (await buyer.api.GET('/orders')).data.items)
    .toMatchObject([
      {
        addressSnapshot: { street: 'Rua General Lima e Silva' },
        items: [{ qty: 2 }],
        changeForCents: 25_000,
      },
    ]);
});
