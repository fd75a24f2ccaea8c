import { sql, type SQL } from 'drizzle-orm';
import { orders, type OrderRow } from '../../db/schema/orders.js';

// The statuses are literals because a prepared statement's parameter cannot match a partial index.
export const PENDING_ORDER_FILTER = sql`${orders.status} = 'pending'`;
export const ACTIVE_ORDER_FILTER = sql`${orders.status} in ('accepted', 'on_the_way')`;
export const OPEN_ORDER_FILTER = sql`${orders.status} in ('pending', 'accepted', 'on_the_way')`;

export function isActiveStatus(status: OrderRow['status']): boolean {
  return status === 'accepted' || status === 'on_the_way';
}

/** Excludes an overdue order that is still pending because the expiry job is late. */
export function buildUnexpiredOfferFilter(now: Date): SQL {
  return sql`${PENDING_ORDER_FILTER} and ${orders.expiresAt} > ${now}`;
}

export function buildOverdueOfferFilter(now: Date): SQL {
  return sql`${PENDING_ORDER_FILTER} and ${orders.expiresAt} <= ${now}`;
}
