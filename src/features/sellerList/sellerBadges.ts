import type { CatalogItem, NearbySeller } from '../../services/api/schema';

type SellerBadge = 'closest' | 'bestPrice';

export type OrderableSeller = NearbySeller & { lowestGasItem: CatalogItem };

export function isSellerOrderable(seller: NearbySeller): seller is OrderableSeller {
  return !seller.isBusy && seller.lowestGasItem !== null;
}

/** Compares `seller` with the other sellers of `listedSellers` who can take an order now. */
export function getSellerBadges(
  seller: NearbySeller,
  listedSellers: NearbySeller[],
): SellerBadge[] {
  if (!isSellerOrderable(seller)) return [];

  const { sizeLabel, isRefill, priceCents } = seller.lowestGasItem;
  const orderableSellers = listedSellers.filter(isSellerOrderable);
  const distancesKm = orderableSellers.map(({ distanceKm }) => distanceKm);
  const comparablePricesCents = orderableSellers
    .map(({ lowestGasItem }) => lowestGasItem)
    .filter((item) => item.sizeLabel === sizeLabel && item.isRefill === isRefill)
    .map((item) => item.priceCents);

  const badges: SellerBadge[] = [];
  if (isDistinctMinimum(seller.distanceKm, distancesKm)) badges.push('closest');
  if (isDistinctMinimum(priceCents, comparablePricesCents)) badges.push('bestPrice');
  return badges;
}

/** False when all values are equal, since a badge would then distinguish no seller. */
function isDistinctMinimum(value: number, values: number[]): boolean {
  return value === Math.min(...values) && value < Math.max(...values);
}
