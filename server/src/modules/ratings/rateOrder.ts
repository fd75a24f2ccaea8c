import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/queries.js';
import { orders } from '../../db/schema/orders.js';
import { ratings } from '../../db/schema/ratings.js';
import { sellerProfiles } from '../../db/schema/sellers.js';
import { runInTransaction, type Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { lockOrder } from '../orders/lockOrder.js';
import { getOrderDetails, type OrderDetails, type OrderParty } from '../orders/orderDetails.js';
import { emitUpdateToBuyer } from '../orders/orderEvents.js';
import { isWithinRatingPeriod, RATING_PERIOD_DAYS } from './ratingPeriod.js';
import type { Rating, RatingInput } from './schemas.js';

export function rateOrder(
  dependencies: Dependencies,
  buyer: OrderParty,
  input: RatingInput,
): Promise<Rating> {
  return runInTransaction(dependencies, async (transaction) => {
    const { db, clock } = transaction;
    const order = await lockOrder(transaction, buyer, input.orderId);
    assertCanRate(order, clock.getNow());

    const insertedRows = await db
      .insert(ratings)
      .values({ ...input, buyerId: buyer.id, sellerId: order.sellerId, createdAt: clock.getNow() })
      .returning();
    await updateSellerAverage(transaction, order, input.stars);
    await db
      .update(orders)
      .set({ version: order.version + 1 })
      .where(eq(orders.id, order.id));
    // An event to the seller would show which order, and so which buyer, the new review is from.
    emitUpdateToBuyer(transaction, await getOrderDetails(transaction, buyer, order.id));
    return getOnlyRow(insertedRows);
  });
}

function assertCanRate({ id, status, rating, deliveredAt }: OrderDetails, now: Date): void {
  if (status !== 'delivered') {
    throw new ApiError('INVALID_ORDER_STATUS', `orderId=${id}: status=${status} is not delivered`);
  }
  if (rating) throw new ApiError('ALREADY_RATED', `orderId=${id} has a rating`);
  if (!isWithinRatingPeriod(deliveredAt, now)) {
    throw new ApiError(
      'RATING_PERIOD_EXPIRED',
      `orderId=${id} was delivered more than ${RATING_PERIOD_DAYS} days ago`,
    );
  }
}

/** `order` was read under the seller's lock, so its average includes every earlier rating. */
async function updateSellerAverage(
  { db }: Transaction,
  order: OrderDetails,
  stars: number,
): Promise<void> {
  const { ratingAvg, ratingCount } = order.sellerProfile;
  // The sum of stars is an integer, so rounding keeps floating-point error from accumulating.
  const starSum = Math.round(ratingAvg * ratingCount) + stars;
  await db
    .update(sellerProfiles)
    .set({ ratingAvg: starSum / (ratingCount + 1), ratingCount: ratingCount + 1 })
    .where(eq(sellerProfiles.userId, order.sellerId));
}
