import { getOnlyRow } from '../../db/queries.js';
import type { OrderRow } from '../../db/schema/orders.js';
import type { Dependencies, ServiceContext } from '../../dependencies.js';
import type { Coordinates } from '../../utils/geo.js';
import type { AuthenticatedUser } from '../auth/sessions.js';
import { listOpenOrders } from '../orders/openOrders.js';
import { presentPing } from '../orders/presentPing.js';
import type { Order, OrderPing } from '../orders/schemas.js';
import type { PingInput, PingResponse } from './schemas.js';

// Parameters: $1 sellerId, $2 lat, $3 lng, $4 heading, $5 the time of receipt.
//
// A ping is the most frequent write, so it is one prepared statement outside a transaction.
// `for share` reads the order again if it ended while the statement waited for the seller's row.
const RECORD_PING_SQL = `
  with seller as (
    update seller_profiles set last_lat = $2, last_lng = $3, last_seen_at = $5
    where user_id = $1
    returning user_id, online
  ), active_order as (
    select id, buyer_id as "buyerId", status, address_snapshot as destination
    from seller join orders on seller_id = seller.user_id
    where status in ('accepted', 'on_the_way')
    for share of orders
  ), latest_ping as (
    insert into location_pings (order_id, lat, lng, heading, at)
    select id, $2, $3, $4, $5 from active_order
    on conflict (order_id) do update set lat = $2, lng = $3, heading = $4, at = $5
  )
  select online,
    (select row_to_json(active_order) from active_order) as "activeOrder",
    exists (select from orders where seller_id = $1 and status = 'pending') as "hasPendingOffer"
  from seller`;

interface PingRow {
  online: boolean;
  activeOrder: (Pick<OrderRow, 'id' | 'buyerId' | 'status'> & { destination: Coordinates }) | null;
  hasPendingOffer: boolean;
}

/** Stores the position and sends it to the buyer of the active order. It never sets `online`. */
export async function recordPing(
  dependencies: Dependencies,
  seller: AuthenticatedUser,
  { lat, lng, heading = null }: PingInput,
): Promise<PingResponse> {
  const receivedAt = dependencies.clock.getNow();
  const { rows } = await dependencies.pool.query<PingRow>({
    name: 'record_ping',
    text: RECORD_PING_SQL,
    values: [seller.id, lat, lng, heading, receivedAt],
  });
  const { online, activeOrder, hasPendingOffer } = getOnlyRow(rows);

  let orderPing: OrderPing | null = null;
  if (activeOrder) {
    const ping = { orderId: activeOrder.id, lat, lng, heading, at: receivedAt };
    orderPing = presentPing(ping, activeOrder.destination, activeOrder.status);
    dependencies.realtime.emitToUser(activeOrder.buyerId, 'ping', orderPing);
  }
  return {
    online,
    activeOrderId: activeOrder?.id ?? null,
    orderPing,
    pendingOffers: hasPendingOffer ? await listUnexpiredOffers(dependencies, seller) : [],
  };
}

async function listUnexpiredOffers(
  context: ServiceContext,
  seller: AuthenticatedUser,
): Promise<Order[]> {
  const openOrders = await listOpenOrders(context, seller);
  const now = context.clock.getNow();
  return openOrders.filter((order) => order.status === 'pending' && order.expiresAt > now);
}
