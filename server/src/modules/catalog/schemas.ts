import { z } from 'zod';
import { categoryEnum } from '../../db/schema/catalog.js';
import { createTextSchema } from '../../http/schemas.js';

export const MAX_CATALOG_ITEM_COUNT = 100;
const MAX_PRICE_CENTS = 1_000_000;
const MAX_STOCK = 9999;

const categorySchema = z.enum(categoryEnum.enumValues).meta({ id: 'Category' });
export const sizeLabelSchema = createTextSchema(20);

export const catalogItemSchema = z
  .object({
    id: z.uuid(),
    sellerId: z.uuid(),
    category: categorySchema,
    name: z.string(),
    sizeLabel: z.string(),
    isRefill: z.boolean(),
    priceCents: z.int(),
    stock: z.int(),
    active: z.boolean(),
    version: z.int(),
  })
  .meta({ id: 'CatalogItem' });

const catalogItemInputSchema = z
  .object({
    id: z.uuid().toLowerCase().optional().meta({ description: 'Omitted for a new item' }),
    version: z.int32().min(1).optional().meta({ description: 'The version that was edited' }),
    category: categorySchema,
    name: createTextSchema(60).min(1),
    sizeLabel: sizeLabelSchema.min(1),
    isRefill: z.boolean().default(true),
    priceCents: z.int().min(1).max(MAX_PRICE_CENTS),
    stock: z.int().min(0).max(MAX_STOCK),
    active: z.boolean().default(true),
  })
  .refine((item) => item.id === undefined || item.version !== undefined, {
    path: ['version'],
    message: 'Required when id is set',
  })
  .meta({ id: 'CatalogItemInput' });

export const catalogInputSchema = z.object({
  items: z.array(catalogItemInputSchema).max(MAX_CATALOG_ITEM_COUNT),
});

export type CatalogItemInput = z.output<typeof catalogItemInputSchema>;
export type CatalogItem = z.output<typeof catalogItemSchema>;
