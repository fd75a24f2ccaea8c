import { AppState } from 'react-native';

/** Also true in iOS's `inactive` state, in which the app shows behind a system prompt. */
export function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}
