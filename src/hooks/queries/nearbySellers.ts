import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import type { NearbySeller } from '../../services/api/schema';
import type { Coordinates } from '../../utils/geo';
import { useServices } from '../useServices';

export const NEARBY_REFETCH_MS = 15_000;

interface NearbySearch {
  position: Coordinates;
  radiusKm: number;
  /** Restricts each seller's `lowestGasItem` to this size. */
  sizeLabel: string | null;
}

/** The online sellers by distance and then price. Polled only while the screen is visible. */
export function useNearbySellers({
  position: { lat, lng },
  radiusKm,
  sizeLabel,
}: NearbySearch): UseQueryResult<NearbySeller[]> {
  const { api } = useServices();
  const query = { lat, lng, radiusKm, sizeLabel: sizeLabel ?? undefined };
  return useQuery({
    queryKey: ['sellers', 'nearby', query],
    queryFn: async () => (await readData(api.GET('/sellers/nearby', { params: { query } }))).items,
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: NEARBY_REFETCH_MS,
  });
}
