// Importing this module starts a server on a database of its own, for the importing test file.
// Each test starts without users, at START_TIME.
import supertest from 'supertest';
import { afterAll, beforeEach, inject, vi } from 'vitest';
import { createTemporaryDatabase } from '../dev/databases.js';
import { deleteUserData } from '../dev/deleteUserData.js';
import { DEVELOPMENT_ENVIRONMENT } from '../dev/environment.js';
import { parseConfig } from '../src/config.js';
import { startServer } from '../src/server.js';
import { addMilliseconds } from '../src/utils/time.js';
import { waitUntilListening } from './backends.js';

const START_TIME = new Date('2027-03-20T12:00:00-03:00');
let now = START_TIME;

export const mailer = { sendMail: vi.fn(async (_message) => {}) };
export const faceDetector = { countFaces: vi.fn(async (_jpeg) => 1) };

export const database = await createTemporaryDatabase(inject('templateDatabaseName'));
export const applicationName = database.name;
vi.stubEnv('PGAPPNAME', applicationName);

const server = await startServer({
  config: parseConfig({
    ...DEVELOPMENT_ENVIRONMENT,
    DATABASE_URL: database.url,
    PORT: '0',
    LOG_LEVEL: 'error',
  }),
  clock: { getNow: () => now },
  mailer,
  faceDetector,
});
await waitUntilListening({ applicationName });

export const { dependencies } = server;
export const { db, clock } = dependencies;
export const serverUrl = `http://127.0.0.1:${server.port}`;
export const anonymousClient = createAnonymousClient(serverUrl);

// With supertest's `Connection: close`, a refusal before the body is read can end in EPIPE.
export function createAnonymousClient(url: string) {
  return supertest.agent(url).set('Connection', 'keep-alive');
}

export function createClient(token: string, url = serverUrl) {
  return createAnonymousClient(url).auth(token, { type: 'bearer' });
}

export function setClock(isoTime: string) {
  now = new Date(isoTime);
}

export function advanceClock(durationMs: number) {
  now = addMilliseconds(now, durationMs);
}

beforeEach(async () => {
  now = START_TIME;
  mailer.sendMail.mockReset();
  faceDetector.countFaces.mockReset();
  await deleteUserData(dependencies.pool);
});

afterAll(async () => {
  await server.close();
  await database.drop();
});
