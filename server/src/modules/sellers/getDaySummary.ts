import { and, eq, gte, sql } from 'drizzle-orm';
import { orders } from '../../db/schema/orders.js';
import type { ServiceContext } from '../../dependencies.js';
import { BUSINESS_TIME_ZONE } from '../../utils/time.js';
import type { DaySummary } from './schemas.js';

export async function getDaySummary(
  { db, clock }: ServiceContext,
  sellerId: string,
): Promise<DaySummary> {
  const startOfDay = sql`date_trunc('day', ${clock.getNow()}::timestamptz, ${BUSINESS_TIME_ZONE})`;
  const deliveredOrders = await db
    .select({ items: orders.items, subtotalCents: orders.subtotalCents })
    .from(orders)
    .where(and(eq(orders.sellerId, sellerId), gte(orders.deliveredAt, startOfDay)));
  const soldItems = deliveredOrders.flatMap((order) => order.items);

  return {
    deliveredOrders: deliveredOrders.length,
    unitsSold: soldItems.reduce((sum, item) => sum + item.qty, 0),
    grossCents: deliveredOrders.reduce((sum, order) => sum + order.subtotalCents, 0),
  };
}
