import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

const VARIANTS = {
  primary: { classes: 'bg-primary', color: 'onPrimary' },
  surface: { classes: 'bg-surface', color: 'onPrimaryContainer' },
  inverse: { classes: 'bg-text', color: 'surface' },
} as const;

interface CountBadgeProps {
  count: number;
  variant?: keyof typeof VARIANTS;
}

export function CountBadge({ count, variant = 'primary' }: CountBadgeProps): ReactNode {
  if (count === 0) return null;

  const { classes, color } = VARIANTS[variant];
  return (
    <View className={`h-5 min-w-5 items-center justify-center rounded-full px-1 ${classes}`}>
      <Text variant="tabLabel" color={color} maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
