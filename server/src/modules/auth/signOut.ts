import { eq } from 'drizzle-orm';
import { sessions } from '../../db/schema/users.js';
import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { takeSellersOffline } from '../sellers/takeSellersOffline.js';
import { revokeSessions, type AuthenticatedUser } from './sessions.js';

export function signOut(dependencies: Dependencies, user: AuthenticatedUser): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    if (user.role === 'seller') await takeSellersOffline(transaction, [user.id]);
    await revokeSessions(transaction, eq(sessions.id, user.sessionId));
  });
}
