import { and, eq, lte } from 'drizzle-orm';
import { sellerProfiles } from '../../db/schema/sellers.js';
import { runInTransaction, type Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { addMilliseconds, MINUTE_MS } from '../../utils/time.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { takeSellersOffline } from './takeSellersOffline.js';

const SILENCE_TIMEOUT_MS = 30 * MINUTE_MS;
// After an outage every seller is silent. Batches bound the locks and the statement parameters.
const BATCH_SIZE = 500;

export async function markSilentSellersOffline(dependencies: Dependencies): Promise<void> {
  let sellerCount: number;
  do {
    sellerCount = await runInTransaction(dependencies, markBatchOffline);
  } while (sellerCount === BATCH_SIZE);
}

async function markBatchOffline(transaction: Transaction): Promise<number> {
  const cutoffTime = addMilliseconds(transaction.clock.getNow(), -SILENCE_TIMEOUT_MS);
  const silentSellers = await transaction.db
    .select({ id: sellerProfiles.userId })
    .from(sellerProfiles)
    .where(and(eq(sellerProfiles.online, true), lte(sellerProfiles.lastSeenAt, cutoffTime)))
    .limit(BATCH_SIZE)
    .for('no key update', { skipLocked: true });
  const sellerIds = silentSellers.map((seller) => seller.id);

  await takeSellersOffline(transaction, sellerIds);
  await notifyUsers(
    transaction,
    sellerIds.map((id) => ({ userId: id, kind: 'offline_no_signal', refId: id })),
  );
  return sellerIds.length;
}
