import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';
import type { OrderItem } from '../../services/api/schema';

/** The products of an earlier order that another seller lacks. Renders nothing without any. */
export function MissingItemsNotice({ items }: { items: OrderItem[] }): ReactNode {
  const { t } = useTranslation();
  const { formatProductSize } = useFormatters();
  if (items.length === 0) return null;

  const products = items.map((item) =>
    t(`checkout.missing.${item.category}`, { size: formatProductSize(item) }),
  );
  return (
    <View className="flex-row items-center gap-2 rounded-tile bg-warningContainer px-3 py-2">
      <Icon name="alert-circle" size={16} color="warning" />
      <Text variant="captionStrong" color="warning" className="flex-1">
        {t('checkout.missing.message', { products: [...new Set(products)].join(', ') })}
      </Text>
    </View>
  );
}
