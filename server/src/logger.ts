import pg from 'pg';
import { pino, type Logger } from 'pino';
import type { Config } from './config.js';
import { getDriverError } from './db/errors.js';

export function createLogger(config: Pick<Config, 'LOG_LEVEL'>): Logger {
  return pino({ level: config.LOG_LEVEL, serializers: { error: serializeError } });
}

// The message of a query error quotes the query's parameters, which may be personal data.
function serializeError(error: unknown): object {
  const cause = getDriverError(error);
  if (!(cause instanceof Error)) return { type: typeof cause };

  const frames = cause.stack?.split('\n').filter((line) => line.startsWith('    at '));
  if (cause instanceof pg.DatabaseError) {
    return { type: 'DatabaseError', sqlState: cause.code, constraint: cause.constraint, frames };
  }
  return { type: cause.name, message: cause.message, frames };
}
