/** "1 × Cooking gas 13 kg" */
export function formatOrderItem(item: { qty: number; name: string; sizeLabel: string }): string {
  return `${item.qty} × ${item.name} ${item.sizeLabel}`;
}
