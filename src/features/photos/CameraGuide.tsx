import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';

const GUIDES = {
  oval: { viewBox: '0 0 280 380', outline: 'M30 190a110 145 0 1 0 220 0a110 145 0 1 0 -220 0z' },
  frame: {
    viewBox: '0 0 350 240',
    outline: 'M36 22h278q16 0 16 16v164q0 16 -16 16h-278q-16 0 -16 -16v-164q0 -16 16 -16z',
  },
};

// Extends far beyond the view box, so the shade reaches the edges at any aspect ratio.
const SHADE_BOUNDS = 'M-1000 -1000h2400v2400h-2400z';

export type GuideShape = keyof typeof GUIDES;

/** Shades the camera preview around the outline of a face or a document. */
export function CameraGuide({ shape }: { shape: GuideShape }): ReactNode {
  const { colors } = useTheme();
  const { viewBox, outline } = GUIDES[shape];
  return (
    <View aria-hidden className="absolute inset-0" style={{ pointerEvents: 'none' }}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <Path d={SHADE_BOUNDS + outline} fill={colors.scrim} fillRule="evenodd" />
        <Path d={outline} fill="none" stroke={colors.white} strokeWidth={3} />
      </Svg>
    </View>
  );
}
