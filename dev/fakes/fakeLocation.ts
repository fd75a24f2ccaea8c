import type { LocationService, Position } from '../../src/platform/types';
import { fakeDevice } from './fakeDevice';

const UPDATE_INTERVAL_MS = 1000;

let positionHandler: ((position: Position) => Promise<void>) | undefined;
let updateTimer: ReturnType<typeof setInterval> | undefined;

function deliverPosition(listener?: (position: Position) => unknown): void {
  const { position } = fakeDevice.getState();
  if (position) listener?.({ ...position, timestampMs: Date.now() });
}

export const fakeLocation: LocationService = {
  getCurrentPosition: () => new Promise(deliverPosition),
  registerPositionHandler(handler) {
    positionHandler = handler;
  },
  async startUpdates() {
    clearInterval(updateTimer);
    updateTimer = setInterval(() => deliverPosition(positionHandler), UPDATE_INTERVAL_MS);
    fakeDevice.setState({ isLocationTaskRunning: true });
  },
  async stopUpdates() {
    clearInterval(updateTimer);
    fakeDevice.setState({ isLocationTaskRunning: false });
  },
};
