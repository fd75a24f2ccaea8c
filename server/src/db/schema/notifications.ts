import { sql } from 'drizzle-orm';
import { bigint, boolean, index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from './users.js';

export const NOTIFICATION_TYPE_BY_KIND = {
  new_offer: 'new_order',
  offer_expired: 'order_update',
  order_accepted: 'order_update',
  order_on_the_way: 'order_update',
  order_delivered: 'order_update',
  order_expired: 'order_update',
  order_declined: 'order_update',
  order_cancelled_by_seller: 'order_update',
  order_cancelled_by_buyer: 'order_update',
  offline_no_signal: 'availability',
  offline_missed_offers: 'availability',
  verification_approved: 'verification',
  verification_rejected: 'verification',
  bill_closed: 'bill',
  bill_due: 'bill',
  bill_overdue: 'bill',
  bill_paid: 'bill',
} as const;

export type NotificationKind = keyof typeof NOTIFICATION_TYPE_BY_KIND;

export interface NotificationParams {
  sellerName?: string;
  amountCents?: number;
  /** YYYY-MM. */
  period?: string;
}

/** The title and body are rendered from `kind` and `params` on read, in the user's locale. */
export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<NotificationKind>().notNull(),
    params: jsonb().$type<NotificationParams>().notNull().default({}),
    /** The id of the order or bill; the seller's own id for the other types. */
    refId: uuid().notNull(),
    read: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('notifications_user').on(table.userId, table.sequence),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`not ${table.read}`),
  ],
);
