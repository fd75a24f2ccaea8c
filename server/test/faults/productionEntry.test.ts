// Runs a release directory as docs/operations.md describes it: without src/, dev/ or test/.
import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import developmentAccounts from '../../../dev/accounts.json';
import { users } from '../../src/db/schema/users.js';
import { readFaceFixture } from '../factories/photos.js';
import { createDraftSeller } from '../factories/sellers.js';
import { createBuyer } from '../factories/users.js';
import { database, db, serverUrl } from '../testServer.js';
import { bindUser, spawnServer, startServerProcess } from './support/serverProcess.js';

const RELEASE_FILES = ['package.json', 'migrations', 'data', 'public'];

const releaseDirectory = await mkdtemp(join(tmpdir(), 'botija-release-'));
const release = { cwd: releaseDirectory, args: ['--env-file=.env', 'dist/main.js'] };

function runNode(args, options = {}) {
  return promisify(execFile)(process.execPath, args, options);
}

async function waitForFailedStart(variables) {
  const server = spawnServer({ ...release, variables });
  onTestFinished(() => server.stop());
  return { exitCode: await server.exitCode, output: server.output };
}

beforeAll(async () => {
  const compilerArgs = ['--project', 'tsconfig.build.json', '--noCheck'];
  await runNode([
    'node_modules/typescript/bin/tsc',
    ...compilerArgs,
    '--outDir',
    join(releaseDirectory, 'dist'),
  ]);
  for (const name of RELEASE_FILES) {
    await cp(name, join(releaseDirectory, name), { recursive: true });
  }
  await cp('.env.example', join(releaseDirectory, '.env'));
  await symlink(resolve('node_modules'), join(releaseDirectory, 'node_modules'), 'junction');
  await runNode(['dist/cli/migrate.js'], {
    cwd: releaseDirectory,
    env: { DATABASE_URL: database.url },
  });
});

afterAll(() => rm(releaseDirectory, { recursive: true }));

it('reads a variable from .env', async () => {
  const server = await startServerProcess({ ...release, variables: { PIX_KEY: undefined } });

  expect((await supertest(server.url).get('/health')).status).toBe(200);
});

it('refuses to start with an invalid variable, and names it', async () => {
  const result = await waitForFailedStart({ PIX_KEY: 'not-a-key' });

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('PIX_KEY') });
});

it('refuses to start without DATABASE_URL, and names it', async () => {
  const result = await waitForFailedStart({ DATABASE_URL: '' });

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('DATABASE_URL') });
});

it('exits with an error when the port is in use', async () => {
  const result = await waitForFailedStart({ PORT: new URL(serverUrl).port });

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('EADDRINUSE') });
});

it('creates no account', async () => {
  await startServerProcess(release);

  expect(await db.$count(users)).toBe(0);
});

it("refuses the development reviewer's login", async () => {
  const server = await startServerProcess(release);

  const response = await supertest(server.url)
    .post('/auth/sign-in')
    .send(developmentAccounts.reviewer);

  expect(response.body.code).toBe('INVALID_CREDENTIALS');
});

it('has no mailer without SMTP_URL', async () => {
  const server = await startServerProcess(release);

  const response = await supertest(server.url).get('/config');

  expect(response.body.isPasswordResetEnabled).toBe(false);
});

it('checks a selfie with the real face detector', async () => {
  const seller = bindUser(await createDraftSeller(), await startServerProcess(release));

  const response = await seller.client
    .post('/verification/selfie-check')
    .attach('selfie', readFaceFixture('no-face-brick.jpg'), 'selfie.jpg');

  expect(response.body.code).toBe('INVALID_FACE_COUNT');
});

it('serves the files of public/', async () => {
  const server = await startServerProcess(release);

  expect((await supertest(server.url).get('/assets/page.css')).status).toBe(200);
});

it('finds the streets that the migration loaded from data/', async () => {
  const buyer = bindUser(await createBuyer(), await startServerProcess(release));

  const response = await buyer.client.get('/geocoding/search').query({ query: 'av ipiranga' });

  expect(response.body.items[0].street).toBe('Avenida Ipiranga');
});
