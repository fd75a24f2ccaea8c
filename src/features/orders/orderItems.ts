import type { OrderItem } from '../../services/api/schema';
import { formatItemName } from '../checkout/orderLines';

/** "2 × Cooking gas 13 kg" */
export function formatOrderItem(item: OrderItem): string {
  return `${item.qty}\u00A0×\u00A0${formatItemName(item)}`;
}
