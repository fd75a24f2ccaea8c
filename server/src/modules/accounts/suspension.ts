import { eq } from 'drizzle-orm';
import { users, type UserRow } from '../../db/schema/users.js';
import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies, ServiceContext } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { deactivateUser } from './deactivateUser.js';

export function suspendUser(dependencies: Dependencies, email: string): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const user = await setSuspendedAt(transaction, email, transaction.clock.getNow());
    await deactivateUser(transaction, user);
  });
}

export async function restoreUser(dependencies: Dependencies, email: string): Promise<void> {
  await setSuspendedAt(dependencies, email, null);
}

async function setSuspendedAt(
  { db }: ServiceContext,
  email: string,
  suspendedAt: Date | null,
): Promise<UserRow> {
  const [user] = await db
    .update(users)
    .set({ suspendedAt })
    .where(eq(users.email, email))
    .returning();
  if (!user) throw new ApiError('NOT_FOUND', `No account has email=${email}`);
  return user;
}
