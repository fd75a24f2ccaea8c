import type {
  PublicKeyCredentialCreationOptionsJSON as RegistrationOptions,
  PublicKeyCredentialRequestOptionsJSON as AuthenticationOptions,
} from '@simplewebauthn/server';
import { bigint, index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { localeEnum, sessions, users, type UserRow } from './users.js';

export const passkeys = pgTable(
  'passkeys',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    credentialId: text().notNull().unique('passkeys_credential_id_unique'),
    /** A COSE key in base64url. */
    publicKey: text().notNull(),
    signatureCount: bigint({ mode: 'number' }).notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    lastUsedAt: timestamp({ withTimezone: true }),
  },
  (table) => [index('passkeys_user').on(table.userId)],
);

export type VerifiedCredential = Pick<
  typeof passkeys.$inferSelect,
  'credentialId' | 'publicKey' | 'signatureCount'
>;

type Profile = Pick<UserRow, 'authId' | 'role' | 'name' | 'phone'> & { email: string };

type Ceremony =
  | { intent: 'sign_in'; options: AuthenticationOptions; rememberMe: boolean }
  | { intent: 'sign_up'; options: RegistrationOptions; rememberMe: boolean; profile: Profile }
  | { intent: 'add'; options: RegistrationOptions };

/** One round trip from the app to the passkey page and back. */
export const passkeyFlows = pgTable(
  'passkey_flows',
  {
    id: text().primaryKey(),
    ceremony: jsonb().$type<Ceremony>().notNull(),
    /** The session that adds a passkey. Revoking it deletes the flow. */
    sessionId: uuid().references(() => sessions.id, { onDelete: 'cascade' }),
    codeChallenge: text().notNull(),
    state: text().notNull(),
    redirectUri: text().notNull(),
    locale: localeEnum().notNull(),
    /** Set together with `codeHash` when the page completes the ceremony. */
    credential: jsonb().$type<VerifiedCredential>(),
    codeHash: text().unique('passkey_flows_code_hash_unique'),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('passkey_flows_session').on(table.sessionId)],
);

export type PasskeyFlowRow = typeof passkeyFlows.$inferSelect;
