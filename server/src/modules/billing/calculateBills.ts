import { hash } from 'node:crypto';
import { count, eq, sql, sum, type SQL } from 'drizzle-orm';
import type { BillRow } from '../../db/schema/bills.js';
import { orders } from '../../db/schema/orders.js';
import { sellerProfiles } from '../../db/schema/sellers.js';
import type { ServiceContext } from '../../dependencies.js';
import { BUSINESS_TIME_ZONE } from '../../utils/time.js';
import { getDueDate } from './periods.js';
import type { MonthlyBill } from './schemas.js';

const FEE_PERCENT = 3;

type PeriodTotals = Pick<BillRow, 'sellerId' | 'period' | 'deliveredOrders' | 'grossCents'>;

/**
 * Returns one open bill per seller and period, oldest first.
 * `filter` selects delivered orders, and may refer to their seller's profile.
 */
export async function calculateBills(
  { db }: ServiceContext,
  filter: SQL | undefined,
): Promise<MonthlyBill[]> {
  const localDeliveredAt = sql`${orders.deliveredAt} at time zone ${BUSINESS_TIME_ZONE}`;
  const totals = await db
    .select({
      sellerId: orders.sellerId,
      period: sql<string>`to_char(${localDeliveredAt}, 'YYYY-MM')`.as('period'),
      deliveredOrders: count(),
      grossCents: sum(orders.subtotalCents).mapWith(Number),
    })
    .from(orders)
    .innerJoin(sellerProfiles, eq(sellerProfiles.userId, orders.sellerId))
    .where(filter)
    .groupBy(({ period, sellerId }) => [period, sellerId])
    .orderBy(({ period }) => period);
  return totals.map(buildOpenBill);
}

export function buildOpenBill(totals: PeriodTotals): MonthlyBill {
  return {
    ...totals,
    id: deriveBillId(totals),
    feeCents: Math.floor((totals.grossCents * FEE_PERCENT) / 100),
    paidCents: 0,
    status: 'open',
    dueDate: getDueDate(totals.period),
    paymentRef: null,
    paidAt: null,
  };
}

export function getOutstandingCents(bill: BillRow): number {
  return bill.feeCents - bill.paidCents;
}

// A name-based UUID (RFC 9562, version 8), so a bill has one id before and after it is stored.
function deriveBillId({ sellerId, period }: PeriodTotals): string {
  const digest = hash('sha256', `${sellerId} ${period}`, 'hex');
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
