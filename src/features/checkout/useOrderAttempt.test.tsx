import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { mockPlaceOrder, mockSeller, renderCart, waitForTracking } from '../../../test/checkout';
import { buildCatalogItem, buildOrder } from '../../../test/factories';
import { mockRoute, throwNetworkError } from '../../../test/fakeApi';
import { emitServerEvent } from '../../../test/fakeSocket';
import { clearCart, setCart, useCartStore } from '../../stores/cart';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

let placeOrder;
let queryClient;

beforeEach(async () => {
  mockSeller();
  placeOrder = mockPlaceOrder().mockImplementationOnce(throwNetworkError);
  ({ queryClient } = await renderCart());
  await pressButton(/Place order/);
  await screen.findByText("We couldn't confirm your order");
});

function countIdempotencyKeys() {
  return new Set(placeOrder.mock.calls.map(([{ headers }]) => headers['idempotency-key'])).size;
}

it('retries an unconfirmed order with the same Idempotency-Key', async () => {
  await pressButton(/Try again/);

  await waitForTracking();
  expect(countIdempotencyKeys()).toBe(1);
});

it('uses a new Idempotency-Key once the buyer changes the order', async () => {
  await pressButton(/One more/);

  await pressButton(/Place order/);

  await waitForTracking();
  expect(countIdempotencyKeys()).toBe(2);
});

it('retries without a prompt after the seller accepted the unconfirmed order', async () => {
  const acceptedOrder = buildOrder({ status: 'accepted', version: 2 });
  mockSeller({ isBusy: true, catalog: [buildCatalogItem({ stock: 0 })] });
  mockRoute('GET /orders', { items: [acceptedOrder] });
  act(() => emitServerEvent('order:update', acceptedOrder));
  await act(() => queryClient.refetchQueries({ type: 'active' }));

  await pressButton(/Try again/);

  await waitFor(() => expect(placeOrder).toHaveBeenCalledTimes(2));
  expect(placeOrder.mock.calls[1]).toEqual(placeOrder.mock.calls[0]);
});

describe('an equal order in a new checkout', () => {
  async function placeOrderInNewCheckout() {
    const { cart } = useCartStore.getState();
    await act(async () => clearCart());
    await act(async () => setCart(cart));
    await pressButton(/Place order/);
  }

  /** The server had created the unconfirmed order, and now reports it with `status`. */
  async function receiveFirstOrder(status) {
    const idempotencyKey = placeOrder.mock.calls[0][0].headers['idempotency-key'];
    mockRoute('GET /orders', { items: [buildOrder({ id: 'order-0', idempotencyKey, status })] });
    await act(() => queryClient.refetchQueries({ type: 'active' }));
  }

  it('reuses the Idempotency-Key while the outcome of the first is unknown', async () => {
    await placeOrderInNewCheckout();

    await waitForTracking();
    expect(countIdempotencyKeys()).toBe(1);
  });

  it('gets a new Idempotency-Key after the first has ended', async () => {
    await receiveFirstOrder('delivered');

    await placeOrderInNewCheckout();

    await waitForTracking();
    expect(countIdempotencyKeys()).toBe(2);
  });

  it('gets a new Idempotency-Key when the buyer confirms both orders', async () => {
    await receiveFirstOrder('pending');
    await placeOrderInNewCheckout();

    await pressButton('Yes, order both');

    await waitForTracking();
    expect(countIdempotencyKeys()).toBe(2);
  });

  it('reuses the Idempotency-Key when the first arrives during a prompt about another order', async () => {
    mockRoute('GET /orders', { items: [buildOrder({ id: 'another-order' })] });
    await act(() => queryClient.refetchQueries({ type: 'active' }));
    await placeOrderInNewCheckout();
    await screen.findByRole('button', { name: 'Yes, order both' });
    await receiveFirstOrder('pending');

    await pressButton('Yes, order both');

    await waitForTracking();
    expect(countIdempotencyKeys()).toBe(1);
  });
});
