import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import type { MonthlyBill, PixCode } from '../../services/api/schema';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { useServices } from '../useServices';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import { OWN_SELLER_KEY } from './sellerProfile';

const PAYMENT_POLL_INTERVAL_MS = 30_000;

/**
 * The seller's bills, starting with the current month's open one. A full payment arrives as a
 * notification; polling also finds a partial payment, which has none.
 */
export function useBills({
  isPolling,
}: {
  isPolling: boolean;
}): UseInfiniteQueryResult<MonthlyBill[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...PERSISTED_QUERY,
    queryKey: [...OWN_SELLER_KEY, 'bills'],
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET('/bills', { params: { query: { cursor } } })),
    ...CURSOR_PAGINATION,
    select: flattenPages,
    refetchInterval: isPolling && PAYMENT_POLL_INTERVAL_MS,
  });
}

export function usePixCode({ id, paidCents }: MonthlyBill): UseQueryResult<PixCode> {
  const { api } = useServices();
  return useQuery({
    // The code encodes the outstanding amount, so a partial payment needs a new one.
    // Not under OWN_SELLER_KEY, which a payment invalidates: a paid bill has no code.
    queryKey: ['pixCode', id, paidCents],
    queryFn: () => readData(api.GET('/bills/{id}/pix', { params: { path: { id } } })),
  });
}
