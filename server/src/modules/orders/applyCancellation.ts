import type { SQL } from 'drizzle-orm';
import type { OrderRow } from '../../db/schema/orders.js';
import type { Transaction } from '../../db/transaction.js';
import type { OrderDetails } from './orderDetails.js';
import type { PartyNotifications } from './orderEvents.js';
import { isActiveStatus } from './orderStatus.js';
import { restoreStock } from './stock.js';
import { transitionOrder } from './transitionOrder.js';

interface Cancellation extends Pick<OrderRow, 'cancelledBy' | 'cancelReason'> {
  /** The condition that the order's row must meet. */
  from: SQL;
  cancelNote?: string | null;
  notifications: PartyNotifications;
}

/** Also restores the stock of an active order. The caller read `order` under the seller's lock. */
export async function applyCancellation(
  transaction: Transaction,
  order: OrderRow,
  { from, notifications, ...cancelFields }: Cancellation,
): Promise<OrderDetails> {
  const cancelledOrder = await transitionOrder(transaction, order, {
    from,
    to: { status: 'cancelled', endedAt: transaction.clock.getNow(), ...cancelFields },
    notifications,
  });
  if (isActiveStatus(order.status)) await restoreStock(transaction, order.items);
  return cancelledOrder;
}
