import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { passwordResetCodes } from '../../db/schema/passwordResets.js';
import { users } from '../../db/schema/users.js';
import type { Transaction } from '../../db/transaction.js';
import type { Dependencies, ServiceContext } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { addMilliseconds, MINUTE_MS } from '../../utils/time.js';
import { verifyPassword } from './passwords.js';

export const RESET_CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPTS_PER_CODE = 5;

interface ResetCode {
  userId: string;
  codeHash: string;
}

export function generateResetCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export async function saveResetCode(
  { db, clock }: ServiceContext,
  resetCode: ResetCode,
): Promise<void> {
  const expiresAt = addMilliseconds(clock.getNow(), RESET_CODE_LIFETIME_MINUTES * MINUTE_MS);
  const row = { ...resetCode, expiresAt, attemptCount: 0 };
  await db
    .insert(passwordResetCodes)
    .values(row)
    .onConflictDoUpdate({ target: passwordResetCodes.userId, set: row });
}

/** Commits the attempt before the comparison, so concurrent guesses cannot exceed the limit. */
export async function verifyResetCode(
  { db, clock }: Dependencies,
  email: string,
  code: string,
): Promise<ResetCode> {
  const [resetCode] = await db
    .update(passwordResetCodes)
    .set({ attemptCount: sql`${passwordResetCodes.attemptCount} + 1` })
    .from(users)
    .where(
      and(
        eq(users.id, passwordResetCodes.userId),
        eq(users.email, email),
        gt(passwordResetCodes.expiresAt, clock.getNow()),
        lt(passwordResetCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
      ),
    )
    .returning({ userId: passwordResetCodes.userId, codeHash: passwordResetCodes.codeHash });
  const isCodeCorrect = await verifyPassword(resetCode?.codeHash, code);
  if (!resetCode || !isCodeCorrect) throwInvalidResetCode();
  return resetCode;
}

/** Throws when a concurrent request has used or replaced the code. */
export async function consumeResetCode(
  { db }: Transaction,
  { userId, codeHash }: ResetCode,
): Promise<void> {
  const { rowCount } = await db
    .delete(passwordResetCodes)
    .where(and(eq(passwordResetCodes.userId, userId), eq(passwordResetCodes.codeHash, codeHash)));
  if (rowCount === 0) throwInvalidResetCode();
}

export async function deleteExpiredResetCodes({ db, clock }: ServiceContext): Promise<void> {
  await db.delete(passwordResetCodes).where(lte(passwordResetCodes.expiresAt, clock.getNow()));
}

function throwInvalidResetCode(): never {
  throw new ApiError('INVALID_RESET_CODE', 'code is wrong, used, expired or out of attempts');
}
