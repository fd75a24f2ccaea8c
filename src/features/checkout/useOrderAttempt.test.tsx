import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { mockPlaceOrder, mockSeller, renderCart, waitForTracking } from '../../../test/checkout';
import { buildCatalogItem, buildOrder } from '../../../test/factories';
import { mockRoute, throwNetworkError } from '../../../test/fakeApi';
import { emitServerEvent } from '../../../test/fakeSocket';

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
