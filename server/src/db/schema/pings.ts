import { doublePrecision, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { orders } from './orders.js';

/** The latest position of each order. No screen shows a route, so earlier ones are not kept. */
export const locationPings = pgTable('location_pings', {
  orderId: uuid()
    .primaryKey()
    .references(() => orders.id),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  heading: doublePrecision(),
  /** When the server received the position. */
  at: timestamp({ withTimezone: true }).notNull(),
});
