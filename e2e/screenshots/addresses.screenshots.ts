import { createAddress, createBuyer, createBuyerWithoutAddress } from '../support/accounts';
import { getAddressPill, movePin, SAMPLE_HOUSE_POSITION } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { getButton, getField, getHeading } from '../support/controls';
import { setDeviceState } from '../support/device';
import { delayRequests, failRequests } from '../support/network';
import { runServerCommand } from '../support/server';
import { expect, test } from '../support/test';
import { getText, pickSample } from '../support/texts';

async function captureWithHeading(page, key, name) {
  await expect(getHeading(page, key)).toBeVisible();
  await captureScreen(page, name);
}

test('addresses: list, options, editing, deletion and offline', async ({ openApp }) => {
  const buyer = await createBuyer();
  const label = getText('addresses.kinds.work');
  await createAddress(buyer, {
    label: getText('addresses.form.customLabelPlaceholder'),
    street: 'Rua Botafogo',
    district: 'Menino Deus',
  });
  await createAddress(buyer, { label, street: 'Avenida Ipiranga', complement: null });
  const page = await openApp(buyer);

  await getAddressPill(page).click();
  await captureWithHeading(page, 'addresses.list.saved', 'addresses-list');
  await getButton(page, 'addresses.list.options', { label }).click();
  await captureScreen(page, 'addresses-options');
  await getButton(page, 'addresses.list.delete').click();
  await captureScreen(page, 'addresses-deletion');
  await getButton(page, 'common.cancel').click();

  await getButton(page, 'addresses.list.options', { label }).click();
  await getButton(page, 'addresses.list.edit').click();
  await page.getByRole('radio', { name: getText('addresses.kinds.other') }).click();
  await captureScreen(page, 'addresses-edit');
  await getButton(page, 'addresses.form.editStreet').click();
  await getField(page, 'addresses.form.street').fill('Avenida Azenha');
  await captureScreen(page, 'addresses-edit-street');
  await getButton(page, 'common.back').click();
  await getButton(page, 'common.discard.confirm').click();

  await page.context().setOffline(true);
  await captureWithHeading(page, 'addresses.list.saved', 'addresses-offline');
});

test('addresses: error, loading and limit', async ({ openApp }) => {
  const buyer = await createBuyerWithoutAddress();
  for (let index = 0; index < 20; index += 1) {
    await createAddress(buyer, { number: String(100 + index) });
  }
  let restoreRequests;
  const page = await openApp(buyer, {
    beforeLoad: async (page) => (restoreRequests = await failRequests(page, /addresses/)),
  });

  await getAddressPill(page).click();
  await captureWithHeading(page, 'common.loadFailed', 'addresses-error');
  await restoreRequests();
  const releaseRequests = await delayRequests(page, /addresses/);
  await getButton(page, 'common.tryAgain').click();
  await captureScreen(page, 'addresses-loading');
  releaseRequests();
  await captureWithHeading(page, 'addresses.list.saved', 'addresses-limit');
});

test('addresses: empty list and current location', async ({ openApp }) => {
  await runServerCommand('importSampleAddresses');
  const buyer = await createBuyer();
  const page = await openApp(buyer, { device: { promptAnswer: 'denied', position: null } });
  await getAddressPill(page).click();
  await getButton(page, 'addresses.list.options', { label: buyer.address.label }).click();
  await getButton(page, 'addresses.list.delete').click();
  await getButton(page, 'common.delete').click();
  await captureWithHeading(page, 'addresses.list.emptyTitle', 'addresses-empty');

  await page.getByRole('button', { name: getText('addresses.location.action') }).click();
  await captureWithHeading(page, 'addresses.location.undetermined.title', 'location-explanation');
  await getButton(page, 'addresses.location.undetermined.action').click();
  await captureWithHeading(page, 'addresses.location.denied.title', 'location-denied');
  await setDeviceState(page, { promptAnswer: 'blocked' });
  await getButton(page, 'addresses.location.denied.action').click();
  await captureWithHeading(page, 'addresses.location.blocked.title', 'location-blocked');
  await getButton(page, 'addresses.location.blocked.action').click();

  await setDeviceState(page, { permissions: { location: 'granted' } });
  await page.getByRole('button', { name: getText('addresses.location.action') }).click();
  await captureScreen(page, 'location-pending');
  await captureWithHeading(page, 'addresses.location.unavailable.title', 'location-timeout');
  await setDeviceState(page, { position: SAMPLE_HOUSE_POSITION });
  await getButton(page, 'addresses.location.unavailable.action').click();
  await expect(page.getByRole('heading', { name: 'Osório' })).toBeVisible();
  await captureScreen(page, 'address-pin-current');
});

