import type { BillRow } from '../../db/schema/bills.js';
import type { ServiceContext } from '../../dependencies.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { getOutstandingCents } from './calculateBills.js';

export async function notifyBillOwners(
  context: ServiceContext,
  kind: 'bill_closed' | 'bill_due' | 'bill_overdue' | 'bill_paid',
  billRows: BillRow[],
): Promise<void> {
  const notifications = billRows.map((bill) => ({
    userId: bill.sellerId,
    kind,
    refId: bill.id,
    params: {
      period: bill.period,
      amountCents: kind === 'bill_paid' ? bill.feeCents : getOutstandingCents(bill),
    },
  }));
  await notifyUsers(context, notifications);
}
