import { buildPingResponse, buildSellerUser } from '../../test/factories';
import { buildErrorResponse, mockRoute, throwNetworkError } from '../../test/fakeApi';
import {
  deliverPosition,
  deliverPositions,
  isTaskRunning,
  locationTask,
} from '../../test/fakeExpoLocation';
import { emitServerEvent, fakeSocket } from '../../test/fakeSocket';
import { startSignedInServices } from '../../test/startSignedInServices';
import { nativeLocation } from '../platform/native/location';
import { useOwnPositionStore } from '../stores/ownPosition';
import { endSession } from '../stores/sessionLifecycle';

jest.mock('expo-location', () => jest.requireActual('../../test/fakeExpoLocation'));
jest.mock('expo-task-manager', () => jest.requireActual('../../test/fakeExpoLocation'));

const PING_ROUTE = 'POST /sellers/me/location';

let services;
let pingRoute;

beforeEach(async () => {
  pingRoute = mockRoute(PING_ROUTE, buildPingResponse());
  fakeSocket.emitWithAck.mockResolvedValue(buildPingResponse());
  services = await startSignedInServices(buildSellerUser(), { location: nativeLocation });
  await services.locationReporter.startReporting({ hasActiveOrder: false });
});

describe('frequency', () => {
  it('sends 12 pings for 60 positions at 1 Hz during an order', async () => {
    pingRoute.mockReturnValue(buildPingResponse({ activeOrderId: 'order-1' }));

    await deliverPositions(60);

    expect(pingRoute).toHaveBeenCalledTimes(12);
  });

  it('sends 6 pings for 60 positions at 1 Hz without an order', async () => {
    await deliverPositions(60);

    expect(pingRoute).toHaveBeenCalledTimes(6);
  });

  it('sends a position that is 100 ms early', async () => {
    await deliverPosition(0);

    await deliverPosition(9.9);

    expect(pingRoute).toHaveBeenCalledTimes(2);
  });

  it("keeps sending after the phone's clock is set back", async () => {
    await deliverPosition(3600);

    await deliverPosition(1);

    expect(pingRoute).toHaveBeenCalledTimes(2);
  });

  it("updates the seller's own position between pings", async () => {
    await deliverPositions(3);

    expect(useOwnPositionStore.getState().position.timestampMs).toBe(2000);
  });
});

describe('transport', () => {
  it('uses only the socket while it is connected', async () => {
    emitServerEvent('connect');

    await deliverPosition();

    expect(fakeSocket.emitWithAck).toHaveBeenCalledTimes(1);
    expect(pingRoute).not.toHaveBeenCalled();
  });

  it('uses HTTP when the socket does not acknowledge', async () => {
    emitServerEvent('connect');
    fakeSocket.emitWithAck.mockRejectedValue(new Error('operation has timed out'));

    await deliverPosition();

    expect(pingRoute).toHaveBeenCalledTimes(1);
  });

  it('sends only the latest position on reconnect after 12 failed pings', async () => {
    pingRoute.mockImplementation(throwNetworkError);
    await services.locationReporter.startReporting({ hasActiveOrder: true });
    await deliverPositions(60);
    expect(pingRoute).toHaveBeenCalledTimes(12);

    emitServerEvent('connect');

    expect(fakeSocket.emitWithAck.mock.calls).toEqual([
      ['ping', { lat: -30.03, lng: -51.21, heading: 90, at: '1970-01-01T00:00:59.000Z' }],
    ]);
  });

  it('sends nothing on reconnect when the last ping succeeded', async () => {
    pingRoute.mockImplementationOnce(throwNetworkError);
    await deliverPositions(11);

    emitServerEvent('connect');

    expect(fakeSocket.emitWithAck).not.toHaveBeenCalled();
  });
});

describe('stopping', () => {
  it('sends no ping for a position that arrives after going offline', async () => {
    await services.locationReporter.stopReporting();

    await deliverPosition();

    expect(pingRoute).not.toHaveBeenCalled();
  });

  it('stops the task when a late ping finds the seller offline', async () => {
    pingRoute.mockReturnValue(buildPingResponse({ online: false }));

    await deliverPosition();

    expect(isTaskRunning()).toBe(false);
  });

  it('keeps the task for an offline seller who is on a delivery', async () => {
    pingRoute.mockReturnValue(buildPingResponse({ online: false, activeOrderId: 'order-1' }));

    await deliverPosition();

    expect(isTaskRunning()).toBe(true);
  });

  it('ignores an offline response that arrives after the seller went online again', async () => {
    pingRoute.mockImplementation(async () => {
      await services.locationReporter.stopReporting();
      await services.locationReporter.startReporting({ hasActiveOrder: false });
      return buildPingResponse({ online: false });
    });

    await deliverPosition();

    expect(isTaskRunning()).toBe(true);
  });

  it('stops the task on signing out', async () => {
    await endSession(services);

    expect(isTaskRunning()).toBe(false);
  });

  it('stops the task on a 401', async () => {
    pingRoute.mockReturnValue(buildErrorResponse('UNAUTHENTICATED', 401));

    await deliverPosition();

    expect(isTaskRunning()).toBe(false);
  });

  it('stops a task that the system runs without a session', async () => {
    await endSession(services);
    locationTask.options = {};

    await deliverPosition();

    expect(isTaskRunning()).toBe(false);
  });
});
