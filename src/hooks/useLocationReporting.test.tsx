import { act, render, screen, waitFor } from '@testing-library/react-native';
import {
  buildOrder,
  buildPingResponse,
  buildSellerProfile,
  buildSellerUser,
  buildSession,
} from '../../test/factories';
import { buildErrorResponse, mockRoute } from '../../test/fakeApi';
import { setAppState } from '../../test/fakeAppState';
import { deliverPosition, isTaskRunning } from '../../test/fakeExpoLocation';
import { fakeDevice } from '../../test/fakePlatform';
import { renderScreen } from '../../test/renderScreen';
import { App } from '../App';
import { RootNavigator } from '../navigation/RootNavigator';
import { nativeLocation } from '../platform/native/location';
import { useSessionStore } from '../stores/session';
import { startSession } from '../stores/sessionLifecycle';

jest.mock('expo-location', () => jest.requireActual('../../test/fakeExpoLocation'));
jest.mock('expo-task-manager', () => jest.requireActual('../../test/fakeExpoLocation'));

const PING_ROUTE = 'POST /sellers/me/location';

function launchApp({ online = true } = {}) {
  fakeDevice.setState({ permissions: { location: 'granted' } });
  mockRoute('GET /sellers/me', buildSellerProfile({ online }));
  return renderScreen('Today', { user: buildSellerUser(), platform: { location: nativeLocation } });
}

async function launchWithRunningTask() {
  const services = await launchApp();
  await waitFor(() => expect(isTaskRunning()).toBe(true));
  return services;
}

/** Android keeps the services of a closed app and mounts a new root on them. */
function closeAndReopenApp(services) {
  screen.unmount();
  render(
    <App services={services}>
      <RootNavigator />
    </App>,
  );
}

it('resumes the task after a restart when the server has the seller online', async () => {
  await launchApp({ online: true });

  await waitFor(() => expect(isTaskRunning()).toBe(true));
});

it('resumes the task after a restart for an offline seller who is on a delivery', async () => {
  const order = buildOrder({ status: 'accepted' });
  mockRoute('GET /orders', { items: [order] });
  mockRoute('GET /orders/order-1', order);

  await launchApp({ online: false });

  await waitFor(() => expect(isTaskRunning()).toBe(true));
});

it('starts the task at the return to the foreground after a launch in the background', async () => {
  setAppState('background');
  await launchApp();
  await screen.findByText("You're online");

  act(() => setAppState('active'));

  await waitFor(() => expect(isTaskRunning()).toBe(true));
});

it('stops the task when the app closes', async () => {
  await launchWithRunningTask();

  screen.unmount();

  await waitFor(() => expect(isTaskRunning()).toBe(false));
});

it('shows sign-in after closing with "Remember me" off, although the task was running', async () => {
  const services = await launchWithRunningTask();
  act(() => void startSession(services, buildSession(buildSellerUser()), false));
  await waitFor(() => expect(useSessionStore.getState().isRemembered).toBe(false));

  closeAndReopenApp(services);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('shows the dashboard after closing with "Remember me" on', async () => {
  const services = await launchWithRunningTask();

  closeAndReopenApp(services);

  expect(await screen.findByText("You're online")).toBeOnTheScreen();
});

it('tells the seller when the server ends the session', async () => {
  await launchWithRunningTask();
  mockRoute(PING_ROUTE, buildErrorResponse('UNAUTHENTICATED', 401));

  act(() => void deliverPosition());

  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});

it("shows an offer that arrives only in a ping's response", async () => {
  await launchWithRunningTask();
  mockRoute('GET /orders', buildErrorResponse('SERVICE_UNAVAILABLE', 503));
  mockRoute(PING_ROUTE, buildPingResponse({ pendingOffers: [buildOrder()] }));

  act(() => void deliverPosition());

  expect(await screen.findByText('New order')).toBeOnTheScreen();
});

it("shows that the server took the seller offline, from a ping's response", async () => {
  await launchWithRunningTask();
  mockRoute('GET /sellers/me', buildSellerProfile({ online: false }));
  mockRoute(PING_ROUTE, buildPingResponse({ online: false }));

  act(() => void deliverPosition());

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
