import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

const SIZE = 70;
const STROKE_WIDTH = 6;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
const START_AT_TOP = { transform: [{ rotate: '-90deg' }] };

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  children: ReactNode;
}

export function ProgressRing({ fraction, children }: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View>
      <View style={START_AT_TOP}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.primaryContainer} />
          <Circle
            {...CIRCLE}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            strokeDashoffset={CIRCUMFERENCE * (1 - fraction)}
          />
        </Svg>
      </View>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
