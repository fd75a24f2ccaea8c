import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile, type IconTileProps } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useServerNow } from '../../hooks/useServerNow';
import { useFormatters } from '../../i18n/formatters';
import type { Notification } from '../../services/api/schema';

const TILES: Record<Notification['kind'], IconTileProps> = {
  new_offer: { icon: 'flash', tone: 'primary' },
  offer_expired: { icon: 'time', tone: 'warning' },
  order_accepted: { icon: 'checkmark-circle', tone: 'success' },
  order_on_the_way: { icon: 'navigate', tone: 'primary' },
  order_delivered: { icon: 'home', tone: 'success' },
  order_expired: { icon: 'time', tone: 'warning' },
  order_declined: { icon: 'close-circle', tone: 'warning' },
  order_cancelled_by_seller: { icon: 'close-circle', tone: 'error' },
  order_cancelled_by_buyer: { icon: 'close-circle', tone: 'error' },
  offline_no_signal: { icon: 'cloud-offline', tone: 'neutral' },
  offline_missed_offers: { icon: 'power', tone: 'neutral' },
  verification_approved: { icon: 'shield-checkmark', tone: 'success' },
  verification_rejected: { icon: 'id-card', tone: 'error' },
  bill_closed: { icon: 'wallet', tone: 'info' },
  bill_due: { icon: 'calendar', tone: 'warning' },
  bill_overdue: { icon: 'alert-circle', tone: 'error' },
  bill_paid: { icon: 'checkmark-circle', tone: 'success' },
};

interface NotificationCardProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="flex-row gap-3 p-4" onPress={onPress}>
      <IconTile {...TILES[notification.kind]} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text variant="bodyStrong" className="flex-1">
            {notification.title}
          </Text>
          <Text variant="caption" color="textMuted">
            <NotificationAge createdAt={notification.createdAt} />
          </Text>
          {!notification.read && (
            <View
              role="img"
              aria-label={t('notifications.unread')}
              className="h-2 w-2 rounded-full bg-primary"
            />
          )}
        </View>
        <Text variant="caption" color="textMuted">
          {notification.body}
        </Text>
      </View>
    </Card>
  );
}

function NotificationAge({ createdAt }: { createdAt: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const now = dayjs(useServerNow(30_000));
  const ageMinutes = now.diff(createdAt, 'minute');

  if (ageMinutes < 1) return t('notifications.justNow');
  if (ageMinutes < 60) return `${ageMinutes} min`;
  return now.isSame(createdAt, 'day')
    ? formatTime(createdAt)
    : formatDate(createdAt, 'shortDayAndMonth');
}
