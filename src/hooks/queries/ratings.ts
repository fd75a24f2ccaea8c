import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import type { Order, Rating, RatingInput } from '../../services/api/schema';
import { useServices } from '../useServices';
import { orderKeys } from './orderCache';

export function useRateOrder(): UseMutationResult<Rating, Error, RatingInput> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (body) => readData(api.POST('/ratings', { body })),
    onSuccess({ orderId, stars, comment }) {
      queryClient.setQueryData<Order>(
        orderKeys.getDetailKey(orderId),
        (order) => order && { ...order, rating: { stars, comment }, canRate: false },
      );
    },
    onSettled(_rating, _error, { orderId }) {
      void queryClient.invalidateQueries({ queryKey: orderKeys.getDetailKey(orderId) });
    },
  });
}
