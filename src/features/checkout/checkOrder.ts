import { getFailureCode } from '../../services/api/errors';
import type { SellerDetail } from '../../services/api/schema';
import type { OrderLine } from '../../stores/cart';
import { calculateSubtotalCents, checkLines, type CheckedLine } from './orderLines';

export type Unavailability = 'notFound' | 'offline' | 'busy' | 'outOfStock';

/** The outcome of the last request for a seller. It is empty while the seller is unknown. */
interface SellerResult {
  data?: SellerDetail;
  error?: Error | null;
}

export interface OrderCheck {
  checkedLines: CheckedLine[];
  subtotalCents: number;
  /** Why the order cannot be sent. */
  unavailability: Unavailability | null;
}

export function getUnavailability({ data: seller, error }: SellerResult): Unavailability | null {
  if (getFailureCode(error) === 'NOT_FOUND') return 'notFound';
  if (!seller) return null;
  if (!seller.isOnline) return 'offline';
  return seller.isBusy ? 'busy' : null;
}

export function checkOrder(lines: OrderLine[], sellerResult: SellerResult): OrderCheck {
  const checkedLines = checkLines(lines, sellerResult.data?.catalog);
  const isOutOfStock = checkedLines.every(({ qty }) => qty === 0);
  return {
    checkedLines,
    subtotalCents: calculateSubtotalCents(checkedLines),
    unavailability: getUnavailability(sellerResult) ?? (isOutOfStock ? 'outOfStock' : null),
  };
}
