import { eq } from 'drizzle-orm';
import { sessions, type UserRow } from '../../db/schema/users.js';
import type { Transaction } from '../../db/transaction.js';
import { revokeSessions } from '../auth/sessions.js';
import { cancelOpenOrders } from '../orders/cancelOpenOrders.js';
import { takeSellersOffline } from '../sellers/takeSellersOffline.js';

export async function deactivateUser(transaction: Transaction, user: UserRow): Promise<void> {
  await cancelOpenOrders(transaction, user);
  if (user.role === 'seller') await takeSellersOffline(transaction, [user.id]);
  await revokeSessions(transaction, eq(sessions.userId, user.id));
}
