import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ProductTile } from '../../components/ProductTile';
import { Text } from '../../components/Text';
import type { Category } from '../../services/api/schema';
import { useIsShortScreen } from '../../theme/screenSize';
import { CATEGORIES, DEFAULT_SIZES } from './presets';

export function EmptyCatalog({ onAdd }: { onAdd: (category: Category) => void }): ReactNode {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();

  return (
    <EmptyState
      artwork="scooter"
      size={isShortScreen ? 104 : undefined}
      title={t('catalog.empty.title')}
      message={t('catalog.empty.message')}
    >
      {CATEGORIES.map((category) => (
        <Card
          key={category}
          className="flex-row items-center gap-3 p-3"
          onPress={() => onAdd(category)}
        >
          <ProductTile product={{ category, sizeLabel: DEFAULT_SIZES[category] }} size={56} />
          <View className="flex-1">
            <Text variant="bodyStrong">{t(`catalog.defaultNames.${category}`)}</Text>
            <Text variant="caption" color="textMuted">
              {t('catalog.empty.preset', { size: DEFAULT_SIZES[category] })}
            </Text>
          </View>
          <Icon name="add-circle" size={32} color="primary" />
        </Card>
      ))}
    </EmptyState>
  );
}
