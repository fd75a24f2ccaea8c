import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Overlay } from '../../components/Overlay';
import { Text } from '../../components/Text';
import { AuthenticatedPhoto, type ServerPhoto } from './AuthenticatedPhoto';
import { ZoomableView } from './ZoomableView';

/** A private photo, full screen. Open while mounted. */
export function PhotoViewer({
  onClose,
  ...photo
}: ServerPhoto & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={photo.label} onBackPress={onClose}>
      <StatusBar style="light" />
      <View
        className="flex-1 bg-black"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-3 px-4 py-2">
          <Text role="heading" variant="title" color="white" className="flex-1">
            {photo.label}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ZoomableView>
          <AuthenticatedPhoto {...photo} contentFit="contain" />
        </ZoomableView>
        <Text variant="caption" color="white" className="p-4 text-center">
          {t('photos.zoomHint')}
        </Text>
      </View>
    </Overlay>
  );
}
