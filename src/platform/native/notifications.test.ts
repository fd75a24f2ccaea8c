import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getLastNotificationResponse,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import {
  buildNotification,
  buildOrder,
  buildPingResponse,
  buildSellerUser,
  buildUser,
} from '../../../test/factories';
import { mockRoute } from '../../../test/fakeApi';
import { setAppState } from '../../../test/fakeAppState';
import { deliverPosition, deliverPositions } from '../../../test/fakeExpoLocation';
import { emitServerEvent } from '../../../test/fakeSocket';
import { startSignedInServices } from '../../../test/startSignedInServices';
import { endSession } from '../../stores/sessionLifecycle';
import { nativeLocation } from './location';
import { nativeNotifications } from './notifications';
import { createPushGateway } from './pushGateway';

jest.mock('expo-location', () => jest.requireActual('../../../test/fakeExpoLocation'));
jest.mock('expo-task-manager', () => jest.requireActual('../../../test/fakeExpoLocation'));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 'high' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const PLATFORM = {
  location: nativeLocation,
  notifications: nativeNotifications,
  createPushGateway,
};
const MESSAGE = { id: 'message-1', type: 'bill', refId: 'bill-1', title: 'Bill', body: 'Due' };

beforeEach(() => {
  jest.clearAllMocks();
  setAppState('background');
});

async function startSellerWithPendingOffer(offer) {
  mockRoute('POST /sellers/me/location', buildPingResponse({ pendingOffers: [offer] }));
  const { locationReporter } = await startSignedInServices(buildSellerUser(), PLATFORM);
  setAppState('active');
  await locationReporter.startReporting({ hasActiveOrder: false });
  setAppState('background');
}

async function receiveNotification(fields) {
  emitServerEvent('notification:new', buildNotification(fields));
  // Android awaits its channel before it schedules the notification.
  await jest.advanceTimersByTimeAsync(0);
}

function listRequests() {
  return scheduleNotificationAsync.mock.calls.map(([request]) => request);
}

async function buildPressResponse(message) {
  await nativeNotifications.showNotification(message);
  return { notification: { request: listRequests()[0] } };
}

it("raises one notification for an offer that six background pings' responses repeat", async () => {
  await startSellerWithPendingOffer(buildOrder());

  await deliverPositions(60);

  expect(listRequests()).toMatchObject([
    {
      content: {
        title: 'New order of R$115.00',
        body: '0.8 km · Bom Fim · PIX',
        sound: 'offer.wav',
      },
    },
  ]);
});

it('raises one notification for an offer that arrives by socket and by ping', async () => {
  const offer = buildOrder();
  await startSellerWithPendingOffer(offer);
  emitServerEvent('offer:new', offer);
  await receiveNotification({ type: 'new_order', kind: 'new_offer' });

  await deliverPosition();

  expect(listRequests()).toHaveLength(1);
});

describe("an offer's notification", () => {
  it.each(['expired', 'cancelled', 'accepted'])(
    'is removed when the order is %s',
    async (status) => {
      await startSellerWithPendingOffer(buildOrder());
      await deliverPosition();

      emitServerEvent('order:update', buildOrder({ status }));

      expect(dismissNotificationAsync.mock.calls).toEqual([[listRequests()[0].identifier]]);
    },
  );

  it("is removed when the next ping's response omits the offer", async () => {
    await startSellerWithPendingOffer(buildOrder());
    await deliverPosition(0);
    mockRoute('POST /sellers/me/location', buildPingResponse({ pendingOffers: [] }));

    await deliverPosition(10);

    expect(dismissNotificationAsync.mock.calls).toEqual([[listRequests()[0].identifier]]);
  });

  it("stays after a ping's response that predates the offer", async () => {
    await startSellerWithPendingOffer(buildOrder({ id: 'older-order' }));
    emitServerEvent('offer:new', buildOrder({ id: 'newer-order' }));

    await deliverPosition();

    expect(dismissNotificationAsync).not.toHaveBeenCalled();
  });
});

it("raises a buyer's notification with sound in the background", async () => {
  await startSignedInServices(buildUser(), PLATFORM);

  await receiveNotification({ title: 'On the way' });

  expect(listRequests()).toMatchObject([{ content: { title: 'On the way', sound: true } }]);
});

it('raises no notification in the foreground', async () => {
  await startSignedInServices(buildUser(), PLATFORM);
  setAppState('active');

  await receiveNotification();

  expect(listRequests()).toEqual([]);
});

it('raises no notification after signing out', async () => {
  await endSession(await startSignedInServices(buildUser(), PLATFORM));

  await receiveNotification();

  expect(listRequests()).toEqual([]);
});

it("removes the account's notifications on signing out", async () => {
  const services = await startSignedInServices(buildUser(), PLATFORM);

  await endSession(services);

  expect(dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('creates the high-importance channel of a notification, on Android only', async () => {
  await nativeNotifications.showNotification({ ...MESSAGE, type: 'new_order' });

  const channel = [listRequests()[0].trigger.channelId, { importance: 'high', sound: 'offer.wav' }];
  expect(setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.OS === 'android' ? [channel] : [],
  );
});

it('reports the message of a tapped notification', async () => {
  const listener = jest.fn();
  nativeNotifications.onNotificationPress(listener);
  const [emitResponse] = addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(await buildPressResponse(MESSAGE));

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

it('reports the tap that launched the app to the first subscription only', async () => {
  const listener = jest.fn();
  getLastNotificationResponse.mockReturnValue(await buildPressResponse(MESSAGE));
  clearLastNotificationResponse.mockImplementation(() => getLastNotificationResponse.mockReset());

  nativeNotifications.onNotificationPress(listener);
  nativeNotifications.onNotificationPress(listener);

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});
