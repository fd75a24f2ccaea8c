import { and, desc, eq } from 'drizzle-orm';
import { buildCursorFilter, buildPage, PAGE_QUERY_LIMIT, type Page } from '../../db/pagination.js';
import { orders } from '../../db/schema/orders.js';
import type { ServiceContext } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { readPhoto } from '../files/photos.js';
import type { OrderListQuery } from './inputSchemas.js';
import {
  buildPartyFilter,
  findOrderDetails,
  getOrderDetails,
  type OrderParty,
} from './orderDetails.js';
import { OPEN_ORDER_FILTER } from './orderStatus.js';
import { presentOrder } from './presentOrder.js';
import type { Order } from './schemas.js';

const FILTER_BY_STATUS = { open: OPEN_ORDER_FILTER, delivered: eq(orders.status, 'delivered') };

export async function listOrders(
  context: ServiceContext,
  user: OrderParty,
  { status, cursor }: OrderListQuery,
): Promise<Page<Order>> {
  const filter = and(
    buildPartyFilter(user),
    status && FILTER_BY_STATUS[status],
    buildCursorFilter(orders.sequence, cursor),
  );
  const rows = await findOrderDetails(context, filter, {
    orderBy: desc(orders.sequence),
    limit: PAGE_QUERY_LIMIT,
  });
  return buildPage(rows, (order) => presentOrder(order, user.role, context.clock.getNow()));
}

export async function getOrder(
  context: ServiceContext,
  user: OrderParty,
  orderId: string,
): Promise<Order> {
  const order = await getOrderDetails(context, user, orderId);
  return presentOrder(order, user.role, context.clock.getNow());
}

export async function readProofPhoto(
  context: ServiceContext,
  user: OrderParty,
  orderId: string,
): Promise<Buffer> {
  const { proofPhotoId } = await getOrderDetails(context, user, orderId);
  if (!proofPhotoId) throw new ApiError('NOT_FOUND', `orderId=${orderId} has no proof photo`);
  return readPhoto(context, proofPhotoId);
}
