// Every transaction takes its locks in one order, which prevents deadlocks:
// the buyer's users row, seller_profiles rows by id, orders, catalog_items by id.
// Every write to an order holds its seller's lock, so that lock also keeps the order unchanged.
// FOR NO KEY UPDATE, unlike FOR UPDATE, does not block foreign key checks on the locked row.
import { and, eq, inArray } from 'drizzle-orm';
import { orders } from '../../db/schema/orders.js';
import { sellerProfiles } from '../../db/schema/sellers.js';
import type { Transaction } from '../../db/transaction.js';
import {
  buildPartyFilter,
  getOrderDetails,
  type OrderDetails,
  type OrderParty,
} from './orderDetails.js';

export async function lockSellers(
  { db }: Transaction,
  sellerIds: string[],
): Promise<(typeof sellerProfiles.$inferSelect)[]> {
  return db
    .select()
    .from(sellerProfiles)
    .where(inArray(sellerProfiles.userId, sellerIds))
    .orderBy(sellerProfiles.userId)
    .for('no key update');
}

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
