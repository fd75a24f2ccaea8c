import type { LineItem, OrderLine } from '../../stores/cart';

export const MAX_LINE_COUNT = 20;
export const MAX_LINE_QTY = 10;

type Product = Pick<LineItem, 'category' | 'sizeLabel' | 'isRefill'>;
type LineChange = 'removed' | 'outOfStock' | 'stockShort' | 'priceChanged';

/** A line as it can be ordered now. Its `qty` is 0 when the item is unavailable. */
export interface CheckedLine extends OrderLine {
  previousLine: OrderLine;
  changes: LineChange[];
}

/** A no-break space keeps the size's number and unit on one line. */
export function formatItemName({ name, sizeLabel }: Pick<LineItem, 'name' | 'sizeLabel'>): string {
  return `${name} ${sizeLabel.replace(' ', '\u00A0')}`;
}

export function isSameProduct(a: Product, b: Product): boolean {
  return a.category === b.category && a.sizeLabel === b.sizeLabel && a.isRefill === b.isRefill;
}

export function getMaxQty({ stock }: LineItem): number {
  return Math.min(stock, MAX_LINE_QTY);
}

export function getQty(lines: OrderLine[], item: LineItem): number {
  return lines.find((line) => line.item.id === item.id)?.qty ?? 0;
}

/** Adds, updates or (at 0) removes a line. An existing line keeps the price that was accepted. */
export function setQty(lines: OrderLine[], item: LineItem, qty: number): OrderLine[] {
  const existingLine = lines.find((line) => line.item.id === item.id);
  if (!existingLine) return [...lines, { item, qty }];
  if (qty === 0) return lines.filter((line) => line !== existingLine);

  const updatedLine = { item: { ...item, priceCents: existingLine.item.priceCents }, qty };
  return lines.map((line) => (line === existingLine ? updatedLine : line));
}

export function calculateSubtotalCents(lines: OrderLine[]): number {
  return lines.reduce((sum, { item, qty }) => sum + item.priceCents * qty, 0);
}

/** Compares lines with the seller's catalog or, while that is unknown, with their own items. */
export function checkLines(
  lines: OrderLine[],
  catalog: LineItem[] = lines.map(({ item }) => item),
): CheckedLine[] {
  return lines.map((previousLine) => {
    const item = catalog.find(({ id }) => id === previousLine.item.id);
    return {
      item: item ?? previousLine.item,
      qty: Math.min(previousLine.qty, item?.stock ?? 0),
      previousLine,
      changes: listChanges(previousLine, item),
    };
  });
}

function listChanges(line: OrderLine, currentItem: LineItem | undefined): LineChange[] {
  if (!currentItem) return ['removed'];
  if (currentItem.stock === 0) return ['outOfStock'];

  const changes: LineChange[] = [];
  if (currentItem.stock < line.qty) changes.push('stockShort');
  if (currentItem.priceCents !== line.item.priceCents) changes.push('priceChanged');
  return changes;
}

export function hasChanges(line: CheckedLine): boolean {
  return line.changes.length > 0;
}

/** The lines that remain once the buyer accepts every change. */
export function acceptChanges(lines: CheckedLine[]): OrderLine[] {
  return lines.filter(({ qty }) => qty > 0).map(({ item, qty }) => ({ item, qty }));
}
