import { lt } from 'drizzle-orm';
import { bills, type BillRow } from '../../src/db/schema/bills.js';
import { orders } from '../../src/db/schema/orders.js';
import type { Transaction } from '../../src/db/transaction.js';
import { calculateBills } from '../../src/modules/billing/calculateBills.js';
import { notifyBillOwners } from '../../src/modules/billing/notifyBillOwners.js';
import { recordPayment } from '../../src/modules/billing/payments.js';
import { getPeriod, getPeriodStart } from '../../src/modules/billing/periods.js';
import { addMilliseconds, DAY_MS } from '../../src/utils/time.js';
import type { SeededSeller } from './seedUsers.js';

/** Closes and pays each past month's bills, except the latest of a seller with `hasOverdueBill`. */
export async function seedBills(transaction: Transaction, sellers: SeededSeller[]): Promise<void> {
  const monthStart = getPeriodStart(getPeriod(transaction.clock.getNow()));
  const openBills = await calculateBills(transaction, lt(orders.deliveredAt, monthStart));
  const closedBills = await transaction.db
    .insert(bills)
    .values(openBills.map((bill) => ({ ...bill, status: 'closed' as const })))
    .returning();
  const unpaidBills = sellers
    .filter((seller) => seller.hasOverdueBill)
    .map((seller) => closedBills.findLast((bill) => bill.sellerId === seller.id));

  for (const bill of closedBills) {
    await notifyBillOwners(backdateTransaction(transaction, bill, 9), 'bill_closed', [bill]);
    if (unpaidBills.includes(bill)) continue;

    const payment = { paymentRef: `E000000${bill.txid}`, amountCents: bill.feeCents };
    await recordPayment(backdateTransaction(transaction, bill, 6), bill, payment);
  }
}

/** The same transaction, with a clock that is never later than the real one. */
function backdateTransaction(
  transaction: Transaction,
  bill: BillRow,
  daysBeforeDueDate: number,
): Transaction {
  const dueTime = new Date(`${bill.dueDate}T12:00:00Z`);
  const time = addMilliseconds(dueTime, -daysBeforeDueDate * DAY_MS);
  const now = transaction.clock.getNow();
  return { ...transaction, clock: { getNow: () => (time < now ? time : now) } };
}
