const FIXED_COLORS = {
  star: '#F4B400',
  /** The icon on the white thumb of the online switch. */
  online: '#12793F',
  /** Text and icons on a gradient, a photo or the camera preview; the background of a QR code. */
  white: '#FFFFFF',
  /** Behind a photo or the camera preview; the modules of a QR code. */
  black: '#131110',
  /** Darkens a gradient under small white text. */
  gradientShade: '#00000042',
  gradientHighlight: '#FFFFFF1A',
  scrim: '#13111099',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#FAF7F0',
  surface: '#FFFFFF',
  surfaceVariant: '#F5F1E8',
  border: '#ECE6D8',
  cardBorder: '#FFFFFF',
  /** The edge or track of an unselected control, at 3:1 against a surface. */
  outline: '#948D81',
  text: '#171A1F',
  textMuted: '#6B665E',
  primary: '#D0400C',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FFF1E8',
  onPrimaryContainer: '#B83708',
  success: '#12793F',
  successContainer: '#E8F8EE',
  warning: '#8A5A00',
  warningContainer: '#FFF3D6',
  error: '#C03232',
  errorContainer: '#FDECEC',
  info: '#2566B3',
  infoContainer: '#E9F2FC',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#131110',
  surface: '#1D1A18',
  surfaceVariant: '#2A2623',
  border: '#332E29',
  cardBorder: '#332E29',
  outline: '#7A736A',
  text: '#F7F3EC',
  textMuted: '#B0A89F',
  primary: '#FF7A45',
  onPrimary: '#171A1F',
  primaryContainer: '#38200F',
  onPrimaryContainer: '#FF9466',
  success: '#5BD68F',
  successContainer: '#0F2E1C',
  warning: '#F5C04E',
  warningContainer: '#3A2A08',
  error: '#FF8A8A',
  errorContainer: '#3A1414',
  info: '#86BAF7',
  infoContainer: '#15253F',
};

/** A tinted background with the colour of the text or icon on it. */
export const TONES = {
  primary: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  success: { container: 'successContainer', content: 'success' },
  warning: { container: 'warningContainer', content: 'warning' },
  error: { container: 'errorContainer', content: 'error' },
  info: { container: 'infoContainer', content: 'info' },
  neutral: { container: 'surfaceVariant', content: 'textMuted' },
} satisfies Record<string, { container: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONES;
