import { and, eq, isNull, lte } from 'drizzle-orm';
import { addresses } from '../../db/schema/addresses.js';
import { notifications } from '../../db/schema/notifications.js';
import { passkeys } from '../../db/schema/passkeys.js';
import { passwordResetCodes } from '../../db/schema/passwordResets.js';
import { users } from '../../db/schema/users.js';
import { runInTransaction, type Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';
import { anonymizeOrders } from './anonymizeOrders.js';
import { anonymizeSeller, eraseCpfsWithoutUnpaidBills } from './anonymizeSeller.js';
import { deactivateUser } from './deactivateUser.js';
import { lockUser } from './users.js';

const GRACE_PERIOD_MS = 14 * DAY_MS;

/** Each account has its own transaction, so a failure does not delay the others. */
export async function purgeAccounts(dependencies: Dependencies): Promise<void> {
  const { db, clock, logger } = dependencies;
  const cutoff = addMilliseconds(clock.getNow(), -GRACE_PERIOD_MS);
  const dueUsers = await db
    .select({ userId: users.id })
    .from(users)
    .where(and(lte(users.deletionRequestedAt, cutoff), isNull(users.purgedAt)));

  for (const { userId } of dueUsers) {
    try {
      await runInTransaction(dependencies, (transaction) =>
        purgeAccount(transaction, userId, cutoff),
      );
    } catch (error) {
      logger.error({ error, userId }, 'Purging an account failed');
    }
  }
  await eraseCpfsWithoutUnpaidBills(dependencies);
}

async function purgeAccount(transaction: Transaction, userId: string, cutoff: Date): Promise<void> {
  const { db, clock } = transaction;
  // Before the lock, the user may have cancelled or another instance may have purged the account.
  const user = await lockUser(transaction, userId);
  const isDue = user.deletionRequestedAt !== null && user.deletionRequestedAt <= cutoff;
  if (!isDue || user.purgedAt) return;

  await deactivateUser(transaction, user);
  await anonymizeOrders(transaction, user);
  if (user.role === 'seller') await anonymizeSeller(transaction, userId);
  for (const table of [addresses, notifications, passkeys, passwordResetCodes]) {
    await db.delete(table).where(eq(table.userId, userId));
  }
  await db
    .update(users)
    .set({ email: null, passwordHash: null, name: '', phone: '', purgedAt: clock.getNow() })
    .where(eq(users.id, userId));
}
