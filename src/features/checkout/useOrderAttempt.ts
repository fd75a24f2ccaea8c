import { hashKey, useIsMutating, useQueryClient } from '@tanstack/react-query';
import { PLACE_ORDER_KEY, usePlaceOrder } from '../../hooks/queries/placeOrder';
import { getFailureCode, isTransientFailure, type FailureCode } from '../../services/api/errors';
import type { Order, PlaceOrderInput } from '../../services/api/schema';
import { acquireIdempotencyKey } from '../../stores/idempotencyKeys';

const PLACE_ORDER_FILTER = { mutationKey: PLACE_ORDER_KEY };

interface OrderAttemptOptions {
  /** The order as the buyer has it now. */
  input: PlaceOrderInput | undefined;
  onPlaced: (order: Order) => void;
  onFailure: (code: FailureCode) => void;
}

interface OrderAttemptState {
  isSending: boolean;
  /** `input` was sent and got no definite answer, so the server may have created the order. */
  isUnconfirmed: boolean;
  sendOrder: (input: PlaceOrderInput) => void;
}

/** Sends orders one at a time, and repeats an unconfirmed one with its Idempotency-Key. */
export function useOrderAttempt({
  input,
  onPlaced,
  onFailure,
}: OrderAttemptOptions): OrderAttemptState {
  const queryClient = useQueryClient();
  const { mutate, variables: lastAttempt, isPending, error } = usePlaceOrder(onPlaced);
  const isSending = useIsMutating(PLACE_ORDER_FILTER) > 0;

  const isUnanswered = isPending || (error !== null && isTransientFailure(error));
  const isSameInput = hashKey([lastAttempt?.input]) === hashKey([input]);
  const unconfirmedAttempt = isUnanswered && isSameInput ? lastAttempt : undefined;

  function sendOrder(newInput: PlaceOrderInput): void {
    // A second tap can arrive before `isSending` is rendered, so the cache is read directly.
    if (queryClient.isMutating(PLACE_ORDER_FILTER) > 0) return;

    const attempt = unconfirmedAttempt ?? {
      idempotencyKey: acquireIdempotencyKey(newInput),
      input: newInput,
    };
    mutate(attempt, { onError: (failure) => onFailure(getFailureCode(failure)) });
  }

  return { isSending, isUnconfirmed: unconfirmedAttempt !== undefined, sendOrder };
}
