import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getQty, MAX_LINE_COUNT, MAX_LINE_QTY, setQty } from '../../features/checkout/orderLines';
import type { CatalogItem, SellerDetail } from '../../services/api/schema';
import { playTapHaptic, showToast } from '../../services/feedback';
import { setCart, useCartStore, type Cart, type OrderLine } from '../../stores/cart';

export interface SellerCart {
  /** Empty when the cart belongs to another seller. */
  lines: OrderLine[];
  /** Replaces another seller's cart if the buyer confirms. */
  pendingCart: Cart | null;
  addUnit: (item: CatalogItem) => void;
  removeUnit: (item: CatalogItem) => void;
  discardPendingCart: () => void;
}

/** The cart as one seller's store reads and changes it. */
export function useSellerCart(seller: SellerDetail): SellerCart {
  const { t } = useTranslation();
  const cart = useCartStore((state) => state.cart);
  const [pendingCart, setPendingCart] = useState<Cart | null>(null);
  const lines = cart?.seller.id === seller.id ? cart.lines : [];

  function getLimitText(item: CatalogItem): string | null {
    const qty = getQty(lines, item);
    if (qty >= MAX_LINE_QTY) return t('store.limits.qty', { max: MAX_LINE_QTY });
    if (qty >= item.stock) return t('store.limits.stock');
    const exceedsLineCount = qty === 0 && lines.length >= MAX_LINE_COUNT;
    return exceedsLineCount ? t('store.limits.lineCount', { max: MAX_LINE_COUNT }) : null;
  }

  function changeQty(item: CatalogItem, qty: number): void {
    const newCart = { seller, lines: setQty(lines, item, qty) };
    playTapHaptic();
    if (cart && cart.seller.id !== seller.id) setPendingCart(newCart);
    else setCart(newCart);
  }

  return {
    lines,
    pendingCart,
    addUnit(item) {
      const limitText = getLimitText(item);
      if (limitText) showToast('info', limitText);
      else changeQty(item, getQty(lines, item) + 1);
    },
    removeUnit: (item) => changeQty(item, getQty(lines, item) - 1),
    discardPendingCart: () => setPendingCart(null),
  };
}
