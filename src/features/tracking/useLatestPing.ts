import { useOrderPing } from '../../hooks/queries/orders';
import type { Order, OrderPing } from '../../services/api/schema';

/** Pings are not persisted, so after a start without a network only the order holds a position. */
export function useLatestPing(order: Order): OrderPing | undefined {
  return useOrderPing(order.id) ?? order.lastPing ?? undefined;
}
