// Accounts that are created through the API and can sign in with CREDENTIALS.
import { anonymousClient, createClient, mailer } from '../testServer.js';
import { createBuyer } from './users.js';

export const CREDENTIALS = { email: 'ana@example.com', password: 'correct-password' };
export const PROFILE = { name: 'Ana Souza', phone: '51998765432', role: 'buyer' };

export function signUp(fields = {}) {
  return anonymousClient.post('/auth/sign-up').send({ ...CREDENTIALS, ...PROFILE, ...fields });
}

export function signIn(fields = {}) {
  return anonymousClient.post('/auth/sign-in').send({ ...CREDENTIALS, ...fields });
}

/** Converts a request whose response is a Session to the shape of the other user factories. */
export async function getSessionUser(request) {
  const { user, token } = (await request.expect(200)).body;
  return { ...user, token, client: createClient(token) };
}

export function createPasswordUser(fields = {}) {
  return getSessionUser(signUp(fields));
}

export async function createUserWithResetCode() {
  const user = await createBuyer();
  await anonymousClient
    .post('/auth/password-reset/request')
    .send({ email: user.email })
    .expect(204);
  const [code] = mailer.sendMail.mock.lastCall[0].text.match(/\d{6}/);
  return { ...user, code };
}
