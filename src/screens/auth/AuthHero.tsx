import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Artwork, type ArtworkName } from '../../components/Artwork';
import { Illustration } from '../../components/Illustration';
import { Text } from '../../components/Text';
import { BackButton } from '../../features/screen/BackButton';
import { BrandHeader } from '../../features/screen/BrandHeader';
import { useIsSmallScreen } from '../../theme/screenSize';

const LAYOUTS = {
  regular: {
    textClasses: 'min-h-[216px] gap-6 pt-4',
    titleVariant: 'headline',
    artworkWidthRatio: 0.42,
  },
  compact: { textClasses: 'gap-2 self-stretch', titleVariant: 'title', artworkWidthRatio: 0.28 },
} as const;

export interface AuthHeroProps {
  title: string;
  artwork: ArtworkName;
  /** Replaces the back button. */
  leading?: ReactNode;
}

/** The form's card overlaps the bottom 32 dp. */
export function AuthHero({ title, artwork, leading = <BackButton /> }: AuthHeroProps): ReactNode {
  const { width } = useWindowDimensions();
  const layout = useIsSmallScreen() ? LAYOUTS.compact : LAYOUTS.regular;

  return (
    <BrandHeader className="flex-row items-end gap-1 pb-11">
      <View className={`flex-1 pl-2 ${layout.textClasses}`}>
        {leading}
        <Text
          role="heading"
          variant={layout.titleVariant}
          color="white"
          maxFontSizeMultiplier={1.15}
        >
          {title}
        </Text>
      </View>
      <View>
        <Illustration artwork={artwork} size={width * layout.artworkWidthRatio} />
      </View>
    </BrandHeader>
  );
}

export function Wordmark(): ReactNode {
  const isCompact = useIsSmallScreen();
  return (
    <View className="flex-row items-center gap-2">
      <View className="overflow-hidden rounded-tile border-2 border-white">
        <Artwork name="logo" size={isCompact ? 34 : 44} />
      </View>
      <Text variant={isCompact ? 'headline' : 'display'} color="white" maxFontSizeMultiplier={1}>
        Botijá
      </Text>
    </View>
  );
}
