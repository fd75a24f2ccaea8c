import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: './test/globalSetup.ts',
    // Vitest does not transform the modules of a worker thread, such as the face detector's.
    execArgv: ['--require', 'tsx/cjs'],
    // A test file opens up to 20 database connections, and PostgreSQL's default limit is 100.
    maxWorkers: Math.min(4, availableParallelism()),
    // These only end a test that hangs, so they leave room for a slow, loaded machine.
    testTimeout: 240_000,
    hookTimeout: 240_000,
    expect: { requireAssertions: true, poll: { timeout: 60_000 } },
  },
});
