import type { SQL } from 'drizzle-orm';
import type { OrderRow } from '../../db/schema/orders.js';
import type { Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { addMilliseconds, MINUTE_MS } from '../../utils/time.js';
import type { CancelOrderInput } from './inputSchemas.js';
import type { OrderDetails, OrderParty } from './orderDetails.js';
import type { PartyNotifications } from './orderEvents.js';
import { ACTIVE_ORDER_FILTER, isActiveStatus, PENDING_ORDER_FILTER } from './orderStatus.js';
import type { Order } from './schemas.js';
import { restoreStock } from './stock.js';
import { runOrderAction, transitionOrder } from './transitionOrder.js';

const PING_TIMEOUT_MS = 10 * MINUTE_MS;
const DELIVERY_TIMEOUT_MS = 45 * MINUTE_MS;

interface Cancellation extends Pick<OrderRow, 'cancelledBy' | 'cancelReason'> {
  /** The condition that the order's row must meet. */
  from: SQL;
  cancelNote?: string | null;
  notifications: PartyNotifications;
}

export function cancelOrder(
  dependencies: Dependencies,
  user: OrderParty,
  orderId: string,
  input: CancelOrderInput,
): Promise<Order> {
  return runOrderAction(dependencies, user, orderId, (transaction, order) =>
    user.role === 'seller'
      ? cancelAsSeller(transaction, order, input)
      : cancelAsBuyer(transaction, order),
  );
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

function cancelAsSeller(
  transaction: Transaction,
  order: OrderDetails,
  { reason, note }: CancelOrderInput,
): Promise<OrderDetails> {
  if (!reason) {
    throw new ApiError('VALIDATION_FAILED', 'Invalid fields: reason', {
      reason: 'Required from a seller',
    });
  }
  return applyCancellation(transaction, order, {
    from: ACTIVE_ORDER_FILTER,
    cancelledBy: 'seller',
    cancelReason: reason,
    cancelNote: note,
    notifications: { buyer: 'order_cancelled_by_seller' },
  });
}

function cancelAsBuyer(transaction: Transaction, order: OrderDetails): Promise<OrderDetails> {
  const isUnresponsive = isSellerUnresponsive(order, transaction.clock.getNow());
  return applyCancellation(transaction, order, {
    from: isUnresponsive ? ACTIVE_ORDER_FILTER : PENDING_ORDER_FILTER,
    cancelledBy: 'buyer',
    cancelReason: isUnresponsive ? 'seller_unresponsive' : 'buyer_request',
    notifications: { seller: 'order_cancelled_by_buyer' },
  });
}

function isSellerUnresponsive({ acceptedAt, lastPing }: OrderDetails, now: Date): boolean {
  if (!acceptedAt) return false;
  return (
    now >= addMilliseconds(lastPing?.at ?? acceptedAt, PING_TIMEOUT_MS) ||
    now >= addMilliseconds(acceptedAt, DELIVERY_TIMEOUT_MS)
  );
}
