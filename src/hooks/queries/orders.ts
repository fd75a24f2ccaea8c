import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import { isOrderOpen } from '../../services/api/orderStatus';
import type { Order, OrderPage, OrderPing } from '../../services/api/schema';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { useServices } from '../useServices';
import { orderKeys, receiveOrder, refreshHistoryAfterLostEvent } from './orderCache';
import { findEndedPage } from './orderPages';
import { CURSOR_PAGINATION, flattenPages } from './pagination';

// An event between two server instances can be lost, so an open order is also polled.
const OPEN_ORDER_REFETCH_MS = 15_000;

/** The user's pending and active orders, oldest first. */
export function useOpenOrders(): UseQueryResult<Order[]> {
  const services = useServices();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: orderKeys.open,
    async queryFn() {
      const page = await readData(
        services.api.GET('/orders', { params: { query: { status: 'open' } } }),
      );
      refreshHistoryAfterLostEvent(services.queryClient, page.items);
      return page.items
        .map((order) => receiveOrder(services, order))
        .filter(isOrderOpen)
        .reverse();
    },
    refetchInterval: ({ state }) => (state.data?.length ? OPEN_ORDER_REFETCH_MS : false),
  });
}

/** Every order of the user, newest first. */
export function useOrderHistory(): UseInfiniteQueryResult<Order[]> {
  const services = useServices();
  return useInfiniteQuery({
    ...PERSISTED_QUERY,
    queryKey: orderKeys.history,
    async queryFn({ client, pageParam: cursor }): Promise<OrderPage> {
      // A refetch calls this for every loaded page, but an ended order's status is final.
      const endedPage = findEndedPage(client.getQueryData(orderKeys.history), cursor);
      if (endedPage) return endedPage;

      const page = await readData(services.api.GET('/orders', { params: { query: { cursor } } }));
      return { ...page, items: page.items.map((order) => receiveOrder(services, order)) };
    },
    ...CURSOR_PAGINATION,
    select: (data) => flattenPages(data),
  });
}

/** Keeps the stored history current, so that it is readable offline before its tab was opened. */
export function useOrderHistorySync(): void {
  useOrderHistory();
}

export function useOrder(orderId: string): UseQueryResult<Order> {
  const services = useServices();
  return useQuery({
    queryKey: orderKeys.getDetailKey(orderId),
    async queryFn() {
      const order = await readData(
        services.api.GET('/orders/{id}', { params: { path: { id: orderId } } }),
      );
      return receiveOrder(services, order);
    },
    // The lists are persisted, so a listed order also opens after a start without a network.
    initialData: () => findListedOrder(services.queryClient, orderId),
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) =>
      state.data && isOrderOpen(state.data) ? OPEN_ORDER_REFETCH_MS : false,
  });
}

/** The seller's latest position during an order. */
export function useOrderPing(orderId: string): OrderPing | undefined {
  return useQuery<OrderPing>({ queryKey: orderKeys.getPingKey(orderId), queryFn: skipToken }).data;
}

function findListedOrder(queryClient: QueryClient, orderId: string): Order | undefined {
  const openOrders = queryClient.getQueryData<Order[]>(orderKeys.open) ?? [];
  const history = queryClient.getQueryData<InfiniteData<{ items: Order[] }>>(orderKeys.history);
  return [...openOrders, ...flattenPages(history ?? { pages: [] })].find(
    ({ id }) => id === orderId,
  );
}
