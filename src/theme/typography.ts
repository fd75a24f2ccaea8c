import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { Poppins_800ExtraBold } from '@expo-google-fonts/poppins/800ExtraBold';
import type { TextStyle } from 'react-native';

export const FONTS = {
  Poppins_400Regular,
  Poppins_600SemiBold,
  Poppins_700Bold,
  Poppins_800ExtraBold,
};

export const MAX_FONT_SCALE = 1.5;
const POPPINS_LINE_HEIGHT_RATIO = 1.5;

export const TEXT_STYLES = {
  display: {
    fontFamily: 'Poppins_800ExtraBold',
    fontSize: 34,
    lineHeight: 42,
    letterSpacing: -0.6,
  },
  headline: { fontFamily: 'Poppins_700Bold', fontSize: 23, lineHeight: 29, letterSpacing: -0.4 },
  title: { fontFamily: 'Poppins_700Bold', fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  subtitle: { fontFamily: 'Poppins_600SemiBold', fontSize: 16, lineHeight: 22 },
  button: { fontFamily: 'Poppins_700Bold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Poppins_400Regular', fontSize: 14, lineHeight: 21 },
  bodyStrong: { fontFamily: 'Poppins_600SemiBold', fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: 'Poppins_400Regular', fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: 'Poppins_600SemiBold', fontSize: 12, lineHeight: 17 },
  tabLabel: { fontFamily: 'Poppins_600SemiBold', fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: 'Poppins_700Bold',
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  amount: { fontFamily: 'Poppins_800ExtraBold', fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  // A line height misaligns the text of a single-line input on iOS.
  input: { fontFamily: 'Poppins_400Regular', fontSize: 15 },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONTS }>;

export type TextVariant = keyof typeof TEXT_STYLES;

/**
 * The style of a text with `adjustsFontSizeToFit`. iOS shrinks such a text to 4 pt when its frame is
 * rounded to less than `lineHeight`, so margins produce that height instead.
 */
export function getShrinkableTextStyle(variant: TextVariant): TextStyle {
  const naturalHeight = TEXT_STYLES[variant].fontSize * POPPINS_LINE_HEIGHT_RATIO;
  const { lineHeight = naturalHeight, ...style }: TextStyle = TEXT_STYLES[variant];
  return { ...style, includeFontPadding: false, marginVertical: (lineHeight - naturalHeight) / 2 };
}
