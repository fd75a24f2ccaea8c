import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

export type Database = NodePgDatabase;

export function createPool(
  config: Pick<Config, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>,
  logger: Logger,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // A database host that loses power closes no connection, so only TCP keep-alive detects it.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });

  // A lost connection emits 'error' on its client and, when idle, on the pool too.
  // An 'error' event without a listener ends the process.
  const logLostConnection = (error: Error): void => {
    logger.warn({ error }, 'Database connection lost');
  };
  pool.on('error', logLostConnection);
  pool.on('connect', (client) => client.on('error', logLostConnection));
  return pool;
}

export function createDatabase(client: pg.Pool | pg.PoolClient | pg.Client): Database {
  return drizzle({ client, casing: 'snake_case' });
}

/** Runs `operation` on a connection of its own, for a command that has no pool. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  operation: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return await operation(createDatabase(client));
  } finally {
    await client.end();
  }
}
