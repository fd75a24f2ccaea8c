import { and, desc, eq, getTableColumns, gte, inArray } from 'drizzle-orm';
import {
  buildCursorFilter,
  buildPage,
  buildQueueCursorFilter,
  PAGE_QUERY_LIMIT,
  type Page,
} from '../../db/pagination.js';
import { bills } from '../../db/schema/bills.js';
import { orders } from '../../db/schema/orders.js';
import { users } from '../../db/schema/users.js';
import type { ServiceContext } from '../../dependencies.js';
import { buildOpenBill, calculateBills } from './calculateBills.js';
import { getPeriod, getPeriodStart } from './periods.js';
import type { MonthlyBill, UnpaidBill } from './schemas.js';

export async function listSellerBills(
  context: ServiceContext,
  sellerId: string,
  cursor?: string,
): Promise<Page<MonthlyBill>> {
  const rows = await context.db
    .select()
    .from(bills)
    .where(and(eq(bills.sellerId, sellerId), buildCursorFilter(bills.sequence, cursor)))
    .orderBy(desc(bills.sequence))
    .limit(PAGE_QUERY_LIMIT);
  const page = buildPage(rows, (row) => row);
  if (cursor !== undefined) return page;

  return { ...page, items: [await calculateCurrentBill(context, sellerId), ...page.items] };
}

async function calculateCurrentBill(
  context: ServiceContext,
  sellerId: string,
): Promise<MonthlyBill> {
  const period = getPeriod(context.clock.getNow());
  const [bill] = await calculateBills(
    context,
    and(eq(orders.sellerId, sellerId), gte(orders.deliveredAt, getPeriodStart(period))),
  );
  return bill ?? buildOpenBill({ sellerId, period, deliveredOrders: 0, grossCents: 0 });
}

export async function listUnpaidBills(
  { db }: ServiceContext,
  cursor?: string,
): Promise<Page<UnpaidBill>> {
  const rows = await db
    .select({ ...getTableColumns(bills), sellerName: users.name, sellerPhone: users.phone })
    .from(bills)
    .innerJoin(users, eq(users.id, bills.sellerId))
    .where(
      and(
        inArray(bills.status, ['closed', 'overdue']),
        buildQueueCursorFilter(bills.sequence, cursor),
      ),
    )
    .orderBy(bills.sequence)
    .limit(PAGE_QUERY_LIMIT);
  return buildPage(rows, (row) => row);
}
