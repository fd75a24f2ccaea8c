import { sql } from 'drizzle-orm';
import { bigint, check, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { orders } from './orders.js';
import { sellerProfiles } from './sellers.js';
import { users } from './users.js';

export const ratings = pgTable(
  'ratings',
  {
    orderId: uuid()
      .primaryKey()
      .references(() => orders.id),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    buyerId: uuid()
      .notNull()
      .references(() => users.id),
    sellerId: uuid()
      .notNull()
      .references(() => sellerProfiles.userId),
    stars: integer().notNull(),
    comment: text(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('ratings_seller').on(table.sellerId, table.sequence),
    check('ratings_stars_range', sql`${table.stars} between 1 and 5`),
  ],
);
