import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrowScreen } from '../theme/screenSize';
import { useTheme } from '../theme/ThemeProvider';
import { Artwork } from './Artwork';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OrderBarProps {
  title: string;
  subtitle: string;
  actionLabel: string;
  onPress: () => void;
}

/** Leads back to an order in progress. */
export function OrderBar({ title, subtitle, actionLabel, onPress }: OrderBarProps): ReactNode {
  const { shadows } = useTheme();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Touchable
      aria-label={[title, subtitle, actionLabel].join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-2.5 rounded-card bg-primary px-3 py-2.5"
      style={shadows.floating}
    >
      <View className="h-11 w-11 items-center justify-center rounded-full bg-white">
        <Artwork name="scooter" size={32} />
      </View>
      <View className="flex-1">
        <Text aria-live="polite" variant="bodyStrong" color="onPrimary" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="onPrimary" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      <View className="flex-row items-center gap-1">
        {!isNarrowScreen && (
          <Text variant="bodyStrong" color="onPrimary">
            {actionLabel}
          </Text>
        )}
        <Icon name="chevron-forward" size={16} color="onPrimary" />
      </View>
    </Touchable>
  );
}
