import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Icon } from '../../components/Icon';
import { getProductArtwork } from '../../components/ProductTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { calculateChangeCents } from '../../features/orders/orderChange';
import { formatOrderItem } from '../../features/orders/orderItems';
import { useFormatters } from '../../i18n/formatters';
import type { Order } from '../../services/api/schema';

/** The items, the payment and the total. A tap opens the order's detail. */
export function OrderSummary({ order }: { order: Order }): ReactNode {
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const paymentText = usePaymentText(order);
  const [firstItem] = order.items;

  return (
    <Touchable
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id }, { pop: true })}
      className="flex-row items-center gap-2 rounded-input bg-surfaceVariant py-3 pl-2.5 pr-2"
    >
      {firstItem && <Artwork name={getProductArtwork(firstItem)} size={40} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="max-w-full gap-0.5">
          {order.items.map((item) => (
            <Text key={item.catalogItemId} variant="bodyStrong">
              {formatOrderItem(item)}
            </Text>
          ))}
          <Text variant="caption" color="textMuted">
            {paymentText}
          </Text>
        </View>
        <Text variant="button">{formatMoney(order.subtotalCents)}</Text>
      </View>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Touchable>
  );
}

function usePaymentText(order: Order): string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { paymentMethod, paymentReceived } = order;
  const changeCents = calculateChangeCents(order);

  if (paymentReceived) return t(`tracking.paymentMade.${paymentMethod}`);
  if (changeCents === 0) return t(`tracking.paymentDue.${paymentMethod}`);
  return t('tracking.paymentWithChange', { change: formatMoney(changeCents) });
}
