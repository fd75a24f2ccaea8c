import { cssInterop } from 'nativewind';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import {
  createAnimatedComponent,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DURATIONS_MS } from '../theme/metrics';

const AnimatedPressable = createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control. It shrinks and dims while pressed. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, 0.8]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, 0.97]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      onPress={() => onPress()}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: DURATIONS_MS.press }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: DURATIONS_MS.press }))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}

// NativeWind ignores className on an animated component, so it is resolved to `style` first.
cssInterop(Touchable, { className: 'style' });
