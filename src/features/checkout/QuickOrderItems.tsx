import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';
import type { LineItem } from '../../stores/cart';
import { useIsShortScreen } from '../../theme/screenSize';
import { OrderLineRow } from './OrderLineRow';
import { findWaterOption, listGasOptions } from './quickOrderOptions';
import type { Checkout } from './useCheckout';

interface QuickOrderLinesProps {
  checkout: Checkout;
  onGasChange: (item: LineItem) => void;
}

export function QuickOrderLines({ checkout, onGasChange }: QuickOrderLinesProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const tileSize = useIsShortScreen() ? 56 : 72;

  return checkout.checkedLines.map((line) => {
    const isGas = line.item.category === 'gas';
    return (
      <Fragment key={line.item.category}>
        <OrderLineRow checkout={checkout} line={line} tileSize={tileSize} canRemove={!isGas}>
          <Text variant="caption" color="textMuted">
            {t(line.item.isRefill ? 'checkout.sheet.refill' : 'checkout.sheet.newContainer')}
          </Text>
          <Text variant="button">{formatMoney(line.item.priceCents)}</Text>
        </OrderLineRow>
        {isGas && (
          <GasChips checkout={checkout} selectedItem={line.item} onGasChange={onGasChange} />
        )}
      </Fragment>
    );
  });
}

function GasChips({
  checkout,
  selectedItem,
  onGasChange,
}: QuickOrderLinesProps & { selectedItem: LineItem }): ReactNode {
  const { t } = useTranslation();
  const { formatProductSize } = useFormatters();
  const options = listGasOptions(checkout.sellerDetail?.catalog ?? [], selectedItem);
  if (options.length === 1) return null;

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
          isSelected={item === selectedItem}
          onPress={() => {
            if (item !== selectedItem) onGasChange(item);
          }}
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
