import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionCard } from '../../components/ActionCard';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { ProductTile } from '../../components/ProductTile';
import { Text } from '../../components/Text';
import { OrderAgainButton } from '../../features/checkout/OrderAgainButton';
import { formatOrderItem } from '../../features/orders/orderItems';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../i18n/formatters';
import type { Order } from '../../services/api/schema';
import { useIsNarrowScreen } from '../../theme/screenSize';
import { ORDER_STATUS_STYLES } from './orderStatusStyles';
import { useFollowOrder } from './useFollowOrder';

export const OrderCard = memo(function OrderCard({ order }: { order: Order }): ReactNode {
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const followAction = useFollowOrder(order);
  const canOrderAgain = useCurrentUser().role === 'buyer' && order.status === 'delivered';

  function openDetail(): void {
    navigation.navigate('OrderDetail', { orderId: order.id });
  }

  return (
    <ActionCard
      header={<OrderHeader order={order} />}
      onPress={followAction?.onPress ?? openDetail}
    >
      <Divider />
      <View className="min-h-11 flex-row items-center gap-3">
        <View accessible className="flex-1">
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {order.items.map(formatOrderItem).join(', ')}
          </Text>
          <Text variant="amount">{formatMoney(order.subtotalCents)}</Text>
        </View>
        {followAction && <Button size="small" {...followAction} />}
        {/* The key keeps a recycled row from inheriting another order's pending request. */}
        {canOrderAgain && (
          <OrderAgainButton key={order.id} order={order} size="small" variant="tonal" />
        )}
        {!followAction && !canOrderAgain && <Icon name="chevron-forward" color="textMuted" />}
      </View>
    </ActionCard>
  );
});

function OrderHeader({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { role } = useCurrentUser();
  const isBadgeBesideDate = useIsNarrowScreen();
  const [firstItem] = order.items;
  // A seller sees the buyer's name only during the delivery.
  const title =
    role === 'buyer'
      ? order.seller.name || t('common.deletedAccount')
      : order.buyer?.name || order.addressSnapshot.district || order.addressSnapshot.city;
  const badge = (
    <Badge
      label={t(`orders.statuses.${order.status}`)}
      tone={ORDER_STATUS_STYLES[order.status].tone}
    />
  );

  return (
    <>
      {firstItem && <ProductTile product={firstItem} size={46} />}
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="subtitle" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          {!isBadgeBesideDate && badge}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="caption" color="textMuted">
            {formatDateTime(order.createdAt)}
          </Text>
          {isBadgeBesideDate && badge}
        </View>
      </View>
    </>
  );
}
