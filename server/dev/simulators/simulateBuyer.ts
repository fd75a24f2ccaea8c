import type { Page } from '../../src/db/pagination.js';
import { getOnlyRow } from '../../src/db/queries.js';
import { ApiError } from '../../src/errors.js';
import type { Address } from '../../src/modules/addresses/schemas.js';
import type { Order } from '../../src/modules/orders/schemas.js';
import type { SellerDetail } from '../../src/modules/sellers/schemas.js';
import type { SimulatedUser } from './simulation.js';

// Added to both coordinates, this is about 0.7 km.
const ADDRESS_OFFSET_DEGREES = 0.005;
const BANKNOTE_CENTS = 5000;

/** Places one order each time one of the sellers goes online, and rates each delivery. */
export async function simulateBuyer(buyer: SimulatedUser, sellerIds: string[]): Promise<void> {
  const orderedSellerIds = new Set<string>();
  while (!buyer.signal.aborted) {
    for (const sellerId of sellerIds) {
      const seller = await findSeller(buyer, sellerId);
      if (!seller?.isOnline) {
        orderedSellerIds.delete(sellerId);
      } else if (!orderedSellerIds.has(sellerId) && canTakeOrder(seller)) {
        // The delay lets the seller see the dashboard go online before the offer covers it.
        await buyer.waitForTick();
        await placeOrder(buyer, seller);
        orderedSellerIds.add(sellerId);
      }
    }
    await rateDeliveries(buyer);
    await buyer.waitForTick();
  }
}

/** Null for a seller who is not approved yet. */
async function findSeller(buyer: SimulatedUser, sellerId: string): Promise<SellerDetail | null> {
  try {
    return await buyer.sendRequest<SellerDetail>('GET', `/sellers/${sellerId}`);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'NOT_FOUND') return null;
    throw error;
  }
}

function canTakeOrder(seller: SellerDetail): boolean {
  return !seller.isBusy && seller.catalog.some((item) => item.stock > 0);
}

/** Orders one gas item and one water item, of those in stock. */
async function placeOrder(buyer: SimulatedUser, seller: SellerDetail): Promise<void> {
  const items = ['gas', 'water'].flatMap(
    (category) => seller.catalog.find((item) => item.category === category && item.stock > 0) ?? [],
  );
  const subtotalCents = items.reduce((sum, item) => sum + item.priceCents, 0);
  const address = await moveAddressNearSeller(buyer, seller);

  await buyer.sendRequest('POST', '/orders', {
    sellerId: seller.id,
    addressId: address.id,
    items: items.map((item) => ({ catalogItemId: item.id, qty: 1 })),
    paymentMethod: 'cash',
    changeForCents: Math.ceil(subtotalCents / BANKNOTE_CENTS) * BANKNOTE_CENTS,
    expectedSubtotalCents: subtotalCents,
  });
}

// A phone reports its real position, which may be far from Porto Alegre.
async function moveAddressNearSeller(
  { sendRequest }: SimulatedUser,
  { id, lat, lng }: SellerDetail,
): Promise<Address> {
  if (lat === null || lng === null) throw new Error(`sellerId=${id} has no position`);

  const addresses = await sendRequest<Page<Address>>('GET', '/addresses');
  return sendRequest('PATCH', `/addresses/${getOnlyRow(addresses.items).id}`, {
    lat: lat + ADDRESS_OFFSET_DEGREES,
    lng: lng + ADDRESS_OFFSET_DEGREES,
  });
}

async function rateDeliveries({ sendRequest }: SimulatedUser): Promise<void> {
  const orders = await sendRequest<Page<Order>>('GET', '/orders?status=delivered');
  for (const order of orders.items.filter(({ canRate }) => canRate)) {
    await sendRequest('POST', '/ratings', {
      orderId: order.id,
      stars: 5,
      comment: 'Chegou rapidinho e com o troco certo. Obrigada!',
    });
  }
}
