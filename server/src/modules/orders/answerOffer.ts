import { eq } from 'drizzle-orm';
import type { OrderRow } from '../../db/schema/orders.js';
import { locationPings } from '../../db/schema/pings.js';
import { sellerProfiles } from '../../db/schema/sellers.js';
import type { Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { getSellerProfile } from '../sellers/profile.js';
import { applyCancellation } from './applyCancellation.js';
import { assertSellerIsFree } from './assertSellerIsFree.js';
import { cancelPendingOffers } from './cancelOpenOrders.js';
import type { OrderParty } from './orderDetails.js';
import { buildUnexpiredOfferFilter, isActiveStatus } from './orderStatus.js';
import type { Order } from './schemas.js';
import { decrementStock } from './stock.js';
import { runOrderAction, transitionOrder } from './transitionOrder.js';

export function acceptOffer(
  dependencies: Dependencies,
  seller: OrderParty,
  orderId: string,
): Promise<Order> {
  return runOrderAction(dependencies, seller, orderId, async (transaction, order) => {
    // Accepting the active order again is INVALID_ORDER_STATUS, not SELLER_BUSY.
    if (!isActiveStatus(order.status)) await assertSellerIsFree(transaction, seller.id);

    const now = transaction.clock.getNow();
    await saveInitialPing(transaction, order);
    const acceptedOrder = await transitionOrder(transaction, order, {
      from: buildUnexpiredOfferFilter(now),
      to: { status: 'accepted', acceptedAt: now },
      notifications: { buyer: 'order_accepted' },
    });
    await cancelPendingOffers(transaction, [seller.id]);
    await decrementStock(transaction, order.items);
    await resetExpiredOfferCount(transaction, seller.id);
    return acceptedOrder;
  });
}

export function declineOffer(
  dependencies: Dependencies,
  seller: OrderParty,
  orderId: string,
): Promise<Order> {
  return runOrderAction(dependencies, seller, orderId, async (transaction, order) => {
    await resetExpiredOfferCount(transaction, seller.id);
    return applyCancellation(transaction, order, {
      from: buildUnexpiredOfferFilter(transaction.clock.getNow()),
      cancelledBy: 'seller',
      cancelReason: 'declined',
      notifications: { buyer: 'order_declined' },
    });
  });
}

async function resetExpiredOfferCount({ db }: Transaction, sellerId: string): Promise<void> {
  await db
    .update(sellerProfiles)
    .set({ consecutiveExpiredOfferCount: 0 })
    .where(eq(sellerProfiles.userId, sellerId));
}

/** Copies the seller's last position, so that the buyer's map shows it before the next ping. */
async function saveInitialPing(transaction: Transaction, order: OrderRow): Promise<void> {
  const { lastLat, lastLng, lastSeenAt } = await getSellerProfile(transaction, order.sellerId);
  if (lastLat === null || lastLng === null || lastSeenAt === null) return;

  await transaction.db
    .insert(locationPings)
    .values({ orderId: order.id, lat: lastLat, lng: lastLng, at: lastSeenAt })
    .onConflictDoNothing();
}
