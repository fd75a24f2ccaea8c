import { and, eq, exists, sql, sum, type SQL } from 'drizzle-orm';
import { getOnlyRow } from '../../db/queries.js';
import { billPayments, bills, type BillRow } from '../../db/schema/bills.js';
import { sellerProfiles } from '../../db/schema/sellers.js';
import type { Transaction } from '../../db/transaction.js';
import { lockSellerProfile } from '../sellers/profile.js';
import { notifyBillOwners } from './notifyBillOwners.js';

type Payment = Pick<typeof billPayments.$inferInsert, 'paymentRef' | 'amountCents' | 'confirmedBy'>;

/** Every change to a bill holds the lock on its seller's profile, so that is the row locked. */
export async function lockBill(transaction: Transaction, filter: SQL): Promise<BillRow | null> {
  const { db } = transaction;
  const [owner] = await db.select({ id: bills.sellerId }).from(bills).where(filter);
  if (!owner) return null;

  await lockSellerProfile(transaction, owner.id);
  return getOnlyRow(await db.select().from(bills).where(filter));
}

/** Records a payment of a bill from `lockBill` once, and returns the updated bill. */
export async function recordPayment(
  transaction: Transaction,
  bill: BillRow,
  payment: Payment,
): Promise<BillRow> {
  await savePayment(transaction, bill.id, payment);
  const paidCents = await sumPayments(transaction, bill.id);

  const wasPaid = bill.status === 'paid';
  const isPaid = paidCents >= bill.feeCents;
  if (isPaid && !wasPaid) await markBillPaid(transaction, bill, payment.paymentRef);
  if (wasPaid && !isPaid) {
    // A refund. Past the deadline, the next billing cycle marks the bill overdue.
    await updateBill(transaction, bill.id, { status: 'closed', paymentRef: null, paidAt: null });
  }
  return updateBill(transaction, bill.id, { paidCents });
}

// A refund repeats its payment's `paymentRef` with a lower amount. Calls can arrive in any order,
// so the lowest amount is the latest.
async function savePayment(
  { db, clock }: Transaction,
  billId: string,
  payment: Payment,
): Promise<void> {
  await db
    .insert(billPayments)
    .values({ ...payment, billId, receivedAt: clock.getNow() })
    .onConflictDoUpdate({
      target: [billPayments.billId, billPayments.paymentRef],
      set: { amountCents: sql`least(${billPayments.amountCents}, ${payment.amountCents})` },
    });
}

async function sumPayments({ db }: Transaction, billId: string): Promise<number> {
  const rows = await db
    .select({ totalCents: sum(billPayments.amountCents).mapWith(Number) })
    .from(billPayments)
    .where(eq(billPayments.billId, billId));
  return getOnlyRow(rows).totalCents;
}

async function markBillPaid(
  transaction: Transaction,
  bill: BillRow,
  paymentRef: string,
): Promise<void> {
  const { db, clock } = transaction;
  await updateBill(transaction, bill.id, { status: 'paid', paymentRef, paidAt: clock.getNow() });

  const overdueBills = db
    .select({ id: bills.id })
    .from(bills)
    .where(and(eq(bills.sellerId, bill.sellerId), eq(bills.status, 'overdue')));
  await db
    .update(sellerProfiles)
    .set({ billingBlocked: exists(overdueBills) })
    .where(eq(sellerProfiles.userId, bill.sellerId));
  await notifyBillOwners(transaction, 'bill_paid', [bill]);
}

async function updateBill(
  { db }: Transaction,
  billId: string,
  fields: Partial<BillRow>,
): Promise<BillRow> {
  return getOnlyRow(await db.update(bills).set(fields).where(eq(bills.id, billId)).returning());
}
