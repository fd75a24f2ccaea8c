import { and, inArray } from 'drizzle-orm';
import { orders, type OrderRow } from '../../db/schema/orders.js';
import type { Transaction } from '../../db/transaction.js';
import { lockUser } from '../accounts/users.js';
import { lockSellerProfiles } from '../sellers/profile.js';
import { applyCancellation } from './applyCancellation.js';
import { buildPartyFilter, type OrderParty } from './orderDetails.js';
import { isActiveStatus, OPEN_ORDER_FILTER, PENDING_ORDER_FILTER } from './orderStatus.js';

/** For sellers who can no longer answer. Their active orders continue. */
export async function cancelPendingOffers(
  transaction: Transaction,
  sellerIds: string[],
): Promise<void> {
  await lockSellerProfiles(transaction, sellerIds);
  const offers = await transaction.db
    .select()
    .from(orders)
    .where(and(inArray(orders.sellerId, sellerIds), PENDING_ORDER_FILTER));
  for (const offer of offers) await cancelForUnavailableSeller(transaction, offer);
}

/** Cancels the pending and active orders of a suspended user, and restores their stock. */
export async function cancelOpenOrders(transaction: Transaction, user: OrderParty): Promise<void> {
  await lockOpenOrders(transaction, user);
  const cancelOpenOrder =
    user.role === 'seller' ? cancelForUnavailableSeller : cancelForUnavailableBuyer;
  for (const order of await findOpenOrders(transaction, user)) {
    await cancelOpenOrder(transaction, order);
  }
}

/** Blocks changes to the user's open orders, and the placement of new ones. */
async function lockOpenOrders(transaction: Transaction, user: OrderParty): Promise<void> {
  if (user.role === 'seller') {
    await lockSellerProfiles(transaction, [user.id]);
    return;
  }
  await lockUser(transaction, user.id);
  const sellerIds = (await findOpenOrders(transaction, user)).map((order) => order.sellerId);
  await lockSellerProfiles(transaction, sellerIds);
}

async function findOpenOrders({ db }: Transaction, user: OrderParty): Promise<OrderRow[]> {
  return db
    .select()
    .from(orders)
    .where(and(buildPartyFilter(user), OPEN_ORDER_FILTER));
}

async function cancelForUnavailableSeller(
  transaction: Transaction,
  order: OrderRow,
): Promise<void> {
  await applyCancellation(transaction, order, {
    from: OPEN_ORDER_FILTER,
    cancelledBy: 'system',
    cancelReason: 'seller_unavailable',
    notifications: {
      buyer: isActiveStatus(order.status) ? 'order_cancelled_by_seller' : 'order_declined',
    },
  });
}

async function cancelForUnavailableBuyer(transaction: Transaction, order: OrderRow): Promise<void> {
  await applyCancellation(transaction, order, {
    from: OPEN_ORDER_FILTER,
    cancelledBy: 'system',
    cancelReason: 'buyer_request',
    notifications: { seller: 'order_cancelled_by_buyer' },
  });
}
