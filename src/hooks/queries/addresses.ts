import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import type { Address, AddressInput, AddressUpdate } from '../../services/api/schema';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { useOrderingPreferencesStore } from '../../stores/orderingPreferences';
import { useServices } from '../useServices';

export const MAX_ADDRESS_COUNT = 20;

const ADDRESSES_KEY = ['addresses'];

export function useAddresses(): UseQueryResult<Address[]> {
  const { api } = useServices();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ADDRESSES_KEY,
    queryFn: async () => (await readData(api.GET('/addresses'))).items,
  });
}

/** The address that the buyer picked, else the default or, once that is deleted, the newest. */
export function useSelectedAddress(): Address | undefined {
  const { data: addresses = [] } = useAddresses();
  const selectedAddressId = useOrderingPreferencesStore((state) => state.selectedAddressId);
  return (
    addresses.find(({ id }) => id === selectedAddressId) ??
    addresses.find(({ isDefault }) => isDefault) ??
    addresses[0]
  );
}

export function selectAddress(addressId: string): void {
  useOrderingPreferencesStore.setState({ selectedAddressId: addressId });
}

/** Shows a change even if the refetch fails. The refetch brings the new default and order. */
function updateCachedAddresses(
  queryClient: QueryClient,
  update: (addresses: Address[]) => Address[],
): void {
  queryClient.setQueryData<Address[]>(ADDRESSES_KEY, (addresses = []) => update(addresses));
  void queryClient.invalidateQueries({ queryKey: ADDRESSES_KEY });
}

function mergeSavedAddress(addresses: Address[], savedAddress: Address): Address[] {
  return addresses.map((address) =>
    address.id === savedAddress.id
      ? savedAddress
      : { ...address, isDefault: address.isDefault && !savedAddress.isDefault },
  );
}

export function useCreateAddress(): UseMutationResult<Address, Error, AddressInput> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (body) => readData(api.POST('/addresses', { body })),
    onSuccess(address) {
      updateCachedAddresses(queryClient, (addresses) =>
        mergeSavedAddress([address, ...addresses.filter(({ id }) => id !== address.id)], address),
      );
      selectAddress(address.id);
    },
  });
}

export function useUpdateAddress(): UseMutationResult<
  Address,
  Error,
  AddressUpdate & { id: string }
> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      readData(api.PATCH('/addresses/{id}', { params: { path: { id } }, body })),
    onSuccess: (address) =>
      updateCachedAddresses(queryClient, (addresses) => mergeSavedAddress(addresses, address)),
  });
}

export function useDeleteAddress(): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (id) => api.DELETE('/addresses/{id}', { params: { path: { id } } }),
    onSuccess: (_response, deletedId) =>
      updateCachedAddresses(queryClient, (addresses) =>
        addresses.filter(({ id }) => id !== deletedId),
      ),
  });
}
