import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, type IconButtonProps } from '../../components/IconButton';
import { useUnreadCount } from '../../hooks/queries/notifications';

export function NotificationBell({ variant }: Pick<IconButtonProps, 'variant'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('notifications.bell', { count })}
      variant={variant}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
