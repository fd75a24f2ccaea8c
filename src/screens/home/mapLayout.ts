import { getRegionAround, type Coordinates, type Region } from '../../utils/geo';

/** The header covers this much of the map's top edge, and the slider as much of its bottom edge. */
export const COVERED_EDGE_HEIGHT = 32;
/** From the visible top right corner to the button that enlarges the map. */
export const BUTTON_MARGIN = 14;

/** The diameter of that button, and of a pin with the gap around it. */
const PIN_SIZE = 44;
/** A dot nearer than this to another marker would be under its image or its touch target. */
const DOT_CLEARANCE = 34;
const MAX_PIN_COUNT = 5;
/** From -88 to 88 dp. */
const AXIS_OFFSETS = Array.from({ length: 23 }, (_, index) => 8 * (index - 11));
/** The offsets from its seller's position at which a pin is tried, smallest first. */
const PIN_OFFSETS = AXIS_OFFSETS.flatMap((x) => AXIS_OFFSETS.map((y) => ({ x, y }))).sort(
  (a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y),
);

interface MapViewport {
  center: Coordinates;
  /** Spans the width, so a square viewport shows the whole search area. */
  radiusKm: number;
  width: number;
  /** Between the two covered edges. */
  visibleHeight: number;
}

interface SellerMarker<Seller> {
  seller: Seller;
  image: 'seller' | 'sellerDot';
  position: Coordinates;
}

/** In dp east and north of the centre. */
interface Point {
  x: number;
  y: number;
}

export function getMapRegion(viewport: MapViewport): Region {
  const { center, width, visibleHeight } = viewport;
  const degreesPerDp = getDegreesPerDp(viewport);
  return {
    lat: center.lat,
    lng: center.lng,
    latDelta: degreesPerDp.lat * (visibleHeight + 2 * COVERED_EDGE_HEIGHT),
    lngDelta: degreesPerDp.lng * width,
  };
}

/**
 * The first sellers get a pin, moved just enough to be in view and to overlap nothing. The others
 * get a dot at their position, unless it would be covered.
 */
export function layOutMarkers<Seller extends Coordinates>(
  sellers: Seller[],
  viewport: MapViewport,
): SellerMarker<Seller>[] {
  const corner = getCornerPoint(viewport);
  const homePoint = { x: 0, y: 0 };
  const buttonPoint = { x: corner.x - BUTTON_MARGIN, y: corner.y - BUTTON_MARGIN };
  const occupiedPoints = [homePoint, buttonPoint];
  const markers: SellerMarker<Seller>[] = [];

  for (const [index, seller] of sellers.entries()) {
    const point = projectPosition(seller, viewport);
    const pinPoint = index < MAX_PIN_COUNT && findPinPoint(point, occupiedPoints, corner);
    if (pinPoint) {
      occupiedPoints.push(pinPoint);
      markers.push({ seller, image: 'seller', position: unprojectPoint(pinPoint, viewport) });
    } else if (Math.abs(point.y) <= corner.y && isClear(point, occupiedPoints, DOT_CLEARANCE)) {
      occupiedPoints.push(point);
      markers.unshift({ seller, image: 'sellerDot', position: seller });
    }
  }
  return markers;
}

function findPinPoint(point: Point, occupiedPoints: Point[], corner: Point): Point | undefined {
  const visibleY = Math.min(Math.max(point.y, -corner.y), corner.y);
  return PIN_OFFSETS.map((offset) => ({ x: point.x + offset.x, y: visibleY + offset.y }))
    .filter(({ x, y }) => Math.abs(x) <= corner.x && Math.abs(y) <= corner.y)
    .find((candidate) => isClear(candidate, occupiedPoints, PIN_SIZE));
}

function isClear(point: Point, occupiedPoints: Point[], clearance: number): boolean {
  return occupiedPoints.every(({ x, y }) => Math.hypot(point.x - x, point.y - y) >= clearance);
}

/** The centre of a pin in the visible top right corner. */
function getCornerPoint({ width, visibleHeight }: MapViewport): Point {
  return { x: (width - PIN_SIZE) / 2, y: (visibleHeight - PIN_SIZE) / 2 };
}

function getDegreesPerDp({ center, radiusKm, width }: MapViewport): Coordinates {
  const { latDelta, lngDelta } = getRegionAround(center, radiusKm);
  return { lat: latDelta / (width - PIN_SIZE), lng: lngDelta / (width - PIN_SIZE) };
}

function projectPosition({ lat, lng }: Coordinates, viewport: MapViewport): Point {
  const { center } = viewport;
  const degreesPerDp = getDegreesPerDp(viewport);
  return { x: (lng - center.lng) / degreesPerDp.lng, y: (lat - center.lat) / degreesPerDp.lat };
}

function unprojectPoint({ x, y }: Point, viewport: MapViewport): Coordinates {
  const { center } = viewport;
  const degreesPerDp = getDegreesPerDp(viewport);
  return { lat: center.lat + y * degreesPerDp.lat, lng: center.lng + x * degreesPerDp.lng };
}
