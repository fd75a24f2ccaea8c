import { answerCeremony, createAuthenticator, readCeremony } from '../authenticator.js';
import { anonymousClient } from '../testServer.js';
import { CREDENTIALS, getSessionUser, PROFILE } from './accounts.js';

// The verifier and challenge of RFC 7636, appendix B.
export const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
export const FLOW_REQUEST = {
  codeChallenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  state: 'state-1',
  redirectUri: 'botija://passkey',
  locale: 'en',
};

export function startSignInFlow(fields = {}) {
  return anonymousClient
    .post('/auth/passkey/start')
    .send({ ...FLOW_REQUEST, intent: 'sign_in', ...fields });
}

export function startSignUpFlow(fields = {}) {
  return anonymousClient
    .post('/auth/passkey/start')
    .send({ ...FLOW_REQUEST, ...PROFILE, email: CREDENTIALS.email, intent: 'sign_up', ...fields });
}

export function startAddFlow(user) {
  return user.client.post('/me/passkeys/start').send(FLOW_REQUEST);
}

/** Loads the page whose URL `startRequest` returns, and reads what its script would read. */
export async function openPage(startRequest) {
  const path = new URL((await startRequest.expect(200)).body.url).pathname;
  const { text, headers } = await anonymousClient.get(path).expect(200);
  return { path, text, headers, ...readCeremony(text) };
}

export function submitCeremony(page, authenticator) {
  return anonymousClient
    .post(`${page.path}/${page.ceremonyType}`)
    .send(answerCeremony(authenticator, page));
}

export async function obtainCode(startRequest, authenticator = createAuthenticator()) {
  const { body } = await submitCeremony(await openPage(startRequest), authenticator).expect(200);
  return new URL(body.redirectUrl).searchParams.get('code');
}

export function exchangeCode(code, codeVerifier = CODE_VERIFIER) {
  return anonymousClient.post('/auth/passkey/exchange').send({ code, codeVerifier });
}

export function addPasskey(user, code) {
  return user.client.post('/me/passkeys').send({ code, codeVerifier: CODE_VERIFIER });
}

export async function createPasskey(user, authenticator = createAuthenticator()) {
  const code = await obtainCode(startAddFlow(user), authenticator);
  return (await addPasskey(user, code).expect(200)).body;
}

export async function listPasskeys(user) {
  return (await user.client.get('/me/passkeys').expect(200)).body.items;
}

/** A user without a password, whose only passkey is in `authenticator`. */
export async function createPasskeyUser(fields = {}) {
  const authenticator = createAuthenticator();
  const code = await obtainCode(startSignUpFlow(fields), authenticator);
  return { ...(await getSessionUser(exchangeCode(code))), authenticator };
}
