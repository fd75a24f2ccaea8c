import { and } from 'drizzle-orm';
import type { ServiceContext } from '../../dependencies.js';
import { buildPartyFilter, findOrderDetails, type OrderParty } from './orderDetails.js';
import { OPEN_ORDER_FILTER } from './orderStatus.js';
import { presentOrder } from './presentOrder.js';
import type { Order } from './schemas.js';

/** The pending and active orders as `user` may see them, oldest first. */
export async function listOpenOrders(context: ServiceContext, user: OrderParty): Promise<Order[]> {
  const rows = await findOrderDetails(context, and(buildPartyFilter(user), OPEN_ORDER_FILTER));
  return rows.map((order) => presentOrder(order, user.role, context.clock.getNow()));
}
