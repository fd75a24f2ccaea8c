import { io, type Socket } from 'socket.io-client';
import type { Order } from '../../src/modules/orders/schemas.js';
import type { SellerProfile } from '../../src/modules/sellers/schemas.js';
import type { Coordinates } from '../../src/utils/geo.js';
import { readSamplePhoto } from '../photos.js';
import type { SimulatedSellerSeed } from '../seed/data/simulatedSellers.js';
import { buildRoute } from './buildRoute.js';
import { payOverdueBills, restockCatalog } from './sellerMaintenance.js';
import { sendPing } from './sendPing.js';
import type { SimulatedUser } from './simulation.js';

const LOADING_TICK_COUNT = 3;
const RIDE_TICK_COUNT = 22;
const RETURN_TICK_COUNT = 8;

/** Stays online, accepts each offer, delivers it and returns to `seed.position`. */
export async function simulateSeller(
  seller: SimulatedUser,
  seed: SimulatedSellerSeed,
): Promise<void> {
  const socket = io(seller.apiUrl, {
    transports: ['websocket'],
    auth: { token: seller.token },
    forceNew: true,
  });
  try {
    await restockCatalog(seller, seed.catalog);
    await serveOrders(seller, socket, seed);
  } finally {
    socket.close();
  }
}

// Each step follows from the ping's response, so a delivery resumes after a server restart.
async function serveOrders(
  seller: SimulatedUser,
  socket: Socket,
  seed: SimulatedSellerSeed,
): Promise<void> {
  let returnRoute = [await fetchLastPosition(seller, seed.position)];
  while (!seller.signal.aborted) {
    const position = returnRoute.shift() ?? seed.position;
    const { online, activeOrderId, pendingOffers } = await sendPing(socket, position);
    const [offer] = pendingOffers;

    if (!online) {
      await payOverdueBills(seller);
      await seller.sendRequest('PUT', '/sellers/me/availability', { online: true, ...position });
    } else if (activeOrderId) {
      const finalPosition = await fulfillOrder(seller, socket, activeOrderId, position);
      await restockCatalog(seller, seed.catalog);
      returnRoute = buildRoute(finalPosition, seed.position, RETURN_TICK_COUNT);
    } else if (offer && !seed.ignoresOffers) {
      // The delay keeps the pending state on the buyer's screen long enough to be seen.
      await seller.waitForTick();
      await seller.sendRequest('POST', `/orders/${offer.id}/accept`);
    } else {
      await seller.waitForTick();
    }
  }
}

async function fetchLastPosition(
  seller: SimulatedUser,
  defaultPosition: Coordinates,
): Promise<Coordinates> {
  const { lastLat, lastLng } = await seller.sendRequest<SellerProfile>('GET', '/sellers/me');
  return { lat: lastLat ?? defaultPosition.lat, lng: lastLng ?? defaultPosition.lng };
}

/** Returns the seller's position when the order ended. */
async function fulfillOrder(
  seller: SimulatedUser,
  socket: Socket,
  orderId: string,
  origin: Coordinates,
): Promise<Coordinates> {
  const order = await seller.sendRequest<Order>('GET', `/orders/${orderId}`);
  // An order that has ended meanwhile no longer shows its position.
  if (!('lat' in order.addressSnapshot)) return origin;

  if (order.status === 'accepted') {
    for (let tick = 0; tick < LOADING_TICK_COUNT; tick++) {
      await seller.waitForTick();
      await sendPing(socket, origin);
    }
    await seller.sendRequest('POST', `/orders/${orderId}/pickup`);
  }
  for (const position of buildRoute(origin, order.addressSnapshot, RIDE_TICK_COUNT)) {
    const { activeOrderId } = await sendPing(socket, position);
    if (activeOrderId !== orderId) return position;
    await seller.waitForTick();
  }
  await uploadProof(seller, order);
  return order.addressSnapshot;
}

async function uploadProof(seller: SimulatedUser, order: Order): Promise<void> {
  const hasGas = order.items.some((item) => item.category === 'gas');
  const photo = await readSamplePhoto(hasGas ? 'proof-gas' : 'proof-water');
  const form = new FormData();
  form.set('proof', new Blob([photo], { type: 'image/jpeg' }), 'proof.jpg');
  await seller.sendRequest('POST', `/orders/${order.id}/deliver`, form);
}
