import type { Order, PingResponse, SellerProfile } from '../../services/api/schema';
import type { Services } from '../../services/services';
import { orderKeys, storeOrder, storeOrderPing } from './orderCache';
import { SELLER_PROFILE_KEY } from './sellerProfile';

/**
 * Applies the delivery's distance and the changes whose socket events were lost. An unchanged
 * response causes no request.
 */
export function applyPingResponse(
  services: Services,
  { online, activeOrderId, orderPing, pendingOffers }: PingResponse,
): void {
  const { queryClient } = services;
  if (orderPing) storeOrderPing(queryClient, orderPing);
  if (queryClient.getQueryData<SellerProfile>(SELLER_PROFILE_KEY)?.online !== online) {
    void queryClient.invalidateQueries({ queryKey: SELLER_PROFILE_KEY });
  }

  const cachedIds = queryClient.getQueryData<Order[]>(orderKeys.open)?.map(({ id }) => id) ?? [];
  const openIds = activeOrderId ? [activeOrderId] : pendingOffers.map(({ id }) => id);
  if (cachedIds.join() === openIds.join()) return;

  pendingOffers.forEach((offer) => storeOrder(services, offer));
  void queryClient.invalidateQueries({ queryKey: orderKeys.open });
}
