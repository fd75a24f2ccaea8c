import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { DEVELOPMENT_ENVIRONMENT } from '../dev/environment.js';
import { readFaceFixture } from '../test/factories/photos.js';
import { createDraftSeller } from '../test/factories/sellers.js';
import { db, dependencies, serverUrl } from '../test/testServer.js';
import { rateLimits } from './db/schema/infrastructure.js';

function spawnServer(variables = {}) {
  const { DATABASE_URL } = dependencies.config;
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: { ...DEVELOPMENT_ENVIRONMENT, DATABASE_URL, PORT: '0', ...variables },
  });
  onTestFinished(() => {
    child.kill('SIGKILL');
  });
  return child;
}

async function waitForExit(child) {
  const [stderr, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  return { stderr, exitCode };
}

async function waitForUrl(child) {
  const [firstLogLine] = await once(createInterface(child.stdout), 'line');
  return `http://localhost:${JSON.parse(firstLogLine).port}`;
}

async function checkSelfie(url: string, fileName: string) {
  const seller = await createDraftSeller();
  return supertest(url)
    .post('/verification/selfie-check')
    .auth(seller.token, { type: 'bearer' })
    .attach('selfie', readFaceFixture(fileName), fileName);
}

it('checks a selfie with the real face detector', async () => {
  const url = await waitForUrl(spawnServer());

  const response = await checkSelfie(url, 'no-face-brick.jpg');

  expect(response.body.code).toBe('INVALID_FACE_COUNT');
});

it('refuses to start with an invalid variable, and names it', async () => {
  const result = await waitForExit(spawnServer({ PIX_KEY: 'not-a-key' }));

  expect(result).toEqual({ exitCode: 1, stderr: expect.stringContaining('PIX_KEY') });
});

it('exits with an error when the port is in use', async () => {
  const result = await waitForExit(spawnServer({ PORT: new URL(serverUrl).port }));

  expect(result).toEqual({ exitCode: 1, stderr: expect.stringContaining('EADDRINUSE') });
});

it.each(['SIGTERM', 'SIGINT'])('exits with code 0 on %s', async (signal) => {
  const child = spawnServer();
  await supertest(await waitForUrl(child)).get('/health');

  child.kill(signal);

  expect(await waitForExit(child)).toMatchObject({ exitCode: 0 });
});

it('answers a request in progress before it exits', async () => {
  const child = spawnServer();
  const response = checkSelfie(await waitForUrl(child), 'one-face-hopper.jpg');
  // The check consumes its rate limit before it waits for the face detector.
  await expect.poll(() => db.$count(rateLimits)).toBe(1);

  child.kill('SIGTERM');

  expect((await response).status).toBe(204);
});
