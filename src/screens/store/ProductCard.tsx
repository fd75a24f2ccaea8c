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
import { useFormatters } from '../../i18n/formatters';
import type { CatalogItem } from '../../services/api/schema';
import { useIsShortScreen } from '../../theme/screenSize';

const LOW_STOCK = 3;

interface ProductCardProps {
  item: CatalogItem;
  /** The quantity in the cart. */
  qty: number;
  canAdd: boolean;
  /** Puts the artwork beside the text, for a card that is alone in its row. */
  isWide: boolean;
  onAdd: () => void;
  onRemove: () => void;
}

export function ProductCard(props: ProductCardProps): ReactNode {
  const { item, qty, canAdd, isWide } = props;
  const { formatMoney, formatProductSize } = useFormatters();
  const tileSize = useIsShortScreen() && !isWide ? 84 : 104;
  const color = canAdd ? 'text' : 'textMuted';
  const accessibleName = `${item.name}, ${formatProductSize(item)}`;

  return (
    <Card className={`grow p-2 ${isWide ? 'flex-row items-center gap-2' : 'gap-1'}`}>
      <View className={isWide ? 'w-2/5' : 'w-full'}>
        <ProductTile product={item} size={tileSize} isUnavailable={!canAdd} />
        {qty > 0 && <RemoveButton {...props} name={accessibleName} />}
      </View>
      <View className={`pl-1.5 pt-1 ${isWide ? 'flex-1' : 'grow'}`}>
        <Text variant="bodyStrong" color={color}>
          {item.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatProductSize(item)}
        </Text>
        <View className="mt-auto flex-row flex-wrap items-end justify-end pt-1">
          <View className="grow items-start gap-0.5 pb-1">
            <Text variant="button" color={color}>
              {formatMoney(item.priceCents)}
            </Text>
            <StockBadge stock={item.stock} />
          </View>
          <AddButton {...props} name={accessibleName} />
        </View>
      </View>
    </Card>
  );
}

function StockBadge({ stock }: { stock: number }): ReactNode {
  const { t } = useTranslation();
  if (stock === 0) return <Badge tone="neutral" label={t('store.outOfStock')} />;
  if (stock <= LOW_STOCK) return <Badge tone="warning" label={t('store.lowStock', { stock })} />;
  return <Badge tone="success" label={t('store.inStock')} />;
}

interface QtyButtonProps extends ProductCardProps {
  name: string;
}

function AddButton({ name, qty, canAdd, onAdd }: QtyButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(qty > 0 ? 'store.addAnother' : 'store.add', { name, qty })}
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

function RemoveButton({ name, qty, onRemove }: QtyButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('common.decrease', { name })}
      onPress={onRemove}
      className="absolute right-0 top-0 p-1.5"
    >
      <View className="h-8 w-8 items-center justify-center rounded-full bg-surface">
        <Icon name={qty === 1 ? 'trash-outline' : 'remove'} size={16} />
      </View>
    </Touchable>
  );
}
