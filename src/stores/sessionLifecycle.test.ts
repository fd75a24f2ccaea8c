import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildAddress, buildSession, buildUser } from '../../test/factories';
import { API_URL } from '../../test/fakeApi';
import { fakeDevice, fakePlatform } from '../../test/fakePlatform';
import { PERSISTED_QUERY } from '../services/queryClient';
import { createServices } from '../services/services';
import { acquireIdempotencyKey } from './idempotencyKeys';
import { useOnboardingDraftStore } from './onboardingDraft';
import { useOrderingPreferencesStore } from './orderingPreferences';
import { persistQueries } from './queryPersistence';
import { getToken, useSessionStore } from './session';
import { endSession, restoreSession, startSession, updateSessionUser } from './sessionLifecycle';

const services = createServices({ ...fakePlatform, apiUrl: API_URL }, { getToken });

afterEach(() => endSession(services));

/** Changes the user, persisted stores and a persisted query. */
async function changeAccountData() {
  const stopPersisting = persistQueries(services.queryClient);
  await updateSessionUser(services, buildUser({ name: 'Ana Lima' }));
  useOrderingPreferencesStore.setState({ radiusKm: 9 });
  useOnboardingDraftStore.setState({ details: { name: 'Ana Lima' } });
  acquireIdempotencyKey({ sellerId: 'seller-1' });
  await services.queryClient.fetchQuery({
    ...PERSISTED_QUERY,
    queryKey: ['addresses'],
    queryFn: () => [buildAddress()],
  });
  await jest.runAllTimersAsync();
  stopPersisting();
}

async function readStorage() {
  return { token: fakeDevice.getState().storedToken, keys: await AsyncStorage.getAllKeys() };
}

it('stores the token and data of an account with "Remember me" on', async () => {
  await startSession(services, buildSession(), true);

  await changeAccountData();

  expect(await readStorage()).toEqual({
    token: expect.stringContaining('Ana Lima'),
    keys: [
      'account:buyer-1:orderingPreferences',
      'account:buyer-1:onboardingDraft',
      'account:buyer-1:idempotencyKeys',
      'account:buyer-1:queries',
    ],
  });
});

it('stores nothing of an account with "Remember me" off', async () => {
  await startSession(services, buildSession(), false);

  await changeAccountData();

  expect(await readStorage()).toEqual({ token: null, keys: [] });
});

it('removes everything stored when the session ends', async () => {
  await startSession(services, buildSession(), true);
  await changeAccountData();

  await endSession(services);

  expect(await readStorage()).toEqual({ token: null, keys: [] });
});

it('removes the onboarding draft from memory when the session ends', async () => {
  await startSession(services, buildSession(), false);
  await changeAccountData();

  await endSession(services);

  expect(useOnboardingDraftStore.getState().details).toBeNull();
});

it("drops a previous account's late response when a session starts", async () => {
  services.queryClient.setQueryData(['addresses'], [buildAddress()]);

  await startSession(services, buildSession(buildUser({ id: 'buyer-2' })), true);

  expect(services.queryClient.getQueryData(['addresses'])).toBeUndefined();
});

it("ignores an update of another account's user", async () => {
  await startSession(services, buildSession(buildUser({ id: 'buyer-2' })), true);

  await updateSessionUser(services, buildUser({ id: 'buyer-1' }));

  expect(useSessionStore.getState().session.user.id).toBe('buyer-2');
});

it('does not resume an expired session', async () => {
  const session = { ...buildSession(), expiresAt: '2020-01-01T00:00:00.000Z' };
  fakeDevice.setState({ storedToken: JSON.stringify(session) });

  await restoreSession(services);

  expect(getToken()).toBeNull();
});
