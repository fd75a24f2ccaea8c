import { and, eq, exists, lte } from 'drizzle-orm';
import { orders } from '../../db/schema/orders.js';
import { locationPings } from '../../db/schema/pings.js';
import type { ServiceContext } from '../../dependencies.js';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';

const PING_RETENTION_MS = 30 * DAY_MS;

export async function deleteExpiredPings({ db, clock }: ServiceContext): Promise<void> {
  const cutoff = addMilliseconds(clock.getNow(), -PING_RETENTION_MS);
  const endedOrder = db
    .select()
    .from(orders)
    .where(and(eq(orders.id, locationPings.orderId), lte(orders.endedAt, cutoff)));
  await db.delete(locationPings).where(exists(endedOrder));
}
