import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

const OFFLINE_POLL_INTERVAL_MS = 5000;

function applyNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

function refreshNetworkState(): void {
  void getNetworkStateAsync().then(applyNetworkState);
}

/** Reports the network and foreground states to TanStack Query. Returns the function that stops. */
export function watchConnectivity(): () => void {
  refreshNetworkState();
  const networkSubscription = addNetworkStateListener(applyNetworkState);

  // Android's listener can stay offline after the app was frozen, so the state is also queried
  // on each return to the foreground and while offline.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') refreshNetworkState();
  });
  const pollTimer = setInterval(() => {
    if (!onlineManager.isOnline()) refreshNetworkState();
  }, OFFLINE_POLL_INTERVAL_MS);

  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
    clearInterval(pollTimer);
  };
}
