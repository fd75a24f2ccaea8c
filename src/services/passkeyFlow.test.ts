import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { runPasskeyFlow } from './passkeyFlow';

jest.mock('expo-web-browser');
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare' },
}));
jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: nodeCrypto.randomFillSync,
    digestStringAsync: async (_algorithm, text, { encoding }) =>
      nodeCrypto.hash('sha256', text, encoding),
  };
});

const startFlow = jest.fn(async () => ({ url: 'https://api.test/auth/passkey/flows/1' }));

async function completeFlow() {
  const [result] = await Promise.all([runPasskeyFlow(startFlow), jest.runAllTimersAsync()]);
  return result;
}

function buildRedirectUrl(params) {
  const [{ state }] = startFlow.mock.lastCall;
  return `botija://passkey?${new URLSearchParams({ state, ...params })}`;
}

function mockRedirect(params) {
  openAuthSessionAsync.mockImplementation(async () => ({
    type: 'success',
    url: buildRedirectUrl(params),
  }));
}

function emitLink(params) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  listener({ url: buildRedirectUrl(params) });
}

function mockDismissalBeforeRedirect(params) {
  openAuthSessionAsync.mockImplementation(async () => {
    setTimeout(() => emitLink(params));
    return { type: 'dismiss' };
  });
}

it("requests the app's own redirect URI", async () => {
  mockRedirect({ code: 'code-1' });

  await completeFlow();

  expect(startFlow.mock.lastCall[0].redirectUri).toBe('botija://passkey');
});

it('returns the verifier of the challenge that started the flow', async () => {
  mockRedirect({ code: 'code-1' });

  const { codeVerifier } = await completeFlow();

  const expectedChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  expect(startFlow.mock.lastCall[0].codeChallenge).toBe(expectedChallenge);
});

it('returns the code of a redirect that arrives after `dismiss`', async () => {
  mockDismissalBeforeRedirect({ code: 'code-1' });

  expect(await completeFlow()).toMatchObject({ code: 'code-1' });
});

it.each([
  ['the browser', mockRedirect],
  ['Linking', mockDismissalBeforeRedirect],
])('rejects a redirect from %s with another state', async (_source, mockResult) => {
  mockResult({ code: 'code-1', state: 'another-state' });

  await expect(completeFlow()).rejects.toMatchObject({ code: 'INVALID_PASSKEY' });
});

it('returns null when the user presses Cancel on the page', async () => {
  mockRedirect({ error: 'access_denied' });

  expect(await completeFlow()).toBeNull();
});

it('returns null when the user closes the browser', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });

  expect(await completeFlow()).toBeNull();
});

it('stops listening once it has a code, so a repeated link starts no second exchange', async () => {
  const subscription = { remove: jest.fn() };
  Linking.addEventListener.mockReturnValueOnce(subscription);
  mockRedirect({ code: 'code-1' });

  await completeFlow();

  expect(subscription.remove).toHaveBeenCalled();
});
