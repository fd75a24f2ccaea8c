import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { getCancelReasonText } from '../../features/orders/cancelTexts';
import { OrderTimeline } from '../../features/orders/OrderTimeline';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../i18n/formatters';
import type { Order } from '../../services/api/schema';
import { ORDER_STATUS_STYLES } from './orderStatusStyles';

export function OrderStatusCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { role } = useCurrentUser();
  const endReason =
    order.status === 'expired'
      ? t('orders.detail.expiryReason')
      : getCancelReasonText(t, order, role);

  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile {...ORDER_STATUS_STYLES[order.status]} />
        <View className="flex-1">
          <Text role="heading" aria-live="polite" variant="title">
            {t(`orders.statuses.${order.status}`)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDateTime(order.endedAt ?? order.createdAt)}
          </Text>
        </View>
      </View>
      <OrderTimeline order={order} />
      {endReason !== null && (
        <Notice tone="neutral" icon="information-circle" message={endReason} />
      )}
    </Card>
  );
}
