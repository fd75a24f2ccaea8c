import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import type { DaySummary, Order } from '../../services/api/schema';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { useServices } from '../useServices';
import { OWN_SELLER_KEY } from './sellerProfile';

const LATEST_DELIVERY_COUNT = 3;

/** Not persisted, because a stored summary could be yesterday's. */
export function useDaySummary(): UseQueryResult<DaySummary> {
  const { api } = useServices();
  return useQuery({
    queryKey: [...OWN_SELLER_KEY, 'summary'],
    queryFn: () => readData(api.GET('/sellers/me/summary')),
  });
}

export function useLatestDeliveries(): UseQueryResult<Order[]> {
  const { api } = useServices();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: [...OWN_SELLER_KEY, 'latestDeliveries'],
    async queryFn() {
      const page = await readData(
        api.GET('/orders', { params: { query: { status: 'delivered' } } }),
      );
      return page.items.slice(0, LATEST_DELIVERY_COUNT);
    },
  });
}
