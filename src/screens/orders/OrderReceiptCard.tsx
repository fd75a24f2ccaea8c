import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ProductTile } from '../../components/ProductTile';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { calculateChangeCents } from '../../features/orders/orderChange';
import { formatOrderItem } from '../../features/orders/orderItems';
import { useFormatters } from '../../i18n/formatters';
import { isOrderOpen } from '../../services/api/orderStatus';
import type { Order, OrderItem } from '../../services/api/schema';
import { joinDetails } from '../../utils/text';

export function OrderReceiptCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { items, subtotalCents, paymentMethod } = order;
  const changeCents = calculateChangeCents(order);
  const paymentStatus = getPaymentStatus(order);

  return (
    <Card>
      <SectionLabel label={t('orders.detail.items')} />
      {items.map((item) => (
        <ItemRow key={item.catalogItemId} item={item} />
      ))}
      <Divider />
      <View className="gap-1">
        <View accessible className="flex-row items-center justify-between gap-3">
          <Text variant="bodyStrong" className="shrink">
            {t('orders.detail.total')}
          </Text>
          <Text variant="amount">{formatMoney(subtotalCents)}</Text>
        </View>
        <ValueRow
          label={t('orders.detail.payment')}
          value={joinDetails(
            t(`common.paymentMethods.${paymentMethod}`),
            t(`orders.detail.paymentStatuses.${paymentStatus}`),
          )}
        />
        {changeCents > 0 && paymentStatus !== 'notCharged' && (
          <ValueRow
            label={t('orders.detail.changeFor', {
              amount: formatMoney(subtotalCents + changeCents),
            })}
            value={formatMoney(changeCents)}
          />
        )}
      </View>
    </Card>
  );
}

function getPaymentStatus(order: Order): 'paid' | 'due' | 'notCharged' {
  if (order.paymentReceived) return 'paid';
  return isOrderOpen(order) ? 'due' : 'notCharged';
}

function ItemRow({ item }: { item: OrderItem }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { isRefill, qty, unitPriceCents } = item;

  return (
    <View accessible className="flex-row items-center gap-3">
      <ProductTile product={item} size={44} />
      <View className="flex-1">
        <Text variant="bodyStrong">{formatOrderItem(item)}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="caption" color="textMuted">
            {joinDetails(
              t(isRefill ? 'common.product.refill' : 'common.product.newContainer'),
              qty > 1 && t('orders.detail.unitPrice', { price: formatMoney(unitPriceCents) }),
            )}
          </Text>
          <Text className="grow text-right">{formatMoney(qty * unitPriceCents)}</Text>
        </View>
      </View>
    </View>
  );
}

function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap gap-x-3">
      <Text color="textMuted">{label}</Text>
      <Text className="grow text-right">{value}</Text>
    </View>
  );
}
