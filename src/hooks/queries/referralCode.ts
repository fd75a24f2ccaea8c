import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import type { SellerDetail } from '../../services/api/schema';
import { REFERRAL_CODE_LENGTH } from '../../utils/referralCode';
import { useServices } from '../useServices';

/** Runs when `code` is complete. The result is not cached, since the seller must be online now. */
export function useSellerByReferralCode(code: string): UseQueryResult<SellerDetail> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['sellers', 'byCode', code],
    queryFn: () => readData(api.GET('/sellers/by-code/{code}', { params: { path: { code } } })),
    enabled: code.length === REFERRAL_CODE_LENGTH,
    gcTime: 0,
  });
}
