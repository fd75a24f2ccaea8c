import { eq, inArray, sql } from 'drizzle-orm';
import { orders } from '../../db/schema/orders.js';
import { photos } from '../../db/schema/photos.js';
import { locationPings } from '../../db/schema/pings.js';
import { ratings } from '../../db/schema/ratings.js';
import type { Transaction } from '../../db/transaction.js';
import { buildPartyFilter, type OrderParty } from '../orders/orderDetails.js';

const PURGED_ADDRESS = sql`jsonb_build_object(
  'district', ${orders.addressSnapshot} -> 'district',
  'city', ${orders.addressSnapshot} -> 'city',
  'state', ${orders.addressSnapshot} -> 'state'
)`;

/**
 * Keeps items, amounts and stars. A photo, note or comment can identify either party, so it is
 * erased whichever party is purged.
 */
export async function anonymizeOrders({ db }: Transaction, user: OrderParty): Promise<void> {
  const partyFilter = buildPartyFilter(user);
  const orderIds = db.select({ id: orders.id }).from(orders).where(partyFilter);
  const proofPhotoIds = db.select({ id: orders.proofPhotoId }).from(orders).where(partyFilter);

  await db
    .update(orders)
    .set({ cancelNote: null, version: sql`${orders.version} + 1` })
    .where(partyFilter);
  await db
    .update(orders)
    .set({ addressSnapshot: PURGED_ADDRESS })
    .where(eq(orders.buyerId, user.id));
  await db.update(ratings).set({ comment: null }).where(inArray(ratings.orderId, orderIds));
  await db.delete(locationPings).where(inArray(locationPings.orderId, orderIds));
  await db.delete(photos).where(inArray(photos.id, proofPhotoIds));
}
