import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import {
  getShrinkableTextStyle,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const variantStyle = props.adjustsFontSizeToFit
    ? getShrinkableTextStyle(variant)
    : TEXT_STYLES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Unlike View, React Native's Text does not translate `aria-live`.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[variantStyle, { color: colors[color] }, style]}
      {...props}
    />
  );
}
