import { useEffect, useReducer } from 'react';
import { useOpenOrders } from '../../hooks/queries/orders';
import { useServices } from '../../hooks/useServices';
import type { Order } from '../../services/api/schema';

/** Oldest first. An offer leaves at its deadline, without waiting for the server's event. */
export function usePendingOffers(): Order[] {
  const { serverClock } = useServices();
  const { data: openOrders = [] } = useOpenOrders();
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);

  const getRemainingMs = ({ expiresAt }: Order): number =>
    Date.parse(expiresAt) - serverClock.getNowMs();
  const offers = openOrders.filter(
    (order) => order.status === 'pending' && getRemainingMs(order) > 0,
  );

  useEffect(() => {
    const [oldestOffer] = offers;
    if (!oldestOffer) return undefined;
    const timer = setTimeout(forceRender, getRemainingMs(oldestOffer));
    return () => clearTimeout(timer);
  });

  return offers;
}
