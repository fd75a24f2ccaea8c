import { createBuyer, createBuyerWithoutAddress, createOnlineSeller } from './support/accounts';
import { getAddressPill, movePin, SAMPLE_HOUSE_POSITION } from './support/addresses';
import { getButtonContaining, getPlaceOrderButton, openQuickOrder } from './support/checkout';
import { getButton, getField, getHeading } from './support/controls';
import { listOrders } from './support/orders';
import { runServerCommand } from './support/server';
import { expect, test } from './support/test';

async function confirmPinAndSave(page) {
  await getButton(page, 'addresses.pin.confirm').click();
  await getButton(page, 'addresses.form.save').click();
}

async function addAddressBySearch(page, searchText, resultName) {
  await getField(page, 'addresses.search.label').fill(searchText);
  await page.getByRole('button', { name: resultName }).first().click();
  await movePin(page);
  await confirmPinAndSave(page);
}

async function refuseLocationPermission(page) {
  await getButtonContaining(page, 'addresses.location.action').click();
  await getButton(page, 'addresses.location.undetermined.action').click();
  await expect(getHeading(page, 'addresses.location.denied.title')).toBeVisible();
}

async function listAddresses(buyer) {
  return (await buyer.api.GET('/addresses')).data.items;
}

test('a new buyer adds the first address by search', async ({ openApp }) => {
  const page = await openApp(await createBuyerWithoutAddress());

  await getButton(page, 'home.firstAddress.action').click();
  await addAddressBySearch(page, 'r gen lima 740', 'Rua General Lima e Silva, 740');

  await expect(getAddressPill(page)).toContainText('Rua General Lima e Silva, 740');
});

test('the current position gives an address without any typing', async ({ openApp }) => {
  await runServerCommand('importSampleAddresses');
  const page = await openApp(await createBuyer(), { device: { position: SAMPLE_HOUSE_POSITION } });

  await getAddressPill(page).click();
  await getButtonContaining(page, 'addresses.location.action').click();
  await getButton(page, 'addresses.location.undetermined.action').click();
  await confirmPinAndSave(page);

  await expect(getAddressPill(page)).toContainText('Rua General Osório, 740');
});

test('a buyer who refuses the location permission adds an address in another city', async ({
  openApp,
}) => {
  const buyer = await createBuyerWithoutAddress();
  const page = await openApp(buyer, { device: { promptAnswer: 'denied' } });
  await getButton(page, 'home.firstAddress.action').click();
  await refuseLocationPermission(page);
  await getButton(page, 'addresses.location.searchInstead').click();

  await getButtonContaining(page, 'addresses.search.manualTitle').click();
  await getField(page, 'addresses.city.label').fill('belem');
  await page.getByRole('button', { name: 'Belém Pará' }).click();
  await movePin(page);
  await getButton(page, 'addresses.pin.confirm').click();
  await getField(page, 'addresses.form.street').fill('Passagem das Flores');
  await getField(page, 'addresses.form.district').fill('Telégrafo');
  await page.getByRole('checkbox', { name: 'My address has no number' }).click();
  await getButton(page, 'addresses.form.save').click();

  await expect(getAddressPill(page)).toContainText('Passagem das Flores, s/n');
  expect(await listAddresses(buyer)).toMatchObject([
    { city: 'Belém', state: 'PA', lat: expect.closeTo(-1.45, 1), lng: expect.closeTo(-48.5, 1) },
  ]);
});

test('"Type my address" focuses the search field after a refusal', async ({ openApp }) => {
  const buyer = await createBuyerWithoutAddress();
  const page = await openApp(buyer, { device: { promptAnswer: 'denied' } });
  await getButton(page, 'home.firstAddress.action').click();
  await refuseLocationPermission(page);

  await getButton(page, 'addresses.location.searchInstead').click();

  await expect(getField(page, 'addresses.search.label')).toBeFocused();
});

test('an address added from the quick-order sheet keeps the order', async ({ openApp }) => {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller();
  const page = await openApp(buyer);
  await openQuickOrder(page, seller);
  await page.getByRole('button', { name: 'One more' }).click();
  await page.getByRole('radio', { name: 'Cash' }).click();
  await getField(page, 'checkout.change.label').fill('250');

  await getButton(page, 'addresses.deliveryRow.change').click();
  await getButton(page, 'addresses.add').click();
  await addAddressBySearch(page, 'lima e silva 740', 'Rua General Lima e Silva, 740');
  await getPlaceOrderButton(page).click();

  await expect
    .poll(() => listOrders(buyer))
    .toMatchObject([
      {
        addressSnapshot: { street: 'Rua General Lima e Silva' },
        items: [{ qty: 2 }],
        changeForCents: 25_000,
      },
    ]);
});
