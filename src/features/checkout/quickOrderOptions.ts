import type { LineItem } from '../../stores/cart';
import { isSameProduct } from './orderLines';

function getWeightKg({ sizeLabel }: LineItem): number {
  return Number.parseFloat(sizeLabel) || 0;
}

/** `selectedItem` and the cheapest gas in stock of each other size and kind: refills first. */
export function listGasOptions(catalog: LineItem[], selectedItem: LineItem): LineItem[] {
  const itemsByPrice = catalog
    .filter(({ category, stock }) => category === 'gas' && stock > 0)
    .filter(({ id }) => id !== selectedItem.id)
    .sort((a, b) => a.priceCents - b.priceCents);

  return [selectedItem, ...itemsByPrice]
    .filter(
      (item, index, items) => items.findIndex((other) => isSameProduct(item, other)) === index,
    )
    .sort((a, b) => Number(b.isRefill) - Number(a.isRefill) || getWeightKg(a) - getWeightKg(b));
}

/** The seller's first water refill in stock, else their first water in stock. */
export function findWaterOption(catalog: LineItem[]): LineItem | undefined {
  const items = catalog.filter(({ category, stock }) => category === 'water' && stock > 0);
  return items.find(({ isRefill }) => isRefill) ?? items[0];
}
