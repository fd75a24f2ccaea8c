import { useEffect } from 'react';
import { useIsAppInForeground } from '../../hooks/useIsAppInForeground';
import { usePlatform } from '../../platform/PlatformContext';

/** Empties the tray whenever the app is opened: the offer sheet and the bell then replace it. */
export function useTrayCleanup(): void {
  const { notifications } = usePlatform();
  const isInForeground = useIsAppInForeground();

  useEffect(() => {
    if (isInForeground) void notifications.dismissAllNotifications();
  }, [notifications, isInForeground]);
}
