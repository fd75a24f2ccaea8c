import { and, eq } from 'drizzle-orm';
import type { Page } from '../../db/pagination.js';
import { catalogItems } from '../../db/schema/catalog.js';
import { runInTransaction, type Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { lockSellerProfile } from '../sellers/profile.js';
import { listCatalog } from './listCatalog.js';
import { normalizeSizeLabel } from './normalizeSizeLabel.js';
import { MAX_CATALOG_ITEM_COUNT, type CatalogItem, type CatalogItemInput } from './schemas.js';

/** Creates the items without an `id` and updates the others. One refusal saves none of them. */
export function saveCatalogItems(
  dependencies: Dependencies,
  sellerId: string,
  items: CatalogItemInput[],
): Promise<Page<CatalogItem>> {
  return runInTransaction(dependencies, async (transaction) => {
    // Every writer of this seller's items holds this lock, so the count below is final.
    await lockSellerProfile(transaction, sellerId);
    for (const item of items) await saveItem(transaction, sellerId, item);

    const catalog = await listCatalog(transaction, sellerId);
    if (catalog.items.length > MAX_CATALOG_ITEM_COUNT) {
      throw new ApiError(
        'CATALOG_LIMIT_REACHED',
        `${catalog.items.length} items exceed the limit of ${MAX_CATALOG_ITEM_COUNT}`,
      );
    }
    return catalog;
  });
}

/** Orders keep their own snapshot of the item. */
export function deleteCatalogItem(
  dependencies: Dependencies,
  sellerId: string,
  itemId: string,
): Promise<Page<CatalogItem>> {
  return runInTransaction(dependencies, async (transaction) => {
    await lockSellerProfile(transaction, sellerId);
    const item = await lockOwnItem(transaction, sellerId, itemId);
    await transaction.db.delete(catalogItems).where(eq(catalogItems.id, item.id));
    return listCatalog(transaction, sellerId);
  });
}

async function saveItem(
  transaction: Transaction,
  sellerId: string,
  { id, version, ...input }: CatalogItemInput,
): Promise<void> {
  const fields = { ...input, sizeLabel: normalizeSizeLabel(input.sizeLabel, input.category) };
  if (id === undefined) {
    await transaction.db.insert(catalogItems).values({ ...fields, sellerId });
    return;
  }

  const storedItem = await lockOwnItem(transaction, sellerId, id);
  if (storedItem.version !== version) {
    throw new ApiError(
      'CATALOG_ITEM_CHANGED',
      `catalogItemId=${id}: version ${version} differs from the stored ${storedItem.version}`,
    );
  }
  await transaction.db
    .update(catalogItems)
    .set({ ...fields, version: version + 1 })
    .where(eq(catalogItems.id, id));
}

async function lockOwnItem(
  { db }: Transaction,
  sellerId: string,
  itemId: string,
): Promise<CatalogItem> {
  const [item] = await db
    .select()
    .from(catalogItems)
    .where(and(eq(catalogItems.id, itemId), eq(catalogItems.sellerId, sellerId)))
    .for('update');
  if (!item) throw new ApiError('NOT_FOUND', `catalogItemId=${itemId} does not exist`);
  return item;
}
