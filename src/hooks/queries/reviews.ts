import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import type { Review } from '../../services/api/schema';
import { useServices } from '../useServices';
import { CURSOR_PAGINATION, flattenPages } from './pagination';

/** A seller's reviews, newest first. */
export function useSellerReviews(sellerId: string): UseInfiniteQueryResult<Review[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: ['sellers', 'reviews', sellerId],
    queryFn: ({ pageParam: cursor }) =>
      readData(
        api.GET('/sellers/{id}/ratings', { params: { path: { id: sellerId }, query: { cursor } } }),
      ),
    ...CURSOR_PAGINATION,
    select: (data) => flattenPages(data),
  });
}
