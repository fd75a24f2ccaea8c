import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Illustration } from '../../components/Illustration';
import { Text } from '../../components/Text';
import { BrandHeader } from '../../features/screen/BrandHeader';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';

const LAYOUTS = {
  tall: {
    textClasses: 'gap-6 pb-10 pt-4',
    logoSize: 44,
    nameVariant: 'display',
    taglineVariant: 'headline',
    artworkWidthRatio: 0.42,
  },
  short: {
    textClasses: 'gap-2 self-center',
    logoSize: 34,
    nameVariant: 'headline',
    taglineVariant: 'title',
    artworkWidthRatio: 0.29,
  },
} as const;

/** The form's card overlaps the bottom 32 dp. */
export function AuthHero(): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const layout = useIsShortScreen() ? LAYOUTS.short : LAYOUTS.tall;

  return (
    <BrandHeader className="flex-row items-end gap-1 pb-11">
      <View className={`flex-1 pl-2 ${layout.textClasses}`}>
        <View className="flex-row items-center gap-2">
          <View className="overflow-hidden rounded-tile border-2 border-white">
            <Artwork name="logo" size={layout.logoSize} />
          </View>
          <Text role="heading" variant={layout.nameVariant} color="white" maxFontSizeMultiplier={1}>
            Botijá
          </Text>
        </View>
        <Text variant={layout.taglineVariant} color="white" maxFontSizeMultiplier={1}>
          {t('auth.tagline')}
        </Text>
      </View>
      <View>
        <Illustration artwork="scooter" size={width * layout.artworkWidthRatio} />
      </View>
    </BrandHeader>
  );
}
