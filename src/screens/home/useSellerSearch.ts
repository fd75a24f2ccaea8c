import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useRadiusKm } from '../../features/sellerList/searchRadius';
import { useNearbySellers } from '../../hooks/queries/nearbySellers';
import type { Address, NearbySeller } from '../../services/api/schema';
import { useOrderingPreferencesStore } from '../../stores/orderingPreferences';
import { sortSellers, type SortOrder } from './sortSellers';
import { useFreezeWhileTouched, type GestureHandlers } from './useFreezeWhileTouched';

export interface SellerSearch {
  address: Address;
  radiusKm: number;
  sizeLabel: string | null;
  sortOrder: SortOrder;
  setSizeLabel: (sizeLabel: string | null) => void;
  setSortOrder: (sortOrder: SortOrder) => void;
  query: UseQueryResult<NearbySeller[]>;
  /** The query's data as it is shown: sorted, and unchanged while the buyer touches the list. */
  sellers: NearbySeller[];
  gestureHandlers: GestureHandlers;
  /** A refresh that the buyer asked for. Its result is shown at once. */
  refreshSellers: () => Promise<void>;
}

export function useSellerSearch(address: Address): SellerSearch {
  const radiusKm = useRadiusKm();
  const sizeLabel = useOrderingPreferencesStore((state) => state.sizeLabel);
  const [sortOrder, setSortOrder] = useState<SortOrder>('nearest');
  const query = useNearbySellers({ position: address, radiusKm, sizeLabel });
  const latestSellers = useMemo(
    () => sortSellers(query.data ?? [], sortOrder, sizeLabel),
    [query.data, sortOrder, sizeLabel],
  );
  const searchKey = [radiusKm, sizeLabel, sortOrder].join();
  const { items, gestureHandlers, unfreezeItems } = useFreezeWhileTouched(latestSellers, searchKey);

  return {
    address,
    radiusKm,
    sizeLabel,
    sortOrder,
    setSizeLabel: (newLabel) => useOrderingPreferencesStore.setState({ sizeLabel: newLabel }),
    setSortOrder,
    query,
    sellers: items,
    gestureHandlers,
    refreshSellers: () => query.refetch().then(unfreezeItems),
  };
}
