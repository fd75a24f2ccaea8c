import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { ProductTile } from '../../components/ProductTile';
import { Stepper } from '../../components/Stepper';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  LOW_STOCK_THRESHOLD,
  MAX_STOCK,
  useEditCatalogItem,
  useOptimisticItem,
} from '../../hooks/queries/catalog';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useFormatters } from '../../i18n/formatters';
import type { CatalogItem } from '../../services/api/schema';
import { playTapHaptic } from '../../services/feedback';

export function CatalogItemCard({ item: savedItem }: { item: CatalogItem }): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const item = useOptimisticItem(savedItem);
  const editItem = useEditCatalogItem();
  const name = `${item.name} ${item.sizeLabel}`;

  function handleStockChange(stock: number): void {
    playTapHaptic();
    editItem.mutate({ itemId: item.id, stockDelta: stock - item.stock });
  }

  return (
    <Card className="gap-2 px-4 pb-3 pt-4">
      <View className="flex-row items-center gap-2 pb-1">
        <ItemSummary item={item} />
        <Switch
          label={t('catalog.onSale', { name })}
          isOn={item.active}
          isDisabled={!isConnected}
          onChange={(active) => editItem.mutate({ itemId: item.id, fields: { active } })}
        />
      </View>
      <Divider />
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="captionStrong" color="textMuted">
            {t('catalog.stock')}
          </Text>
          <StatusBadge item={item} />
        </View>
        <Stepper
          name={t('catalog.stockOf', { name })}
          value={item.stock}
          min={0}
          max={MAX_STOCK}
          isDisabled={!isConnected}
          onChange={handleStockChange}
        />
      </View>
    </Card>
  );
}

function ItemSummary({ item }: { item: CatalogItem }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatProductSize } = useFormatters();
  const navigation = useNavigation();

  return (
    <Touchable
      accessibilityHint={t('catalog.form.editTitle')}
      onPress={() => navigation.navigate('CatalogItem', { catalogItemId: item.id })}
      className="flex-1 flex-row items-center gap-3"
    >
      <ProductTile product={item} size={62} isUnavailable={!item.active || item.stock === 0} />
      <View className="flex-1">
        <Text variant="bodyStrong">{item.name}</Text>
        <Text variant="caption" color="textMuted">
          {formatProductSize(item)}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="button">{formatMoney(item.priceCents)}</Text>
          <Icon name="create-outline" size={16} color="onPrimaryContainer" />
        </View>
      </View>
    </Touchable>
  );
}

function StatusBadge({ item }: { item: CatalogItem }): ReactNode {
  const { t } = useTranslation();
  if (!item.active) return <Badge tone="neutral" label={t('catalog.badges.paused')} />;
  if (item.stock === 0) return <Badge tone="error" label={t('catalog.badges.outOfStock')} />;
  if (item.stock > LOW_STOCK_THRESHOLD) return null;
  return <Badge tone="warning" label={t('catalog.badges.runningLow')} />;
}
