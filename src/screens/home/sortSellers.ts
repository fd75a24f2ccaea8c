import type { NearbySeller } from '../../services/api/schema';

export const SORT_ORDERS = ['nearest', 'cheapest', 'bestRated'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

// The server orders by distance and then by price. The sort is stable, so ties keep that order.
const COMPARATORS: Record<SortOrder, (a: NearbySeller, b: NearbySeller) => number> = {
  nearest: (a, b) => a.distanceKm - b.distanceKm,
  cheapest: (a, b) => getSortPriceCents(a) - getSortPriceCents(b),
  bestRated: (a, b) => b.ratingAvg - a.ratingAvg || b.ratingCount - a.ratingCount,
};

/** With a `sizeLabel` filter, the sellers who lack that size come last. */
export function sortSellers(
  sellers: NearbySeller[],
  sortOrder: SortOrder,
  sizeLabel: string | null,
): NearbySeller[] {
  const sortedSellers = [...sellers].sort(COMPARATORS[sortOrder]);
  if (sizeLabel === null) return sortedSellers;

  return [
    ...sortedSellers.filter(({ lowestGasItem }) => lowestGasItem !== null),
    ...sortedSellers.filter(({ lowestGasItem }) => lowestGasItem === null),
  ];
}

function getSortPriceCents({ lowestGasItem }: NearbySeller): number {
  return lowestGasItem?.priceCents ?? Number.MAX_SAFE_INTEGER;
}
