import { useOrderingPreferencesStore } from '../../stores/orderingPreferences';

export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 15;

const SUGGESTED_RADII_KM = [5, 10, MAX_RADIUS_KM];

export function useRadiusKm(): number {
  return useOrderingPreferencesStore((state) => state.radiusKm);
}

export function setRadiusKm(radiusKm: number): void {
  useOrderingPreferencesStore.setState({ radiusKm });
}

/** Undefined at the maximum radius. */
export function getWiderRadiusKm(radiusKm: number): number | undefined {
  return SUGGESTED_RADII_KM.find((suggestedKm) => suggestedKm > radiusKm);
}
