import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { usePlatform } from '../../platform/PlatformContext';
import type { CameraHandle, CameraViewProps, Photo } from '../../platform/types';
import { playTapHaptic } from '../../services/feedback';
import { useTheme } from '../../theme/ThemeProvider';
import { CameraGuide, type GuideShape } from './CameraGuide';

export interface ViewfinderProps extends Pick<CameraViewProps, 'facing' | 'onError'> {
  guide?: GuideShape;
  /** Under the camera: a Notice on how to take the photo, or on why the last one was refused. */
  notice: ReactNode;
  isBusy: boolean;
  onCapture: (pendingPhoto: Promise<Photo>) => void;
  onGalleryPress?: () => void;
}

/** A phone runs one camera preview at a time, so a covered screen releases its own. */
export function Viewfinder(props: ViewfinderProps): ReactNode {
  return useIsFocused() ? <ActiveViewfinder {...props} /> : null;
}

function ActiveViewfinder({
  facing,
  guide,
  notice,
  isBusy,
  onCapture,
  onGalleryPress,
  onError,
}: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { CameraView } = usePlatform();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);

  function takePhoto(): void {
    playTapHaptic();
    if (cameraRef.current) onCapture(cameraRef.current.takePhoto());
  }

  return (
    <>
      <View className="min-h-60 grow overflow-hidden rounded-sheet bg-black">
        <CameraView
          ref={cameraRef}
          facing={facing}
          onReady={() => setIsReady(true)}
          onError={onError}
        />
        {guide && <CameraGuide shape={guide} />}
      </View>
      {notice}
      <View className="items-center justify-center py-2">
        <ShutterButton isBusy={isBusy || !isReady} onPress={takePhoto} />
        {onGalleryPress && (
          <View className="absolute left-8">
            <IconButton
              icon="images-outline"
              label={t('photos.pickFromGallery')}
              isDisabled={isBusy}
              onPress={onGalleryPress}
            />
          </View>
        )}
      </View>
    </>
  );
}

function ShutterButton({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('photos.takePhoto')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      className="rounded-full border-4 border-primary p-1"
    >
      <View className="h-16 w-16 items-center justify-center rounded-full bg-primary">
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.onPrimary} />
        ) : (
          <Icon name="camera" size={28} color="onPrimary" />
        )}
      </View>
    </Touchable>
  );
}
