import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/queries.js';
import { passkeys } from '../../db/schema/passkeys.js';
import { sessions, users } from '../../db/schema/users.js';
import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { findUserByEmail } from '../accounts/users.js';
import { renderPasswordResetMail } from './passwordResetMail.js';
import { hashPassword } from './passwords.js';
import {
  consumeResetCode,
  generateResetCode,
  RESET_CODE_LIFETIME_MINUTES,
  saveResetCode,
  verifyResetCode,
} from './resetCodes.js';
import type { ConfirmPasswordResetInput, Session } from './schemas.js';
import { createSession, revokeSessions } from './sessions.js';

/** The code is always hashed and SMTP is not awaited, so an unknown email takes a similar time. */
export async function requestPasswordReset(
  dependencies: Dependencies,
  email: string,
  clientAddress: string,
): Promise<void> {
  const { mailer, rateLimiters, logger } = dependencies;
  if (!mailer) throw new ApiError('PASSWORD_RESET_DISABLED', 'SMTP_URL is not set');
  await rateLimiters.resetRequestByAddress.consumeAttempt(clientAddress);
  await rateLimiters.resetRequestByEmail.consumeAttempt(email);

  const code = generateResetCode();
  const codeHash = await hashPassword(code);
  const user = await findUserByEmail(dependencies, email);
  if (!user) return;

  await saveResetCode(dependencies, { userId: user.id, codeHash });
  const content = renderPasswordResetMail(user.locale, code, RESET_CODE_LIFETIME_MINUTES);
  mailer.sendMail({ to: email, ...content }).catch((error: unknown) => {
    logger.error({ error, userId: user.id }, 'Sending the password reset email failed');
  });
}

export async function confirmPasswordReset(
  dependencies: Dependencies,
  input: ConfirmPasswordResetInput,
  clientAddress: string,
): Promise<Session> {
  const rateLimitKey = `${input.email} ${clientAddress}`;
  await dependencies.rateLimiters.resetCode.consumeAttempt(rateLimitKey);
  const resetCode = await verifyResetCode(dependencies, input.email, input.code);
  await dependencies.rateLimiters.resetCode.refundAttempt(rateLimitKey);
  const passwordHash = await hashPassword(input.newPassword);

  return runInTransaction(dependencies, async (transaction) => {
    const user = getOnlyRow(
      await transaction.db
        .update(users)
        .set({ passwordHash })
        .where(eq(users.id, resetCode.userId))
        .returning(),
    );
    await consumeResetCode(transaction, resetCode);
    // Whoever had access before the reset may have added a passkey.
    await transaction.db.delete(passkeys).where(eq(passkeys.userId, user.id));
    await revokeSessions(transaction, eq(sessions.userId, user.id));
    return createSession(transaction, user, input.rememberMe);
  });
}
