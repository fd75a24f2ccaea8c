import { index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const roleEnum = pgEnum('role', ['buyer', 'seller', 'reviewer']);
export const themePrefEnum = pgEnum('theme_pref', ['system', 'light', 'dark']);
export const localeEnum = pgEnum('locale', ['pt-BR', 'en']);

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** The WebAuthn user handle. Unlike a seller's `id`, other users never see it. */
  authId: uuid().notNull().defaultRandom(),
  role: roleEnum().notNull(),
  /** Lower case. Null only after the account was purged. */
  email: text().unique('users_email_unique'),
  /** Null for an account that has only passkeys. */
  passwordHash: text(),
  name: text().notNull(),
  /** Area code and number, digits only. */
  phone: text().notNull(),
  themePref: themePrefEnum().notNull().default('system'),
  locale: localeEnum().notNull().default('pt-BR'),
  createdAt: timestamp({ withTimezone: true }).notNull(),
  suspendedAt: timestamp({ withTimezone: true }),
  deletionRequestedAt: timestamp({ withTimezone: true }),
  /** A purged account keeps an anonymous row, which its orders and bills reference. */
  purgedAt: timestamp({ withTimezone: true }),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export type UserRow = typeof users.$inferSelect;
export type Role = UserRow['role'];
export type Locale = UserRow['locale'];
