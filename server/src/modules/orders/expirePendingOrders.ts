import { and, eq } from 'drizzle-orm';
import { orders } from '../../db/schema/orders.js';
import { sellerProfiles } from '../../db/schema/sellers.js';
import { runInTransaction, type Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { lockSellerProfile } from '../sellers/profile.js';
import { takeSellersOffline } from '../sellers/takeSellersOffline.js';
import { buildOverdueOfferFilter } from './orderStatus.js';
import { transitionOrder } from './transitionOrder.js';

const MAX_CONSECUTIVE_EXPIRED_OFFERS = 3;

export async function expirePendingOrders(dependencies: Dependencies): Promise<void> {
  const sellers = await dependencies.db
    .selectDistinct({ id: orders.sellerId })
    .from(orders)
    .where(buildOverdueOfferFilter(dependencies.clock.getNow()));

  // One transaction per seller, so that a backlog after a restart holds no lock for long.
  for (const seller of sellers) {
    await runInTransaction(dependencies, (transaction) => expireOffers(transaction, seller.id));
  }
}

async function expireOffers(transaction: Transaction, sellerId: string): Promise<void> {
  const seller = await lockSellerProfile(transaction, sellerId);
  const overdueFilter = buildOverdueOfferFilter(transaction.clock.getNow());
  const offers = await transaction.db
    .select()
    .from(orders)
    .where(and(eq(orders.sellerId, sellerId), overdueFilter));
  // Another transaction may have ended the offers while this one waited for the lock.
  if (offers.length === 0) return;

  for (const offer of offers) {
    await transitionOrder(transaction, offer, {
      from: overdueFilter,
      to: { status: 'expired', endedAt: offer.expiresAt },
      notifications: { buyer: 'order_expired', seller: 'offer_expired' },
    });
  }
  const expiredOfferCount = seller.consecutiveExpiredOfferCount + offers.length;
  await enforceExpiredOfferLimit(transaction, sellerId, expiredOfferCount);
}

/** Answering an offer or going online resets the count. */
async function enforceExpiredOfferLimit(
  transaction: Transaction,
  sellerId: string,
  expiredOfferCount: number,
): Promise<void> {
  await transaction.db
    .update(sellerProfiles)
    .set({ consecutiveExpiredOfferCount: expiredOfferCount })
    .where(eq(sellerProfiles.userId, sellerId));
  if (expiredOfferCount < MAX_CONSECUTIVE_EXPIRED_OFFERS) return;

  await takeSellersOffline(transaction, [sellerId]);
  await notifyUsers(transaction, [
    { userId: sellerId, kind: 'offline_missed_offers', refId: sellerId },
  ]);
}
