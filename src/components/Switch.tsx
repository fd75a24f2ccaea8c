import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { DURATIONS_MS } from '../theme/metrics';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  /** Visible text before the track. Pressing it also toggles the switch. */
  children?: ReactNode;
  className?: string;
}

export function Switch({
  label,
  isOn,
  onChange,
  isDisabled,
  children,
  className = 'flex-row justify-between',
}: SwitchProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.press }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={`min-h-11 items-center gap-2 ${className}`}
    >
      {children}
      <View
        className={`w-[50px] rounded-full p-[3px] ${isOn ? 'bg-success' : 'bg-outline'} ${isDisabled ? 'opacity-40' : ''}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-white" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
