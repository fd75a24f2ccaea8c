import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import { RowsSkeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../config/routes';
import { QueryPlaceholder } from '../../features/screen/QueryContent';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useAddPasskey, usePasskeys } from '../../hooks/queries/passkeys';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsConnected } from '../../hooks/useIsConnected';
import type { Passkey } from '../../services/api/schema';
import { showToast } from '../../services/feedback';
import { PasskeyRow } from './PasskeyRow';

export function SignInMethodsScreen({ navigation }: ScreenProps<'SignInMethods'>): ReactNode {
  const { t } = useTranslation();
  const query = usePasskeys();
  const passwordAction = useCurrentUser().hasPassword ? 'change' : 'create';

  return (
    <Screen title={t('account.signInMethods.title')}>
      <ScreenScroll footer={query.data && <AddPasskeyButton />} onRefresh={query.refetch}>
        <SectionLabel label={t('auth.password')} />
        <Card>
          <ListRow
            icon="lock-closed"
            tone="primary"
            title={t(`account.password.${passwordAction}.title`)}
            subtitle={t(`account.password.${passwordAction}.summary`)}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </Card>
        <SectionLabel label={t('account.passkeys.title')} className="pt-2" />
        {query.data ? (
          <PasskeyList passkeys={query.data} />
        ) : (
          <QueryPlaceholder query={query} skeleton={<RowsSkeleton rowCount={1} />} />
        )}
      </ScreenScroll>
    </Screen>
  );
}

function PasskeyList({ passkeys }: { passkeys: Passkey[] }): ReactNode {
  const { t } = useTranslation();
  const canRemove = useCurrentUser().hasPassword || passkeys.length > 1;

  if (passkeys.length === 0) {
    return (
      <EmptyState
        artwork="passkey"
        title={t('account.passkeys.empty')}
        message={t('account.passkeys.explanation')}
      />
    );
  }
  return (
    <>
      <Card>
        {passkeys.map((passkey) => (
          <PasskeyRow key={passkey.id} passkey={passkey} canRemove={canRemove} />
        ))}
      </Card>
      <Notice
        tone="info"
        icon="information-circle"
        message={t(canRemove ? 'account.passkeys.explanation' : 'account.passkeys.onlyMethod')}
      />
    </>
  );
}

function AddPasskeyButton(): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const addPasskey = useAddPasskey();

  function handleSuccess(passkey: Passkey | null): void {
    if (passkey) showToast('success', t('account.passkeys.added'));
  }

  return (
    <Button
      label={t('account.passkeys.add')}
      icon="finger-print"
      isLoading={addPasskey.isPending}
      isDisabled={!isConnected}
      onPress={() => addPasskey.mutate(undefined, { onSuccess: handleSuccess })}
    />
  );
}
