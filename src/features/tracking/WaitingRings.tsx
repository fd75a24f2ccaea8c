import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { MARKER_IMAGES } from '../../platform/map';

const RING_SIZES = [152, 236];
const PULSE_DURATION_MS = 1200;

/** Pulsing rings around the marker at the centre of the map. Their hole leaves it uncovered. */
export function WaitingRings(): ReactNode {
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.35, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity, pointerEvents: 'none' }]}>
      <View className="flex-1 items-center justify-center overflow-hidden">
        {RING_SIZES.map((size) => (
          <View
            key={size}
            className="absolute rounded-full border-primary opacity-10"
            style={{ width: size, height: size, borderWidth: (size - MARKER_IMAGES.home.size) / 2 }}
          />
        ))}
      </View>
    </Animated.View>
  );
}
