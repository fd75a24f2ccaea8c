import {
  useMutation,
  useMutationState,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readData, type ApiClient } from '../../services/api/client';
import { ApiError, getFailureCode } from '../../services/api/errors';
import type { CatalogItem, CatalogItemInput } from '../../services/api/schema';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { useServices } from '../useServices';
import { OWN_SELLER_KEY } from './sellerProfile';

/** An item with this stock or less is running low. */
export const LOW_STOCK_THRESHOLD = 3;
export const MAX_STOCK = 9999;

const CATALOG_KEY = [...OWN_SELLER_KEY, 'catalog'];
const EDIT_MUTATION_KEY = [...CATALOG_KEY, 'edit'];

/** Stock changes by a difference, so that an edit keeps a decrement made by an order meanwhile. */
interface CatalogItemEdit {
  itemId: string;
  fields?: Partial<Omit<CatalogItemInput, 'id' | 'version' | 'stock'>>;
  stockDelta?: number;
  /** The stock that the seller typed, which identifies a repeat after a lost response. */
  typedStock?: number;
}

type CatalogMutation<Variables> = UseMutationResult<CatalogItem[], Error, Variables>;

export function applyEdit(item: CatalogItem, edit: Omit<CatalogItemEdit, 'itemId'>): CatalogItem {
  const { fields, stockDelta = 0, typedStock } = edit;
  // A decrease always applies, because an order could also have produced the typed stock.
  const isRepeatedIncrease = stockDelta > 0 && item.stock === typedStock;
  const stock = isRepeatedIncrease ? item.stock : item.stock + stockDelta;
  return { ...item, ...fields, stock: Math.min(Math.max(stock, 0), MAX_STOCK) };
}

async function fetchCatalog(api: ApiClient): Promise<CatalogItem[]> {
  return (await readData(api.GET('/catalog'))).items;
}

async function saveItems(api: ApiClient, items: CatalogItemInput[]): Promise<CatalogItem[]> {
  return (await readData(api.PUT('/catalog', { body: { items } }))).items;
}

async function saveEdit(
  api: ApiClient,
  catalog: CatalogItem[],
  edit: CatalogItemEdit,
): Promise<CatalogItem[]> {
  const item = catalog.find(({ id }) => id === edit.itemId);
  if (!item) throw new ApiError('NOT_FOUND', `itemId=${edit.itemId} is not in the catalog`);
  return saveItems(api, [applyEdit(item, edit)]);
}

export function useCatalog(): UseQueryResult<CatalogItem[]> {
  const { api } = useServices();
  return useQuery({ ...PERSISTED_QUERY, queryKey: CATALOG_KEY, queryFn: () => fetchCatalog(api) });
}

function useCatalogMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<CatalogItem[]>,
  mutationKey = CATALOG_KEY,
): CatalogMutation<Variables> {
  const { queryClient } = useServices();
  return useMutation({
    mutationKey,
    mutationFn,
    // Writes run in series, because each needs the item version that the previous one returns.
    scope: { id: 'catalog' },
    async onSuccess(catalog) {
      await queryClient.cancelQueries({ queryKey: CATALOG_KEY });
      queryClient.setQueryData(CATALOG_KEY, catalog);
    },
    onSettled() {
      const isLastWrite = queryClient.isMutating({ mutationKey: CATALOG_KEY }) === 1;
      if (isLastWrite) void queryClient.invalidateQueries({ queryKey: CATALOG_KEY });
    },
  });
}

/** Creates the items without an `id` and replaces the others. A stale `version` is refused. */
export function useSaveCatalogItems(): CatalogMutation<CatalogItemInput[]> {
  const { api } = useServices();
  return useCatalogMutation((items) => saveItems(api, items));
}

/** When the cached item is stale, the edit is applied again to the server's version. */
export function useEditCatalogItem(): CatalogMutation<CatalogItemEdit> {
  const { api, queryClient } = useServices();
  return useCatalogMutation(async (edit) => {
    try {
      return await saveEdit(api, queryClient.getQueryData(CATALOG_KEY) ?? [], edit);
    } catch (error) {
      if (getFailureCode(error) !== 'CATALOG_ITEM_CHANGED') throw error;
      return saveEdit(api, await fetchCatalog(api), edit);
    }
  }, EDIT_MUTATION_KEY);
}

/** `item` as it will be once its pending edits are saved. */
export function useOptimisticItem(item: CatalogItem): CatalogItem {
  const pendingEdits = useMutationState({
    filters: { mutationKey: EDIT_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables as CatalogItemEdit,
  });
  return pendingEdits.filter(({ itemId }) => itemId === item.id).reduce(applyEdit, item);
}

export function useDeleteCatalogItem(): CatalogMutation<string> {
  const { api } = useServices();
  return useCatalogMutation(
    async (id) => (await readData(api.DELETE('/catalog/{id}', { params: { path: { id } } }))).items,
  );
}
