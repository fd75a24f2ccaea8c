import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowsSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useLatestDeliveries } from '../../hooks/queries/sales';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useFormatters } from '../../i18n/formatters';
import type { Order } from '../../services/api/schema';
import { joinDetails } from '../../utils/text';
import { RetryCard } from './RetryCard';

export function LatestDeliveries(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <>
      <View className="-my-2 flex-row items-center gap-3">
        <Text role="heading" variant="title" className="flex-1">
          {t('dashboard.latestDeliveries.title')}
        </Text>
        <TextButton
          label={t('dashboard.latestDeliveries.seeAll')}
          onPress={() => openTab('Orders')}
        />
      </View>
      <DeliveryList />
    </>
  );
}

function DeliveryList(): ReactNode {
  const { t } = useTranslation();
  const { data: orders, isLoading, refetch } = useLatestDeliveries();

  if (isLoading) return <RowsSkeleton rowCount={1} />;
  if (!orders) {
    return <RetryCard message={t('dashboard.latestDeliveries.loadFailed')} onRetry={refetch} />;
  }
  if (orders.length > 0)
    return orders.map((order) => <DeliveryCard key={order.id} order={order} />);
  return (
    <Card className="px-4 py-3">
      <ListRow
        icon="receipt"
        tone="neutral"
        title={t('dashboard.latestDeliveries.empty.title')}
        subtitle={t('dashboard.latestDeliveries.empty.hint')}
      />
    </Card>
  );
}

function DeliveryCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatMoney } = useFormatters();

  return (
    <Card
      className="flex-row items-center gap-3 px-4 py-3"
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <IconTile icon="checkmark-circle" tone="success" />
      <View className="flex-1">
        <View className="flex-row gap-2">
          <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
            {order.addressSnapshot.district}
          </Text>
          <Text variant="bodyStrong">{formatMoney(order.subtotalCents)}</Text>
        </View>
        <Text variant="caption" color="textMuted">
          {joinDetails(
            formatDateTime(order.deliveredAt),
            t(`common.paymentMethods.${order.paymentMethod}`),
          )}
        </Text>
      </View>
    </Card>
  );
}
