import type { Order } from '../../services/api/schema';

/** The change that the seller owes the buyer. 0 when the buyer asked for none. */
export function calculateChangeCents({ changeForCents, subtotalCents }: Order): number {
  return changeForCents === null ? 0 : changeForCents - subtotalCents;
}
