import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readData, type ApiClient } from '../../services/api/client';
import type { GeocodingResult } from '../../services/api/schema';
import type { Coordinates } from '../../utils/geo';
import { useDebouncedValue } from '../useDebouncedValue';
import { useServices } from '../useServices';

const SEARCH_DEBOUNCE_MS = 250;

// Each text has its own query key, so a late response never replaces the results of a newer text.
const SEARCH_QUERY = { placeholderData: keepPreviousData, staleTime: Infinity };

/** Streets near `origin` come first. */
export function useAddressSearch(
  text: string,
  origin: Coordinates | undefined,
): UseQueryResult<GeocodingResult[]> {
  const { api } = useServices();
  const debouncedText = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  const query = { query: debouncedText, lat: origin?.lat, lng: origin?.lng };
  return useQuery({
    ...SEARCH_QUERY,
    queryKey: ['geocoding', 'search', query],
    queryFn: async () =>
      (await readData(api.GET('/geocoding/search', { params: { query } }))).items,
  });
}

type House = Coordinates & Record<'street' | 'number' | 'district' | 'city', string>;

/** Locates a number on a street that a search found. Undefined if the street is not found again. */
export function useLocateHouse(): UseMutationResult<GeocodingResult | undefined, Error, House> {
  const { api } = useServices();
  return useMutation({
    async mutationFn({ street, number, district, city, lat, lng }) {
      const query = { query: `${street}, ${number}, ${district}`, lat, lng };
      const { items } = await readData(api.GET('/geocoding/search', { params: { query } }));
      return items.find((result) => result.street === street && result.city === city);
    },
  });
}

/** An empty `text` lists the largest cities. */
export function useCitySearch(text: string): UseQueryResult<GeocodingResult[]> {
  const { api } = useServices();
  const query = { query: useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS) };
  return useQuery({
    ...SEARCH_QUERY,
    queryKey: ['geocoding', 'cities', query],
    queryFn: async () =>
      (await readData(api.GET('/geocoding/cities', { params: { query } }))).items,
  });
}

export function fetchNearestAddress(
  api: ApiClient,
  { lat, lng }: Coordinates,
): Promise<GeocodingResult> {
  return readData(api.GET('/geocoding/reverse', { params: { query: { lat, lng } } }));
}

export function useNearestAddress(position: Coordinates): UseQueryResult<GeocodingResult> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['geocoding', 'reverse', position.lat, position.lng],
    queryFn: () => fetchNearestAddress(api, position),
    // The buyer can type the street, which is faster than waiting for a second attempt.
    retry: false,
  });
}
