import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

/** An approved seller's name, with the "Identity checked" shield. */
export function SellerName({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Text variant="subtitle" numberOfLines={1} className="shrink">
        {name}
      </Text>
      <View accessible role="img" aria-label={t('common.identityChecked')}>
        <Icon name="shield-checkmark" size={15} color="success" />
      </View>
    </View>
  );
}
