import { randomUUID } from 'node:crypto';
import {
  createAssertion,
  createAuthenticator,
  createRegistration,
} from '../../../authenticator.js';
import {
  createPasswordUser,
  createUserWithResetCode,
  CREDENTIALS,
  PROFILE,
} from '../../../factories/accounts.js';
import {
  CODE_VERIFIER,
  createPasskey,
  createPasskeyUser,
  FLOW_REQUEST,
  obtainCode,
  openPage,
  startAddFlow,
  startSignInFlow,
  startSignUpFlow,
} from '../../../factories/passkeys.js';
import { createBuyer } from '../../../factories/users.js';
import { createRejectedSeller } from '../../../factories/verifications.js';
import { createBuyerInput } from './buyers.js';

const { password } = CREDENTIALS;
const newPassword = 'another-password';

function generateEmail() {
  return `${randomUUID()}@example.com`;
}

async function openFlow(startRequest) {
  const { path, options } = await openPage(startRequest);
  return { path: { flowId: path.split('/').at(-1) }, options };
}

export const ACCOUNT_INPUTS = {
  'POST /auth/sign-up': () => ({ body: { ...PROFILE, email: generateEmail(), password } }),
  async 'POST /auth/sign-in'() {
    const { email } = await createPasswordUser({ email: generateEmail() });
    return { body: { email, password } };
  },
  'POST /auth/sign-out': createBuyerInput,
  'POST /auth/password-reset/request': async () => ({
    body: { email: (await createBuyer()).email },
  }),
  async 'POST /auth/password-reset/confirm'() {
    const { email, code } = await createUserWithResetCode();
    return { body: { email, code, newPassword } };
  },
  'PUT /me/password': async () => ({
    user: await createPasswordUser({ email: generateEmail() }),
    body: { currentPassword: password, newPassword },
  }),

  'POST /auth/passkey/start': () => ({
    body: { ...FLOW_REQUEST, ...PROFILE, email: generateEmail(), intent: 'sign_up' },
  }),
  'GET /auth/passkey/flows/{flowId}': () => openFlow(startSignInFlow()),
  async 'POST /auth/passkey/flows/{flowId}/registration'() {
    const { path, options } = await openFlow(startAddFlow(await createBuyer()));
    return { path, body: createRegistration(createAuthenticator(), options) };
  },
  async 'POST /auth/passkey/flows/{flowId}/authentication'() {
    const { authenticator } = await createPasskeyUser({ email: generateEmail() });
    const { path, options } = await openFlow(startSignInFlow());
    return { path, body: createAssertion(authenticator, options) };
  },
  async 'POST /auth/passkey/exchange'() {
    const code = await obtainCode(startSignUpFlow({ email: generateEmail() }));
    return { body: { code, codeVerifier: CODE_VERIFIER } };
  },
  'POST /me/passkeys/start': () => createBuyerInput({ body: FLOW_REQUEST }),
  async 'POST /me/passkeys'() {
    const user = await createBuyer();
    const code = await obtainCode(startAddFlow(user));
    return { user, body: { code, codeVerifier: CODE_VERIFIER } };
  },
  'GET /me/passkeys': createBuyerInput,
  async 'DELETE /me/passkeys/{id}'() {
    const user = await createPasswordUser({ email: generateEmail() });
    const passkey = await createPasskey(user);
    return { user, path: { id: passkey.id } };
  },

  'GET /me': createBuyerInput,
  'PATCH /me': () => createBuyerInput({ body: { themePref: 'dark' } }),
  'POST /me/deletion': createBuyerInput,
  'DELETE /me/deletion': createBuyerInput,

  'GET /notifications': createBuyerInput,
  'POST /notifications/read-all': createBuyerInput,
  async 'POST /notifications/{id}/read'() {
    const user = await createRejectedSeller();
    const { body: page } = await user.client.get('/notifications');
    return { user, path: { id: page.items[0].id } };
  },

  'GET /health': () => ({}),
  'GET /config': () => ({}),
};
