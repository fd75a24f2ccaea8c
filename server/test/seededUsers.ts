import { getPassword } from '../dev/seed/data/users.js';
import { anonymousClient, createClient } from './testServer.js';

/** Signs in as a user whom `seedDatabase` created. */
export async function signInSeededUser({ email }) {
  const credentials = { email, password: getPassword({ email }) };
  const { body } = await anonymousClient.post('/auth/sign-in').send(credentials).expect(200);
  return { ...body.user, token: body.token, client: createClient(body.token) };
}
