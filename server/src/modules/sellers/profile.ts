import { eq, inArray } from 'drizzle-orm';
import { getOnlyRow } from '../../db/queries.js';
import { sellerProfiles } from '../../db/schema/sellers.js';
import type { Transaction } from '../../db/transaction.js';
import type { ServiceContext } from '../../dependencies.js';
import type { SellerProfile } from './schemas.js';

type SellerProfileRow = typeof sellerProfiles.$inferSelect;

export async function getSellerProfile(
  { db }: ServiceContext,
  sellerId: string,
): Promise<SellerProfile> {
  return getOnlyRow(
    await db.select().from(sellerProfiles).where(eq(sellerProfiles.userId, sellerId)),
  );
}

/**
 * A change to a seller's open orders, catalog or bills holds this lock, so it also keeps those rows
 * unchanged. To prevent a deadlock, a transaction locks a users row first, then profiles by id.
 */
export function lockSellerProfiles(
  { db }: Transaction,
  sellerIds: string[],
): Promise<SellerProfileRow[]> {
  // FOR NO KEY UPDATE, unlike FOR UPDATE, does not block foreign key checks on the locked row.
  return db
    .select()
    .from(sellerProfiles)
    .where(inArray(sellerProfiles.userId, sellerIds))
    .orderBy(sellerProfiles.userId)
    .for('no key update');
}

export async function lockSellerProfile(
  transaction: Transaction,
  sellerId: string,
): Promise<SellerProfileRow> {
  return getOnlyRow(await lockSellerProfiles(transaction, [sellerId]));
}
