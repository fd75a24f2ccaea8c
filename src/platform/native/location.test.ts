import {
  deliverPosition,
  isTaskRunning,
  locationTask,
  runTask,
} from '../../../test/fakeExpoLocation';
import { nativeLocation } from './location';

jest.mock('expo-location', () => jest.requireActual('../../../test/fakeExpoLocation'));
jest.mock('expo-task-manager', () => jest.requireActual('../../../test/fakeExpoLocation'));

const NOTICE = { title: 'Sharing your location', body: 'While you are online' };
const handlePosition = jest.fn();

beforeEach(() => {
  handlePosition.mockClear();
  nativeLocation.registerPositionHandler(handlePosition);
});

it('keeps a parked phone reporting', async () => {
  await nativeLocation.startUpdates(NOTICE);

  expect(locationTask.options).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
  });
});

it('runs in a foreground service that ends with the app', async () => {
  await nativeLocation.startUpdates(NOTICE);

  expect(locationTask.options.foregroundService).toEqual({
    notificationTitle: NOTICE.title,
    notificationBody: NOTICE.body,
    killServiceOnDestroy: true,
  });
});

it('starts the task once for two concurrent calls', async () => {
  await Promise.all([nativeLocation.startUpdates(NOTICE), nativeLocation.startUpdates(NOTICE)]);

  expect(locationTask.startCount).toBe(1);
});

it('stops a task that is still starting', async () => {
  await Promise.all([nativeLocation.startUpdates(NOTICE), nativeLocation.stopUpdates()]);

  expect(isTaskRunning()).toBe(false);
});

it('ignores a stop while no task is running', async () => {
  await expect(nativeLocation.stopUpdates()).resolves.toBeUndefined();
});

it('refuses to start while location services are disabled', async () => {
  locationTask.areServicesEnabled = false;

  await expect(nativeLocation.startUpdates(NOTICE)).rejects.toThrow('disabled');
});

it.each([
  { heading: 90, speed: 8, expectedHeading: 90 },
  { heading: 0, speed: 8, expectedHeading: 0 },
  { heading: 0, speed: 0, expectedHeading: null },
  { heading: -1, speed: 8, expectedHeading: null },
])(
  'reads heading $heading at $speed m/s as $expectedHeading',
  async ({ expectedHeading, ...coords }) => {
    await deliverPosition(0, coords);

    expect(handlePosition).toHaveBeenCalledWith(
      expect.objectContaining({ heading: expectedHeading }),
    );
  },
);

it('reports no position for a run that carries an error', async () => {
  await runTask({ data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } });

  expect(handlePosition).not.toHaveBeenCalled();
});
