import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { buildCatalogItem, buildOrder, buildSellerUser, buildUser } from '../../../test/factories';
import { buildErrorResponse, mockRoute } from '../../../test/fakeApi';
import { setAppState } from '../../../test/fakeAppState';
import { setNetworkConnected } from '../../../test/fakeNetwork';
import { fakeDevice } from '../../../test/fakePlatform';
import { emitServerEvent } from '../../../test/fakeSocket';
import { renderScreen } from '../../../test/renderScreen';

/** `orders` is newest first, like the server's list. */
function mockOpenOrders(orders) {
  mockRoute('GET /orders', ({ query }) => ({ items: query.status === 'open' ? orders : [] }));
}

async function renderSeller(orders) {
  mockOpenOrders(orders);
  mockRoute('GET /catalog', { items: [buildCatalogItem({ stock: 5 })] });
  await renderScreen('Notifications', { user: buildSellerUser() });
  await screen.findByText(orders.length > 0 ? 'Refill · 5 in stock' : 'Nothing new yet');
}

function updateOrder(fields) {
  const order = buildOrder({ version: 2, ...fields });
  mockOpenOrders([order]);
  mockRoute('GET /orders/order-1', order);
  act(() => emitServerEvent('order:update', order));
  return order;
}

function waitForAlarm(isOn) {
  return waitFor(() => expect(fakeDevice.getState().isOfferAlarmOn).toBe(isOn));
}

function waitForNoOffer() {
  return waitFor(() => expect(screen.queryAllByText('New order').length).toBe(0));
}

it('shows the change to bring', async () => {
  await renderSeller([
    buildOrder({ paymentMethod: 'cash', subtotalCents: 15_100, changeForCents: 20_000 }),
  ]);

  expect(screen.getByText('Bring R$49.00 in change')).toBeOnTheScreen();
});

it('shows the oldest of several offers', async () => {
  await renderSeller([buildOrder({ id: 'newer', distanceKm: 3 }), buildOrder({ distanceKm: 1 })]);

  expect(screen.getByText('1.0 km')).toBeOnTheScreen();
});

it('shows an offer that arrived while the socket was disconnected', async () => {
  await renderSeller([]);
  mockOpenOrders([buildOrder()]);

  act(() => emitServerEvent('connect'));

  expect(await screen.findByText('New order')).toBeOnTheScreen();
});

it('shows an offer that a response in flight lacks when the socket first connects', async () => {
  let sendResponse;
  const staleResponse = new Promise((resolve) => (sendResponse = resolve));
  const ordersRoute = mockRoute('GET /orders', () => staleResponse);
  await renderScreen('Notifications', { user: buildSellerUser() });
  await waitFor(() => expect(ordersRoute).toHaveBeenCalled());
  mockOpenOrders([buildOrder()]);

  act(() => emitServerEvent('connect'));
  sendResponse({ items: [] });

  expect(await screen.findByText('New order')).toBeOnTheScreen();
});

it("removes an offer at its deadline on the server's clock, without an expiry event", async () => {
  const times = { createdAt: '2001-01-01T12:00:00Z', expiresAt: '2001-01-01T12:01:00Z' };
  await renderSeller([buildOrder({ ...times, serverTime: times.createdAt })]);

  updateOrder({ ...times, serverTime: '2001-01-01T12:00:59.800Z' });

  await waitForNoOffer();
});

it('stops the alarm when the buyer cancels', async () => {
  await renderSeller([buildOrder()]);
  await waitForAlarm(true);

  updateOrder({ status: 'cancelled', cancelledBy: 'buyer' });

  await waitForAlarm(false);
});

it('stops the alarm when the app leaves the foreground', async () => {
  await renderSeller([buildOrder()]);
  await waitForAlarm(true);

  act(() => setAppState('background'));

  await waitForAlarm(false);
});

it.each([
  ['The customer cancelled the R$99.00 order.', { status: 'cancelled', cancelledBy: 'buyer' }],
  ['The R$99.00 order expired without an answer.', { status: 'expired' }],
])('explains why an offer left: %s', async (expectedText, fields) => {
  await renderSeller([buildOrder()]);

  updateOrder({ ...fields, subtotalCents: 9900 });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('disables Accept without a connection', async () => {
  await renderSeller([buildOrder()]);

  act(() => setNetworkConnected(false));

  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});

it("opens the delivery when the socket's event precedes the response to Accept", async () => {
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  mockRoute('POST /orders/order-1/accept', () => response);
  await renderSeller([buildOrder()]);
  await pressButton('Accept');
  const acceptedOrder = updateOrder({ status: 'accepted', buyer: buildUser() });
  await waitForNoOffer();

  await act(async () => sendResponse(acceptedOrder));

  expect(await screen.findByText('Picked up / On the way')).toBeOnTheScreen();
});

it('updates the unread count after an answer', async () => {
  mockRoute('GET /notifications', { items: [], unreadCount: 1 });
  mockOpenOrders([buildOrder()]);
  mockRoute('POST /orders/order-1/decline', () => {
    mockRoute('GET /notifications', { items: [], unreadCount: 0 });
    return buildOrder({ status: 'cancelled', version: 2 });
  });
  await renderScreen('Today', { user: buildSellerUser() });

  await pressButton('Decline');

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

it('disables Accept after a refusal for an item that was deleted', async () => {
  await renderSeller([buildOrder()]);
  mockRoute('GET /catalog', { items: [] });
  mockRoute('POST /orders/order-1/accept', buildErrorResponse('INSUFFICIENT_STOCK'));

  await pressButton('Accept');

  await screen.findByText("You can't accept this order");
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});
