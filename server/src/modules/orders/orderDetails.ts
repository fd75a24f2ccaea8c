import { and, asc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { orders, type OrderRow } from '../../db/schema/orders.js';
import { locationPings } from '../../db/schema/pings.js';
import { ratings } from '../../db/schema/ratings.js';
import { sellerProfiles } from '../../db/schema/sellers.js';
import { users, type UserRow } from '../../db/schema/users.js';
import type { ServiceContext } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import type { Order } from './schemas.js';

export type OrderParty = Pick<UserRow, 'id' | 'role'>;

/** An order with everything that either party may see. `presentOrder` selects one party's view. */
export interface OrderDetails extends OrderRow {
  buyer: Pick<UserRow, 'name' | 'phone'>;
  seller: Pick<UserRow, 'id' | 'name' | 'phone'>;
  sellerProfile: Pick<Order['seller'], 'vehicle' | 'vehiclePlate' | 'ratingAvg' | 'ratingCount'>;
  lastPing: typeof locationPings.$inferSelect | null;
  rating: Order['rating'];
}

const buyers = alias(users, 'buyers');
const sellers = alias(users, 'sellers');

const ORDER_DETAILS_COLUMNS = {
  ...getTableColumns(orders),
  buyer: { name: buyers.name, phone: buyers.phone },
  seller: { id: sellers.id, name: sellers.name, phone: sellers.phone },
  sellerProfile: {
    vehicle: sellerProfiles.vehicle,
    vehiclePlate: sellerProfiles.vehiclePlate,
    ratingAvg: sellerProfiles.ratingAvg,
    ratingCount: sellerProfiles.ratingCount,
  },
  lastPing: locationPings,
  rating: { stars: ratings.stars, comment: ratings.comment },
};

export function buildPartyFilter(user: OrderParty): SQL {
  return eq(user.role === 'seller' ? orders.sellerId : orders.buyerId, user.id);
}

/** Oldest first, unless `orderBy` is given. */
export async function findOrderDetails(
  { db }: ServiceContext,
  filter: SQL | undefined,
  { orderBy = asc(orders.sequence), limit }: { orderBy?: SQL; limit?: number } = {},
): Promise<OrderDetails[]> {
  const query = db
    .select(ORDER_DETAILS_COLUMNS)
    .from(orders)
    .innerJoin(buyers, eq(buyers.id, orders.buyerId))
    .innerJoin(sellers, eq(sellers.id, orders.sellerId))
    .innerJoin(sellerProfiles, eq(sellerProfiles.userId, orders.sellerId))
    .leftJoin(locationPings, eq(locationPings.orderId, orders.id))
    .leftJoin(ratings, eq(ratings.orderId, orders.id))
    .where(filter)
    .orderBy(orderBy);
  return limit === undefined ? query : query.limit(limit);
}

/** Throws NOT_FOUND unless `user` is the order's buyer or seller. */
export async function getOrderDetails(
  context: ServiceContext,
  user: OrderParty,
  orderId: string,
): Promise<OrderDetails> {
  const filter = and(eq(orders.id, orderId), buildPartyFilter(user));
  const [order] = await findOrderDetails(context, filter);
  if (!order) throw new ApiError('NOT_FOUND', `orderId=${orderId} does not exist`);
  return order;
}
