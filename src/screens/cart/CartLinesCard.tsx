import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { OrderLineRow } from '../../features/checkout/OrderLineRow';
import type { Checkout } from '../../features/checkout/useCheckout';
import { useFormatters } from '../../i18n/formatters';
import type { OrderLine } from '../../stores/cart';
import { useIsNarrowScreen, useShouldStackRow } from '../../theme/screenSize';
import { getFirstName } from '../../utils/names';
import { joinDetails } from '../../utils/text';

export function CartLinesCard({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const tileSize = useIsNarrowScreen() ? 44 : 56;
  const { seller, checkedLines, subtotalCents } = checkout;

  return (
    <Card className="gap-3 px-4 pb-4 pt-1.5">
      <View className="-mb-2 flex-row items-center gap-3">
        <SectionLabel
          label={t('cart.from', { name: getFirstName(seller.name) })}
          className="flex-1 py-2"
        />
        <TextButton
          label={t('cart.addMore')}
          onPress={() => navigation.navigate('Store', { sellerId: seller.id })}
        />
      </View>
      {checkedLines.map((line) => (
        <OrderLineRow
          key={line.item.id}
          checkout={checkout}
          line={line}
          tileSize={tileSize}
          canRemove
        >
          <LineDetails line={line} />
        </OrderLineRow>
      ))}
      <Divider />
      <View accessible className="flex-row items-center gap-3">
        <Text color="textMuted" className="flex-1">
          {t('cart.subtotal')}
        </Text>
        <Text variant="amount">{formatMoney(subtotalCents)}</Text>
      </View>
    </Card>
  );
}

function LineDetails({ line: { item, qty } }: { line: OrderLine }): ReactNode {
  const { t } = useTranslation();
  const price = useFormatters().formatMoney(item.priceCents);
  const isStacked = useShouldStackRow();
  const details = [
    t(item.isRefill ? 'common.product.refill' : 'common.product.newContainer'),
    qty > 1 ? `${qty}\u00A0× ${price}` : price,
  ];
  return (
    <Text variant="caption" color="textMuted">
      {isStacked ? details.join('\n') : joinDetails(...details)}
    </Text>
  );
}
