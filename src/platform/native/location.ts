import {
  Accuracy,
  ActivityType,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  hasStartedLocationUpdatesAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  type LocationObject,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { LocationService, Position } from '../types';

const TASK_NAME = 'seller-location';
// Half of the shortest interval between pings. iOS ignores it and reports about once a second.
const ANDROID_UPDATE_INTERVAL_MS = 2500;

let lastOperation: Promise<void> = Promise.resolve();

/** Starting and stopping each read the task's state before changing it, so they run in series. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

function convertToPosition({ coords, timestamp }: LocationObject): Position {
  // iOS reports an unknown heading as -1 and Android as 0, so it counts only while moving.
  const isMoving = (coords.speed ?? 0) > 0;
  const heading = isMoving && coords.heading !== -1 ? coords.heading : null;
  return { lat: coords.latitude, lng: coords.longitude, heading, timestampMs: timestamp };
}

async function startTask(notificationTitle: string, notificationBody: string): Promise<void> {
  if (await hasStartedLocationUpdatesAsync(TASK_NAME)) return;
  // Android would register the task without an error and never deliver a position to it.
  if (!(await hasServicesEnabledAsync())) throw new Error('Location services are disabled');

  await startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Accuracy.High,
    activityType: ActivityType.AutomotiveNavigation,
    timeInterval: ANDROID_UPDATE_INTERVAL_MS,
    // These two keep a parked phone reporting.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle, notificationBody, killServiceOnDestroy: true },
  });
}

async function stopTask(): Promise<void> {
  // Stopping a task that is not registered throws.
  if (await hasStartedLocationUpdatesAsync(TASK_NAME)) await stopLocationUpdatesAsync(TASK_NAME);
}

export const nativeLocation: LocationService = {
  async getCurrentPosition() {
    return convertToPosition(await getCurrentPositionAsync({ accuracy: Accuracy.High }));
  },
  registerPositionHandler(handlePosition) {
    // `data` is null when iOS reports an error, after which it keeps trying.
    defineTask<{ locations: LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
      const latestLocation = data?.locations.at(-1);
      if (latestLocation) await handlePosition(convertToPosition(latestLocation));
    });
  },
  startUpdates: ({ title, body }) => enqueueOperation(() => startTask(title, body)),
  stopUpdates: () => enqueueOperation(stopTask),
};
