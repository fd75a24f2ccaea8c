import { estimateDeliveryMinutes, roundDistanceKm } from '../../utils/geo.js';

/** 3 decimals are about 100 m. Only the buyer of an active order gets the exact position. */
export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 1000) / 1000;
}

/** The estimate follows the displayed distance, so equal distances show equal minutes. */
export function presentDistance(exactDistanceKm: number): {
  distanceKm: number;
  etaMinutes: number;
} {
  const distanceKm = roundDistanceKm(exactDistanceKm);
  return { distanceKm, etaMinutes: estimateDeliveryMinutes(distanceKm) };
}
