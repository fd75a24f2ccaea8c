// The server of one end-to-end worker: its own database, no simulators, and a clock that tests
// advance. The parent process calls the functions of commands.ts over IPC.
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import cors from 'cors';
import { createFaceDetector } from '../../src/adapters/faceDetector.js';
import { parseConfig } from '../../src/config.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { loadBundledIndex } from '../../src/modules/geocoding/loadBundledIndex.js';
import { startServer } from '../../src/server.js';
import { createTemporaryDatabase } from '../databases.js';
import { DEVELOPMENT_ENVIRONMENT } from '../environment.js';
import { clock, commands, mailer } from './commands.js';

interface CommandRequest {
  id: string;
  name: keyof typeof commands;
  argument: never;
}

// PUBLIC_URL contains the port, so the port is chosen before the server starts.
async function findFreePort(): Promise<number> {
  const probe = createServer().listen(0);
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

const database = await createTemporaryDatabase();
await migrateDatabase(database.url);
await loadBundledIndex(database.url);

const port = await findFreePort();
const config = parseConfig({
  ...DEVELOPMENT_ENVIRONMENT,
  DATABASE_URL: database.url,
  PORT: String(port),
  PUBLIC_URL: `http://localhost:${port}`,
  PASSKEY_EXTRA_REDIRECT_URI: `${process.env.APP_URL}/passkey`,
  LOG_LEVEL: 'error',
});
const server = await startServer({
  config,
  clock,
  mailer,
  faceDetector: createFaceDetector(),
  middleware: [cors({ maxAge: 600 })],
});

process.on('message', ({ id, name, argument }: CommandRequest) => {
  commands[name](server.dependencies, argument).then(
    (result) => process.send?.({ id, result }),
    (error: unknown) => process.send?.({ id, error: String(error) }),
  );
});
process.once('disconnect', async () => {
  await server.close();
  await database.drop();
  process.exit();
});
process.send?.({ url: config.PUBLIC_URL });
