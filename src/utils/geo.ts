const KM_PER_DEGREE_OF_LATITUDE = 111.2;

export interface Coordinates {
  lat: number;
  lng: number;
}

/** A centre and the spans, in degrees, that a map must show. */
export interface Region extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export function getRegionAround({ lat, lng }: Coordinates, radiusKm: number): Region {
  const latDelta = (2 * radiusKm) / KM_PER_DEGREE_OF_LATITUDE;
  return { lat, lng, latDelta, lngDelta: latDelta / Math.cos((lat * Math.PI) / 180) };
}
