import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useDeleteAddress, useUpdateAddress } from '../../hooks/queries/addresses';
import { useIsConnected } from '../../hooks/useIsConnected';
import type { Address } from '../../services/api/schema';
import { formatStreetLine } from '../../utils/address';
import { createDraft } from './addressDraft';

interface AddressOptionsProps {
  address: Address;
  onClose: () => void;
}

export function AddressOptions({ address, onClose }: AddressOptionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const updateAddress = useUpdateAddress();
  const isDisabled = !useIsConnected() || updateAddress.isPending;
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function openForm(): void {
    onClose();
    navigation.navigate('AddressForm', { addressId: address.id, draft: createDraft(address) });
  }

  if (!isFocused) return null;
  if (isConfirmingDeletion) return <DeletionDialog address={address} onClose={onClose} />;
  return (
    <Sheet
      title={address.label}
      subtitle={<Text color="textMuted">{formatStreetLine(address)}</Text>}
      onClose={onClose}
    >
      <ListRow
        icon="create"
        tone="primary"
        title={t('addresses.list.edit')}
        isDisabled={isDisabled}
        onPress={openForm}
      />
      {!address.isDefault && (
        <ListRow
          icon="star"
          tone="success"
          title={t('addresses.list.makeDefault')}
          trailing={null}
          isDisabled={isDisabled}
          onPress={() =>
            updateAddress.mutate({ id: address.id, isDefault: true }, { onSuccess: onClose })
          }
        />
      )}
      <ListRow
        icon="trash"
        tone="error"
        title={t('addresses.list.delete')}
        trailing={null}
        isDisabled={isDisabled}
        onPress={() => setIsConfirmingDeletion(true)}
      />
    </Sheet>
  );
}

function DeletionDialog({ address, onClose }: AddressOptionsProps): ReactNode {
  const { t } = useTranslation();
  const deleteAddress = useDeleteAddress();
  return (
    <ConfirmDialog
      isDestructive
      title={t('addresses.deletion.title', { label: address.label })}
      message={t('addresses.deletion.message', { streetLine: formatStreetLine(address) })}
      confirmLabel={t('common.delete')}
      isLoading={deleteAddress.isPending}
      onConfirm={() => deleteAddress.mutate(address.id)}
      onCancel={onClose}
    />
  );
}
