import { eq } from 'drizzle-orm';
import type { Page } from '../../db/pagination.js';
import { catalogItems } from '../../db/schema/catalog.js';
import type { ServiceContext } from '../../dependencies.js';
import type { CatalogItem } from './schemas.js';

/** Gas before water, each in order of creation, so that an edit does not move an item. */
export async function listCatalog(
  { db }: ServiceContext,
  sellerId: string,
): Promise<Page<CatalogItem>> {
  const items = await db
    .select()
    .from(catalogItems)
    .where(eq(catalogItems.sellerId, sellerId))
    .orderBy(catalogItems.category, catalogItems.sequence);
  return { items };
}
