import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useServerNow } from '../../hooks/useServerNow';
import { useFormatters } from '../../i18n/formatters';
import { useIsNarrowScreen } from '../../theme/screenSize';
import { getFirstName } from '../../utils/names';

const REFRESH_INTERVAL_MS = 60_000;

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function Greeting(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { name } = useCurrentUser();
  const isNarrowScreen = useIsNarrowScreen();
  const now = new Date(useServerNow(REFRESH_INTERVAL_MS));
  const date = formatDate(now, 'weekdayAndDate');

  return (
    <View className="flex-row items-center gap-3">
      {!isNarrowScreen && <Avatar name={name} />}
      <View className="flex-1">
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {date.charAt(0).toUpperCase() + date.slice(1)}
        </Text>
        <Text role="heading" variant="title" numberOfLines={2}>
          {t(`dashboard.greeting.${getDayPeriod(now.getHours())}`, { name: getFirstName(name) })}
        </Text>
      </View>
    </View>
  );
}
