import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { sellerProfiles } from './sellers.js';

export const categoryEnum = pgEnum('category', ['gas', 'water']);

export const catalogItems = pgTable(
  'catalog_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    sellerId: uuid()
      .notNull()
      .references(() => sellerProfiles.userId),
    category: categoryEnum().notNull(),
    name: text().notNull(),
    sizeLabel: text().notNull(),
    isRefill: boolean().notNull().default(true),
    priceCents: integer().notNull(),
    stock: integer().notNull(),
    active: boolean().notNull().default(true),
    /** Incremented by every update, an order's stock change included. */
    version: integer().notNull().default(1),
  },
  (table) => [
    index('catalog_items_seller').on(
      table.sellerId,
      table.category,
      table.priceCents,
      table.sequence,
    ),
    check('catalog_items_stock_not_negative', sql`${table.stock} >= 0`),
  ],
);
