import { systemClock } from '../adapters/clock.js';
import type { Config } from '../config.js';
import { createDatabase, createPool } from '../db/client.js';
import type { Dependencies } from '../dependencies.js';
import { createRateLimiters } from '../http/rateLimits.js';
import { createLogger } from '../logger.js';
import { createSocketServer } from '../realtime/socketServer.js';
import { runCommand } from './runCommand.js';

// A command serves no request, so the variables that only routes read are empty.
const COMMAND_CONFIG: Omit<Config, 'DATABASE_URL'> = {
  // The socket adapter holds one connection.
  DATABASE_POOL_SIZE: 2,
  LOG_LEVEL: 'warn',
  PORT: 0,
  PUBLIC_URL: '',
  TRUSTED_PROXY_COUNT: 0,
  PIX_KEY: '',
  PIX_MERCHANT_NAME: '',
  PIX_MERCHANT_CITY: '',
};

/**
 * Runs a command that calls service functions, then exits. It needs only DATABASE_URL, and its
 * events reach the sockets of the running instances through PostgreSQL.
 */
export async function runServiceCommand(
  command: (dependencies: Dependencies) => Promise<void>,
): Promise<never> {
  await runCommand(async (databaseUrl) => {
    const dependencies = createDependencies({ ...COMMAND_CONFIG, DATABASE_URL: databaseUrl });
    await command(dependencies);
    await dependencies.realtime.flushEvents();
  });
  // The socket adapter's connection and timers would keep the process running.
  process.exit();
}

function createDependencies(config: Config): Dependencies {
  const logger = createLogger(config);
  const pool = createPool(config, logger);
  return {
    config,
    logger,
    pool,
    clock: systemClock,
    db: createDatabase(pool),
    realtime: createSocketServer(pool, logger).realtime,
    rateLimiters: createRateLimiters(pool),
    mailer: null,
    faceDetector: { countFaces: () => Promise.reject(new Error('A command has no face detector')) },
  };
}
