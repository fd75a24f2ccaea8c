import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { isOrderActive, isOrderOpen } from '../../services/api/orderStatus';
import type { Order } from '../../services/api/schema';

/** The action that opens an order's live screen. Null when the user's role has none for it. */
export function useFollowOrder(order: Order): { label: string; onPress: () => void } | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const params = { orderId: order.id };

  if (role === 'buyer' && isOrderOpen(order)) {
    return {
      label: t('orders.track'),
      onPress: () => navigation.navigate('OrderTracking', params),
    };
  }
  if (role === 'seller' && isOrderActive(order)) {
    return { label: t('common.continue'), onPress: () => navigation.navigate('Delivery', params) };
  }
  return null;
}
