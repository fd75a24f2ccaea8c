import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** A photo on this phone, uncropped, in the free height of its parent. */
export function LocalPhoto({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-52 grow overflow-hidden rounded-sheet border border-cardBorder bg-border">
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
