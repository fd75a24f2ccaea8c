import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DURATIONS_MS } from '../../theme/metrics';
import { useIsNarrowScreen } from '../../theme/screenSize';
import { useTheme } from '../../theme/ThemeProvider';

const THUMB_TRAVEL = 28;

interface OnlineSwitchProps {
  isOnline: boolean;
  hint: string;
  isPending: boolean;
  isDisabled: boolean;
  onChange: (isOnline: boolean) => void;
}

/** The whole card is the switch, so a seller can hit it with gloves on. */
export function OnlineSwitch({ hint, onChange, ...state }: OnlineSwitchProps): ReactNode {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const { isOnline, isPending, isDisabled } = state;

  return (
    <Touchable
      role="switch"
      aria-label={t('dashboard.availability.toggle')}
      accessibilityHint={hint}
      aria-checked={isOnline}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onChange(!isOnline)}
      className="min-h-24 flex-row items-center gap-2 overflow-hidden rounded-sheet py-4 pl-5 pr-4"
    >
      <Gradient name={isOnline ? 'online' : 'offline'} />
      <View className="flex-1">
        <Text variant={isNarrowScreen ? 'title' : 'headline'} color="white">
          {t(`dashboard.availability.${isOnline ? 'online' : 'offline'}`)}
        </Text>
        <Text variant={isNarrowScreen ? 'caption' : 'body'} color="white">
          {hint}
        </Text>
      </View>
      <SwitchTrack {...state} />
    </Touchable>
  );
}

function SwitchTrack({
  isOnline,
  isPending,
  isDisabled,
}: Omit<OnlineSwitchProps, 'hint' | 'onChange'>): ReactNode {
  const { colors } = useTheme();
  const iconColor = isOnline ? 'online' : 'black';
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOnline ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.entrance }) },
    ],
  }));

  return (
    <View
      className={`w-[82px] rounded-full bg-gradientShade p-[5px] ${isDisabled ? 'opacity-50' : 'opacity-100'}`}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-11 w-11 items-center justify-center rounded-full bg-white">
          {isPending ? (
            <ActivityIndicator aria-hidden color={colors[iconColor]} />
          ) : (
            <Icon name={isDisabled ? 'lock-closed' : 'power'} size={22} color={iconColor} />
          )}
        </View>
      </Animated.View>
    </View>
  );
}
