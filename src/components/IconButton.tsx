import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  ...TONES,
  raised: { container: 'surface', content: 'text' },
  onGradient: { container: 'gradientShade', content: 'white' },
} as const;

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors, shadows } = useTheme();
  const { container, content } = VARIANTS[variant];
  const isRaised = variant === 'raised';

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full border-cardBorder ${isRaised ? 'border' : ''}`}
      style={[{ backgroundColor: colors[container] }, isRaised && shadows.card]}
    >
      <Icon name={icon} size={22} color={isDisabled ? 'outline' : content} />
      <View className="absolute -right-1 -top-1">
        <CountBadge count={badgeCount} variant={variant === 'onGradient' ? 'surface' : 'primary'} />
      </View>
    </Touchable>
  );
}
