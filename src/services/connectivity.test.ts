import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { setNetworkConnected } from '../../test/fakeNetwork';
import { watchConnectivity } from './connectivity';

let stopWatching;

beforeEach(async () => {
  setNetworkConnected(false);
  stopWatching = watchConnectivity();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => stopWatching());

it('starts offline on a phone without a connection', () => {
  expect(onlineManager.isOnline()).toBe(false);
});

it('finds a connection that the listener missed within 5 s', async () => {
  setNetworkConnected(true, { notifiesListeners: false });

  await jest.advanceTimersByTimeAsync(5000);

  expect(onlineManager.isOnline()).toBe(true);
});

it('finds a connection that the listener missed on a return to the foreground', async () => {
  setNetworkConnected(true, { notifiesListeners: false });
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(onlineManager.isOnline()).toBe(true);
});
