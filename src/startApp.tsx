import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { applyPingResponse } from './hooks/queries/pingResponse';
import { i18n } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { PlatformServices } from './platform/types';
import { showToast } from './services/feedback';
import { connectNotificationTray } from './services/notificationTray';
import { createServices, type Services } from './services/services';
import { useOwnPositionStore } from './stores/ownPosition';
import { getToken } from './stores/session';
import { endSession } from './stores/sessionLifecycle';

function handleUnauthenticated(services: Services): void {
  // A refusal that arrives after the user signed out needs no message.
  if (!getToken()) return;
  showToast('error', i18n.t('errors.UNAUTHENTICATED'));
  void endSession(services);
}

/** Creates the services and connects them to the session. They work without a mounted screen. */
export function startServices(platform: PlatformServices): Services {
  const services: Services = createServices(platform, {
    getToken,
    onUnauthenticated: () => handleUnauthenticated(services),
  });
  const { locationReporter } = services;

  platform.location.registerPositionHandler(locationReporter.handlePosition);
  locationReporter.onPosition((position) => useOwnPositionStore.setState({ position }));
  locationReporter.onPingResponse((response) => applyPingResponse(services, response));
  connectNotificationTray(services);
  return services;
}

/** An entry point calls this at module level. */
export function startApp(platform: PlatformServices): void {
  void preventAutoHideAsync();
  const services = startServices(platform);

  registerRootComponent(() => (
    <App services={services}>
      <RootNavigator />
    </App>
  ));
}
