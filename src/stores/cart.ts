import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { CatalogItem, SellerDetail } from '../services/api/schema';
import { accountStorage } from './accountStorage';

export type SellerIdentity = Pick<SellerDetail, 'id' | 'name'>;
export type LineItem = Omit<CatalogItem, 'sellerId' | 'active' | 'version'>;

export interface OrderLine {
  /** The item as the buyer last accepted it. The catalog may have changed since. */
  item: LineItem;
  qty: number;
}

export interface Cart {
  seller: SellerIdentity;
  lines: OrderLine[];
}

/** The signed-in buyer's cart, which is null instead of having no lines. */
export const useCartStore = create<{ cart: Cart | null }>()(
  persist((): { cart: Cart | null } => ({ cart: null }), {
    name: 'cart',
    storage: createJSONStorage(() => accountStorage),
    skipHydration: true,
  }),
);

export function setCart({ seller: { id, name }, lines }: Cart): void {
  useCartStore.setState({ cart: lines.length > 0 ? { seller: { id, name }, lines } : null });
}

export function clearCart(): void {
  useCartStore.setState({ cart: null });
}

export function useCartUnitCount(): number {
  return useCartStore(({ cart }) => cart?.lines.reduce((sum, { qty }) => sum + qty, 0) ?? 0);
}
