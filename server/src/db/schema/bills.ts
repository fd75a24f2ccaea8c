import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { sellerProfiles } from './sellers.js';
import { users } from './users.js';

export const billStatusEnum = pgEnum('bill_status', ['open', 'closed', 'paid', 'overdue']);

/** A bill is stored when its month closes. The `open` one is calculated from orders on read. */
export const bills = pgTable(
  'bills',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    sellerId: uuid()
      .notNull()
      .references(() => sellerProfiles.userId),
    /** YYYY-MM, in São Paulo time. */
    period: text().notNull(),
    deliveredOrders: integer().notNull(),
    grossCents: bigint({ mode: 'number' }).notNull(),
    feeCents: bigint({ mode: 'number' }).notNull(),
    /** The sum of the bill's payments. */
    paidCents: bigint({ mode: 'number' }).notNull().default(0),
    status: billStatusEnum().notNull(),
    dueDate: date().notNull(),
    /** Identifies the bill in its BR Code and in the bank's webhook call. */
    txid: text()
      .notNull()
      .unique('bills_txid_unique')
      .default(sql`left(md5(gen_random_uuid()::text), 25)`),
    dueNotifiedAt: timestamp({ withTimezone: true }),
    paymentRef: text(),
    paidAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    uniqueIndex('bills_one_per_period').on(table.sellerId, table.period),
    index('bills_unpaid')
      .on(table.sequence)
      .where(sql`${table.status} in ('closed', 'overdue')`),
  ],
);

export const billPayments = pgTable(
  'bill_payments',
  {
    /** The bank's endToEndId, or the reference that a reviewer entered. */
    paymentRef: text().notNull(),
    billId: uuid()
      .notNull()
      .references(() => bills.id),
    /** Net of refunds. */
    amountCents: bigint({ mode: 'number' }).notNull(),
    confirmedBy: uuid().references(() => users.id),
    receivedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [uniqueIndex('bill_payments_once').on(table.billId, table.paymentRef)],
);

export type BillRow = typeof bills.$inferSelect;
