import { inArray } from 'drizzle-orm';
import { sellerProfiles } from '../../db/schema/sellers.js';
import type { Transaction } from '../../db/transaction.js';
import { cancelPendingOffers } from '../orders/cancelOpenOrders.js';

/** Also cancels the sellers' pending offers. An active order continues. */
export async function takeSellersOffline(
  transaction: Transaction,
  sellerIds: string[],
): Promise<void> {
  if (sellerIds.length === 0) return;

  // This call is first because it locks the sellers in id order, which the update would not.
  await cancelPendingOffers(transaction, sellerIds);
  await transaction.db
    .update(sellerProfiles)
    .set({ online: false })
    .where(inArray(sellerProfiles.userId, sellerIds));
}
