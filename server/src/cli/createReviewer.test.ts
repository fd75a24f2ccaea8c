import { expect, it } from 'vitest';
import { createBuyer } from '../../test/factories/users.js';
import { runCli } from '../../test/runCli.js';
import { anonymousClient } from '../../test/testServer.js';

const credentials = { email: 'rita@example.com', password: 'correct-password' };

function runCreateReviewer({ email, password }) {
  const args = ['--email', email, '--name', 'Rita Campos'];
  return runCli('createReviewer', args, { REVIEWER_PASSWORD: password });
}

it('creates a reviewer who can sign in', async () => {
  await runCreateReviewer({ ...credentials, email: 'Rita@Example.com' });

  const response = await anonymousClient.post('/auth/sign-in').send(credentials);

  expect(response.body.user).toMatchObject({ role: 'reviewer', name: 'Rita Campos' });
});

it.each([undefined, 'short'])('names REVIEWER_PASSWORD when it is %s', async (password) => {
  const result = runCreateReviewer({ ...credentials, password });

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('at REVIEWER_PASSWORD'),
  });
});

it('refuses the email of an existing account', async () => {
  await createBuyer({ email: credentials.email });

  const result = runCreateReviewer(credentials);

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('email exists'),
  });
});
