/** Wraps around at the end of `items`. */
export function selectItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('Expected at least 1 item');
  return item;
}
