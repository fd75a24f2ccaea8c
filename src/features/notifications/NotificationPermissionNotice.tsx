import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { usePermission } from '../../hooks/queries/permissions';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOrderingPreferencesStore } from '../../stores/orderingPreferences';

/** Offers notifications to a buyer until they answer once. A seller is asked when going online. */
export function NotificationPermissionNotice({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { status, requestPermission } = usePermission('notifications');
  const isDismissed = useOrderingPreferencesStore((state) => state.isNotificationNoticeDismissed);
  const canRequest = status === 'undetermined' || status === 'denied';
  if (role !== 'buyer' || isDismissed || !canRequest) return null;

  function dismissNotice(): void {
    useOrderingPreferencesStore.setState({ isNotificationNoticeDismissed: true });
  }

  return (
    <View className={className}>
      <Notice tone="info" icon="notifications" message={t('notifications.permission.message')}>
        <View className="flex-row gap-2">
          <Button
            label={t('notifications.permission.dismiss')}
            variant="outline"
            size="small"
            className="grow"
            onPress={dismissNotice}
          />
          <Button
            label={t('notifications.permission.action')}
            size="small"
            className="grow"
            onPress={() => void requestPermission().then(dismissNotice)}
          />
        </View>
      </Notice>
    </View>
  );
}
