import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { buildCatalogItem, buildSellerProfile, buildSellerUser } from '../../../test/factories';
import { API_URL, buildErrorResponse, mockRoute } from '../../../test/fakeApi';
import { setNetworkConnected } from '../../../test/fakeNetwork';
import { fakeDevice } from '../../../test/fakePlatform';
import { renderScreen } from '../../../test/renderScreen';

const GRANTED = { location: 'granted', notifications: 'granted' };

let location;

beforeEach(() => {
  location = {
    getCurrentPosition: jest.fn(async () => ({ lat: -30, lng: -51 })),
    registerPositionHandler: jest.fn(),
    startUpdates: async () => (location.isRunning = true),
    stopUpdates: async () => (location.isRunning = false),
  };
  mockRoute('PUT /sellers/me/availability', ({ body }) =>
    buildSellerProfile({ online: body.online }),
  );
});

async function renderToggle({ profile = {}, permissions = GRANTED } = {}) {
  fakeDevice.setState({ permissions });
  mockRoute('GET /sellers/me', buildSellerProfile(profile));
  await renderScreen('Today', { user: buildSellerUser(), platform: { location } });
  return screen.findByRole('switch', { name: 'Online' });
}

describe('the online toggle', () => {
  it.each([
    ['Check status', { profile: { verification: 'pending_review' } }],
    ['Pay the bill', { profile: { billingBlocked: true } }],
    ['Allow location', { permissions: { location: 'denied' } }],
    ['Open settings', { permissions: { location: 'blocked' } }],
  ])('is disabled and offers "%s" for %j', async (fix, options) => {
    const toggle = await renderToggle(options);

    expect(await screen.findByRole('button', { name: fix })).toBeOnTheScreen();
    expect(toggle).toBeDisabled();
  });

  it('is disabled without a connection', async () => {
    const toggle = await renderToggle({ profile: { online: true } });

    act(() => setNetworkConnected(false));

    expect(toggle).toBeDisabled();
  });

  it('lets an online seller go offline after the location permission is revoked', async () => {
    const toggle = await renderToggle({
      profile: { online: true },
      permissions: { location: 'blocked' },
    });

    await userEvent.press(toggle);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it.each([true, false])('sets the location task running to %s', async (isRunning) => {
    const toggle = await renderToggle({ profile: { online: !isRunning } });
    await waitFor(() => expect(location.isRunning).toBe(!isRunning));

    await userEvent.press(toggle);

    await waitFor(() => expect(location.isRunning).toBe(isRunning));
  });

  it('asks for the GPS when the phone gives no position', async () => {
    location.getCurrentPosition.mockRejectedValue(new Error('Location services are disabled'));
    const toggle = await renderToggle();

    await userEvent.press(toggle);

    expect(await screen.findByText(/Turn on the GPS/)).toBeOnTheScreen();
  });

  it('offers the fix for a block that only the server knew', async () => {
    const toggle = await renderToggle();
    mockRoute('PUT /sellers/me/availability', buildErrorResponse('BILLING_BLOCKED'));
    mockRoute('GET /sellers/me', buildSellerProfile({ billingBlocked: true }));

    await userEvent.press(toggle);

    expect(await screen.findByRole('button', { name: 'Pay the bill' })).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  beforeEach(async () => {
    await userEvent.press(await renderToggle({ permissions: { location: 'granted' } }));
  });

  it('are requested after going online', async () => {
    await pressButton('Allow notifications');

    expect(fakeDevice.getState().permissions.notifications).toBe('granted');
  });

  it('leave a warning about silent orders when refused', async () => {
    fakeDevice.setState({ promptAnswer: 'blocked' });

    await pressButton('Allow notifications');

    expect(await screen.findByText('Orders will be silent')).toBeOnTheScreen();
  });
});

it.each([
  ['Add your first item', []],
  ['Nothing on sale', [{ active: false }, { stock: 0 }]],
  ['Only 2 left: Water', [{ stock: 3 }, { name: 'Water', stock: 2 }, { stock: 1, active: false }]],
  ['Sold out: Water', [{ stock: 9 }, { name: 'Water', stock: 0 }]],
])('says "%s" for the catalog %j', async (expectedHint, items) => {
  mockRoute('GET /catalog', { items: items.map((fields) => buildCatalogItem(fields)) });

  await renderToggle();

  expect(await screen.findByText(expectedHint)).toBeOnTheScreen();
});

it("shows today's gross value, deliveries and units", async () => {
  mockRoute('GET /sellers/me/summary', { deliveredOrders: 6, unitsSold: 9, grossCents: 84_100 });

  await renderToggle();

  expect(await screen.findByText('R$841.00')).toBeOnTheScreen();
  expect(screen.getByText('6')).toBeOnTheScreen();
  expect(screen.getByText('9')).toBeOnTheScreen();
});

it('shares the referral code as a link', async () => {
  await renderToggle({ profile: { referralCode: 'K7MQ4X' } });

  await pressButton('Share your code');

  expect(fakeDevice.getState().sharedText).toContain(`${API_URL}/s/K7MQ4X`);
});
