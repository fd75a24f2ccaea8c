import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { mockSeller } from '../../../test/checkout';
import { buildCatalogItem, buildSellerDetail } from '../../../test/factories';
import { API_URL } from '../../../test/fakeApi';
import { fakeDevice } from '../../../test/fakePlatform';
import { renderScreen } from '../../../test/renderScreen';
import { setCart, useCartStore } from '../../stores/cart';

function renderStore(sellerFields = {}) {
  mockSeller(sellerFields);
  return renderScreen('Store', { params: { sellerId: 'seller-1' } });
}

it('groups the catalog into Gas and Water', async () => {
  const water = buildCatalogItem({ id: 'item-2', category: 'water', name: 'Mineral water' });
  await renderStore({ catalog: [water, buildCatalogItem({ name: 'Cooking gas' })] });

  const texts = await screen.findAllByText(/^(Gas|Water|Cooking gas|Mineral water)$/);

  expect(texts.map(({ props }) => props.children)).toEqual([
    'Gas',
    'Cooking gas',
    'Water',
    'Mineral water',
  ]);
});

it.each([
  ['is out of stock', { catalog: [buildCatalogItem({ stock: 0 })] }],
  ['belongs to an offline seller', { isOnline: false }],
  ['belongs to a busy seller', { isBusy: true }],
])('disables an item that %s', async (_, sellerFields) => {
  await renderStore(sellerFields);

  expect(await screen.findByRole('button', { name: /^Add Cooking gas/ })).toBeDisabled();
});

it.each([
  { stock: 2, qty: 2, expectedText: 'Your cart already has all that is in stock.' },
  { stock: 50, qty: 10, expectedText: 'You can order up to 10 of each item.' },
])(
  'stops at $qty units of an item with a stock of $stock',
  async ({ stock, qty, expectedText }) => {
    const item = buildCatalogItem({ stock });
    setCart({ seller: buildSellerDetail(), lines: [{ item, qty }] });
    await renderStore({ catalog: [item] });

    await pressButton(/^Add Cooking gas/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('stops at 20 different items', async () => {
  const items = Array.from({ length: 20 }, (_, index) => buildCatalogItem({ id: `${index}` }));
  setCart({ seller: buildSellerDetail(), lines: items.map((item) => ({ item, qty: 1 })) });
  await renderStore();

  await pressButton(/^Add Cooking gas/);

  expect(await screen.findByText(/up to 20 different items/)).toBeOnTheScreen();
});

it("keeps another seller's cart when the buyer declines to clear it", async () => {
  const lines = [{ item: buildCatalogItem({ id: 'item-2' }), qty: 1 }];
  const cart = { seller: { id: 'seller-2', name: 'Marta Silveira' }, lines };
  setCart(cart);
  await renderStore();
  await pressButton(/^Add Cooking gas/);

  await pressButton('Keep my cart');

  expect(useCartStore.getState().cart).toEqual(cart);
});

it("shares the link to the seller's code", async () => {
  await renderStore({ referralCode: 'K7MQ4X' });

  await pressButton("Share this driver's code");

  expect(fakeDevice.getState().sharedText).toContain(`${API_URL}/s/K7MQ4X`);
});
