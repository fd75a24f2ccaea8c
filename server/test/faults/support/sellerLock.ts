import { createOnlineSeller, updateSellerProfile } from '../../factories/sellers.js';
import { dependencies } from '../../testServer.js';

/**
 * An online seller whom the billing job skips. That job runs whenever a process starts, and locks
 * every other new seller, so `waitUntilBlocked` could not tell it from the expected transaction.
 */
export async function createBilledSeller() {
  const seller = await createOnlineSeller();
  await updateSellerProfile(seller, { billedUntil: new Date('2100-01-01') });
  return seller;
}

/** Blocks every transaction that needs the seller's lock until `operation` has finished. */
export async function runWithSellerLocked(seller, operation) {
  const client = await dependencies.pool.connect();
  try {
    await client.query('begin');
    await client.query('select from seller_profiles where user_id = $1 for update', [seller.id]);
    return await operation();
  } finally {
    await client.query('rollback');
    client.release();
  }
}
