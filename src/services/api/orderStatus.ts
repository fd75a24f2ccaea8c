import type { Order } from './schema';

/** Accepted or on the way. */
export function isOrderActive({ status }: Pick<Order, 'status'>): boolean {
  return status === 'accepted' || status === 'on_the_way';
}

/** Pending or active. */
export function isOrderOpen(order: Pick<Order, 'status'>): boolean {
  return order.status === 'pending' || isOrderActive(order);
}
