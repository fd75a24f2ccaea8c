import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { addresses } from './addresses.js';
import type { catalogItems } from './catalog.js';
import { photos } from './photos.js';
import { sellerProfiles } from './sellers.js';
import { users } from './users.js';

export const paymentMethodEnum = pgEnum('payment_method', ['pix', 'cash', 'card']);
export const orderStatusEnum = pgEnum('order_status', [
  'pending',
  'accepted',
  'on_the_way',
  'delivered',
  'cancelled',
  'expired',
]);
export const cancelledByEnum = pgEnum('cancelled_by', ['buyer', 'seller', 'system']);
export const cancelReasonEnum = pgEnum('cancel_reason', [
  'buyer_request',
  'declined',
  'seller_unavailable',
  'seller_unresponsive',
  'buyer_absent',
  'address_not_found',
  'no_empty_container',
  'payment_failed',
  'out_of_stock',
  'vehicle_problem',
  'other',
]);

export type AddressSnapshot = Omit<
  typeof addresses.$inferSelect,
  'sequence' | 'userId' | 'isDefault'
>;
/** What remains of the address after the buyer's account is purged. */
type PurgedAddressSnapshot = Pick<AddressSnapshot, 'district' | 'city' | 'state'>;

type ItemSnapshot = Pick<
  typeof catalogItems.$inferSelect,
  'name' | 'category' | 'sizeLabel' | 'isRefill'
> & {
  catalogItemId: string;
  unitPriceCents: number;
  qty: number;
};

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    buyerId: uuid()
      .notNull()
      .references(() => users.id),
    sellerId: uuid()
      .notNull()
      .references(() => sellerProfiles.userId),
    idempotencyKey: text().notNull(),
    /** Distinguishes a retry from another request with the same `idempotencyKey`. */
    requestHash: text().notNull(),
    addressSnapshot: jsonb().$type<AddressSnapshot | PurgedAddressSnapshot>().notNull(),
    items: jsonb().$type<ItemSnapshot[]>().notNull(),
    /** From the seller to the address when the order was placed. */
    distanceKm: doublePrecision().notNull(),
    subtotalCents: integer().notNull(),
    paymentMethod: paymentMethodEnum().notNull(),
    changeForCents: integer(),
    paymentReceived: boolean().notNull().default(false),
    status: orderStatusEnum().notNull().default('pending'),
    /** Incremented by every update, so that a client can discard an older event. */
    version: integer().notNull().default(1),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    acceptedAt: timestamp({ withTimezone: true }),
    pickedUpAt: timestamp({ withTimezone: true }),
    deliveredAt: timestamp({ withTimezone: true }),
    /** When the order was delivered, cancelled or expired. */
    endedAt: timestamp({ withTimezone: true }),
    cancelledBy: cancelledByEnum(),
    cancelReason: cancelReasonEnum(),
    cancelNote: text(),
    proofPhotoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
  },
  (table) => [
    uniqueIndex('orders_idempotency').on(table.buyerId, table.idempotencyKey),
    uniqueIndex('orders_one_active_per_seller')
      .on(table.sellerId)
      .where(sql`${table.status} in ('accepted', 'on_the_way')`),
    index('orders_pending')
      .on(table.sellerId)
      .where(sql`${table.status} = 'pending'`),
    index('orders_delivered')
      .on(table.sellerId, table.deliveredAt)
      .where(sql`${table.deliveredAt} is not null`),
    index('orders_buyer_history').on(table.buyerId, table.sequence),
    index('orders_seller_history').on(table.sellerId, table.sequence),
    index('orders_buyer_status').on(table.buyerId, table.status, table.sequence),
    index('orders_seller_status').on(table.sellerId, table.status, table.sequence),
    index('orders_proof')
      .on(table.proofPhotoId)
      .where(sql`${table.proofPhotoId} is not null`),
  ],
);

export type OrderRow = typeof orders.$inferSelect;
