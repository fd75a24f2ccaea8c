import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import type { SellerProfile } from '../../services/api/schema';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { useServices } from '../useServices';

/**
 * The prefix of the signed-in seller's queries: profile, catalog, summary and bills. They are
 * refetched after each order change and notification.
 */
export const OWN_SELLER_KEY = ['ownSeller'];

export const SELLER_PROFILE_KEY = [...OWN_SELLER_KEY, 'profile'];

export function useSellerProfile(): UseQueryResult<SellerProfile> {
  const { api } = useServices();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: SELLER_PROFILE_KEY,
    queryFn: () => readData(api.GET('/sellers/me')),
  });
}
