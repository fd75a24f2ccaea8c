import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { useFetchSellerDetail } from '../../hooks/queries/sellerDetail';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useOpenTab } from '../../hooks/useOpenTab';
import type { CatalogItem, Order, SellerDetail } from '../../services/api/schema';
import { setCart, useCartStore, type Cart, type OrderLine } from '../../stores/cart';
import { checkOrder, getUnavailability, type Unavailability } from './checkOrder';
import { ReplaceCartDialog } from './ReplaceCartDialog';
import { SellerUnavailableDialog } from './SellerUnavailable';

interface OrderAgainButtonProps extends Pick<ButtonProps, 'size' | 'variant'> {
  order: Order;
}

/** Fills the cart with an order's items at today's prices, and opens it. */
export function OrderAgainButton({ order, ...appearance }: OrderAgainButtonProps): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const isFocused = useIsFocused();
  const isConnected = useIsConnected();
  const fetchSeller = useFetchSellerDetail();
  const [unavailability, setUnavailability] = useState<Unavailability | null>(null);
  const [pendingCart, setPendingCart] = useState<Cart | null>(null);

  function refillCart(seller: SellerDetail): void {
    const cart = { seller, lines: buildRepeatedLines(order, seller.catalog) };
    const check = checkOrder(cart.lines, { data: seller });
    if (check.unavailability) return setUnavailability(check.unavailability);
    if (useCartStore.getState().cart) return setPendingCart(cart);

    setCart(cart);
    openTab('Cart');
  }

  function orderAgain(): void {
    fetchSeller.mutate(order.sellerId, {
      onSuccess: refillCart,
      onError: (error) => setUnavailability(getUnavailability({ error })),
    });
  }

  return (
    <>
      <Button
        {...appearance}
        label={t('checkout.orderAgain')}
        isLoading={fetchSeller.isPending}
        isDisabled={!isConnected}
        onPress={orderAgain}
      />
      {isFocused && unavailability && (
        <SellerUnavailableDialog
          reason={unavailability}
          sellerName={order.seller.name}
          onClose={() => setUnavailability(null)}
        />
      )}
      {isFocused && pendingCart && (
        <ReplaceCartDialog
          newCart={pendingCart}
          onReplaced={() => openTab('Cart')}
          onClose={() => setPendingCart(null)}
        />
      )}
    </>
  );
}

/** An item that left the catalog keeps its line, without stock, so that the cart can say so. */
function buildRepeatedLines(order: Order, catalog: CatalogItem[]): OrderLine[] {
  return order.items.map(({ catalogItemId, unitPriceCents, qty, ...product }) => {
    const removedItem = { ...product, id: catalogItemId, priceCents: unitPriceCents, stock: 0 };
    return { item: catalog.find(({ id }) => id === catalogItemId) ?? removedItem, qty };
  });
}
