import type { Address, PlaceOrderInput } from '../../services/api/schema';
import type { Cart } from '../../stores/cart';
import { calculateSubtotalCents } from './orderLines';
import type { Payment } from './usePaymentForm';

export function buildOrderInput(
  { seller, lines }: Cart,
  address: Address,
  payment: Payment,
): PlaceOrderInput {
  return {
    sellerId: seller.id,
    addressId: address.id,
    items: lines.map(({ item, qty }) => ({ catalogItemId: item.id, qty })),
    expectedSubtotalCents: calculateSubtotalCents(lines),
    ...payment,
  };
}
