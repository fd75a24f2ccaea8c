import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { DURATIONS_MS } from '../../theme/metrics';

const LIFT_HEIGHT = 12;

/** A pin whose tip marks the centre of its parent. */
export function CenterPin({ label, isLifted }: { label: string; isLifted: boolean }): ReactNode {
  const liftStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isLifted ? -LIFT_HEIGHT : 0, { duration: DURATIONS_MS.press }) },
    ],
  }));

  return (
    <View
      className="absolute inset-x-0 top-0 h-1/2 items-center justify-end px-4"
      style={styles.overlay}
    >
      <View className="absolute -bottom-[3px] h-1.5 w-4 rounded-full bg-outline" />
      <Animated.View style={liftStyle}>
        <View className="-mb-1 items-center gap-2">
          <View className="rounded-full bg-text px-4 py-2">
            <Text variant="captionStrong" color="surface" className="text-center">
              {label}
            </Text>
          </View>
          <Icon name="location" size={54} color="primary" />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
