import { and, eq } from 'drizzle-orm';
import { catalogItems } from '../../db/schema/catalog.js';
import type { OrderRow } from '../../db/schema/orders.js';
import type { ServiceContext } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import type { CatalogItem } from '../catalog/schemas.js';
import type { PlaceOrderInput } from './inputSchemas.js';

/** Prices the lines from the current catalog, and refuses a subtotal that the buyer has not seen. */
export async function priceOrder(
  { db }: ServiceContext,
  input: PlaceOrderInput,
): Promise<Pick<OrderRow, 'items' | 'subtotalCents'>> {
  const catalog = await db
    .select()
    .from(catalogItems)
    .where(and(eq(catalogItems.sellerId, input.sellerId), eq(catalogItems.active, true)));

  const items = input.items.map((line) => buildOrderItem(catalog, line));
  const subtotalCents = items.reduce((sum, item) => sum + item.unitPriceCents * item.qty, 0);
  if (subtotalCents !== input.expectedSubtotalCents) {
    throw new ApiError(
      'PRICE_CHANGED',
      `subtotalCents=${subtotalCents} differs from expectedSubtotalCents=${input.expectedSubtotalCents}`,
    );
  }
  return { items, subtotalCents };
}

function buildOrderItem(
  catalog: CatalogItem[],
  { catalogItemId, qty }: PlaceOrderInput['items'][number],
): OrderRow['items'][number] {
  const item = catalog.find(({ id }) => id === catalogItemId);
  if (!item) {
    throw new ApiError(
      'INSUFFICIENT_STOCK',
      `catalogItemId=${catalogItemId} is not an active item of the seller`,
    );
  }
  if (qty > item.stock) {
    throw new ApiError(
      'INSUFFICIENT_STOCK',
      `catalogItemId=${catalogItemId}: qty ${qty} exceeds stock ${item.stock}`,
    );
  }

  const { name, category, sizeLabel, isRefill, priceCents } = item;
  return { catalogItemId, name, category, sizeLabel, isRefill, unitPriceCents: priceCents, qty };
}
