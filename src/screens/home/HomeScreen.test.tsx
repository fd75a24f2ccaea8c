import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildNearbySeller, buildOrder } from '../../../test/factories';
import { mockRoute, throwNetworkError } from '../../../test/fakeApi';
import { setNetworkConnected } from '../../../test/fakeNetwork';
import { emitServerEvent } from '../../../test/fakeSocket';
import { renderScreen } from '../../../test/renderScreen';

const ORDER_BUTTON = { name: 'Order from Carlos Lima' };

function mockSellers(items) {
  return mockRoute('GET /sellers/nearby', { items });
}

/** Returns the mock of the nearby route. */
async function renderHome(sellers = [buildNearbySeller()], options = {}) {
  const nearbyRoute = mockSellers(sellers);
  await renderScreen('Home', options);
  await screen.findByText(sellers[0]?.name ?? 'No drivers nearby right now');
  return nearbyRoute;
}

function waitForRefresh() {
  return act(() => jest.advanceTimersByTimeAsync(15_100));
}

function waitForRequestedRadii(nearbyRoute, expectedRadii) {
  const listRadii = () => new Set(nearbyRoute.mock.calls.map(([{ query }]) => query.radiusKm));
  return waitFor(() => expect([...listRadii()]).toEqual(expectedRadii));
}

it.each([
  { label: 'On a delivery', fields: { isBusy: true } },
  { label: 'No gas right now', fields: { lowestGasItem: null } },
])('shows "$label" instead of the Order button', async ({ label, fields }) => {
  await renderHome([buildNearbySeller(fields)]);

  expect(screen.getByText(label)).toBeOnTheScreen();
  expect(screen.queryByRole('button', ORDER_BUTTON)).not.toBeOnTheScreen();
});

it('shows "New" for a seller without ratings', async () => {
  await renderHome([buildNearbySeller({ ratingAvg: 0, ratingCount: 0 })]);

  expect(screen.getByText('New')).toBeOnTheScreen();
});

it('disables ordering while offline', async () => {
  await renderHome();

  act(() => setNetworkConnected(false));

  expect(screen.getByRole('button', ORDER_BUTTON)).toBeDisabled();
});

it('allows ordering in a build without a map', async () => {
  await renderHome([buildNearbySeller()], { platform: { MapView: null } });

  expect(screen.getByRole('button', ORDER_BUTTON)).toBeEnabled();
});

it('removes a seller who went offline at the next refresh', async () => {
  await renderHome();
  mockSellers([]);

  await waitForRefresh();

  expect(screen.getByText('No drivers nearby right now')).toBeOnTheScreen();
});

it('keeps a card under the finger through a refresh', async () => {
  await renderHome();
  mockSellers([]);
  fireEvent(screen.getByText('Carlos Lima'), 'touchStart');

  await waitForRefresh();

  expect(screen.getByText('Carlos Lima')).toBeOnTheScreen();
});

it('does not refresh while another tab is open', async () => {
  await renderHome();
  await userEvent.press(screen.getByRole('tab', { name: 'Orders' }));
  const nearbyRoute = mockSellers([]);

  await waitForRefresh();

  expect(nearbyRoute).not.toHaveBeenCalled();
});

it('says that the list is outdated when a refresh fails', async () => {
  await renderHome();
  mockRoute('GET /sellers/nearby', throwNetworkError);

  await waitForRefresh();

  expect(screen.getByText(/Couldn't update/)).toBeOnTheScreen();
});

it.each([
  { state: 'nobody is nearby', sellers: [] },
  { state: 'every seller is busy', sellers: [buildNearbySeller({ isBusy: true })] },
])('offers a wider radius when $state', async ({ sellers }) => {
  const nearbyRoute = await renderHome(sellers);

  await userEvent.press(screen.getByRole('button', { name: 'Search 10 km' }));

  await waitForRequestedRadii(nearbyRoute, ['5', '10']);
});

it('searches only the radius at which a drag of the slider ends', async () => {
  const nearbyRoute = await renderHome();
  const slider = screen.getByLabelText('Search radius');
  fireEvent(slider, 'slidingStart', 5);
  fireEvent(slider, 'valueChange', 6);

  fireEvent(slider, 'slidingComplete', 7);

  await waitForRequestedRadii(nearbyRoute, ['5', '7']);
});

it("follows an open order's status in the bar", async () => {
  mockRoute('GET /orders', { items: [buildOrder()] });
  await renderHome();
  await screen.findByText('Waiting for Carlos');

  act(() => emitServerEvent('order:update', buildOrder({ status: 'on_the_way', version: 3 })));

  expect(await screen.findByText('Carlos is on the way')).toBeOnTheScreen();
});
