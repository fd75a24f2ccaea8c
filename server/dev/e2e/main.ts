// The server of one end-to-end worker: its own database, no simulators, and a clock that tests
// advance. The parent process calls the functions of commands.ts over IPC.
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import cors from 'cors';
import { createFaceDetector } from '../../src/adapters/faceDetector.js';
import { parseConfig } from '../../src/config.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { loadBundledIndex } from '../../src/modules/geocoding/loadBundledIndex.js';
import { startServer, type RunningServer } from '../../src/server.js';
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

async function startTestServer(databaseUrl: string): Promise<RunningServer> {
  await migrateDatabase(databaseUrl);
  await loadBundledIndex(databaseUrl);

  const port = await findFreePort();
  const config = parseConfig({
    ...DEVELOPMENT_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    PUBLIC_URL: `http://localhost:${port}`,
    PASSKEY_EXTRA_REDIRECT_URI: `${process.env.APP_URL}/passkey`,
    LOG_LEVEL: 'error',
  });
  const middleware = [cors({ maxAge: 600 })];
  return startServer({ config, clock, mailer, faceDetector: createFaceDetector(), middleware });
}

async function serveCommandsUntilDisconnect({ dependencies }: RunningServer): Promise<void> {
  process.on('message', ({ id, name, argument }: CommandRequest) => {
    commands[name](dependencies, argument).then(
      (result) => process.send?.({ id, result }),
      (error: unknown) => process.send?.({ id, error: String(error) }),
    );
  });
  process.send?.({ url: dependencies.config.PUBLIC_URL });
  await once(process, 'disconnect');
}

const database = await createTemporaryDatabase();
try {
  const server = await startTestServer(database.url);
  await serveCommandsUntilDisconnect(server);
  await server.close();
} finally {
  await database.drop();
}
process.exit();
