import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readData, type ApiClient } from '../../services/api/client';
import type { Address, SellerDetail } from '../../services/api/schema';
import { useServices } from '../useServices';
import { useSelectedAddress } from './addresses';

const SELLER_REFETCH_MS = 15_000;

function createSellerDetailQuery(
  api: ApiClient,
  sellerId: string,
  address: Address | undefined,
): { queryKey: unknown[]; queryFn: () => Promise<SellerDetail>; staleTime: number } {
  const params = { path: { id: sellerId }, query: { lat: address?.lat, lng: address?.lng } };
  return {
    queryKey: ['sellerDetail', params],
    queryFn: () => readData(api.GET('/sellers/{id}', { params })),
    staleTime: 0,
  };
}

/** A seller's availability, catalog and distance, kept current while the screen is focused. */
export function useSellerDetail(sellerId: string): UseQueryResult<SellerDetail> {
  const { api } = useServices();
  const address = useSelectedAddress();
  const isFocused = useIsFocused();
  return useQuery({
    ...createSellerDetailQuery(api, sellerId, address),
    enabled: isFocused,
    // Polling a query without data would replace its error state with a skeleton every time.
    refetchInterval: ({ state }) => (state.data ? SELLER_REFETCH_MS : false),
  });
}

/** Loads a seller on demand, for an action that depends on the current catalog. */
export function useFetchSellerDetail(): UseMutationResult<SellerDetail, Error, string> {
  const { api, queryClient } = useServices();
  const address = useSelectedAddress();
  return useMutation({
    mutationFn: (sellerId) =>
      queryClient.fetchQuery(createSellerDetailQuery(api, sellerId, address)),
    meta: { handledCodes: ['NOT_FOUND'] },
  });
}
