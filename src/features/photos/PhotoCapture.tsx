import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { usePermission } from '../../hooks/queries/permissions';
import { usePlatform } from '../../platform/PlatformContext';
import type { Photo } from '../../platform/types';
import { ScreenScroll } from '../screen/ScreenScroll';
import { SupportLink } from '../support/SupportLink';
import { CameraPermission } from './CameraPermission';
import { LocalPhoto } from './LocalPhoto';
import { usePhotoLoader } from './usePhotoLoader';
import { Viewfinder, type ViewfinderProps } from './Viewfinder';

interface CameraStepProps extends Pick<ViewfinderProps, 'facing' | 'guide' | 'notice'> {
  /** Why the camera is needed. Shown before the system's prompt. */
  permissionMessage: string;
  canPickFromGallery?: boolean;
  /** Receives the compressed photo, or null when the user wants to retake it. */
  onChange: (photo: Photo | null) => void;
}

interface PhotoCaptureProps extends CameraStepProps {
  /** Null shows the camera; a photo shows its preview. */
  photo: Photo | null;
  /** Disables the retake while the photo is checked or sent. */
  isBusy?: boolean;
  /** The preview's footer: the action that uses the photo. */
  children: ReactNode;
}

/** A Screen's body that takes one photo: permission, camera, then a preview with a retake. */
export function PhotoCapture({ photo, isBusy, children, ...camera }: PhotoCaptureProps): ReactNode {
  const { t } = useTranslation();

  if (!photo) {
    return (
      <ScreenScroll>
        <CameraStep {...camera} />
      </ScreenScroll>
    );
  }
  return (
    <ScreenScroll footer={children}>
      <LocalPhoto uri={photo.uri} />
      <Button
        label={t('photos.retake')}
        icon="camera-reverse-outline"
        variant="outline"
        isDisabled={isBusy}
        onPress={() => camera.onChange(null)}
      />
    </ScreenScroll>
  );
}

function CameraStep({
  permissionMessage,
  canPickFromGallery,
  onChange,
  ...viewfinder
}: CameraStepProps): ReactNode {
  const { t } = useTranslation();
  const { files } = usePlatform();
  const { status } = usePermission('camera');
  const { isLoading, loadPhoto } = usePhotoLoader(onChange);
  const [hasCameraError, setHasCameraError] = useState(false);

  const pickPhoto = canPickFromGallery ? () => loadPhoto(files.pickGalleryPhoto()) : undefined;
  const galleryButton = pickPhoto && (
    <Button
      label={t('photos.pickFromGallery')}
      icon="images-outline"
      variant="outline"
      isLoading={isLoading}
      onPress={pickPhoto}
    />
  );

  if (status === undefined) return null;
  if (status !== 'granted') {
    return <CameraPermission message={permissionMessage}>{galleryButton}</CameraPermission>;
  }
  if (hasCameraError) {
    return (
      <EmptyState
        artwork="camera"
        tone="warning"
        title={t('photos.cameraError.title')}
        message={t('photos.cameraError.message')}
      >
        <Button label={t('common.tryAgain')} onPress={() => setHasCameraError(false)} />
        {galleryButton}
        <SupportLink />
      </EmptyState>
    );
  }
  return (
    <Viewfinder
      {...viewfinder}
      isBusy={isLoading}
      onCapture={loadPhoto}
      onGalleryPress={pickPhoto}
      onError={() => setHasCameraError(true)}
    />
  );
}
