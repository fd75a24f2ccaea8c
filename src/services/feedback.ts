import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { ToastType } from '../components/ToastHost';
import { i18n } from '../i18n/i18n';
import { getFailureCode } from './api/errors';

export function playTapHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function playErrorHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Error);
}

/** The user's text for a failed call. A code from a newer server gets the general text. */
export function getFailureText(error: unknown): string {
  return i18n.t([`errors.${getFailureCode(error)}`, 'errors.INTERNAL_ERROR']);
}

export function showToast(type: ToastType, text: string): void {
  Toast.show({ type, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}
