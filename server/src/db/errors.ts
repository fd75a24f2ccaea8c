import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// Connection exception, insufficient resources, and server shutdown or start-up.
const UNAVAILABLE_SQL_STATE = /^(08|53|57P)/;
const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
// pg raises these without a code.
const CONNECTION_ERROR_MESSAGE = /Connection terminated|not queryable|timeout exceeded/;

export function getDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  const cause = getDriverError(error);
  return (
    cause instanceof pg.DatabaseError &&
    cause.code === '23505' &&
    cause.constraint === constraintName
  );
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = getDriverError(error);
  if (cause instanceof pg.DatabaseError) {
    // PostgreSQL reports FATAL whenever it refuses or ends a connection.
    return cause.severity === 'FATAL' || UNAVAILABLE_SQL_STATE.test(cause.code ?? '');
  }
  if (!(cause instanceof Error)) return false;
  if ('code' in cause) return NETWORK_ERROR_CODES.includes(String(cause.code));
  return CONNECTION_ERROR_MESSAGE.test(cause.message);
}
