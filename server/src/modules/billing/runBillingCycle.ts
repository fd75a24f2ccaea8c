import { and, eq, inArray, isNull, lte, notInArray, type SQL } from 'drizzle-orm';
import { bills } from '../../db/schema/bills.js';
import { sellerProfiles } from '../../db/schema/sellers.js';
import type { Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { takeSellersOffline } from '../sellers/takeSellersOffline.js';
import { closeBills } from './closeBills.js';
import { notifyBillOwners } from './notifyBillOwners.js';
import { getBusinessDate, getOverdueCutoffDate } from './periods.js';
import { processSellersInBatches } from './processSellersInBatches.js';

export async function runBillingCycle(dependencies: Dependencies): Promise<void> {
  await closeBills(dependencies);
  // Before the reminders, so that after downtime no reminder names a deadline that has passed.
  await markBillsOverdue(dependencies);
  await sendDueReminders(dependencies);
}

async function markBillsOverdue(dependencies: Dependencies): Promise<void> {
  const billFilter = lte(bills.dueDate, getOverdueCutoffDate(dependencies.clock.getNow()));
  const sellers = await findClosedBillOwners(dependencies, billFilter);

  await processSellersInBatches(dependencies, sellers, async (transaction, sellerIds) => {
    const overdueBills = await transaction.db
      .update(bills)
      .set({ status: 'overdue' })
      .where(and(buildClosedBillFilter(sellerIds), billFilter))
      .returning();
    const overdueSellerIds = overdueBills.map((bill) => bill.sellerId);
    await blockSellers(transaction, overdueSellerIds);
    await notifyBillOwners(transaction, 'bill_overdue', overdueBills);
  });
}

async function sendDueReminders(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.getNow();
  const billFilter = and(lte(bills.dueDate, getBusinessDate(now)), isNull(bills.dueNotifiedAt));
  const sellers = await findClosedBillOwners(dependencies, billFilter);

  await processSellersInBatches(dependencies, sellers, async (transaction, sellerIds) => {
    const dueBills = await transaction.db
      .update(bills)
      .set({ dueNotifiedAt: now })
      .where(and(buildClosedBillFilter(sellerIds), billFilter))
      .returning();
    await notifyBillOwners(transaction, 'bill_due', dueBills);
  });
}

function findClosedBillOwners(
  { db }: Dependencies,
  billFilter: SQL | undefined,
): Promise<{ id: string }[]> {
  return db
    .selectDistinct({ id: bills.sellerId })
    .from(bills)
    .where(and(eq(bills.status, 'closed'), billFilter));
}

// Not `status = 'closed'`: with statistics from before the month closed, PostgreSQL would then scan
// the whole bills_unpaid index for every batch.
function buildClosedBillFilter(sellerIds: string[]): SQL | undefined {
  return and(inArray(bills.sellerId, sellerIds), notInArray(bills.status, ['paid', 'overdue']));
}

async function blockSellers(transaction: Transaction, sellerIds: string[]): Promise<void> {
  await transaction.db
    .update(sellerProfiles)
    .set({ billingBlocked: true })
    .where(inArray(sellerProfiles.userId, sellerIds));
  await takeSellersOffline(transaction, sellerIds);
}
