import { getRegionAround, type Coordinates, type Region } from '../../utils/geo';

const MIN_RADIUS_KM = 0.25;
// Leaves room for the markers, the status bar and the buttons that float over the map.
const SPAN_PER_ROUTE_LENGTH = 2.3;
// A marker farther from the centre than this fraction of the span may be covered or out of view.
const MAX_OFFSET_FRACTION = 0.3;

/** The region that shows the destination and, when known, the seller. */
export function getRouteRegion(destination: Coordinates, seller = destination): Region {
  const center = {
    lat: (destination.lat + seller.lat) / 2,
    lng: (destination.lng + seller.lng) / 2,
  };
  const { latDelta, lngDelta } = getRegionAround(center, MIN_RADIUS_KM);
  return {
    ...center,
    latDelta: Math.max(latDelta, Math.abs(destination.lat - seller.lat) * SPAN_PER_ROUTE_LENGTH),
    lngDelta: Math.max(lngDelta, Math.abs(destination.lng - seller.lng) * SPAN_PER_ROUTE_LENGTH),
  };
}

/**
 * The camera moves only when the seller nears the edge of `region` or the route has halved.
 * Moving at every ping would make the streets slide under a scooter that stands still.
 */
export function shouldRefitRegion(
  region: Region,
  destination: Coordinates,
  seller: Coordinates,
): boolean {
  const isNearEdge =
    Math.abs(seller.lat - region.lat) > region.latDelta * MAX_OFFSET_FRACTION ||
    Math.abs(seller.lng - region.lng) > region.lngDelta * MAX_OFFSET_FRACTION;
  const routeSpan = getLongerSpan(getRouteRegion(destination, seller));
  return isNearEdge || routeSpan < getLongerSpan(region) / 2;
}

function getLongerSpan({ latDelta, lngDelta }: Region): number {
  return Math.max(latDelta, lngDelta);
}
