import { buildOrder } from './factories';

export function getTimeAgo(durationMs: number) {
  return new Date(Date.now() - durationMs).toISOString();
}

/** A position 0.6 km north-west of the default address, received now. */
export function buildPing(fields = {}) {
  return {
    orderId: 'order-1',
    lat: -30.0297,
    lng: -51.2149,
    heading: 135,
    at: getTimeAgo(0),
    distanceKm: 0.6,
    etaMinutes: 2,
    ...fields,
  };
}

export function buildOnTheWayOrder(fields = {}) {
  return buildOrder({
    status: 'on_the_way',
    version: 3,
    seller: { ...buildOrder().seller, phone: '51991234567' },
    buyer: { name: 'Ana Souza', phone: '51998765432' },
    acceptedAt: getTimeAgo(0),
    pickedUpAt: getTimeAgo(0),
    lastPing: buildPing(),
    ...fields,
  });
}

export function buildDeliveredOrder(fields = {}) {
  return buildOnTheWayOrder({
    status: 'delivered',
    version: 4,
    buyer: null,
    lastPing: null,
    deliveredAt: getTimeAgo(0),
    endedAt: getTimeAgo(0),
    paymentReceived: true,
    proofPath: '/orders/order-1/proof',
    canRate: true,
    ...fields,
  });
}

export function buildCancelledOrder(fields = {}) {
  return buildOrder({
    status: 'cancelled',
    version: 4,
    endedAt: getTimeAgo(0),
    cancelledBy: 'seller',
    cancelReason: 'vehicle_problem',
    ...fields,
  });
}
