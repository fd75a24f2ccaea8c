import { expect, it } from 'vitest';
import { anonymousClient, createClient } from '../../../test/testServer.js';

const credentials = { email: 'ana@example.com', password: 'correct-password' };

function signUpBuyer() {
  return anonymousClient
    .post('/auth/sign-up')
    .send({ ...credentials, name: 'Ana Souza', phone: '51998765432', role: 'buyer' });
}

it('returns a token that authenticates the user', async () => {
  await signUpBuyer();

  const { body: session } = await anonymousClient.post('/auth/sign-in').send(credentials);

  const { body: user } = await createClient(session.token).get('/me');
  expect(user.email).toBe('ana@example.com');
});

it('refuses a wrong password', async () => {
  await signUpBuyer();

  const response = await anonymousClient
    .post('/auth/sign-in')
    .send({ ...credentials, password: 'wrong-password' });

  expect(response).toMatchObject({ status: 401, body: { code: 'INVALID_CREDENTIALS' } });
});
