import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import type { CancelOrderInput, Order } from '../../services/api/schema';
import { useServices } from '../useServices';
import { orderKeys, storeOrder } from './orderCache';

function useOrderAction<Input>(
  orderId: string,
  sendRequest: (input: Input) => Promise<{ data?: Order }>,
): UseMutationResult<Order, Error, Input> {
  const services = useServices();
  return useMutation({
    mutationFn: (input: Input) => readData(sendRequest(input)),
    onSuccess: (order) => storeOrder(services, order),
    // The other party may have changed the order, or only the response was lost.
    onError: () =>
      void services.queryClient.invalidateQueries({ queryKey: orderKeys.getDetailKey(orderId) }),
  });
}

export function usePickUpOrder(id: string): UseMutationResult<Order, Error, void> {
  const { api } = useServices();
  return useOrderAction(id, () => api.POST('/orders/{id}/pickup', { params: { path: { id } } }));
}

export function useCancelOrder(id: string): UseMutationResult<Order, Error, CancelOrderInput> {
  const { api } = useServices();
  return useOrderAction(id, (body) =>
    api.POST('/orders/{id}/cancel', { params: { path: { id } }, body }),
  );
}
