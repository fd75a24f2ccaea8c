import { fork, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';

let serverProcess: ChildProcess;
let serverUrl: string;

/** Starts this worker's server, and returns the function that stops it. */
export async function startServer(appUrl: string) {
  serverProcess = fork('dev/e2e/main.ts', {
    cwd: 'server',
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, APP_URL: appUrl },
  });
  const exit = once(serverProcess, 'exit');
  const [message] = await Promise.race([once(serverProcess, 'message'), exit]);
  if (!message?.url) throw new Error('The end-to-end server exited during start-up');
  serverUrl = message.url;

  return async () => {
    serverProcess.disconnect();
    await exit;
  };
}

export function getServerUrl() {
  return serverUrl;
}

/** Calls a function of server/dev/e2e/commands.ts. */
export async function runServerCommand(name: string, argument?: unknown) {
  const id = randomUUID();
  serverProcess.send({ id, name, argument });
  for await (const [reply] of on(serverProcess, 'message')) {
    if (reply.id !== id) continue;
    if (reply.error) throw new Error(`${name} failed: ${reply.error}`);
    return reply.result;
  }
}

/** Moves the server's clock forward, then runs every job. */
export function advanceClock(durationMs: number) {
  return runServerCommand('advanceClock', durationMs);
}
