// The caller holds the seller's lock.
import { and, eq, gte, sql } from 'drizzle-orm';
import { catalogItems } from '../../db/schema/catalog.js';
import type { OrderRow } from '../../db/schema/orders.js';
import type { Transaction } from '../../db/transaction.js';
import { ApiError } from '../../errors.js';

type OrderItems = OrderRow['items'];

// The new version makes a catalog edit that was based on the previous stock fail.
const NEXT_VERSION = sql`${catalogItems.version} + 1`;

/** Throws INSUFFICIENT_STOCK for a short or deleted item, which rolls back the other lines. */
export async function decrementStock({ db }: Transaction, items: OrderItems): Promise<void> {
  for (const { catalogItemId, qty } of items) {
    const { rowCount } = await db
      .update(catalogItems)
      .set({ stock: sql`${catalogItems.stock} - ${qty}`, version: NEXT_VERSION })
      .where(and(eq(catalogItems.id, catalogItemId), gte(catalogItems.stock, qty)));
    if (rowCount === 0) {
      throw new ApiError(
        'INSUFFICIENT_STOCK',
        `catalogItemId=${catalogItemId}: qty ${qty} exceeds the stock, or the item was deleted`,
      );
    }
  }
}

/** Skips an item that was deleted after the order was accepted. */
export async function restoreStock({ db }: Transaction, items: OrderItems): Promise<void> {
  for (const { catalogItemId, qty } of items) {
    await db
      .update(catalogItems)
      .set({ stock: sql`${catalogItems.stock} + ${qty}`, version: NEXT_VERSION })
      .where(eq(catalogItems.id, catalogItemId));
  }
}
