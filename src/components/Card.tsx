import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Layout and padding. It replaces the default. */
  className?: string;
  isHighlighted?: boolean;
  /** Makes the whole card one button, so it must then contain no other control. */
  onPress?: () => void;
}

export function Card({
  children,
  className = 'gap-3 p-4',
  isHighlighted,
  onPress,
}: CardProps): ReactNode {
  const { shadows } = useTheme();
  const borderClass = isHighlighted ? 'border-primary' : 'border-cardBorder';
  const props = {
    children,
    className: `rounded-card border bg-surface ${borderClass} ${className}`,
    style: shadows.card,
  };

  return onPress ? <Touchable onPress={onPress} {...props} /> : <View {...props} />;
}
