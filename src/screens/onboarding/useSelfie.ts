import type { MutationStatus } from '@tanstack/react-query';
import { useState } from 'react';
import { useCheckSelfie } from '../../hooks/queries/ownVerification';
import type { Photo } from '../../platform/types';
import { getFailureCode } from '../../services/api/errors';

export interface Selfie {
  photo: Photo | null;
  checkStatus: MutationStatus;
  /** The previous photo did not show exactly one face. */
  wasRefused: boolean;
  /** Keeps the photo and starts its face check. Null returns to the camera. */
  changePhoto(photo: Photo | null): void;
  refusePhoto(): void;
}

/** Only a wrong face count discards the photo. After any other failure it can be checked again. */
export function useSelfie(): Selfie {
  const check = useCheckSelfie();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [wasRefused, setWasRefused] = useState(false);

  function refusePhoto(): void {
    setPhoto(null);
    setWasRefused(true);
  }

  function changePhoto(newPhoto: Photo | null): void {
    setPhoto(newPhoto);
    setWasRefused(false);
    if (!newPhoto) return;

    check.mutate(newPhoto.uri, {
      onError(error) {
        if (getFailureCode(error) === 'INVALID_FACE_COUNT') refusePhoto();
      },
    });
  }

  return { photo, checkStatus: check.status, wasRefused, changePhoto, refusePhoto };
}
