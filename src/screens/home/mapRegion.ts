import { getRegionAround, type Coordinates, type Region } from '../../utils/geo';

/** The header covers this much of the map's top edge, and the slider as much of its bottom edge. */
export const COVERED_EDGE_HEIGHT = 32;

const PIN_SIZE = 40;
const ALWAYS_VISIBLE_PIN_COUNT = 3;

interface MapFrame {
  width: number;
  /** Between the two covered edges. */
  visibleHeight: number;
}

/**
 * The search radius spans the frame's width, so a square frame shows the whole search area. A
 * shorter frame zooms out when that is needed to show the nearest sellers.
 */
export function getMapRegion(
  center: Coordinates,
  radiusKm: number,
  sellersByDistance: Coordinates[],
  { width, visibleHeight }: MapFrame,
): Region {
  const searchRegion = getRegionAround(center, radiusKm);
  const latOffsets = sellersByDistance
    .slice(0, ALWAYS_VISIBLE_PIN_COUNT)
    .map(({ lat }) => Math.abs(lat - center.lat));
  const sellersLatDelta = 2 * Math.max(0, ...latOffsets);
  const height = visibleHeight + 2 * COVERED_EDGE_HEIGHT;

  const latDegreesPerDp = Math.max(
    searchRegion.latDelta / (width - PIN_SIZE),
    sellersLatDelta / (visibleHeight - PIN_SIZE),
  );
  return {
    ...searchRegion,
    latDelta: latDegreesPerDp * height,
    lngDelta: (searchRegion.lngDelta * width) / (width - PIN_SIZE),
  };
}
