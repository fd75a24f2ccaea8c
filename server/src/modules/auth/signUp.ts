import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createUser } from '../accounts/users.js';
import { hashPassword } from './passwords.js';
import type { Session, SignUpInput } from './schemas.js';
import { createSession } from './sessions.js';

export async function signUp(
  dependencies: Dependencies,
  { password, rememberMe, ...profile }: SignUpInput,
  clientAddress: string,
): Promise<Session> {
  await dependencies.rateLimiters.signUp.consumeAttempt(clientAddress);
  const passwordHash = await hashPassword(password);

  return runInTransaction(dependencies, async (transaction) => {
    const user = await createUser(transaction, { ...profile, passwordHash });
    return createSession(transaction, user, rememberMe);
  });
}
