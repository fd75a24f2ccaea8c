import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';
import type { LineItem } from '../../stores/cart';
import { useIsShortScreen } from '../../theme/screenSize';
import { OrderLineRow } from './OrderLineRow';
import type { CheckedLine } from './orderLines';
import { findWaterOption, listGasOptions } from './quickOrderOptions';
import type { Checkout } from './useCheckout';

/** The first line cannot be removed. While there is one gas line, chips change its size. */
export function QuickOrderLines({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { checkedLines } = checkout;
  const tileSize = useIsShortScreen() ? 56 : 72;
  const hasOneGasLine = checkedLines.filter(({ item }) => item.category === 'gas').length === 1;

  return checkedLines.map((line, index) => (
    // An item's id as the key would remount the chips, and drop their focus, at each selection.
    <Fragment key={index}>
      <OrderLineRow checkout={checkout} line={line} tileSize={tileSize} canRemove={index > 0}>
        <Text variant="caption" color="textMuted">
          {t(line.item.isRefill ? 'checkout.sheet.refill' : 'checkout.sheet.newContainer')}
        </Text>
        <Text variant="button">{formatMoney(line.item.priceCents)}</Text>
      </OrderLineRow>
      {hasOneGasLine && line.item.category === 'gas' && (
        <GasChips checkout={checkout} line={line} />
      )}
    </Fragment>
  ));
}

function GasChips({ checkout, line }: { checkout: Checkout; line: CheckedLine }): ReactNode {
  const { t } = useTranslation();
  const { formatProductSize } = useFormatters();
  const options = listGasOptions(checkout.sellerDetail?.catalog ?? [], line.item);
  if (options.length === 1) return null;

  function selectItem(item: LineItem): void {
    if (item === line.item) return;
    const newLine = { item, qty: Math.min(line.previousLine.qty, item.stock) };
    checkout.changeLines(
      checkout.checkedLines.map((other) => (other === line ? newLine : other.previousLine)),
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('checkout.sheet.gasSize')}
      className="-my-1 flex-row flex-wrap gap-x-2"
    >
      {options.map((item) => (
        <Chip
          key={item.id}
          label={item.isRefill ? item.sizeLabel : formatProductSize(item)}
          isSelected={item === line.item}
          onPress={() => selectItem(item)}
        />
      ))}
    </View>
  );
}

interface MoreProductChipsProps {
  checkout: Checkout;
  onOpenStore: () => void;
}

export function MoreProductChips({ checkout, onOpenStore }: MoreProductChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const water = findWaterOption(checkout.sellerDetail?.catalog ?? []);
  const hasWater = checkout.checkedLines.some(({ item }) => item.category === 'water');

  return (
    <View className="-my-1 flex-row flex-wrap gap-x-2">
      {water && !hasWater && (
        <Chip
          icon="water"
          iconColor="info"
          label={t('checkout.sheet.addWater', { price: formatMoney(water.priceCents) })}
          onPress={() => checkout.changeQty(water, 1)}
        />
      )}
      <Chip
        label={t('checkout.sheet.allProducts')}
        trailingIcon="chevron-forward"
        onPress={onOpenStore}
      />
    </View>
  );
}
