import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import type { Address } from '../../services/api/schema';
import { formatDetailLine, formatStreetLine } from '../../utils/address';
import { getAddressIcon } from './addressKinds';

/** The address of an order being prepared, or a prompt to add one. It draws no card. */
export function DeliveryAddressRow({ address }: { address: Address | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!address) {
    return (
      <ListRow
        icon="add"
        tone="primary"
        title={t('addresses.add')}
        subtitle={t('addresses.deliveryRow.prompt')}
        onPress={() => navigation.navigate('AddressSearch')}
      />
    );
  }
  return (
    <ListRow
      icon={getAddressIcon(address.label)}
      tone="primary"
      title={formatStreetLine(address)}
      subtitle={formatDetailLine(address)}
      trailing={
        <TextButton
          label={t('common.change')}
          accessibilityLabel={t('addresses.deliveryRow.change')}
          onPress={() => navigation.navigate('Addresses')}
        />
      }
    />
  );
}
