import { and, eq, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow } from '../../db/queries.js';
import { orders, type OrderRow } from '../../db/schema/orders.js';
import { runInTransaction, type Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { markNotificationsReadByRefId } from '../notifications/inbox.js';
import { lockOrder } from './lockOrder.js';
import { findOrderDetails, type OrderDetails, type OrderParty } from './orderDetails.js';
import { emitOrderUpdate, notifyParties, type PartyNotifications } from './orderEvents.js';
import { presentOrder } from './presentOrder.js';
import type { Order } from './schemas.js';

interface Transition {
  /** The condition that the order's row must meet. */
  from: SQL;
  to: Pick<OrderRow, 'status'> & Partial<typeof orders.$inferInsert>;
  notifications: PartyNotifications;
}

/** Runs `action` in a transaction that holds the order's lock, and presents its result to `user`. */
export function runOrderAction(
  dependencies: Dependencies,
  user: OrderParty,
  orderId: string,
  action: (transaction: Transaction, order: OrderDetails) => Promise<OrderDetails>,
): Promise<Order> {
  return runInTransaction(dependencies, async (transaction) => {
    const order = await action(transaction, await lockOrder(transaction, user, orderId));
    return presentOrder(order, user.role, transaction.clock.getNow());
  });
}

/** Changes the status and informs the parties. The caller holds the seller's lock. */
export async function transitionOrder(
  transaction: Transaction,
  order: OrderRow,
  { from, to, notifications }: Transition,
): Promise<OrderDetails> {
  const { rowCount } = await transaction.db
    .update(orders)
    .set({ ...to, version: sql`${orders.version} + 1` })
    .where(and(eq(orders.id, order.id), from));
  if (rowCount === 0) {
    throw new ApiError(
      'INVALID_ORDER_STATUS',
      `orderId=${order.id} with status=${order.status} and ` +
        `expiresAt=${order.expiresAt.toISOString()} cannot become ${to.status}`,
    );
  }

  // The `new_offer` notification asks for an answer, which only a pending order accepts.
  if (order.status === 'pending') {
    await markNotificationsReadByRefId(transaction, order.sellerId, order.id);
  }

  const updatedOrder = getOnlyRow(await findOrderDetails(transaction, eq(orders.id, order.id)));
  emitOrderUpdate(transaction, updatedOrder);
  await notifyParties(transaction, updatedOrder, notifications);
  return updatedOrder;
}
