import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { database } from './testServer.js';

/** Runs `src/cli/<name>.ts`. Rejects with its exit `code` and `stderr` when it fails. */
export function runCli(name: string, args: string[], variables = {}) {
  return promisify(execFile)(process.execPath, ['--import=tsx', `src/cli/${name}.ts`, ...args], {
    env: { DATABASE_URL: database.url, ...variables },
  });
}
