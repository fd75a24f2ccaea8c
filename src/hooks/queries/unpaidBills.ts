import {
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import type { UnpaidBill } from '../../services/api/schema';
import { useServices } from '../useServices';
import { CURSOR_PAGINATION, flattenPages } from './pagination';

const UNPAID_BILLS_KEY = ['unpaidBills'];
const POLL_INTERVAL_MS = 60_000;

/** Every seller's unpaid bills, for a reviewer. No socket event reports a change. */
export function useUnpaidBills(): UseInfiniteQueryResult<UnpaidBill[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: UNPAID_BILLS_KEY,
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET('/bills/unpaid', { params: { query: { cursor } } })),
    ...CURSOR_PAGINATION,
    select: flattenPages,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useConfirmPayment(
  billId: string,
): UseMutationResult<unknown, Error, { paymentRef: string }> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (body) =>
      api.POST('/bills/{id}/confirm-payment', { params: { path: { id: billId } }, body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: UNPAID_BILLS_KEY }),
    meta: { handledCodes: ['VALIDATION_FAILED'] },
  });
}
