import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { mockPlaceOrder, mockSeller, waitForTracking } from '../../../test/checkout';
import {
  buildAddress,
  buildCatalogItem,
  buildNearbySeller,
  buildOrder,
  buildSellerDetail,
} from '../../../test/factories';
import { buildErrorResponse, mockRoute, throwNetworkError } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { setCart, useCartStore } from '../../stores/cart';
import { useOrderingPreferencesStore } from '../../stores/orderingPreferences';

const gas = buildCatalogItem();
const largeGas = buildCatalogItem({ id: 'item-2', sizeLabel: '45 kg', priceCents: 44_900 });
const water = buildCatalogItem({
  id: 'item-3',
  category: 'water',
  sizeLabel: '20 L',
  priceCents: 1800,
});

beforeEach(() => {
  mockRoute('GET /sellers/nearby', { items: [buildNearbySeller({ lowestGasItem: gas })] });
  mockSeller({ catalog: [gas, largeGas, water] });
});

async function openSheet() {
  await renderScreen('Home');
  await pressButton('Order from Carlos Lima');
}

async function openSheetAfterExpiry(orderFields) {
  mockRoute(
    'GET /orders/order-0',
    buildOrder({ id: 'order-0', sellerId: 'seller-0', status: 'expired', ...orderFields }),
  );
  await renderScreen('OrderTracking', { params: { orderId: 'order-0' } });
  await pressButton('Order from Carlos Lima');
}

/** Returns the request's body. */
async function placeOrder() {
  const request = mockPlaceOrder();
  await screen.findByRole('button', { name: 'Change address' });
  await pressButton(/Place order/);
  await waitForTracking();
  return request.mock.lastCall[0].body;
}

it("orders the card's item without the seller's catalog", async () => {
  mockRoute('GET /sellers/seller-1', throwNetworkError);
  await openSheet();

  const { items } = await placeOrder();

  expect(items).toEqual([{ catalogItemId: gas.id, qty: 1 }]);
});

it('starts from the last payment method', async () => {
  useOrderingPreferencesStore.setState({ paymentMethod: 'card' });

  await openSheet();

  expect(await screen.findByRole('radio', { name: 'Card' })).toBeChecked();
});

it('replaces the gas with the size of a chip', async () => {
  await openSheet();

  await userEvent.press(await screen.findByRole('radio', { name: '45 kg' }));

  expect((await placeOrder()).items).toEqual([{ catalogItemId: largeGas.id, qty: 1 }]);
});

it('adds water to the gas', async () => {
  await openSheet();

  await pressButton('Add water · R$18.00');

  expect((await placeOrder()).items).toEqual([
    { catalogItemId: gas.id, qty: 1 },
    { catalogItemId: water.id, qty: 1 },
  ]);
});

it('leaves the cart unchanged', async () => {
  const cart = {
    seller: { id: 'seller-1', name: 'Carlos Lima' },
    lines: [{ item: water, qty: 2 }],
  };
  setCart(cart);
  await openSheet();

  await placeOrder();

  expect(useCartStore.getState().cart).toEqual(cart);
});

it("repeats an expired order's address, payment and quantity", async () => {
  const workAddress = buildAddress({ id: 'address-2', isDefault: false });
  const payment = { paymentMethod: 'cash', changeForCents: 25_000 };
  mockRoute('GET /addresses', { items: [buildAddress(), workAddress] });

  await openSheetAfterExpiry({
    addressSnapshot: workAddress,
    items: [{ ...buildOrder().items[0], qty: 2 }],
    ...payment,
  });

  expect(await placeOrder()).toMatchObject({
    addressId: workAddress.id,
    items: [{ qty: 2 }],
    ...payment,
  });
});

describe('after an expired order of gas and water', () => {
  const [gasItem] = buildOrder().items;
  const items = [gasItem, { ...gasItem, category: 'water', sizeLabel: '20 L', qty: 2 }];

  it("orders both from the new seller's catalog", async () => {
    await openSheetAfterExpiry({ items });

    expect((await placeOrder()).items).toEqual([
      { catalogItemId: gas.id, qty: 1 },
      { catalogItemId: water.id, qty: 2 },
    ]);
  });

  it('names the water that the new seller lacks, on the card and in the sheet', async () => {
    mockSeller({ catalog: [gas] });

    await openSheetAfterExpiry({ items });

    await screen.findByRole('button', { name: /Place order/ });
    expect(
      screen.getAllByText("Doesn't have water (20 L refill)", { includeHiddenElements: true }),
    ).toHaveLength(2);
  });

  it('does not offer the water as a gas size after the first of two gas lines is removed', async () => {
    mockSeller({ catalog: [largeGas, water] }).mockReturnValueOnce(
      buildSellerDetail({ catalog: [gas, largeGas, water] }),
    );
    mockRoute('POST /orders', throwNetworkError);
    await openSheetAfterExpiry({ items: [...items, { ...gasItem, sizeLabel: '45 kg' }] });
    await screen.findByText('R$485.00');
    await pressButton(/Place order/);

    await pressButton('Order for R$485.00');

    await screen.findByText("We couldn't confirm your order");
    expect(screen.queryByRole('radio', { name: '20 L' })).not.toBeOnTheScreen();
  });
});

it('shows a refusal that arrives after an attempt to close it', async () => {
  let sendResponse;
  const request = mockRoute(
    'POST /orders',
    () => new Promise((resolve) => (sendResponse = resolve)),
  );
  await openSheet();
  await pressButton(/Place order/);
  await waitFor(() => expect(request).toHaveBeenCalled());
  fireEvent(await screen.findByRole('button', { name: /Place order/, busy: true }), 'close');

  sendResponse(buildErrorResponse('SELLER_BUSY'));

  expect(await screen.findByText('Carlos is on a delivery')).toBeOnTheScreen();
});
