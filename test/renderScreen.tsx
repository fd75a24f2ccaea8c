import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { fakeDevice } from '../dev/fakes/fakeDevice';
import { fakePlatform } from '../dev/fakes/fakePlatform';
import { App } from '../src/App';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { startServices } from '../src/startApp';
import { usePreferencesStore } from '../src/stores/preferences';
import { endSession } from '../src/stores/sessionLifecycle';
import { buildAddress, buildSellerProfile, buildSession, buildUser } from './factories';
import { API_URL, mockRoute } from './fakeApi';
import { setNetworkConnected } from './fakeNetwork';
import { resetFakeSocket } from './fakeSocket';

const TAB_NAMES = [
  'Home',
  'Cart',
  'Today',
  'Catalog',
  'Bill',
  'Verifications',
  'UnpaidBills',
  'Orders',
  'Account',
];

let services;

configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));

beforeEach(() => {
  mockRoute('GET /config', { supportContact: 'help@example.com', isPasswordResetEnabled: true });
  mockRoute('GET /me', () => JSON.parse(fakeDevice.getState().storedToken)?.user ?? buildUser());
  mockRoute('GET /notifications', { items: [], unreadCount: 0 });
  mockRoute('GET /orders', { items: [] });
  mockRoute('GET /addresses', { items: [buildAddress()] });
  mockRoute('GET /sellers/nearby', { items: [] });
  mockRoute('GET /sellers/me', buildSellerProfile());
  mockRoute('GET /sellers/me/summary', { deliveredOrders: 0, unitsSold: 0, grossCents: 0 });
  mockRoute('GET /catalog', { items: [] });
});

afterEach(async () => {
  if (services) await endSession(services);
  await fakePlatform.location.stopUpdates();
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  fakeDevice.setState(fakeDevice.getInitialState());
  await AsyncStorage.clear();
  resetFakeSocket();
  setNetworkConnected(true);
});

/** Starts the real app on the fake platform, at the screen `name`. A null `user` is signed out. */
export async function renderScreen(
  name: string,
  { params = undefined, user = buildUser(), platform = {} } = {},
) {
  if (user) fakeDevice.setState({ storedToken: JSON.stringify(buildSession(user)) });
  const state = { routes: [{ name, params }] };
  const initialState = TAB_NAMES.includes(name) ? { routes: [{ name: 'Tabs', state }] } : state;

  services = startServices({ ...fakePlatform, apiUrl: API_URL, ...platform });
  services.queryClient.setQueryDefaults([], { retry: false });

  render(
    <App services={services}>
      <RootNavigator initialState={initialState} />
    </App>,
  );
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  return services;
}
