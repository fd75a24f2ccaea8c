import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useOpenOrders } from '../../hooks/queries/orders';
import { isOrderActive } from '../../services/api/orderStatus';

/** Opens the delivery that was in progress when the app started, from the cache or the server. */
export function useDeliveryRestore(): void {
  const navigation = useNavigation();
  const { data: openOrders, isFetchedAfterMount, isSuccess } = useOpenOrders();
  const orderId = openOrders?.find(isOrderActive)?.id;
  const hasServerAnswered = isFetchedAfterMount && isSuccess;
  const isSettledRef = useRef(false);

  useEffect(() => {
    if (isSettledRef.current) return;

    isSettledRef.current = orderId !== undefined || hasServerAnswered;
    if (orderId) navigation.navigate('Delivery', { orderId }, { pop: true });
  }, [navigation, orderId, hasServerAnswered]);
}
