import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Photo } from '../../platform/types';
import { showToast } from '../../services/feedback';
import { compressPhoto } from './compressPhoto';

interface PhotoLoader {
  isLoading: boolean;
  /** `pendingPhoto` resolves to null when the user cancels. */
  loadPhoto(pendingPhoto: Promise<Photo | null>): Promise<void>;
}

/** Waits for a photo from the camera or the gallery, compresses it and passes it to `onLoad`. */
export function usePhotoLoader(onLoad: (photo: Photo) => void): PhotoLoader {
  const { t } = useTranslation();
  const [isLoading, setIsLoading] = useState(false);

  async function loadPhoto(pendingPhoto: Promise<Photo | null>): Promise<void> {
    setIsLoading(true);
    try {
      const photo = await pendingPhoto;
      if (photo) onLoad(await compressPhoto(photo));
    } catch {
      showToast('error', t('photos.captureFailed'));
    } finally {
      setIsLoading(false);
    }
  }

  return { isLoading, loadPhoto };
}
