import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import type { CatalogItem, NearbySeller, Order } from '../../services/api/schema';
import type { Coordinates } from '../../utils/geo';
import { useServices } from '../useServices';
import { NEARBY_REFETCH_MS } from './nearbySellers';

// Each seller's catalog is one more request.
const MAX_SELLER_COUNT = 5;

export type AlternativeSeller = NearbySeller & { catalog: CatalogItem[] };

/** The nearest free sellers other than `order`'s who have its gas size, with their catalogs. */
export function useAlternativeSellers(
  order: Order,
  { lat, lng }: Coordinates,
  radiusKm: number,
): UseQueryResult<AlternativeSeller[]> {
  const { api } = useServices();
  const sizeLabel = order.items.find(({ category }) => category === 'gas')?.sizeLabel;
  const query = { lat, lng, radiusKm, sizeLabel };

  async function addCatalog(seller: NearbySeller): Promise<AlternativeSeller> {
    const params = { path: { id: seller.id } };
    const { catalog } = await readData(api.GET('/sellers/{id}', { params }));
    return { ...seller, catalog };
  }

  return useQuery({
    queryKey: ['sellers', 'alternatives', order.sellerId, query],
    async queryFn() {
      const { items } = await readData(api.GET('/sellers/nearby', { params: { query } }));
      const sellers = items
        .filter(({ id, isBusy }) => id !== order.sellerId && !isBusy)
        .filter(({ lowestGasItem }) => lowestGasItem !== null || sizeLabel === undefined);
      return Promise.all(sellers.slice(0, MAX_SELLER_COUNT).map(addCatalog));
    },
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: NEARBY_REFETCH_MS,
  });
}
