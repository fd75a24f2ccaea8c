import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/queries.js';
import { sellerProfiles } from '../../db/schema/sellers.js';
import type { Transaction } from '../../db/transaction.js';
import type { ServiceContext } from '../../dependencies.js';
import type { SellerProfile } from './schemas.js';

export async function getSellerProfile(
  { db }: ServiceContext,
  sellerId: string,
): Promise<SellerProfile> {
  return getOnlyRow(
    await db.select().from(sellerProfiles).where(eq(sellerProfiles.userId, sellerId)),
  );
}

/** Lock order: the buyer's user row, this row, orders, catalog items. */
export async function lockSellerProfile(
  { db }: Transaction,
  sellerId: string,
): Promise<typeof sellerProfiles.$inferSelect> {
  return getOnlyRow(
    await db
      .select()
      .from(sellerProfiles)
      .where(eq(sellerProfiles.userId, sellerId))
      .for('no key update'),
  );
}
