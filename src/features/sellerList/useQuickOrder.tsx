import { useState, type ReactNode } from 'react';
import type { Order } from '../../services/api/schema';
import { QuickOrderSheet } from '../checkout/QuickOrderSheet';
import type { OrderableSeller } from './sellerBadges';

interface QuickOrder {
  openQuickOrder: (seller: OrderableSeller) => void;
  quickOrderSheet: ReactNode;
}

/** The sheet keeps the seller as tapped, so a refresh of the list cannot change its price. */
export function useQuickOrder(previousOrder?: Order): QuickOrder {
  const [seller, setSeller] = useState<OrderableSeller | null>(null);

  return {
    openQuickOrder: setSeller,
    quickOrderSheet: seller && (
      <QuickOrderSheet
        seller={seller}
        item={seller.lowestGasItem}
        previousOrder={previousOrder}
        onClose={() => setSeller(null)}
      />
    ),
  };
}
