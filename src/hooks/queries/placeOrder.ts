import { matchQuery, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import { isTransientFailure, TRANSIENT_CODES } from '../../services/api/errors';
import type { Order, PlaceOrderInput } from '../../services/api/schema';
import { playSuccessHaptic } from '../../services/feedback';
import { releaseIdempotencyKey } from '../../stores/idempotencyKeys';
import { useOrderingPreferencesStore } from '../../stores/orderingPreferences';
import { useServices } from '../useServices';
import { orderKeys, storeOrder } from './orderCache';

export const PLACE_ORDER_KEY = ['placeOrder'];

interface OrderAttempt {
  idempotencyKey: string;
  input: PlaceOrderInput;
}

/** `onPlaced` also runs when the caller was unmounted while the request was in flight. */
export function usePlaceOrder(
  onPlaced: (order: Order) => void,
): UseMutationResult<Order, Error, OrderAttempt> {
  const services = useServices();
  return useMutation({
    mutationKey: PLACE_ORDER_KEY,
    mutationFn: ({ idempotencyKey, input }) =>
      readData(
        services.api.POST('/orders', {
          params: { header: { 'idempotency-key': idempotencyKey } },
          body: input,
        }),
      ),
    onSuccess(order) {
      storeOrder(services, order);
      releaseIdempotencyKey(order);
      useOrderingPreferencesStore.setState({ paymentMethod: order.paymentMethod });
      playSuccessHaptic();
      onPlaced(order);
    },
    async onError(error) {
      if (isTransientFailure(error)) {
        // The server may have created the order, in which case another one needs a confirmation.
        void services.queryClient.invalidateQueries({ queryKey: orderKeys.open });
      } else {
        // A refusal means that the cached seller, catalog, addresses or orders are outdated. It is
        // reported after the refetch, so that its dialog can say what changed. The history's many
        // pages are left out, since they would delay it.
        await services.queryClient.invalidateQueries({
          predicate: (query) => !matchQuery({ queryKey: orderKeys.history }, query),
        });
      }
    },
    meta: {
      handledCodes: [
        ...TRANSIENT_CODES,
        'PRICE_CHANGED',
        'INSUFFICIENT_STOCK',
        'SELLER_OFFLINE',
        'SELLER_BUSY',
        'OPEN_ORDER_LIMIT_REACHED',
      ],
    },
  });
}
