import { eq, lt } from 'drizzle-orm';
import { notifications } from '../../src/db/schema/notifications.js';
import { users } from '../../src/db/schema/users.js';
import { runInTransaction, type Transaction } from '../../src/db/transaction.js';
import type { Dependencies } from '../../src/dependencies.js';
import { runBillingCycle } from '../../src/modules/billing/runBillingCycle.js';
import { addMilliseconds, DAY_MS } from '../../src/utils/time.js';
import { APPROVED_SELLER, NEW_SELLER, OVERDUE_SELLER } from './data/sellers.js';
import { SIMULATED_SELLERS } from './data/simulatedSellers.js';
import { HISTORY_BUYER, REVIEWER, SIMULATED_BUYER, TEST_BUYER } from './data/users.js';
import { buildSellerHistory, buildTestBuyerOrders } from './pastOrders.js';
import { seedBills } from './seedBills.js';
import { seedBuyerNotifications, seedOrders } from './seedOrders.js';
import {
  seedApprovedSeller,
  seedBuyer,
  seedReviewQueue,
  seedUser,
  type SeededSeller,
} from './seedUsers.js';

const MAX_UNREAD_AGE_MS = 7 * DAY_MS;

/** Inserts a fictitious, model-written Bom Fim, Porto Alegre. A seeded database is left as it is. */
export async function seedDatabase(dependencies: Dependencies): Promise<void> {
  const isSeeded =
    (await dependencies.db.$count(users, eq(users.email, SIMULATED_BUYER.user.email))) > 0;
  if (isSeeded) return;

  await runInTransaction(dependencies, async (transaction) => {
    await seedUser(transaction, 'reviewer', REVIEWER);
    await seedUser(transaction, 'seller', NEW_SELLER);
    await seedBuyer(transaction, SIMULATED_BUYER);
    await seedReviewQueue(transaction);

    const sellers: SeededSeller[] = [];
    for (const seller of [APPROVED_SELLER, OVERDUE_SELLER, ...SIMULATED_SELLERS]) {
      sellers.push(await seedApprovedSeller(transaction, seller));
    }
    await seedBuyersWithOrders(transaction, sellers);
    await seedBills(transaction, sellers);
    await markOldNotificationsRead(transaction);
  });
  // Marks the unpaid bill overdue and blocks its seller.
  await runBillingCycle(dependencies);
}

async function seedBuyersWithOrders(
  transaction: Transaction,
  sellers: SeededSeller[],
): Promise<void> {
  const now = transaction.clock.getNow();
  const testBuyer = await seedBuyer(transaction, TEST_BUYER);
  const historyBuyer = await seedBuyer(transaction, HISTORY_BUYER);
  const orders = await seedOrders(transaction, [
    ...buildTestBuyerOrders(testBuyer, sellers, now),
    ...sellers.flatMap((seller) => buildSellerHistory(historyBuyer, seller, now)),
  ]);
  const testBuyerOrders = orders.filter((order) => order.buyer === testBuyer);
  await seedBuyerNotifications(transaction, testBuyerOrders);
}

async function markOldNotificationsRead({ db, clock }: Transaction): Promise<void> {
  const cutoffTime = addMilliseconds(clock.getNow(), -MAX_UNREAD_AGE_MS);
  await db.update(notifications).set({ read: true }).where(lt(notifications.createdAt, cutoffTime));
}
