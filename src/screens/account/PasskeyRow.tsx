import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useRemovePasskey } from '../../hooks/queries/passkeys';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useFormatters } from '../../i18n/formatters';
import type { Passkey } from '../../services/api/schema';

interface PasskeyRowProps {
  passkey: Passkey;
  canRemove: boolean;
}

export function PasskeyRow({ passkey, canRemove }: PasskeyRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isFocused = useIsFocused();
  const isConnected = useIsConnected();
  const removePasskey = useRemovePasskey();
  const [isConfirming, setIsConfirming] = useState(false);
  const creationDate = formatDate(passkey.createdAt, 'fullDate');
  const usageText = passkey.lastUsedAt
    ? t('account.passkeys.lastUsed', { date: formatDate(passkey.lastUsedAt, 'fullDate') })
    : t('account.passkeys.neverUsed');

  function handleConfirm(): void {
    removePasskey.mutate(passkey.id, { onError: () => setIsConfirming(false) });
  }

  return (
    <>
      <ListRow
        icon="finger-print"
        tone="info"
        title={t('account.passkeys.created', { date: creationDate })}
        subtitle={usageText}
        trailing={
          <IconButton
            icon="trash-outline"
            label={t('account.passkeys.remove.label', { date: creationDate })}
            variant="neutral"
            isDisabled={!canRemove || !isConnected}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && isFocused && (
        <ConfirmDialog
          isDestructive
          title={t('account.passkeys.remove.title')}
          message={t('account.passkeys.remove.message')}
          confirmLabel={t('account.passkeys.remove.confirm')}
          isLoading={removePasskey.isPending}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
