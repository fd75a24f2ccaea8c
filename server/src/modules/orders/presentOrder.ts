import type { Role } from '../../db/schema/users.js';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';
import { isWithinRatingPeriod } from '../ratings/ratingPeriod.js';
import type { OrderDetails } from './orderDetails.js';
import { isActiveStatus } from './orderStatus.js';
import { presentPing } from './presentPing.js';
import type { Order, OrderPing } from './schemas.js';

/** The buyer can still call after a delivery, in case of a gas leak. */
const SELLER_PHONE_RETENTION_MS = DAY_MS;

type PartyFields = Pick<Order, 'addressSnapshot' | 'rating' | 'canRate'>;

/** The order as its buyer or its seller may see it at `now`. */
export function presentOrder(order: OrderDetails, role: Role, now: Date): Order {
  return {
    ...order,
    ...(role === 'buyer' ? presentBuyerFields(order, now) : presentSellerFields(order)),
    buyer: isActiveStatus(order.status) ? order.buyer : null,
    seller: {
      ...order.seller,
      ...order.sellerProfile,
      phone: isSellerPhoneVisible(order, now) ? order.seller.phone : null,
    },
    lastPing: presentLastPing(order),
    proofPath: order.proofPhotoId ? `/orders/${order.id}/proof` : null,
    serverTime: now,
  };
}

function presentBuyerFields(order: OrderDetails, now: Date): PartyFields {
  const { addressSnapshot, rating, deliveredAt } = order;
  return { addressSnapshot, rating, canRate: !rating && isWithinRatingPeriod(deliveredAt, now) };
}

// The label is the buyer's private name for the address, and a rating shown on its order would
// identify its author.
function presentSellerFields({ addressSnapshot, status }: OrderDetails): PartyFields {
  const { district, city, state } = addressSnapshot;
  return {
    addressSnapshot: isActiveStatus(status)
      ? { ...addressSnapshot, label: '' }
      : { district, city, state },
    rating: null,
    canRate: false,
  };
}

function isSellerPhoneVisible({ status, deliveredAt }: OrderDetails, now: Date): boolean {
  if (deliveredAt) return now < addMilliseconds(deliveredAt, SELLER_PHONE_RETENTION_MS);
  return isActiveStatus(status);
}

function presentLastPing({ lastPing, addressSnapshot, status }: OrderDetails): OrderPing | null {
  if (!lastPing || !isActiveStatus(status) || !('lat' in addressSnapshot)) return null;
  return presentPing(lastPing, addressSnapshot, status);
}
