import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderBar } from '../../components/OrderBar';
import { useOpenOrders, useOrderPing } from '../../hooks/queries/orders';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useFormatters } from '../../i18n/formatters';
import type { Order } from '../../services/api/schema';
import { getFirstName } from '../../utils/names';
import { joinDetails } from '../../utils/text';

/** Opens the buyer's open order, or the Orders tab when there are several. */
export function ActiveOrderBar(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { data: orders = [] } = useOpenOrders();
  const [firstOrder] = orders;
  if (!firstOrder) return null;
  if (orders.length === 1) return <SingleOrderBar order={firstOrder} />;

  return (
    <OrderBar
      title={t('home.activeOrder.several', { orderCount: orders.length })}
      subtitle={joinDetails(...orders.map(({ seller }) => getFirstName(seller.name)))}
      actionLabel={t('home.activeOrder.action')}
      onPress={() => openTab('Orders')}
    />
  );
}

function SingleOrderBar({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const ping = useOrderPing(order.id);

  return (
    <OrderBar
      title={t('home.activeOrder.title', {
        context: order.status,
        name: getFirstName(order.seller.name),
      })}
      subtitle={joinDetails(
        ping && t('home.activeOrder.estimate', { minutes: ping.etaMinutes }),
        formatMoney(order.subtotalCents),
      )}
      actionLabel={t('home.activeOrder.action')}
      onPress={() => navigation.navigate('OrderTracking', { orderId: order.id })}
    />
  );
}
