import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import type { Order } from '../../services/api/schema';
import { useServices } from '../useServices';
import { NOTIFICATIONS_KEY } from './notifications';
import { orderKeys, storeOrder } from './orderCache';
import { OWN_SELLER_KEY } from './sellerProfile';

/** `onAnswered` also runs when the order's socket event has already unmounted the caller. */
export function useAnswerOffer(
  answer: 'accept' | 'decline',
  onAnswered: () => void,
): UseMutationResult<Order, Error, string> {
  const services = useServices();
  const { api, queryClient } = services;
  return useMutation({
    mutationFn: (id) => readData(api.POST(`/orders/{id}/${answer}`, { params: { path: { id } } })),
    onSuccess(order) {
      storeOrder(services, order);
      // The server has marked the offer's notification as read.
      void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
      onAnswered();
    },
    // A refusal means that the cached offer or stock is outdated.
    onError() {
      void queryClient.invalidateQueries({ queryKey: orderKeys.open });
      void queryClient.invalidateQueries({ queryKey: OWN_SELLER_KEY });
    },
    meta: { handledCodes: ['INSUFFICIENT_STOCK'] },
  });
}
