import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { Icon } from '../../components/Icon';
import { ProductTile } from '../../components/ProductTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatItemName } from '../../features/checkout/orderLines';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useFormatters } from '../../i18n/formatters';
import type { CatalogItem } from '../../services/api/schema';

const LOW_STOCK = 3;

interface ProductCardProps {
  item: CatalogItem;
  /** The quantity in the cart. */
  qty: number;
  canAdd: boolean;
  onAdd: () => void;
  onRemove: () => void;
}

export function ProductCard(props: ProductCardProps): ReactNode {
  const { item, qty, canAdd } = props;
  const { formatMoney, formatProductSize } = useFormatters();
  const tileSize = useIsShortScreen() ? 84 : 104;
  const color = canAdd ? 'text' : 'textMuted';

  return (
    <Card className="grow p-2">
      <ProductTile product={item} size={tileSize} isUnavailable={!canAdd} />
      <View className="grow gap-0.5 px-1.5 pt-2">
        <Text variant="bodyStrong" color={color}>
          {item.name}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <Text variant="caption" color="textMuted">
            {formatProductSize(item)}
          </Text>
          <StockBadge stock={item.stock} />
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-end gap-x-1 pl-1.5 pt-2">
        <Text variant="button" color={color} className="grow">
          {formatMoney(item.priceCents)}
        </Text>
        <AddButton {...props} />
      </View>
      {qty > 0 && <RemoveButton {...props} />}
    </Card>
  );
}

function StockBadge({ stock }: { stock: number }): ReactNode {
  const { t } = useTranslation();
  if (stock === 0) return <Badge tone="neutral" label={t('store.outOfStock')} />;
  if (stock <= LOW_STOCK) return <Badge tone="warning" label={t('store.lowStock', { stock })} />;
  return <Badge tone="success" label={t('store.inStock')} />;
}

function AddButton({ item, qty, canAdd, onAdd }: ProductCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(qty > 0 ? 'store.addAnother' : 'store.add', {
        name: formatItemName(item),
        qty,
      })}
      disabled={!canAdd}
      onPress={onAdd}
      className={`h-11 w-11 items-center justify-center rounded-full ${canAdd ? 'bg-primary' : 'bg-surfaceVariant'}`}
    >
      <Icon name="add" size={22} color={canAdd ? 'onPrimary' : 'outline'} />
      <View className="absolute -right-1 -top-1">
        <CountBadge count={qty} variant="inverse" />
      </View>
    </Touchable>
  );
}

function RemoveButton({ item, qty, onRemove }: ProductCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('common.decrease', { name: formatItemName(item) })}
      onPress={onRemove}
      className="absolute right-1.5 top-1.5 p-1.5"
    >
      <View className="h-8 w-8 items-center justify-center rounded-full bg-surface">
        <Icon name={qty === 1 ? 'trash-outline' : 'remove'} size={16} />
      </View>
    </Touchable>
  );
}
