import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SectionLabel } from '../../components/SectionLabel';
import { RowsSkeleton } from '../../components/Skeleton';
import { TextButton } from '../../components/TextButton';
import type { ScreenProps } from '../../config/routes';
import { NotificationPermissionNotice } from '../../features/notifications/NotificationPermissionNotice';
import { useOpenNotification } from '../../features/notifications/useOpenNotification';
import { QueryContent } from '../../features/screen/QueryContent';
import { Screen } from '../../features/screen/Screen';
import { ScreenList } from '../../features/screen/ScreenList';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
  useUnreadCount,
} from '../../hooks/queries/notifications';
import { useIsConnected } from '../../hooks/useIsConnected';
import type { Notification } from '../../services/api/schema';
import { NotificationCard } from './NotificationCard';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation();
  const query = useNotifications();

  return (
    <Screen title={t('notifications.title')} action={<MarkAllReadButton />}>
      <NotificationPermissionNotice className="mx-4 mb-2 mt-1" />
      <QueryContent query={query} skeleton={<RowsSkeleton rowCount={3} />}>
        {(notifications) =>
          notifications.length > 0 ? (
            <ScreenList
              data={notifications}
              keyExtractor={({ id }) => id}
              renderRow={(notification, index) => (
                <NotificationRow notification={notification} previous={notifications[index - 1]} />
              )}
              onRefresh={query.refetch}
              paginatedQuery={query}
            />
          ) : (
            <ScreenScroll onRefresh={query.refetch}>
              <EmptyState
                artwork="bell"
                title={t('notifications.empty.title')}
                message={t('notifications.empty.message')}
              >
                <Button
                  label={t('notifications.empty.action')}
                  variant="outline"
                  onPress={navigation.goBack}
                />
              </EmptyState>
            </ScreenScroll>
          )
        }
      </QueryContent>
    </Screen>
  );
}

function MarkAllReadButton(): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllNotificationsRead();
  if (unreadCount === 0) return null;

  return (
    <TextButton
      label={t('notifications.markAllRead')}
      isDisabled={!isConnected || markAllRead.isPending}
      onPress={markAllRead.mutate}
    />
  );
}

function getSectionKey({ createdAt }: Notification): 'common.today' | 'notifications.earlier' {
  return dayjs().isSame(createdAt, 'day') ? 'common.today' : 'notifications.earlier';
}

function NotificationRow({
  notification,
  previous,
}: {
  notification: Notification;
  previous?: Notification;
}): ReactNode {
  const { t } = useTranslation();
  const markRead = useMarkNotificationRead();
  const openNotification = useOpenNotification();
  const sectionKey = getSectionKey(notification);
  const isFirstInSection = !previous || getSectionKey(previous) !== sectionKey;

  function handlePress(): void {
    if (!notification.read) markRead.mutate(notification.id);
    openNotification(notification);
  }

  return (
    <>
      {isFirstInSection && <SectionLabel label={t(sectionKey)} className="pt-2" />}
      <NotificationCard notification={notification} onPress={handlePress} />
    </>
  );
}
