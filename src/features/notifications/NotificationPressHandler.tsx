import { useEffect, useEffectEvent, useState } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import type { PushMessage } from '../../platform/types';
import { useOpenNotification } from './useOpenNotification';

/** Opens the screen of a tapped local notification. Mount it after the role's navigator. */
export function NotificationPressHandler(): null {
  const { notifications } = usePlatform();
  const openNotification = useEffectEvent(useOpenNotification());
  // A render comes first, so that orders cached while the app was in the background are known.
  const [pressedMessage, setPressedMessage] = useState<PushMessage>();

  useEffect(() => notifications.onNotificationPress(setPressedMessage), [notifications]);
  useEffect(() => {
    if (pressedMessage) openNotification(pressedMessage);
  }, [pressedMessage]);

  return null;
}
