import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/users.js';
import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { listOpenOrders } from '../orders/openOrders.js';
import { lockSellerProfile } from '../sellers/profile.js';
import { deactivateUser } from './deactivateUser.js';
import type { User } from './schemas.js';
import { lockUser, presentUser } from './users.js';

/** A repeated request keeps the date of the first, so it does not postpone the purge. */
export function requestDeletion(dependencies: Dependencies, userId: string): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    // Placing an order takes the same locks, so no order can be placed after the check.
    const user = await lockUser(transaction, userId);
    if (user.role === 'seller') await lockSellerProfile(transaction, userId);
    const [openOrder] = await listOpenOrders(transaction, user);
    if (openOrder) {
      throw new ApiError('OPEN_ORDER_EXISTS', `orderId=${openOrder.id} is ${openOrder.status}`);
    }

    const deletionRequestedAt = user.deletionRequestedAt ?? transaction.clock.getNow();
    await transaction.db.update(users).set({ deletionRequestedAt }).where(eq(users.id, userId));
    await deactivateUser(transaction, user);
  });
}

export function cancelDeletion(dependencies: Dependencies, userId: string): Promise<User> {
  return runInTransaction(dependencies, async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (user.purgedAt) throw new ApiError('UNAUTHENTICATED', `userId=${userId} has been purged`);

    await transaction.db
      .update(users)
      .set({ deletionRequestedAt: null })
      .where(eq(users.id, userId));
    return presentUser({ ...user, deletionRequestedAt: null });
  });
}
