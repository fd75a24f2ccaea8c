import { z } from 'zod';
import { categoryEnum } from '../../db/schema/catalog.js';

export const categorySchema = z.enum(categoryEnum.enumValues).meta({ id: 'Category' });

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

export type CatalogItem = z.output<typeof catalogItemSchema>;
