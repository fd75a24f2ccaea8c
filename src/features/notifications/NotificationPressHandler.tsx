import { useEffect, useEffectEvent, useState } from 'react';
import { useMarkNotificationRead } from '../../hooks/queries/notifications';
import { usePlatform } from '../../platform/PlatformContext';
import type { PushMessage } from '../../platform/types';
import { useOpenNotification } from './useOpenNotification';

/** Opens the screen of a tapped local notification. Mount it after the role's navigator. */
export function NotificationPressHandler(): null {
  const { notifications } = usePlatform();
  const markRead = useMarkNotificationRead();
  const openNotification = useOpenNotification();
  const handlePress = useEffectEvent((message: PushMessage) => {
    // An offer's message is built from the order, so its id is not a notification's.
    if (message.type !== 'new_order') markRead.mutate(message.id);
    openNotification(message);
  });
  // A render comes first, so that orders cached while the app was in the background are known.
  const [pressedMessage, setPressedMessage] = useState<PushMessage>();

  useEffect(() => notifications.onNotificationPress(setPressedMessage), [notifications]);
  useEffect(() => {
    if (pressedMessage) handlePress(pressedMessage);
  }, [pressedMessage]);

  return null;
}
