import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { ScreenIntro } from '../../components/ScreenIntro';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { SupportLink } from '../../features/support/SupportLink';
import { useRequestDeletion } from '../../hooks/queries/profile';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsConnected } from '../../hooks/useIsConnected';
import { getFailureCode } from '../../services/api/errors';
import { FactRow } from './FactRow';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();

  return (
    <Screen title={t('account.deletion.title')}>
      <ScreenScroll footer={<DeletionAction />}>
        <ScreenIntro
          artwork="stopwatch"
          tone="error"
          title={t('account.deletion.heading')}
          message={t('account.deletion.message')}
        />
        <Card className="gap-4 p-4">
          <FactRow
            icon="log-out"
            tone="warning"
            title={t('account.deletion.now.title')}
            message={t(
              role === 'seller'
                ? 'account.deletion.now.sellerMessage'
                : 'account.deletion.now.message',
            )}
          />
          <FactRow
            icon="trash"
            tone="error"
            title={t('account.deletion.erased.title')}
            message={t(`account.deletion.erased.${role}`)}
          />
          <FactRow
            icon="archive"
            tone="neutral"
            title={t('account.deletion.kept.title')}
            message={t(`account.deletion.kept.${role}`)}
          />
        </Card>
        <SupportLink />
      </ScreenScroll>
    </Screen>
  );
}

function DeletionAction(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isConnected = useIsConnected();
  const requestDeletion = useRequestDeletion();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  return (
    <>
      {getFailureCode(requestDeletion.error) === 'OPEN_ORDER_EXISTS' && (
        <Notice tone="error" message={t('errors.OPEN_ORDER_EXISTS')} />
      )}
      <Button
        label={t('account.deletion.action')}
        variant="destructiveOutline"
        isDisabled={!isConnected}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && isFocused && (
        <ConfirmDialog
          isDestructive
          title={t('account.deletion.dialog.title')}
          message={t('account.deletion.dialog.message')}
          confirmLabel={t('account.deletion.title')}
          isLoading={requestDeletion.isPending}
          onConfirm={() => requestDeletion.mutate(undefined, { onError: closeDialog })}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
