// Runs the production entry as a child process on the test file's database. The factories still
// create their records through the server of testServer.ts, which runs no jobs.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { beforeEach, onTestFinished, vi } from 'vitest';
import { DEVELOPMENT_ENVIRONMENT } from '../../../dev/environment.js';
import { WAIT_OPTIONS, waitUntilListening } from '../../backends.js';
import { createClient, database, db, setClock } from '../../testServer.js';
import { terminateBackends } from './outage.js';

const POOL_SIZE = 4;

// A server process reads the system clock, so the factories' timestamps must follow it.
beforeEach(() => setClock(new Date().toISOString()));

/** The caller stops the process. `output` accumulates its stdout and stderr. */
export function spawnServer({
  variables = {},
  args = ['--import', 'tsx', 'src/main.ts'],
  cwd,
} = {}) {
  const applicationName = randomUUID();
  const child = spawn(process.execPath, args, {
    cwd,
    env: {
      ...DEVELOPMENT_ENVIRONMENT,
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: String(POOL_SIZE),
      PGAPPNAME: applicationName,
      PORT: '0',
      ...variables,
    },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const server = {
    applicationName,
    exitCode,
    output: '',
    /** Resolves to the exit code, when no backend of the process can still commit. */
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      await exitCode;
      await terminateBackends(server);
      return exitCode;
    },
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (server.output += chunk));
  }
  return server;
}

/** Returns `server` with its `url`. */
export async function waitUntilReady(server) {
  const [, port] = await waitForOutput(server, /"port":(\d+),"msg":"Server started"/);
  await waitUntilListening(server);
  return Object.assign(server, { url: `http://127.0.0.1:${port}` });
}

/** Takes the options of `spawnServer`. The process is killed when the test ends. */
export function startServerProcess(options = {}) {
  const server = spawnServer(options);
  onTestFinished(() => server.stop());
  return waitUntilReady(server);
}

export function waitForOutput(server, pattern: RegExp) {
  return vi.waitFor(() => {
    const match = server.output.match(pattern);
    if (!match) throw new Error(`The output does not match ${pattern}:\n${server.output}`);
    return match;
  }, WAIT_OPTIONS);
}

/** A copy of `user` whose `client` sends its requests to `server`. */
export function bindUser(user, server) {
  return { ...user, client: createClient(user.token, server.url) };
}

/** Replaces 60 s of waiting, since a test cannot advance the clock of a server process. */
export async function makeOffersOverdue() {
  await db.execute("update orders set expires_at = created_at where status = 'pending'");
}
