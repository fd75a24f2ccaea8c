export const EARTH_RADIUS_KM = 6371;
const ROAD_DISTANCE_FACTOR = 1.3;
const AVERAGE_SPEED_KM_PER_HOUR = 24;
const PREPARATION_MINUTES = 5;

export interface Coordinates {
  lat: number;
  lng: number;
}

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const lngScale = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, latTerm + lngScale * lngTerm)));
}

/** Rounds to the displayed 0.1 km. A more precise distance would reveal a seller's position. */
export function roundDistanceKm(distanceKm: number): number {
  return Math.round(distanceKm * 10) / 10;
}

export function estimateTravelMinutes(distanceKm: number): number {
  return Math.ceil((distanceKm * ROAD_DISTANCE_FACTOR * 60) / AVERAGE_SPEED_KM_PER_HOUR);
}

/** The estimate for an order that is not yet on the way. */
export function estimateDeliveryMinutes(distanceKm: number): number {
  return PREPARATION_MINUTES + estimateTravelMinutes(distanceKm);
}
