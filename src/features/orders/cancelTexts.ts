import type { TFunction } from 'i18next';
import type { Order, User } from '../../services/api/schema';

/** Why an order was cancelled, in a few words addressed to `role`. Null for any other order. */
export function getCancelReasonText(
  t: TFunction,
  { cancelReason, cancelNote }: Pick<Order, 'cancelReason' | 'cancelNote'>,
  role: User['role'],
): string | null {
  if (!cancelReason) return null;
  if (cancelReason === 'other' && cancelNote) return cancelNote;

  return role === 'seller'
    ? t(`delivery.cancelReasons.${cancelReason}`)
    : t(`tracking.cancelReasons.${cancelReason}`);
}
