import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ProductTile } from '../../components/ProductTile';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { useShouldStackRow } from '../../theme/screenSize';
import { LineChanges } from './LineChanges';
import { formatItemName, getMaxQty, type CheckedLine } from './orderLines';
import type { Checkout } from './useCheckout';

interface QtyControlProps {
  checkout: Checkout;
  line: CheckedLine;
  canRemove: boolean;
}

interface OrderLineRowProps extends QtyControlProps {
  tileSize: number;
  /** The details under the item's name. */
  children: ReactNode;
}

/** On a narrow screen the name has its own line, above the details and the stepper. */
export function OrderLineRow({ tileSize, children, ...control }: OrderLineRowProps): ReactNode {
  const { line } = control;
  const isAvailable = line.qty > 0;
  const isNameAbove = useShouldStackRow();
  const name = (
    <Text variant="bodyStrong" color={isAvailable ? 'text' : 'textMuted'}>
      {formatItemName(line.item)}
    </Text>
  );

  return (
    <View className="flex-row items-start gap-3">
      <ProductTile product={line.item} size={tileSize} isUnavailable={!isAvailable} />
      <View className="flex-1 gap-1 self-center">
        {isNameAbove && name}
        <View className="flex-row flex-wrap items-center gap-1">
          <View className="grow basis-[84px]">
            {!isNameAbove && name}
            {isAvailable ? children : <LineChanges line={line} />}
          </View>
          <QtyControl {...control} />
        </View>
        {isAvailable && <LineChanges line={line} />}
      </View>
    </View>
  );
}

function QtyControl({ checkout, line, canRemove }: QtyControlProps): ReactNode {
  const { t } = useTranslation();
  const name = formatItemName(line.item);

  function changeQty(qty: number): void {
    checkout.changeQty(line.item, qty);
  }

  if (line.qty > 0) {
    return (
      <Stepper
        name={name}
        value={line.qty}
        min={1}
        max={getMaxQty(line.item)}
        isDisabled={checkout.isSending}
        onChange={changeQty}
        onRemove={canRemove ? () => changeQty(0) : undefined}
      />
    );
  }
  if (!canRemove) return null;
  return (
    <IconButton
      icon="trash-outline"
      label={t('common.remove', { name })}
      variant="neutral"
      onPress={() => changeQty(0)}
    />
  );
}
