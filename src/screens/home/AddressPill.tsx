import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAddresses, useSelectedAddress } from '../../hooks/queries/addresses';
import { formatStreetLine } from '../../utils/address';

export function AddressPill(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const address = useSelectedAddress();
  const hasNoAddresses = useAddresses().data?.length === 0;

  return (
    <Touchable
      accessibilityHint={t('home.address.hint')}
      onPress={() => navigation.navigate(hasNoAddresses ? 'AddressSearch' : 'Addresses')}
      className="min-h-12 flex-1 flex-row items-center gap-2 rounded-full bg-surface py-1 pl-3 pr-3.5"
    >
      <Icon name="location" size={22} color="primary" />
      <View className="flex-1">
        <Text variant="caption" color="textMuted" numberOfLines={1} className="-mb-0.5">
          {t('home.address.deliverTo', { label: address?.label ?? '' })}
        </Text>
        <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {address ? formatStreetLine(address) : t('home.address.choose')}
        </Text>
      </View>
      <Icon name="chevron-down" size={16} color="textMuted" />
    </Touchable>
  );
}
