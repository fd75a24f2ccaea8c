import { eq, ne } from 'drizzle-orm';
import { passwordResetCodes } from '../../db/schema/passwordResets.js';
import { sessions, users } from '../../db/schema/users.js';
import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import type { User } from '../accounts/schemas.js';
import { lockUser, presentUser } from '../accounts/users.js';
import { hashPassword, verifyPassword } from './passwords.js';
import type { ChangePasswordInput } from './schemas.js';
import { revokeSessions, type AuthenticatedUser } from './sessions.js';

/** An account that has only passkeys sets its first password without `currentPassword`. */
export async function changePassword(
  dependencies: Dependencies,
  { id: userId, sessionId }: AuthenticatedUser,
  { currentPassword = '', newPassword }: ChangePasswordInput,
): Promise<User> {
  const { failedSignIn } = dependencies.rateLimiters;
  await failedSignIn.consumeAttempt(userId);
  const passwordHash = await hashPassword(newPassword);

  const updatedUser = await runInTransaction(dependencies, async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (user.passwordHash && !(await verifyPassword(user.passwordHash, currentPassword))) {
      throw new ApiError('WRONG_PASSWORD', 'currentPassword is missing or wrong');
    }

    const { db } = transaction;
    await db.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await db.delete(passwordResetCodes).where(eq(passwordResetCodes.userId, userId));
    await revokeSessions(transaction, eq(sessions.userId, userId), ne(sessions.id, sessionId));
    return presentUser({ ...user, passwordHash });
  });

  await failedSignIn.refundAttempt(userId);
  return updatedUser;
}
