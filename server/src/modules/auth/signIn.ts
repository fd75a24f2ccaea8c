import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { verifyPassword } from './passwords.js';
import type { Session, SignInInput } from './schemas.js';
import { createSession } from './sessions.js';

export async function signIn(
  dependencies: Dependencies,
  input: SignInInput,
  clientAddress: string,
): Promise<Session> {
  const { db, rateLimiters } = dependencies;
  const rateLimitKey = `${input.email} ${clientAddress}`;
  await rateLimiters.failedSignIn.consumeAttempt(rateLimitKey);

  const [user] = await db.select().from(users).where(eq(users.email, input.email));
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, input.password);
  if (!user || !isPasswordCorrect) {
    throw new ApiError('INVALID_CREDENTIALS', 'The email or password is wrong');
  }

  await rateLimiters.failedSignIn.refundAttempt(rateLimitKey);
  return createSession(dependencies, user, input.rememberMe);
}
