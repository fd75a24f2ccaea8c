import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { orders } from '../../db/schema/orders.js';
import { sellerProfiles } from '../../db/schema/sellers.js';
import { users } from '../../db/schema/users.js';
import type { Dependencies, ServiceContext } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { calculateDistanceKm, type Coordinates } from '../../utils/geo.js';
import { listCatalog } from '../catalog/listCatalog.js';
import { ACTIVE_ORDER_FILTER } from '../orders/orderStatus.js';
import { getOnlinePosition } from './presence.js';
import { presentDistance, roundCoordinate } from './publicPosition.js';
import type { SellerDetail, StoreQuery } from './schemas.js';

/** For a query that joins seller_profiles and users. */
export const VISIBLE_SELLER_FILTER = and(
  eq(sellerProfiles.verification, 'approved'),
  isNull(users.suspendedAt),
  isNull(users.purgedAt),
);

export function getSellerById(
  context: ServiceContext,
  sellerId: string,
  query: StoreQuery,
): Promise<SellerDetail> {
  return getSellerDetail(context, eq(sellerProfiles.userId, sellerId), query);
}

export async function getSellerByReferralCode(
  dependencies: Dependencies,
  buyerId: string,
  referralCode: string,
  query: StoreQuery,
): Promise<SellerDetail> {
  const rateLimiter = dependencies.rateLimiters.unknownReferralCode;
  await rateLimiter.consumeAttempt(buyerId);
  const filter = eq(sellerProfiles.referralCode, referralCode);
  const seller = await getSellerDetail(dependencies, filter, query);
  await rateLimiter.refundAttempt(buyerId);

  if (!seller.isOnline) {
    throw new ApiError('SELLER_OFFLINE', `The seller of referralCode=${referralCode} is offline`);
  }
  return seller;
}

async function getSellerDetail(
  context: ServiceContext,
  filter: SQL,
  query: StoreQuery,
): Promise<SellerDetail> {
  const [seller] = await context.db
    .select({ id: users.id, name: users.name, profile: sellerProfiles, activeOrderId: orders.id })
    .from(sellerProfiles)
    .innerJoin(users, eq(users.id, sellerProfiles.userId))
    .leftJoin(orders, and(eq(orders.sellerId, users.id), ACTIVE_ORDER_FILTER))
    .where(and(filter, VISIBLE_SELLER_FILTER));
  if (!seller) throw new ApiError('NOT_FOUND', 'No approved seller has this id or referral code');

  const position = getOnlinePosition(seller.profile, context.clock.getNow());
  const { items } = await listCatalog(context, seller.id);
  return {
    ...seller.profile,
    ...measureDistance(position, query),
    id: seller.id,
    name: seller.name,
    isOnline: position !== null,
    isBusy: seller.activeOrderId !== null,
    lat: position && roundCoordinate(position.lat),
    lng: position && roundCoordinate(position.lng),
    catalog: items.filter((item) => item.active),
  };
}

function measureDistance(
  sellerPosition: Coordinates | null,
  { lat, lng }: StoreQuery,
): Pick<SellerDetail, 'distanceKm' | 'etaMinutes'> {
  if (!sellerPosition || lat === undefined || lng === undefined) {
    return { distanceKm: null, etaMinutes: null };
  }
  return presentDistance(calculateDistanceKm({ lat, lng }, sellerPosition));
}
