import { fakePlatform } from '../dev/fakes/fakePlatform';
import { i18n } from '../src/i18n/i18n';
import { startServices } from '../src/startApp';
import { endSession, startSession } from '../src/stores/sessionLifecycle';
import { buildSession } from './factories';
import { API_URL } from './fakeApi';
import { resetFakeSocket } from './fakeSocket';

let services;

afterEach(async () => {
  if (services) await endSession(services);
  resetFakeSocket();
});

/** Starts the app's services as `user` and mounts no component, like an app in the background. */
export async function startSignedInServices(user, platform) {
  await i18n.changeLanguage('en');
  services = startServices({ ...fakePlatform, apiUrl: API_URL, ...platform });
  await startSession(services, buildSession(user), true);
  return services;
}
