import { and, gte, inArray, lt } from 'drizzle-orm';
import { bills } from '../../db/schema/bills.js';
import { orders } from '../../db/schema/orders.js';
import { sellerProfiles } from '../../db/schema/sellers.js';
import type { Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { calculateBills } from './calculateBills.js';
import { notifyBillOwners } from './notifyBillOwners.js';
import { getPeriod, getPeriodStart } from './periods.js';
import { processSellersInBatches } from './processSellersInBatches.js';
import type { MonthlyBill } from './schemas.js';

/** Stores a bill for each past month in which a seller delivered an order. */
export async function closeBills(dependencies: Dependencies): Promise<void> {
  const monthStart = getPeriodStart(getPeriod(dependencies.clock.getNow()));
  const hasUnbilledMonth = lt(sellerProfiles.billedUntil, monthStart);
  const sellers = await dependencies.db
    .select({ id: sellerProfiles.userId })
    .from(sellerProfiles)
    .where(hasUnbilledMonth);

  await processSellersInBatches(dependencies, sellers, async (transaction, sellerIds) => {
    const sellerFilter = and(inArray(sellerProfiles.userId, sellerIds), hasUnbilledMonth);
    const orderFilter = and(
      sellerFilter,
      gte(orders.deliveredAt, sellerProfiles.billedUntil),
      lt(orders.deliveredAt, monthStart),
    );
    await storeClosedBills(transaction, await calculateBills(transaction, orderFilter));
    await transaction.db
      .update(sellerProfiles)
      .set({ billedUntil: monthStart })
      .where(sellerFilter);
  });
}

async function storeClosedBills(transaction: Transaction, openBills: MonthlyBill[]): Promise<void> {
  if (openBills.length === 0) return;

  const { db, clock } = transaction;
  const closedBills = await db
    .insert(bills)
    .values(openBills.map((bill) => closeBill(bill, clock.getNow())))
    .onConflictDoNothing({ target: [bills.sellerId, bills.period] })
    .returning();
  const unpaidBills = closedBills.filter((bill) => bill.status === 'closed');
  await notifyBillOwners(transaction, 'bill_closed', unpaidBills);
}

function closeBill(bill: MonthlyBill, now: Date): MonthlyBill {
  if (bill.feeCents === 0) return { ...bill, status: 'paid', paidAt: now };
  return { ...bill, status: 'closed' };
}
