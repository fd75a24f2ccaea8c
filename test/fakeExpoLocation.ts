// Replaces expo-location and expo-task-manager, with the refusals of their native code.
import { AppState } from 'react-native';

let taskExecutor;

/** `options` is null while the task is not registered. */
export const locationTask = { options: null, startCount: 0, areServicesEnabled: true };

export const Accuracy = { High: 4 };
export const ActivityType = { AutomotiveNavigation: 2 };
export const hasServicesEnabledAsync = async () => locationTask.areServicesEnabled;
export const hasStartedLocationUpdatesAsync = async () => isTaskRunning();

export function defineTask(_taskName, executor) {
  taskExecutor = executor;
}

export async function startLocationUpdatesAsync(_taskName, options) {
  if (AppState.currentState === 'background') throw new Error('ForegroundServiceStartNotAllowed');
  locationTask.options = options;
  locationTask.startCount += 1;
}

export async function stopLocationUpdatesAsync() {
  if (!isTaskRunning()) throw new Error('TaskNotFound');
  locationTask.options = null;
}

export function isTaskRunning() {
  return locationTask.options !== null;
}

export function runTask(body) {
  return taskExecutor(body);
}

/** Runs the task with the position measured `second` seconds after the epoch. */
export function deliverPosition(second = 0, coords = {}) {
  const location = {
    timestamp: second * 1000,
    coords: { latitude: -30.03, longitude: -51.21, heading: 90, speed: 8, ...coords },
  };
  return runTask({ data: { locations: [location] }, error: null });
}

/** Delivers one position a second, from second 0. */
export async function deliverPositions(positionCount: number) {
  for (let second = 0; second < positionCount; second += 1) await deliverPosition(second);
}

beforeEach(() => {
  Object.assign(locationTask, { options: null, startCount: 0, areServicesEnabled: true });
});
