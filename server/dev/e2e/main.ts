// The server of one end-to-end worker: its own database, no simulators, and a clock that tests
// advance. The parent process calls the functions of commands.ts over IPC.
import { once } from 'node:events';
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

async function startTestServer(databaseUrl: string): Promise<RunningServer> {
  await migrateDatabase(databaseUrl);
  await loadBundledIndex(databaseUrl);

  const config = parseConfig({
    ...DEVELOPMENT_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    PORT: '0',
    PASSKEY_EXTRA_REDIRECT_URI: `${process.env.APP_URL}/passkey`,
    LOG_LEVEL: 'error',
  });
  const middleware = [cors({ maxAge: 600 })];
  const faceDetector = createFaceDetector();
  const server = await startServer({ config, clock, mailer, faceDetector, middleware });
  // The port is known only now. Routes read PUBLIC_URL at each request.
  config.PUBLIC_URL = `http://localhost:${server.port}`;
  return server;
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
