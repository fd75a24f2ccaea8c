import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { isAppInForeground } from '../services/appState';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppInForeground);
}
