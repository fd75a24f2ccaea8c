import { and, eq } from 'drizzle-orm';
import { orders } from '../../db/schema/orders.js';
import type { Transaction } from '../../db/transaction.js';
import { ApiError } from '../../errors.js';
import { ACTIVE_ORDER_FILTER } from './orderStatus.js';

/** The caller holds the seller's lock. */
export async function assertSellerIsFree({ db }: Transaction, sellerId: string): Promise<void> {
  const activeOrderCount = await db.$count(
    orders,
    and(eq(orders.sellerId, sellerId), ACTIVE_ORDER_FILTER),
  );
  if (activeOrderCount > 0) {
    throw new ApiError('SELLER_BUSY', `sellerId=${sellerId} has an active order`);
  }
}
