import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Artwork, type ArtworkName } from './Artwork';

const ARTWORK_SCALE = 0.68;

export interface IllustrationProps {
  artwork: ArtworkName;
  tone?: Tone;
  size?: number;
}

/** Artwork on a tinted circle. */
export function Illustration({
  artwork,
  tone = 'primary',
  size = 148,
}: IllustrationProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      className="items-center justify-center self-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[TONES[tone].container] }}
    >
      <Artwork name={artwork} size={size * ARTWORK_SCALE} />
    </View>
  );
}
