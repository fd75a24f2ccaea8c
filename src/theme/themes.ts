import type { ViewStyle } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export type ColorScheme = 'light' | 'dark';
export type GradientName = 'header' | 'online' | 'offline' | 'bill';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  gradients: Record<GradientName, readonly [string, string]>;
  /** Applied through `style`: NativeWind throws when a shadow class is added after mounting. */
  shadows: Record<'card' | 'floating' | 'primaryButton', Pick<ViewStyle, 'boxShadow'>>;
}

const FIXED_GRADIENTS = {
  online: ['#158345', '#0D5F33'],
  offline: ['#5C564E', '#3A352F'],
  bill: ['#332A1B', '#1C1710'],
} as const;

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: LIGHT_COLORS,
    gradients: { ...FIXED_GRADIENTS, header: ['#F8602A', '#D9450E'] },
    shadows: {
      card: { boxShadow: '0 4px 14px rgba(46, 35, 19, 0.07)' },
      floating: { boxShadow: '0 4px 22px rgba(46, 35, 19, 0.15)' },
      primaryButton: { boxShadow: '0 6px 16px rgba(208, 64, 12, 0.24)' },
    },
  },
  dark: {
    colorScheme: 'dark',
    colors: DARK_COLORS,
    gradients: { ...FIXED_GRADIENTS, header: ['#A83A0F', '#6E2408'] },
    shadows: {
      card: { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.2)' },
      floating: { boxShadow: '0 4px 22px rgba(0, 0, 0, 0.45)' },
      primaryButton: { boxShadow: '0 6px 16px rgba(255, 122, 69, 0.14)' },
    },
  },
};
