import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { findUserByEmail, lockUser } from '../accounts/users.js';
import { verifyPassword } from './passwords.js';
import type { Session, SignInInput } from './schemas.js';
import { createSession } from './sessions.js';

export async function signIn(
  dependencies: Dependencies,
  input: SignInInput,
  clientAddress: string,
): Promise<Session> {
  const { failedSignIn } = dependencies.rateLimiters;
  const rateLimitKey = `${input.email} ${clientAddress}`;
  await failedSignIn.consumeAttempt(rateLimitKey);

  const user = await findUserByEmail(dependencies, input.email);
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, input.password);
  if (!user || !isPasswordCorrect) throwInvalidCredentials();
  await failedSignIn.refundAttempt(rateLimitKey);

  return runInTransaction(dependencies, async (transaction) => {
    // A password replaced during the verification must not create a session after the revocation.
    const currentUser = await lockUser(transaction, user.id);
    if (currentUser.passwordHash !== user.passwordHash) throwInvalidCredentials();
    return createSession(transaction, currentUser, input.rememberMe);
  });
}

function throwInvalidCredentials(): never {
  throw new ApiError('INVALID_CREDENTIALS', 'The email or password is wrong');
}
