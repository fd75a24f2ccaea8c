import { runInTransaction, type Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { lockSellerProfiles } from '../sellers/profile.js';

// A seller's pings and orders wait while their batch holds the lock.
const BATCH_SIZE = 200;

/**
 * Runs each batch in a transaction that has locked its sellers' profiles.
 * Another instance may have processed them already, so `processBatch` must filter again.
 */
export async function processSellersInBatches(
  dependencies: Dependencies,
  sellers: { id: string }[],
  processBatch: (transaction: Transaction, sellerIds: string[]) => Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < sellers.length; offset += BATCH_SIZE) {
    const sellerIds = sellers.slice(offset, offset + BATCH_SIZE).map((seller) => seller.id);
    await runInTransaction(dependencies, async (transaction) => {
      await lockSellerProfiles(transaction, sellerIds);
      await processBatch(transaction, sellerIds);
    });
  }
}
