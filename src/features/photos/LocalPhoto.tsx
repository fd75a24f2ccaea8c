import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const BACKDROP_BLUR_RADIUS = 24;

/** A photo on this phone, uncropped. A blurred copy fills the rest of its parent's free height. */
export function LocalPhoto({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-52 grow overflow-hidden rounded-sheet border border-cardBorder bg-surfaceVariant">
      <Image
        accessibilityLabel=""
        source={uri}
        cachePolicy="none"
        blurRadius={BACKDROP_BLUR_RADIUS}
        style={StyleSheet.absoluteFill}
      />
      <Image
        accessible
        accessibilityLabel={t('photos.preview')}
        source={uri}
        cachePolicy="none"
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
