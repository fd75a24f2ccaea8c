import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { useIsConnected } from '../../hooks/useIsConnected';
import type { CatalogItem } from '../../services/api/schema';

interface DeleteItemButtonProps {
  item: CatalogItem;
  isDeleting: boolean;
  onConfirm: () => void;
}

export function DeleteItemButton({
  item,
  isDeleting,
  onConfirm,
}: DeleteItemButtonProps): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const isFocused = useIsFocused();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-outline"
        variant="error"
        label={t('catalog.deletion.action')}
        isDisabled={!isConnected}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && isFocused && (
        <ConfirmDialog
          isDestructive
          title={t('catalog.deletion.title')}
          message={t('catalog.deletion.message', { name: `${item.name} ${item.sizeLabel}` })}
          confirmLabel={t('common.delete')}
          isLoading={isDeleting}
          onConfirm={onConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
