import type { Session, User } from '../services/api/schema';
import type { Services } from '../services/services';
import { clearAccountStorage } from './accountStorage';
import { resetAccountStores, restoreAccountStores } from './accountStores';
import { restoreQueries } from './queryPersistence';
import { useSessionStore } from './session';

export async function startSession(
  services: Services,
  session: Session,
  isRemembered: boolean,
): Promise<void> {
  // The previous account leaves data behind when its token was unreadable or a response was late.
  await clearAccountData(services);
  if (isRemembered) await services.platform.tokenStorage.writeValue(JSON.stringify(session));

  useSessionStore.setState({ session, isRemembered });
  services.pushGateway.register(session.token);
}

/** Resumes a remembered session without the network. When a read fails, the token stays stored. */
export async function restoreSession(services: Services): Promise<void> {
  const storedValue = await services.platform.tokenStorage.readValue();
  if (!storedValue) return;

  const session: Session = JSON.parse(storedValue);
  if (Date.parse(session.expiresAt) <= Date.now()) return endSession(services);

  useSessionStore.setState({ session, isRemembered: true });
  services.pushGateway.register(session.token);
  await Promise.all([restoreAccountStores(), restoreQueries(services.queryClient)]);
}

export async function updateSessionUser(services: Services, user: User): Promise<void> {
  const { session, isRemembered } = useSessionStore.getState();
  if (session?.user.id !== user.id) return;

  const updatedSession = { ...session, user };
  useSessionStore.setState({ session: updatedSession });
  if (isRemembered) await services.platform.tokenStorage.writeValue(JSON.stringify(updatedSession));
}

export async function endSession(services: Services): Promise<void> {
  useSessionStore.setState({ session: null, isRemembered: false });
  services.pushGateway.register(null);
  await Promise.all([
    clearAccountData(services),
    services.locationReporter.stopReporting(),
    services.platform.notifications.dismissAllNotifications(),
  ]);
}

/** Removes the account's token and data from memory and from the phone's storage. */
async function clearAccountData(services: Services): Promise<void> {
  services.queryClient.clear();
  resetAccountStores();
  await Promise.all([services.platform.tokenStorage.deleteValue(), clearAccountStorage()]);
}

/** On Android, the location task and the JavaScript state, token included, outlive a closed app. */
export async function handleAppClose(services: Services): Promise<void> {
  const { session, isRemembered } = useSessionStore.getState();
  if (session && !isRemembered) await endSession(services);
  else await services.locationReporter.stopReporting();
}
