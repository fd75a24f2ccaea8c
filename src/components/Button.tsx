import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import type { TextVariant } from '../theme/typography';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classes: 'border-primary bg-primary', color: 'onPrimary' },
  success: { classes: 'border-success bg-success', color: 'onPrimary' },
  destructive: { classes: 'border-error bg-error', color: 'onPrimary' },
  tonal: { classes: 'border-surfaceVariant bg-surfaceVariant', color: 'text' },
  outline: { classes: 'border-border bg-surface', color: 'text' },
  destructiveOutline: { classes: 'border-border bg-surface', color: 'error' },
  disabled: { classes: 'border-border bg-border', color: 'textMuted' },
} satisfies Record<string, { classes: string; color: ColorName }>;

const SIZES = {
  small: { classes: 'min-h-11 rounded-tile px-4', textVariant: 'bodyStrong' },
  medium: { classes: 'min-h-[54px] rounded-button px-4', textVariant: 'button' },
  large: { classes: 'min-h-16 rounded-button px-4', textVariant: 'title' },
} satisfies Record<string, { classes: string; textVariant: TextVariant }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Shown at the right edge, such as an order's total. */
  trailingLabel?: string;
  /** Replaces the visible text for a screen reader. */
  accessibilityLabel?: string;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  trailingLabel,
  accessibilityLabel,
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactNode {
  const { colors, shadows } = useTheme();
  const { classes: variantClasses, color } = VARIANTS[isDisabled ? 'disabled' : variant];
  const { classes: sizeClasses, textVariant } = SIZES[size];
  const hasShadow = variant === 'primary' && size !== 'small' && !isDisabled;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 border py-1.5 ${variantClasses} ${sizeClasses} ${className}`}
      style={hasShadow ? shadows.primaryButton : undefined}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <Text
        variant={textVariant}
        color={color}
        className={trailingLabel ? 'shrink' : 'shrink text-center'}
      >
        {label}
      </Text>
      {trailingLabel !== undefined && (
        <View className="grow items-end">
          <Text variant={textVariant} color={color}>
            {trailingLabel}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
