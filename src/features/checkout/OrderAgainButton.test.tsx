import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { mockSeller } from '../../../test/checkout';
import { buildCatalogItem, buildOrder } from '../../../test/factories';
import { buildErrorResponse, mockRoute } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { setCart } from '../../stores/cart';

async function orderAgain(orderFields = {}) {
  mockRoute('GET /orders', { items: [buildOrder({ status: 'delivered', ...orderFields })] });
  await renderScreen('Orders');
  await pressButton('Order again');
}

it("opens the cart at today's prices", async () => {
  mockSeller({ catalog: [buildCatalogItem({ priceCents: 12_000 })] });

  await orderAgain();

  expect(await screen.findByRole('button', { name: /Place order/ })).toHaveTextContent(/120\.00/);
});

it('shows in the cart which item is no longer sold', async () => {
  const [item] = buildOrder().items;
  mockSeller();

  await orderAgain({ items: [item, { ...item, catalogItemId: 'removed-item' }] });

  expect(await screen.findByText('No longer sold')).toBeOnTheScreen();
});

it('asks before it replaces a cart', async () => {
  const lines = [{ item: buildCatalogItem({ id: 'item-2' }), qty: 1 }];
  setCart({ seller: { id: 'seller-2', name: 'Marta Silveira' }, lines });
  mockSeller();

  await orderAgain();

  expect(await screen.findByText(/Clear the items from Marta/)).toBeOnTheScreen();
});

it('offers the other drivers when the seller is offline', async () => {
  mockSeller({ isOnline: false });

  await orderAgain();

  expect(await screen.findByRole('button', { name: 'See other drivers' })).toBeOnTheScreen();
});

it("says so when the seller's account no longer exists", async () => {
  mockRoute('GET /sellers/seller-1', buildErrorResponse('NOT_FOUND', 404));

  await orderAgain();

  expect(await screen.findByText('This driver is no longer available')).toBeOnTheScreen();
});
