import type { OrderRow } from '../../db/schema/orders.js';
import type { locationPings } from '../../db/schema/pings.js';
import {
  calculateDistanceKm,
  estimateDeliveryMinutes,
  estimateTravelMinutes,
  roundDistanceKm,
  type Coordinates,
} from '../../utils/geo.js';
import type { OrderPing } from './schemas.js';

export function presentPing(
  ping: typeof locationPings.$inferSelect,
  destination: Coordinates,
  status: OrderRow['status'],
): OrderPing {
  const distanceKm = calculateDistanceKm(ping, destination);
  const estimateMinutes = status === 'on_the_way' ? estimateTravelMinutes : estimateDeliveryMinutes;
  return {
    ...ping,
    distanceKm: roundDistanceKm(distanceKm),
    etaMinutes: estimateMinutes(distanceKm),
  };
}
