import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/users.js';
import { runInTransaction, type Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { lockSellerProfile } from '../sellers/profile.js';
import type { UpdateProfileInput, User } from './schemas.js';
import { lockUser, presentUser } from './users.js';

export function updateProfile(
  dependencies: Dependencies,
  userId: string,
  changes: UpdateProfileInput,
): Promise<User> {
  return runInTransaction(dependencies, async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (Object.keys(changes).length === 0) return presentUser(user);

    const updatedUser = { ...user, ...changes };
    if (user.role === 'seller' && updatedUser.name !== user.name) {
      await assertNameIsEditable(transaction, userId);
    }
    await transaction.db.update(users).set(changes).where(eq(users.id, userId));
    return presentUser(updatedUser);
  });
}

// A change during the review would let a name be approved that the reviewer never saw.
async function assertNameIsEditable(transaction: Transaction, sellerId: string): Promise<void> {
  const { verification } = await lockSellerProfile(transaction, sellerId);
  if (verification === 'approved' || verification === 'pending_review') {
    throw new ApiError('NAME_LOCKED', `name cannot change while verification=${verification}`);
  }
}
