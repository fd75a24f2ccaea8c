import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: './test/globalSetup.ts',
    // Vitest does not transform the modules of a worker thread, such as the face detector's.
    execArgv: ['--require', 'tsx/cjs'],
    // A test file opens up to 20 database connections, and PostgreSQL's default limit is 100.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 15_000 } },
  },
});
