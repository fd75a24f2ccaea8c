import type pg from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './adapters/clock.js';
import type { FaceDetector } from './adapters/faceDetector.js';
import type { Mailer } from './adapters/mailer.js';
import type { Config } from './config.js';
import type { Database } from './db/client.js';
import type { RateLimiters } from './http/rateLimits.js';
import type { Realtime } from './realtime/events.js';

/** What a service function needs when it works both inside and outside a transaction. */
export interface ServiceContext {
  config: Config;
  clock: Clock;
  logger: Logger;
  db: Database;
  realtime: Realtime;
}

/** Everything that a route, socket handler, job or command can use. */
export interface Dependencies extends ServiceContext {
  pool: pg.Pool;
  rateLimiters: RateLimiters;
  faceDetector: FaceDetector;
  /** Null when the operator has configured no SMTP server. */
  mailer: Mailer | null;
}
