import { useEffect } from 'react';
import { useIsAppInForeground } from '../../hooks/useIsAppInForeground';
import { usePlatform } from '../../platform/PlatformContext';

/** In the background a notification rings instead, because no timer could stop the alarm there. */
export function useOfferAlarm(isEnabled: boolean): void {
  const platform = usePlatform();
  const shouldRing = useIsAppInForeground() && isEnabled;
  useEffect(() => (shouldRing ? platform.startOfferAlarm() : undefined), [platform, shouldRing]);
}
