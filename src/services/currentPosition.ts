import type { LocationService, Position } from '../platform/types';

const POSITION_TIMEOUT_MS = 10_000;

/** Resolves to null when the phone's location is off or gives no fix within the timeout. */
export function findCurrentPosition(location: LocationService): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void location
      .getCurrentPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
