import { AuthRequest, makeRedirectUri, type AuthSessionResult } from 'expo-auth-session';
import { Linking } from 'react-native';
import { ApiError } from './api/errors';
import type { ExchangePasskeyCodeInput, PasskeyFlow, StartAddPasskeyInput } from './api/schema';

const LATE_REDIRECT_TIMEOUT_MS = 1000;

type FlowRequest = Omit<StartAddPasskeyInput, 'locale'>;

/**
 * Opens the passkey page that `startFlow` returns, and resolves to its single-use code with the
 * PKCE verifier. Resolves to null when the user cancels.
 */
export async function runPasskeyFlow(
  startFlow: (request: FlowRequest) => Promise<PasskeyFlow>,
): Promise<ExchangePasskeyCodeInput | null> {
  const redirectUri = makeRedirectUri({ native: 'botija://passkey', path: 'passkey' });
  const request = new AuthRequest({ clientId: 'botija', redirectUri });
  // This call generates the PKCE pair.
  await request.getAuthRequestConfigAsync();
  const { state, codeChallenge = '', codeVerifier = '' } = request;

  const { url } = await startFlow({ redirectUri, state, codeChallenge });
  const code = getCode(await openPasskeyPage(request, url));
  return code ? { code, codeVerifier } : null;
}

// Android can report `dismiss` before it delivers a successful redirect, which then reaches only
// a Linking listener.
async function openPasskeyPage(request: AuthRequest, url: string): Promise<AuthSessionResult> {
  let redirectUrl: string | undefined;
  const subscription = Linking.addEventListener('url', (event) => {
    if (event.url.startsWith(request.redirectUri)) redirectUrl = event.url;
  });

  try {
    const result = await request.promptAsync({}, { url });
    if (result.type !== 'dismiss') return result;

    await new Promise((resolve) => setTimeout(resolve, LATE_REDIRECT_TIMEOUT_MS));
    return redirectUrl ? request.parseReturnUrl(redirectUrl) : result;
  } finally {
    subscription.remove();
  }
}

/** Throws when the redirect's `state` differs from the request's. */
function getCode(result: AuthSessionResult): string | undefined {
  if (result.type === 'error' && result.error?.code !== 'access_denied') {
    throw new ApiError('INVALID_PASSKEY', `Passkey redirect failed: ${result.error?.code}`);
  }
  return result.type === 'success' ? result.params.code : undefined;
}
