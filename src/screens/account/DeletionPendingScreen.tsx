import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useSignOut } from '../../hooks/queries/auth';
import { useCancelDeletion } from '../../hooks/queries/profile';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useFormatters } from '../../i18n/formatters';
import { ProfileCard } from './ProfileCard';

const GRACE_PERIOD_DAYS = 14;

/** Replaces the app between a deletion request and the server's purge. */
export function DeletionPendingScreen({ requestedAt }: { requestedAt: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const user = useCurrentUser();
  const isConnected = useIsConnected();
  const cancelDeletion = useCancelDeletion();
  const signOut = useSignOut();
  const purgeDate = formatDate(dayjs(requestedAt).add(GRACE_PERIOD_DAYS, 'day'), 'dayAndMonth');

  return (
    <Screen leading={<ProfileCard user={user} />}>
      <ScreenScroll>
        <EmptyState
          artwork="stopwatch"
          tone="warning"
          title={t('account.deletion.pending.title')}
          message={t('account.deletion.pending.message', { date: purgeDate })}
        />
        <Button
          label={t('account.deletion.pending.keep')}
          isLoading={cancelDeletion.isPending}
          isDisabled={!isConnected}
          onPress={cancelDeletion.mutate}
        />
        <Button label={t('account.signOut.action')} variant="outline" onPress={signOut} />
      </ScreenScroll>
    </Screen>
  );
}
