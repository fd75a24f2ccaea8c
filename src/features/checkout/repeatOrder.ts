import type { CatalogItem, OrderItem } from '../../services/api/schema';
import type { OrderLine } from '../../stores/cart';
import { getQty, isSameProduct, MAX_LINE_QTY, setQty } from './orderLines';

/** An order's items as another seller supplies them. */
export interface RepeatedOrder {
  /** The seller's item for the order's gas or, in an order without gas, for its first item. */
  mainItem: CatalogItem;
  /** The line of `mainItem` is first. */
  lines: OrderLine[];
  missingItems: OrderItem[];
}

/** Null when `catalog` lacks the main item. A short stock is left to the checkout to report. */
export function repeatOrder(items: OrderItem[], catalog: CatalogItem[]): RepeatedOrder | null {
  const mainProduct = items.find(({ category }) => category === 'gas') ?? items[0];
  const mainItem = mainProduct && findCheapestItem(catalog, mainProduct);
  if (!mainItem) return null;

  let lines: OrderLine[] = [{ item: mainItem, qty: 0 }];
  const missingItems: OrderItem[] = [];
  for (const orderItem of items) {
    const item = findCheapestItem(catalog, orderItem);
    if (item) {
      // Two brands of one product match the same item.
      lines = setQty(lines, item, Math.min(getQty(lines, item) + orderItem.qty, MAX_LINE_QTY));
    } else {
      missingItems.push(orderItem);
    }
  }
  return { mainItem, lines, missingItems };
}

function findCheapestItem(catalog: CatalogItem[], product: OrderItem): CatalogItem | undefined {
  return catalog
    .filter((item) => item.stock > 0 && isSameProduct(item, product))
    .sort((a, b) => a.priceCents - b.priceCents)[0];
}
