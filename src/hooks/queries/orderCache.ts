import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { isOrderOpen } from '../../services/api/orderStatus';
import type { Order, OrderPage, OrderPing } from '../../services/api/schema';
import type { Services } from '../../services/services';
import { releaseIdempotencyKey } from '../../stores/idempotencyKeys';
import { upsertOrderInPages } from './orderPages';
import { OWN_SELLER_KEY } from './sellerProfile';

export const orderKeys = {
  open: ['orders', 'open'],
  history: ['orders', 'history'],
  getDetailKey: (orderId: string): string[] => ['orders', 'detail', orderId],
  getPingKey: (orderId: string): string[] => ['orders', 'ping', orderId],
};

/** Pings have a key of their own, so that one re-renders only what shows the position. */
export function storeOrderPing(queryClient: QueryClient, ping: OrderPing): void {
  queryClient.setQueryData<OrderPing>(orderKeys.getPingKey(ping.orderId), (cachedPing) =>
    cachedPing && cachedPing.at > ping.at ? cachedPing : ping,
  );
}

/**
 * Caches an order that has just arrived and returns its newest known version. Responses and events
 * can arrive out of order, so every order passes through here.
 */
export function receiveOrder({ queryClient, serverClock }: Services, order: Order): Order {
  const detailKey = orderKeys.getDetailKey(order.id);
  const cachedOrder = queryClient.getQueryData<Order>(detailKey);
  if (cachedOrder && cachedOrder.version > order.version) return cachedOrder;

  serverClock.setServerTime(order.serverTime);
  queryClient.setQueryData(detailKey, order);
  if (order.lastPing) storeOrderPing(queryClient, order.lastPing);
  if (!isOrderOpen(order)) releaseIdempotencyKey(order);
  return order;
}

/** Applies a changed order, from a mutation or an event, to every query that depends on it. */
export function storeOrder(services: Services, receivedOrder: Order): void {
  const { queryClient } = services;
  const order = receiveOrder(services, receivedOrder);

  queryClient.setQueryData<Order[]>(orderKeys.open, (openOrders = []) =>
    [...openOrders.filter(({ id }) => id !== order.id), order]
      .filter(isOrderOpen)
      .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
  );
  // Invalidating also discards a response in flight, which may predate this change.
  void queryClient.invalidateQueries({ queryKey: orderKeys.open });
  void queryClient.invalidateQueries({ queryKey: OWN_SELLER_KEY });
  storeOrderInHistory(queryClient, order);
}

/** The history is updated in place, because a refetch can request every loaded page. */
function storeOrderInHistory(queryClient: QueryClient, order: Order): void {
  const queryKey = orderKeys.history;
  queryClient.setQueryData<InfiniteData<OrderPage>>(
    queryKey,
    (history) => history && { ...history, pages: upsertOrderInPages(history.pages, order) },
  );
  // A fetch in flight would overwrite this update with pages that predate it.
  if (queryClient.isFetching({ queryKey }) > 0) void queryClient.invalidateQueries({ queryKey });
}

/** An order that left `openOrders` without an event is still listed as open in the history. */
export function refreshHistoryAfterLostEvent(queryClient: QueryClient, openOrders: Order[]): void {
  const openOrderIds = new Set(openOrders.map(({ id }) => id));
  const cachedOrders = queryClient.getQueryData<Order[]>(orderKeys.open) ?? [];
  if (cachedOrders.some(({ id }) => !openOrderIds.has(id))) {
    void queryClient.invalidateQueries({ queryKey: orderKeys.history });
  }
}
