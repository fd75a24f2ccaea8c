import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { watchConnectivity } from '../services/connectivity';
import type { Services } from '../services/services';
import { usePreferencesStore } from '../stores/preferences';
import { persistQueries } from '../stores/queryPersistence';
import { handleAppClose, restoreSession } from '../stores/sessionLifecycle';
import { FONTS } from '../theme/typography';

/** Loads what the first frame needs, and returns whether it can be drawn. */
export function useAppStartup(services: Services): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => watchConnectivity(), []);
  useEffect(() => () => void handleAppClose(services), [services]);

  useEffect(() => {
    // After a failed step the app still opens: with system fonts, default settings or signed out.
    void Promise.allSettled([
      loadAsync({ ...FONTS, ...Ionicons.font }),
      usePreferencesStore.persist.rehydrate(),
      restoreSession(services),
    ]).then(() => setIsReady(true));
  }, [services]);

  // Persisting earlier would overwrite the stored queries before they are restored.
  useEffect(
    () => (isReady ? persistQueries(services.queryClient) : undefined),
    [isReady, services],
  );

  return isReady;
}
