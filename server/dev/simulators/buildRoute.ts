import type { Coordinates } from '../../src/utils/geo.js';

/** Evenly spaced positions on a straight line. The last one is `to`. */
export function buildRoute(
  from: Coordinates,
  to: Coordinates,
  stepCount: number,
): (Coordinates & { heading: number })[] {
  const latOffset = to.lat - from.lat;
  const lngOffset = to.lng - from.lng;
  const heading = ((Math.atan2(lngOffset, latOffset) * 180) / Math.PI + 360) % 360;

  return Array.from({ length: stepCount }, (_, index) => {
    const progress = (index + 1) / stepCount;
    return { lat: from.lat + latOffset * progress, lng: from.lng + lngOffset * progress, heading };
  });
}
