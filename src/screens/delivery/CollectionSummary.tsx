import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { calculateChangeCents } from '../../features/orders/orderChange';
import { formatOrderItem } from '../../features/orders/orderItems';
import { useFormatters } from '../../i18n/formatters';
import type { Order } from '../../services/api/schema';

/** The payment and empty containers to collect, and the change and items to deliver. */
export function CollectionSummary({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { items, paymentMethod, subtotalCents } = order;
  const changeCents = calculateChangeCents(order);
  const refillCount = items.reduce((count, item) => count + (item.isRefill ? item.qty : 0), 0);

  return (
    <View className="gap-0.5 rounded-input bg-surfaceVariant p-3">
      <AmountRow label={t(`delivery.collect.${paymentMethod}`)} amountCents={subtotalCents} />
      {changeCents > 0 && (
        <AmountRow
          label={t('delivery.changeFor', { amount: formatMoney(subtotalCents + changeCents) })}
          amountCents={changeCents}
        />
      )}
      <View className="mt-1 border-t border-border pt-1.5">
        {items.map((item) => (
          <Text key={item.catalogItemId}>{formatOrderItem(item)}</Text>
        ))}
      </View>
      {refillCount > 0 && (
        <Text variant="captionStrong" color="textMuted">
          {t('delivery.emptyContainers', { count: refillCount })}
        </Text>
      )}
    </View>
  );
}

function AmountRow({ label, amountCents }: { label: string; amountCents: number }): ReactNode {
  const { formatMoney } = useFormatters();
  return (
    <View accessible className="flex-row items-center gap-3">
      <Text variant="bodyStrong" className="flex-1">
        {label}
      </Text>
      <Text variant="amount">{formatMoney(amountCents)}</Text>
    </View>
  );
}
