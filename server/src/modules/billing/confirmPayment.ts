import { eq } from 'drizzle-orm';
import { bills } from '../../db/schema/bills.js';
import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, createValidationError } from '../../errors.js';
import { getOutstandingCents } from './calculateBills.js';
import { lockBill, recordPayment } from './payments.js';
import type { MonthlyBill } from './schemas.js';

/** Records the outstanding amount as paid. A bill that is already paid is returned unchanged. */
export function confirmPayment(
  dependencies: Dependencies,
  billId: string,
  confirmation: { paymentRef: string; confirmedBy: string },
): Promise<MonthlyBill> {
  return runInTransaction(dependencies, async (transaction) => {
    const bill = await lockBill(transaction, eq(bills.id, billId));
    if (!bill) throw new ApiError('NOT_FOUND', `billId=${billId} does not exist or is still open`);
    if (bill.status === 'paid') return bill;

    const payment = { ...confirmation, amountCents: getOutstandingCents(bill) };
    const updatedBill = await recordPayment(transaction, bill, payment);
    // The bill stays unpaid only when `paymentRef` repeats an earlier short or refunded payment.
    if (updatedBill.status !== 'paid') {
      throw createValidationError({ paymentRef: 'Already recorded for this bill' });
    }
    return updatedBill;
  });
}
