import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderBar } from '../../components/OrderBar';
import { useOpenOrders } from '../../hooks/queries/orders';
import { useFormatters } from '../../i18n/formatters';
import { isOrderActive } from '../../services/api/orderStatus';
import { joinDetails } from '../../utils/text';

export function ActiveDeliveryCard(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const order = useOpenOrders().data?.find(isOrderActive);
  if (!order) return null;

  return (
    <OrderBar
      title={t('dashboard.activeDelivery.title')}
      subtitle={joinDetails(formatMoney(order.subtotalCents), order.addressSnapshot.district)}
      actionLabel={t('dashboard.activeDelivery.action')}
      onPress={() => navigation.navigate('Delivery', { orderId: order.id })}
    />
  );
}
