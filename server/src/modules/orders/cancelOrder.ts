import type { Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createValidationError } from '../../errors.js';
import { addMilliseconds, MINUTE_MS } from '../../utils/time.js';
import { applyCancellation } from './applyCancellation.js';
import type { CancelOrderInput } from './inputSchemas.js';
import type { OrderDetails, OrderParty } from './orderDetails.js';
import { ACTIVE_ORDER_FILTER, PENDING_ORDER_FILTER } from './orderStatus.js';
import type { Order } from './schemas.js';
import { runOrderAction } from './transitionOrder.js';

const PING_TIMEOUT_MS = 10 * MINUTE_MS;
const DELIVERY_TIMEOUT_MS = 45 * MINUTE_MS;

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

function cancelAsSeller(
  transaction: Transaction,
  order: OrderDetails,
  { reason, note }: CancelOrderInput,
): Promise<OrderDetails> {
  if (!reason) {
    throw createValidationError({ reason: 'Required from a seller' });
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
