import { createBuyer, createBuyerWithoutAddress, createOnlineSeller } from './support/accounts';
import { requestDeletion, signIn, signOut } from './support/auth';
import { getButton, openTab } from './support/controls';
import { failRequests } from './support/network';
import { createDeliveredOrder } from './support/orders';
import { expect, test } from './support/test';

const DARK_THEME_TEXT_COLOR = 'rgb(247, 243, 236)';

test('shows nothing of the first account to a second on the same phone', async ({ openApp }) => {
  const firstBuyer = await createBuyer({ name: 'Ana Souza', address: { street: 'Rua da Ana' } });
  const secondBuyer = await createBuyerWithoutAddress({ name: 'Bia Ramos' });
  await createDeliveredOrder(firstBuyer, await createOnlineSeller({ name: 'Carlos Lima' }));
  const page = await openApp(firstBuyer);
  await page.getByText('Carlos Lima').click();
  await page.getByRole('button', { name: 'Add Mineral water' }).click();
  await getButton(page, 'common.back').click();
  await openTab(page, 'Orders');
  await page.getByText('Delivered').waitFor();
  await signOut(page);
  // A successful refetch would replace leaked data before the assertion.
  await failRequests(page, /^\/(addresses|orders|notifications|sellers)/);

  await signIn(page, secondBuyer);
  for (const tabName of ['Home', 'Orders', 'Cart', 'Account']) await openTab(page, tabName);
  await page.getByText('Bia Ramos').waitFor();

  expect(await page.locator('body').textContent()).not.toMatch(/Ana|Carlos|Mineral water/);
});

test('takes a seller offline on sign-out', async ({ openApp }) => {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller();
  const page = await openApp(seller, { device: { permissions: { location: 'granted' } } });

  await signOut(page);

  await expect
    .poll(async () => (await buyer.api.GET(`/sellers/${seller.id}`)).data.isOnline)
    .toBe(false);
});

test('restores the app when a user keeps the account after requesting deletion', async ({
  openApp,
}) => {
  const buyer = await createBuyer();
  const page = await openApp(buyer);
  await requestDeletion(page);
  await signIn(page, buyer);

  await page.getByRole('button', { name: 'Keep my account' }).click();

  await expect(page.getByRole('button', { name: buyer.address.street })).toBeVisible();
});

test('keeps the chosen theme after a restart', async ({ openApp }) => {
  const page = await openApp(await createBuyer());
  await openTab(page, 'Account');
  await page.getByRole('radio', { name: 'Dark' }).check();

  await page.reload();

  await openTab(page, 'Account');
  await expect(page.getByRole('heading', { name: 'Account' })).toHaveCSS(
    'color',
    DARK_THEME_TEXT_COLOR,
  );
});

test("sends the phone's language to the server after a sign-in", async ({ openApp }) => {
  const buyer = await createBuyer({ locale: 'pt-BR' });
  const page = await openApp();

  await signIn(page, buyer);

  await expect.poll(async () => (await buyer.api.GET('/me')).data.locale).toBe('en');
});