test('addresses: search, pin and details', async ({ openApp }) => {
  await runServerCommand('importSampleAddresses');
  const page = await openApp(await createBuyer());
  await getAddressPill(page).click();
  await getButton(page, 'addresses.add').click();
  await captureScreen(page, 'address-search-start');

  const releaseRequests = await delayRequests(page, /search/);
  await getField(page, 'addresses.search.label').fill('r gen 740');
  await captureScreen(page, 'address-search-loading');
  releaseRequests();
  await expect(page.getByRole('button', { name: 'General' }).first()).toBeVisible();
  await captureScreen(page, 'address-search-results');

  const street = pickSample('Osório, 740', 'Kubitschek de Oliveira, 2200');
  await getField(page, 'addresses.search.label').fill(`${street}, Apt 51, Pelotas`);
  await page.getByRole('button', { name: new RegExp(`${street}.*Pelotas`) }).click();
  await captureScreen(page, 'address-pin');
  await movePin(page, { x: -30, y: 110 });
  await expect(page.getByText(getText('addresses.pin.near', { streetLine: '' }))).toBeVisible();
  await captureScreen(page, 'address-pin-moved');
  await getButton(page, 'addresses.pin.confirm').click();
  await captureWithHeading(page, 'addresses.form.title', 'address-form');
});

test('addresses: postal code and number, without a map', async ({ openApp }) => {
  await runServerCommand('importSampleAddresses');
  const page = await openApp(await createBuyerWithoutAddress(), { device: { hasMap: false } });
  await getButton(page, 'home.firstAddress.action').click();
  await captureWithHeading(page, 'addresses.search.introTitle', 'address-no-map-start');

  await getField(page, 'addresses.search.label').fill('90010-1');
  await expect(page.getByText(getText('addresses.postalCode.incomplete.title'))).toBeVisible();
  await captureScreen(page, 'address-postal-code-incomplete');
  await getField(page, 'addresses.search.label').fill('90010-150');
  await expect(page.getByText(getText('addresses.postalCode.unknown.title'))).toBeVisible();
  await captureScreen(page, 'address-postal-code-unknown');

  await page.getByRole('button', { name: getText('addresses.search.manualTitle') }).click();
  await page.getByRole('button', { name: 'Porto Alegre' }).click();
  await captureWithHeading(page, 'addresses.form.title', 'address-no-map-form-manual');
  await getButton(page, 'common.back').click();
  await expect(getHeading(page, 'addresses.city.title')).toBeVisible();
  await getButton(page, 'common.back').click();

  await getField(page, 'addresses.search.label').fill(pickSample('96020-000', '96080-000'));
  await expect(page.getByRole('button', { name: 'Pelotas' })).toBeVisible();
  await captureScreen(page, 'address-postal-code-found');
  await page.getByRole('button', { name: 'Pelotas' }).click();
  await captureWithHeading(page, 'addresses.number.title', 'address-number');
  await getButton(page, 'common.continue').click();
  await expect(page.getByText(getText('addresses.form.numberError'))).toBeVisible();
  await captureScreen(page, 'address-number-error');
  await getField(page, 'addresses.number.label').fill(pickSample('740', '2200'));
  await getButton(page, 'common.continue').click();
  await captureWithHeading(page, 'addresses.form.title', 'address-no-map-form');
});

test('addresses: a street that the index lacks', async ({ openApp }) => {
  const page = await openApp(await createBuyerWithoutAddress());
  await getButton(page, 'home.firstAddress.action').click();
  const restoreRequests = await failRequests(page, /search/);
  await getField(page, 'addresses.search.label').fill('Passagem Xingu Tapajós 12');
  await captureWithHeading(page, 'common.loadFailed', 'address-search-error');
  await restoreRequests();
  await getButton(page, 'common.tryAgain').click();
  await captureWithHeading(page, 'addresses.search.emptyTitle', 'address-search-empty');

  await page.getByRole('button', { name: getText('addresses.search.manualTitle') }).click();
  await expect(page.getByRole('button', { name: 'Porto Alegre' })).toBeVisible();
  await captureScreen(page, 'address-city');
  await getField(page, 'addresses.city.label').fill('xyzq');
  await captureWithHeading(page, 'addresses.city.emptyTitle', 'address-city-empty');
  await getField(page, 'addresses.city.label').fill('belem');
  await page.getByRole('button', { name: 'Belém Pará' }).click();
  await captureScreen(page, 'address-pin-approximate');

  await movePin(page);
  await getButton(page, 'addresses.pin.confirm').click();
  await captureScreen(page, 'address-form-manual');
  await getField(page, 'addresses.form.state').fill('XX');
  await getField(page, 'addresses.form.number').fill('');
  await getButton(page, 'addresses.form.save').click();
  await captureScreen(page, 'address-form-errors');
});
