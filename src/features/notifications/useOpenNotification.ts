import { useNavigation } from '@react-navigation/native';
import { useOpenOrders } from '../../hooks/queries/orders';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOpenTab } from '../../hooks/useOpenTab';
import { isOrderActive } from '../../services/api/orderStatus';
import type { Notification } from '../../services/api/schema';

/** Returns the function that opens the order, verification or bill that a notification is about. */
export function useOpenNotification(): (
  notification: Pick<Notification, 'type' | 'refId'>,
) => void {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { role } = useCurrentUser();
  const { data: openOrders } = useOpenOrders();

  function openOrder(orderId: string): void {
    const order = openOrders?.find(({ id }) => id === orderId);
    if (role === 'buyer') navigation.navigate('OrderTracking', { orderId });
    else if (!order) navigation.navigate('OrderDetail', { orderId });
    else if (isOrderActive(order)) navigation.navigate('Delivery', { orderId });
    else openTab('Today');
  }

  return ({ type, refId }) => {
    switch (type) {
      case 'order_update':
      case 'new_order':
        return openOrder(refId);
      case 'verification':
        return navigation.navigate('VerificationStatus');
      case 'bill':
        return navigation.navigate(
          'Tabs',
          { screen: 'Bill', params: { billId: refId } },
          { pop: true },
        );
      case 'availability':
        return openTab('Today');
    }
  };
}
