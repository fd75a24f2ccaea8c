import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { usePermission } from '../../hooks/queries/permissions';
import { usePlatform } from '../../platform/PlatformContext';
import type { PermissionStatus } from '../../platform/types';
import { findCurrentPosition } from '../../services/currentPosition';
import type { Coordinates } from '../../utils/geo';

type LocatorPrompt = Exclude<PermissionStatus, 'granted'> | 'unavailable';

export interface Locator {
  isLocating: boolean;
  /** Why there is no position yet. */
  prompt: LocatorPrompt | null;
  requestPosition(): Promise<void>;
  acceptPrompt(): Promise<void>;
  dismissPrompt(): void;
}

/** Reads the phone's position once. An explanation precedes the system's permission prompt. */
export function useLocator(onPosition: (position: Coordinates) => Promise<void> | void): Locator {
  const navigation = useNavigation();
  const { location, permissions } = usePlatform();
  const { requestPermission, openSettings } = usePermission('location');
  const [isLocating, setIsLocating] = useState(false);
  const [prompt, setPrompt] = useState<LocatorPrompt | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function readPosition(status: PermissionStatus): Promise<void> {
    if (status !== 'granted') return setPrompt(status);

    setIsLocating(true);
    const position = await findCurrentPosition(location);
    // The buyer may have started a search or left the screen while waiting.
    if (isMounted.current && navigation.isFocused()) {
      if (position) await onPosition({ lat: position.lat, lng: position.lng });
      else setPrompt('unavailable');
    }
    setIsLocating(false);
  }

  return {
    isLocating,
    prompt,
    requestPosition: async () => readPosition(await permissions.getStatus('location')),
    async acceptPrompt() {
      setPrompt(null);
      if (prompt === 'blocked') await openSettings();
      else await readPosition(await requestPermission());
    },
    dismissPrompt: () => setPrompt(null),
  };
}
