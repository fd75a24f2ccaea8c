import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetAvailability } from '../../hooks/queries/availability';
import { usePlatform } from '../../platform/PlatformContext';
import type { AvailabilityInput } from '../../services/api/schema';
import { findCurrentPosition } from '../../services/currentPosition';
import { playErrorHaptic, playTapHaptic, showToast } from '../../services/feedback';

interface OnlineToggle {
  setOnline(isOnline: boolean): void;
  isPending: boolean;
}

/** `onChanged` runs once the server has confirmed the change. */
export function useOnlineToggle(onChanged: (isOnline: boolean) => void): OnlineToggle {
  const { t } = useTranslation();
  const { location } = usePlatform();
  const setAvailability = useSetAvailability();
  const [isLocating, setIsLocating] = useState(false);

  function saveAvailability(availability: AvailabilityInput): void {
    setAvailability.mutate(availability, { onSuccess: ({ online }) => onChanged(online) });
  }

  async function goOnline(): Promise<void> {
    setIsLocating(true);
    const position = await findCurrentPosition(location);
    setIsLocating(false);
    if (position) return saveAvailability({ online: true, lat: position.lat, lng: position.lng });

    playErrorHaptic();
    showToast('error', t('dashboard.locationFailed'));
  }

  return {
    setOnline(isOnline) {
      playTapHaptic();
      if (isOnline) void goOnline();
      else saveAvailability({ online: false });
    },
    isPending: isLocating || setAvailability.isPending,
  };
}
