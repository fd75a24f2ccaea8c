import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;

/** Pulses a group of SkeletonBlocks and names it for a screen reader. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity }}
    >
      <View className="gap-3">{children}</View>
    </Animated.View>
  );
}

/** `className` sets the size and the corner radius. */
export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={`bg-border ${className}`} />;
}

interface RowsSkeletonProps {
  rowCount: number;
  /** SkeletonBlocks above the rows. */
  children?: ReactNode;
}

/** The placeholder of a list of cards that each hold a tile and two lines of text. */
export function RowsSkeleton({ rowCount, children }: RowsSkeletonProps): ReactNode {
  return (
    <Skeleton>
      {children}
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-4">
          <SkeletonBlock className="h-11 w-11 rounded-tile" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-1/2 rounded-full" />
            <SkeletonBlock className="h-3 w-4/5 rounded-full" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
