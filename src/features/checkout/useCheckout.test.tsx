import { act, screen, userEvent } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/actions';
import { mockPlaceOrder, mockSeller, renderCart, waitForTracking } from '../../../test/checkout';
import { buildCatalogItem, buildOrder } from '../../../test/factories';
import { buildErrorResponse, mockRoute, throwNetworkError } from '../../../test/fakeApi';
import { setNetworkConnected } from '../../../test/fakeNetwork';
import { useCartStore } from '../../stores/cart';
import { useOrderingPreferencesStore } from '../../stores/orderingPreferences';
import { endSession } from '../../stores/sessionLifecycle';

const gas = buildCatalogItem({ priceCents: 11_500 });
const water = buildCatalogItem({ id: 'item-2', category: 'water', priceCents: 1800 });

let placeOrder;

beforeEach(() => {
  mockSeller({ catalog: [gas, water] });
  placeOrder = mockPlaceOrder();
});

async function enterChangeFor(text) {
  await userEvent.press(screen.getByRole('radio', { name: 'Cash' }));
  await fillField('Change for (optional)', text);
}

async function getPlacedOrders() {
  await waitForTracking();
  return placeOrder.mock.calls.map(([{ body }]) => body);
}

it('empties the cart once its order is placed', async () => {
  await renderCart();

  await pressButton(/Place order/);

  await waitForTracking();
  expect(useCartStore.getState().cart).toBeNull();
});

it('empties the cart when the session ends', async () => {
  const services = await renderCart();

  await act(() => endSession(services));

  expect(useCartStore.getState().cart).toBeNull();
});

it('disables "Place order" while offline', async () => {
  await renderCart();

  act(() => setNetworkConnected(false));

  expect(screen.getByRole('button', { name: /Place order/ })).toBeDisabled();
});

describe('a second order', () => {
  const openOrder = buildOrder({ id: 'order-0' });

  function setOpenOrders({ queryClient }, items) {
    mockRoute('GET /orders', { items });
    return act(() => queryClient.refetchQueries({ type: 'active' }));
  }

  it('is sent only after a confirmation', async () => {
    mockRoute('GET /orders', { items: [openOrder] });
    await renderCart();
    await pressButton(/Place order/);

    await pressButton('Yes, order both');

    expect(await getPlacedOrders()).toHaveLength(1);
  });

  it('can still be confirmed after the first order ends', async () => {
    mockRoute('GET /orders', { items: [openOrder] });
    const services = await renderCart();
    await pressButton(/Place order/);
    await screen.findByText('Place a second order?');
    await setOpenOrders(services, []);

    await pressButton('Yes, order both');

    expect(await getPlacedOrders()).toHaveLength(1);
  });

  it('needs a new confirmation for another open order', async () => {
    mockRoute('GET /orders', { items: [openOrder] });
    mockRoute('POST /orders', buildErrorResponse('SELLER_BUSY'));
    const services = await renderCart();
    await pressButton(/Place order/);
    await pressButton('Yes, order both');
    await screen.findByText('Carlos is on a delivery');
    await setOpenOrders(services, [buildOrder({ id: 'order-2' })]);
    await pressButton('Not now');

    await pressButton(/Place order/);

    expect(await screen.findByText('Place a second order?')).toBeOnTheScreen();
  });

  it('needs a confirmation when the response to the first order was lost', async () => {
    mockRoute('POST /orders', () => {
      mockRoute('GET /orders', { items: [openOrder] });
      throwNetworkError();
    });
    await renderCart();
    await pressButton(/Place order/);
    await screen.findByText("We couldn't confirm your order");
    await pressButton(/One more/);

    await pressButton(/Place order/);

    expect(await screen.findByText('Place a second order?')).toBeOnTheScreen();
  });
});

describe('payment', () => {
  it('remembers the method of a placed order', async () => {
    await renderCart();
    await userEvent.press(screen.getByRole('radio', { name: 'Card' }));

    await pressButton(/Place order/);

    await waitForTracking();
    expect(useOrderingPreferencesStore.getState().paymentMethod).toBe('card');
  });

  it.each([
    ['200', 'Carlos will bring R$85.00 in change'],
    ['R$ 115,00', 'Exact amount, no change needed'],
    ['100', 'Enter at least the total, R$115.00'],
    ['duzentos', 'Enter an amount like 100 or 100.50'],
    ['999999999', 'That is too much to give change for. Check the amount.'],
  ])('answers change for "%s" with "%s"', async (text, expectedMessage) => {
    await renderCart([{ item: gas, qty: 1 }]);

    await enterChangeFor(text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('refuses a change amount that the subtotal has grown past', async () => {
    await renderCart([{ item: gas, qty: 1 }]);
    await enterChangeFor('200');

    await pressButton(/One more/);

    expect(await screen.findByText('Enter at least the total, R$230.00')).toBeOnTheScreen();
  });

  it('sends no change amount after a switch from cash to PIX', async () => {
    await renderCart();
    await enterChangeFor('100');
    await userEvent.press(screen.getByRole('radio', { name: 'PIX' }));

    await pressButton(/Place order/);

    expect(await getPlacedOrders()).toMatchObject([{ paymentMethod: 'pix', changeForCents: null }]);
  });
});

describe('a changed catalog', () => {
  it('is shown when the cart opens', async () => {
    await renderCart([{ item: { ...gas, priceCents: 11_000 }, qty: 1 }]);

    expect(await screen.findByText('Was R$110.00, now R$115.00')).toBeOnTheScreen();
  });

  it('is ordered as it now stands after a confirmation', async () => {
    mockSeller({ catalog: [{ ...gas, stock: 2 }] });
    await renderCart([
      { item: gas, qty: 3 },
      { item: water, qty: 1 },
    ]);
    await screen.findByText('No longer sold');
    await pressButton(/Place order/);

    await pressButton('Order for R$230.00');

    expect(await getPlacedOrders()).toMatchObject([{ items: [{ catalogItemId: gas.id, qty: 2 }] }]);
  });
});

describe('a refusal', () => {
  it.each([
    ['PRICE_CHANGED', 'The price has changed', { catalog: [{ ...gas, priceCents: 12_000 }] }],
    ['INSUFFICIENT_STOCK', 'Not enough in stock', { catalog: [{ ...gas, stock: 1 }] }],
    ['INSUFFICIENT_STOCK', 'Carlos is out of stock', { catalog: [] }],
    ['SELLER_OFFLINE', 'Carlos is offline', { isOnline: false }],
    ['SELLER_BUSY', 'Carlos is on a delivery', { isBusy: true }],
    ['OPEN_ORDER_LIMIT_REACHED', 'Too many orders at once', {}],
  ])('with %s is explained as "%s"', async (code, title, sellerFields) => {
    mockRoute('POST /orders', () => {
      mockSeller(sellerFields);
      return buildErrorResponse(code);
    });
    await renderCart([{ item: gas, qty: 2 }]);

    await pressButton(/Place order/);

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('leaves the items in the cart', async () => {
    mockRoute('POST /orders', buildErrorResponse('SELLER_OFFLINE'));
    await renderCart([{ item: gas, qty: 2 }]);
    await pressButton(/Place order/);

    await pressButton('See other drivers');

    expect(await screen.findByRole('tab', { name: /Cart/ })).toHaveTextContent(/2/);
  });
});
