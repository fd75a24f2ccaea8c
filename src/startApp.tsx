import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { RootNavigator } from './navigation/RootNavigator';
import type { PlatformServices } from './platform/types';
import { createServices, type Services } from './services/services';
import { getToken } from './stores/session';
import { endSession } from './stores/sessionLifecycle';

/** Creates the services and connects them to the session. They work without a mounted screen. */
export function startServices(platform: PlatformServices): Services {
  const services: Services = createServices(platform, {
    getToken,
    onUnauthenticated: () => void endSession(services),
  });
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
