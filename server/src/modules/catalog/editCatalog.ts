import { and, eq } from 'drizzle-orm';
import type { Page } from '../../db/pagination.js';
import { catalogItems } from '../../db/schema/catalog.js';
import { runInTransaction, type Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { hasFieldValues } from '../../utils/objects.js';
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
    const { items: storedItems } = await listCatalog(transaction, sellerId);
    for (const { id, version, ...input } of items) {
      const sizeLabel = normalizeSizeLabel(input.sizeLabel, input.category);
      const fields = { ...input, sellerId, sizeLabel };
      if (id && version) await updateItem(transaction, storedItems, { ...fields, id, version });
      else await createItem(transaction, storedItems, fields);
    }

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
    const { rowCount } = await transaction.db
      .delete(catalogItems)
      .where(and(eq(catalogItems.id, itemId), eq(catalogItems.sellerId, sellerId)));
    if (rowCount === 0) throw new ApiError('NOT_FOUND', `catalogItemId=${itemId} does not exist`);
    return listCatalog(transaction, sellerId);
  });
}

/** Skips an item that is already stored, since the app repeats a request whose response was lost. */
async function createItem(
  { db }: Transaction,
  storedItems: CatalogItem[],
  fields: Omit<CatalogItem, 'id' | 'version'>,
): Promise<void> {
  if (storedItems.some((item) => hasFieldValues(item, fields))) return;
  await db.insert(catalogItems).values(fields);
}

async function updateItem(
  { db }: Transaction,
  storedItems: CatalogItem[],
  { id, version, ...fields }: CatalogItem,
): Promise<void> {
  const isOwnItem = storedItems.some((item) => item.id === id);
  if (!isOwnItem) throw new ApiError('NOT_FOUND', `catalogItemId=${id} does not exist`);

  const { rowCount } = await db
    .update(catalogItems)
    .set({ ...fields, version: version + 1 })
    .where(and(eq(catalogItems.id, id), eq(catalogItems.version, version)));
  if (rowCount === 0) {
    throw new ApiError(
      'CATALOG_ITEM_CHANGED',
      `catalogItemId=${id}: version ${version} is outdated`,
    );
  }
}
