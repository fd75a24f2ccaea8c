import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { buildMercatorPoint } from '../geometry.js';
import { photos } from './photos.js';
import { users } from './users.js';

export const vehicleEnum = pgEnum('vehicle', ['motorcycle', 'car', 'other']);
export const verificationEnum = pgEnum('verification', [
  'draft',
  'pending_review',
  'approved',
  'rejected',
]);

export const sellerProfiles = pgTable(
  'seller_profiles',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    cpf: text().unique('seller_profiles_cpf_unique'),
    vehicle: vehicleEnum().notNull().default('motorcycle'),
    vehiclePlate: text(),
    anpAuthorizationNumber: text(),
    referralCode: text().unique('seller_profiles_referral_code_unique'),
    verification: verificationEnum().notNull().default('draft'),
    rejectReason: text(),
    online: boolean().notNull().default(false),
    lastLat: doublePrecision(),
    lastLng: doublePrecision(),
    /** When the server received the last position. */
    lastSeenAt: timestamp({ withTimezone: true }),
    consecutiveExpiredOfferCount: integer().notNull().default(0),
    ratingAvg: doublePrecision().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    billingBlocked: boolean().notNull().default(false),
    /** Every order delivered before this time is on a bill. */
    billedUntil: timestamp({ withTimezone: true }).notNull().default(new Date(0)),
  },
  (table) => [
    index('seller_profiles_online_position')
      .using('gist', buildMercatorPoint(table.lastLat, table.lastLng))
      .where(sql`${table.online}`),
  ],
);

export const verificationDocs = pgTable(
  'verification_docs',
  {
    sellerId: uuid()
      .primaryKey()
      .references(() => sellerProfiles.userId),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    selfiePhotoId: uuid()
      .notNull()
      .references(() => photos.id),
    documentPhotoId: uuid()
      .notNull()
      .references(() => photos.id),
    submittedAt: timestamp({ withTimezone: true }).notNull(),
    reviewedBy: uuid().references(() => users.id),
    reviewedAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    index('verification_docs_queue')
      .on(table.sequence)
      .where(sql`${table.reviewedAt} is null`),
    index('verification_docs_selfie').on(table.selfiePhotoId),
    index('verification_docs_document').on(table.documentPhotoId),
  ],
);
