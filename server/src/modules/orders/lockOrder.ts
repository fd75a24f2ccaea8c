import { and, eq } from 'drizzle-orm';
import { orders } from '../../db/schema/orders.js';
import { sellerProfiles } from '../../db/schema/sellers.js';
import type { Transaction } from '../../db/transaction.js';
import {
  buildPartyFilter,
  getOrderDetails,
  type OrderDetails,
  type OrderParty,
} from './orderDetails.js';

/** Locks the order's seller, then reads the order. Throws NOT_FOUND unless `user` is a party. */
export async function lockOrder(
  transaction: Transaction,
  user: OrderParty,
  orderId: string,
): Promise<OrderDetails> {
  await transaction.db
    .select({ sellerId: sellerProfiles.userId })
    .from(sellerProfiles)
    .innerJoin(orders, eq(orders.sellerId, sellerProfiles.userId))
    .where(and(eq(orders.id, orderId), buildPartyFilter(user)))
    .for('no key update', { of: sellerProfiles });
  return getOrderDetails(transaction, user, orderId);
}
