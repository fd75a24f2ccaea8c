import { and, eq, sql } from 'drizzle-orm';
import { passkeys, type VerifiedCredential } from '../../db/schema/passkeys.js';
import { runInTransaction, type Transaction } from '../../db/transaction.js';
import type { Dependencies, ServiceContext } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { lockUser } from '../accounts/users.js';

const MAX_PASSKEY_COUNT = 10;

type PasskeyRow = typeof passkeys.$inferSelect;

export function listPasskeys({ db }: ServiceContext, userId: string): Promise<PasskeyRow[]> {
  return db.select().from(passkeys).where(eq(passkeys.userId, userId)).orderBy(passkeys.createdAt);
}

export async function getPasskey(
  { db }: ServiceContext,
  credentialId: string,
): Promise<PasskeyRow> {
  const [passkey] = await db.select().from(passkeys).where(eq(passkeys.credentialId, credentialId));
  return passkey ?? throwUnknownPasskey();
}

export function assertBelowPasskeyLimit(existingPasskeys: PasskeyRow[]): void {
  if (existingPasskeys.length >= MAX_PASSKEY_COUNT) {
    throw new ApiError('PASSKEY_LIMIT_REACHED', `The limit is ${MAX_PASSKEY_COUNT} passkeys`);
  }
}

export async function savePasskey(
  { db, clock }: Transaction,
  userId: string,
  credential: VerifiedCredential,
): Promise<PasskeyRow> {
  const [passkey] = await db
    .insert(passkeys)
    .values({ ...credential, userId, createdAt: clock.getNow() })
    .onConflictDoNothing({ target: passkeys.credentialId })
    .returning();
  if (!passkey) throw new ApiError('INVALID_PASSKEY', 'The credential id is already registered');
  return passkey;
}

/** Throws when the passkey has been removed since the ceremony. */
export async function recordPasskeyUse(
  { db, clock }: Transaction,
  { credentialId, signatureCount }: VerifiedCredential,
): Promise<void> {
  const { rowCount } = await db
    .update(passkeys)
    .set({
      signatureCount: sql`greatest(${passkeys.signatureCount}, ${signatureCount})`,
      lastUsedAt: clock.getNow(),
    })
    .where(eq(passkeys.credentialId, credentialId));
  if (rowCount === 0) throwUnknownPasskey();
}

export function removePasskey(
  dependencies: Dependencies,
  userId: string,
  passkeyId: string,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const { passwordHash } = await lockUser(transaction, userId);
    const { rowCount } = await transaction.db
      .delete(passkeys)
      .where(and(eq(passkeys.id, passkeyId), eq(passkeys.userId, userId)));
    if (rowCount === 0) throw new ApiError('NOT_FOUND', `passkeyId=${passkeyId} does not exist`);

    const remainingPasskeys = await listPasskeys(transaction, userId);
    if (!passwordHash && remainingPasskeys.length === 0) {
      throw new ApiError('LAST_SIGN_IN_METHOD', 'The account has no password and no other passkey');
    }
  });
}

function throwUnknownPasskey(): never {
  throw new ApiError('INVALID_CREDENTIALS', 'The credential id belongs to no account');
}
