import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProductTile } from '../../components/ProductTile';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { MAX_STOCK } from '../../hooks/queries/catalog';
import { joinDetails } from '../../utils/text';
import { formatOrderItem } from '../orders/orderItems';
import type { OfferLine } from './useStockCorrection';

interface OfferLineRowProps {
  line: OfferLine;
  isEditable: boolean;
  onStockChange: (stock: number) => void;
}

export function OfferLineRow({ line, isEditable, onStockChange }: OfferLineRowProps): ReactNode {
  const { t } = useTranslation();
  const { item, catalogItem, isDeleted, isShort } = line;

  return (
    <View className="gap-2">
      <View accessible className="flex-row items-center gap-3">
        <ProductTile product={item} size={48} isUnavailable={isDeleted} />
        <View className="flex-1">
          <Text variant="subtitle">{formatOrderItem(item)}</Text>
          <Text variant="caption" color={isShort || isDeleted ? 'error' : 'textMuted'}>
            {joinDetails(
              t(item.isRefill ? 'common.product.refill' : 'common.product.newContainer'),
              catalogItem && t('offers.stock', { count: catalogItem.stock }),
              isDeleted && t('offers.notInCatalog'),
            )}
          </Text>
        </View>
      </View>
      {isEditable && (
        <View className="flex-row items-center gap-3 rounded-input border border-border py-1.5 pl-3.5 pr-1.5">
          <Text variant="bodyStrong" className="flex-1">
            {t('offers.updateStock.field')}
          </Text>
          <Stepper
            name={item.name}
            value={line.correctedStock}
            min={item.qty}
            max={MAX_STOCK}
            onChange={onStockChange}
          />
        </View>
      )}
    </View>
  );
}
