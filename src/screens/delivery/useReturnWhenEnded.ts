import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOrder } from '../../hooks/queries/orders';
import { isOrderActive } from '../../services/api/orderStatus';

/** Returns to the delivery screen, which shows the outcome, when either party ends the order. */
export function useReturnWhenEnded(orderId: string): void {
  const navigation = useNavigation();
  const { data: order } = useOrder(orderId);
  const hasEnded = order !== undefined && !isOrderActive(order);

  useEffect(() => {
    if (hasEnded) navigation.dispatch(StackActions.popTo('Delivery', { orderId }));
  }, [hasEnded, navigation, orderId]);
}
