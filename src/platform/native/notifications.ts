import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getLastNotificationResponse,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../../i18n/i18n';
import type { LocalNotifications, PushMessage } from '../types';

// The app config bundles this file. Android fixes a channel's sound when it creates the channel.
const OFFER_SOUND = 'offer.wav';
const VIBRATION_PATTERN_MS = [0, 400, 200, 400];

async function showNotification(message: PushMessage): Promise<void> {
  const isOffer = message.type === 'new_order';
  const channelId = isOffer ? 'offers' : 'updates';

  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(channelId, {
      name: i18n.t(`notifications.channels.${channelId}`),
      importance: AndroidImportance.HIGH,
      vibrationPattern: VIBRATION_PATTERN_MS,
      ...(isOffer && { sound: OFFER_SOUND }),
    });
  }
  await scheduleNotificationAsync({
    identifier: message.id,
    content: {
      title: message.title,
      body: message.body,
      sound: isOffer ? OFFER_SOUND : true,
      data: { message },
    },
    trigger: { channelId },
  });
}

export const nativeNotifications: LocalNotifications = {
  showNotification,
  dismissNotification: dismissNotificationAsync,
  dismissAllNotifications: dismissAllNotificationsAsync,
  onNotificationPress(listener) {
    function handleResponse({ notification }: NotificationResponse): void {
      // Otherwise the next subscriber would take this tap for the one that launched the app.
      clearLastNotificationResponse();
      const message = notification.request.content.data?.message;
      if (message) listener(message as PushMessage);
    }

    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
