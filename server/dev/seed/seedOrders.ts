import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { notifications } from '../../src/db/schema/notifications.js';
import { orders, type OrderRow } from '../../src/db/schema/orders.js';
import { ratings } from '../../src/db/schema/ratings.js';
import type { Transaction } from '../../src/db/transaction.js';
import { addMilliseconds, MINUTE_MS } from '../../src/utils/time.js';
import type { PastOrder } from './pastOrders.js';

const NOTIFICATION_KIND_BY_STATUS = {
  delivered: 'order_delivered',
  cancelled: 'order_cancelled_by_seller',
  expired: 'order_expired',
} as const;

type Outcome = Partial<Omit<OrderRow, 'status'>> & { expiresAt: Date; endedAt: Date };
type SeededOrder = PastOrder & typeof orders.$inferInsert & { id: string; endedAt: Date };

/** Inserts the orders and their ratings oldest first, and returns them in that order. */
export async function seedOrders(
  transaction: Transaction,
  pastOrders: PastOrder[],
): Promise<SeededOrder[]> {
  const seededOrders = pastOrders
    .toSorted((a, b) => a.createdAt.getTime() - b.createdAt.getTime())
    .map(buildOrder);
  await transaction.db.insert(orders).values(seededOrders);
  await seedRatings(transaction, seededOrders);
  return seededOrders;
}

export async function seedBuyerNotifications(
  { db }: Transaction,
  seededOrders: SeededOrder[],
): Promise<void> {
  await db.insert(notifications).values(
    seededOrders.map((order) => ({
      userId: order.buyerId,
      kind: NOTIFICATION_KIND_BY_STATUS[order.status],
      refId: order.id,
      params: { sellerName: order.seller.user.name, amountCents: order.subtotalCents },
      createdAt: order.endedAt,
    })),
  );
}

async function seedRatings({ db }: Transaction, seededOrders: SeededOrder[]): Promise<void> {
  const newRatings = seededOrders.flatMap(({ id, buyerId, sellerId, endedAt, rating }) =>
    rating ? [{ ...rating, orderId: id, buyerId, sellerId, createdAt: endedAt }] : [],
  );
  await db.insert(ratings).values(newRatings);
  await db.execute(sql`
    update seller_profiles set (rating_avg, rating_count) = (
      select coalesce(avg(stars), 0), count(*) from ratings where seller_id = user_id
    )`);
}

function buildOrder(order: PastOrder): SeededOrder {
  const items = [...buildLines(order, 'gas', 1), ...buildLines(order, 'water', order.waterQty)];
  return {
    ...order,
    ...buildOutcome(order),
    id: randomUUID(),
    buyerId: order.buyer.id,
    sellerId: order.seller.id,
    idempotencyKey: randomUUID(),
    requestHash: 'seed',
    addressSnapshot: order.address,
    distanceKm: 1.2,
    items,
    subtotalCents: items.reduce((sum, item) => sum + item.unitPriceCents * item.qty, 0),
  };
}

/** One line with the seller's first item of `category`, or none when `qty` is 0. */
function buildLines({ seller }: PastOrder, category: 'gas' | 'water', qty = 0): OrderRow['items'] {
  const item = seller.catalog.find((catalogItem) => catalogItem.category === category);
  if (!item || qty === 0) return [];

  const { id, name, sizeLabel, isRefill, priceCents } = item;
  return [
    { catalogItemId: id, name, category, sizeLabel, isRefill, unitPriceCents: priceCents, qty },
  ];
}

function buildOutcome({ status, createdAt, buyer }: PastOrder): Outcome {
  const addMinutes = (minutes: number): Date => addMilliseconds(createdAt, minutes * MINUTE_MS);
  const expiresAt = addMinutes(1);
  if (status === 'expired') return { expiresAt, endedAt: expiresAt };

  const times = {
    expiresAt,
    acceptedAt: addMinutes(0.3),
    pickedUpAt: addMinutes(3),
    endedAt: addMinutes(11),
  };
  if (status === 'cancelled') {
    return { ...times, cancelledBy: 'seller', cancelReason: 'vehicle_problem' };
  }
  return {
    ...times,
    deliveredAt: times.endedAt,
    paymentReceived: true,
    proofPhotoId: buyer.proofPhotoId,
  };
}
