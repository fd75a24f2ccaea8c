import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { createBuyer } from '../../test/factories/users.js';
import { anonymousClient, dependencies } from '../../test/testServer.js';

const credentials = { email: 'rita@example.com', password: 'correct-password' };

function runCreateReviewer({ email, password }) {
  const args = ['src/cli/createReviewer.ts', '--email', email, '--name', 'Rita Campos'];
  return spawnSync(process.execPath, ['--import', 'tsx', ...args], {
    env: { DATABASE_URL: dependencies.config.DATABASE_URL, REVIEWER_PASSWORD: password },
    encoding: 'utf8',
  });
}

it('creates a reviewer who can sign in', async () => {
  runCreateReviewer({ ...credentials, email: 'Rita@Example.com' });

  const response = await anonymousClient.post('/auth/sign-in').send(credentials);

  expect(response.body.user).toMatchObject({ role: 'reviewer', name: 'Rita Campos' });
});

it.each([undefined, 'short'])('names REVIEWER_PASSWORD when it is %s', (password) => {
  const result = runCreateReviewer({ ...credentials, password });

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('at REVIEWER_PASSWORD'),
  });
});

it('refuses the email of an existing account', async () => {
  await createBuyer({ email: credentials.email });

  const result = runCreateReviewer(credentials);

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('email exists') });
});
