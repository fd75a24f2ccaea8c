import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import type { Address } from '../../services/api/schema';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { useOrderingPreferencesStore } from '../../stores/orderingPreferences';
import { useServices } from '../useServices';

const ADDRESSES_KEY = ['addresses'];

export function useAddresses(): UseQueryResult<Address[]> {
  const { api } = useServices();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ADDRESSES_KEY,
    queryFn: async () => (await readData(api.GET('/addresses'))).items,
  });
}

/** The address that the buyer picked, else the default one. */
export function useSelectedAddress(): Address | undefined {
  const { data: addresses = [] } = useAddresses();
  const selectedAddressId = useOrderingPreferencesStore((state) => state.selectedAddressId);
  return (
    addresses.find(({ id }) => id === selectedAddressId) ??
    addresses.find(({ isDefault }) => isDefault)
  );
}
