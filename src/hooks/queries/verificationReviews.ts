import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import type { Verification } from '../../services/api/schema';
import { useServices } from '../useServices';
import { CURSOR_PAGINATION, flattenPages } from './pagination';

// These queries hold other people's CPFs, so none is persisted.
const VERIFICATIONS_KEY = ['verifications'];
const POLL_INTERVAL_MS = 15_000;

export type ReviewDecision =
  { verification: 'approved' } | { verification: 'rejected'; reason: string };

/** The verifications pending review, oldest first. No socket event reports a new one. */
export function useVerificationQueue(): UseInfiniteQueryResult<Verification[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [...VERIFICATIONS_KEY, 'queue'],
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET('/verifications', { params: { query: { cursor } } })),
    ...CURSOR_PAGINATION,
    select: flattenPages,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useVerification(sellerId: string): UseQueryResult<Verification> {
  const { api } = useServices();
  return useQuery({
    queryKey: [...VERIFICATIONS_KEY, 'detail', sellerId],
    queryFn: () =>
      readData(api.GET('/verifications/{sellerId}', { params: { path: { sellerId } } })),
    // A resubmission has the same sellerId, so a cached copy could show the previous photos.
    gcTime: 0,
  });
}

export function useReviewVerification({
  sellerId,
  submittedAt,
}: Verification): UseMutationResult<unknown, Error, ReviewDecision> {
  const { api, queryClient } = useServices();
  const params = { path: { sellerId } };
  return useMutation({
    mutationFn: (decision) =>
      decision.verification === 'approved'
        ? api.POST('/verifications/{sellerId}/approve', { params, body: { submittedAt } })
        : api.POST('/verifications/{sellerId}/reject', {
            params,
            body: { submittedAt, reason: decision.reason },
          }),
    // After ALREADY_REVIEWED, the refetch brings the other reviewer's decision or a resubmission.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: VERIFICATIONS_KEY }),
  });
}
