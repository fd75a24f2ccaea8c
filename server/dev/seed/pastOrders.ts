import { getOnlyRow } from '../../src/db/queries.js';
import type { AddressSnapshot, OrderRow } from '../../src/db/schema/orders.js';
import { getPeriod, getPeriodStart } from '../../src/modules/billing/periods.js';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/time.js';
import { selectItem } from '../selectItem.js';
import { COMMENTS_BY_STARS } from './data/comments.js';
import type { SeededBuyer, SeededSeller } from './seedUsers.js';

const HISTORY_DURATION_MS = 75 * DAY_MS;
const MIN_DELIVERY_INTERVAL_MS = 37 * MINUTE_MS;

export interface PastOrder {
  buyer: SeededBuyer;
  seller: SeededSeller;
  address: AddressSnapshot;
  createdAt: Date;
  status: 'delivered' | 'cancelled' | 'expired';
  paymentMethod: OrderRow['paymentMethod'];
  /** In addition to one gas cylinder. */
  waterQty?: number;
  rating?: { stars: number; comment?: string | null };
}

type OrderTemplate = Pick<PastOrder, 'status' | 'paymentMethod' | 'waterQty' | 'rating'> & {
  hoursAgo: number;
  sellerName: string;
  addressLabel?: string;
};

const TEST_BUYER_ORDERS: OrderTemplate[] = [
  {
    hoursAgo: 47,
    sellerName: 'Carlos Lima',
    status: 'delivered',
    paymentMethod: 'pix',
    waterQty: 2,
  },
  { hoursAgo: 47.05, sellerName: 'Valdir Machado', status: 'expired', paymentMethod: 'pix' },
  {
    hoursAgo: 458.4,
    sellerName: 'Marta Silveira',
    addressLabel: 'Casa da mãe',
    status: 'delivered',
    paymentMethod: 'card',
    waterQty: 1,
    rating: { stars: 4 },
  },
  {
    hoursAgo: 961.3,
    sellerName: 'Carlos Lima',
    status: 'delivered',
    paymentMethod: 'cash',
    rating: { stars: 5, comment: 'Rápido, e conferiu se não tinha vazamento.' },
  },
  { hoursAgo: 961.7, sellerName: 'João Becker', status: 'cancelled', paymentMethod: 'cash' },
];

export function buildTestBuyerOrders(
  buyer: SeededBuyer,
  sellers: SeededSeller[],
  now: Date,
): PastOrder[] {
  return TEST_BUYER_ORDERS.map(({ hoursAgo, sellerName, addressLabel = 'Casa', ...fields }) => ({
    ...fields,
    buyer,
    seller: getOnlyRow(sellers.filter((seller) => seller.user.name === sellerName)),
    address: getOnlyRow(buyer.addresses.filter((address) => address.label === addressLabel)),
    createdAt: addMilliseconds(now, -hoursAgo * HOUR_MS),
  }));
}

/** Ages grow quadratically, so that a few deliveries fall on the last day. */
export function buildSellerHistory(
  buyer: SeededBuyer,
  seller: SeededSeller,
  now: Date,
): PastOrder[] {
  const { deliveryCount, averageStars } = seller.history;
  // The bill of the month before last is overdue on every day of this month.
  const endTime = seller.hasOverdueBill ? getPreviousMonthEnd(getPreviousMonthEnd(now)) : now;

  return Array.from({ length: deliveryCount }, (_, index) => {
    const ageMs =
      (index + 1) * MIN_DELIVERY_INTERVAL_MS + (index / deliveryCount) ** 2 * HISTORY_DURATION_MS;
    // Differences of a rounded running total are whole stars whose mean is `averageStars`.
    const stars = Math.round(averageStars * (index + 1)) - Math.round(averageStars * index);
    // The offset starts each seller's reviews at a different comment.
    const comment = selectItem(COMMENTS_BY_STARS[stars] ?? [null], index + deliveryCount);
    return {
      buyer,
      seller,
      address: selectItem(buyer.addresses, index),
      createdAt: addMilliseconds(endTime, -ageMs),
      status: 'delivered',
      paymentMethod: selectItem(['pix', 'cash', 'pix', 'card'] as const, index),
      waterQty: index % 3,
      rating: { stars, comment },
    };
  });
}

function getPreviousMonthEnd(time: Date): Date {
  return addMilliseconds(getPeriodStart(getPeriod(time)), -1);
}
