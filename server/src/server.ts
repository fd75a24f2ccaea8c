import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { createApp } from './app.js';
import { createDatabase, createPool } from './db/client.js';
import type { Dependencies } from './dependencies.js';
import { createHttpServer } from './http/httpServer.js';
import { createRateLimiters } from './http/rateLimits.js';
import { createLogger } from './logger.js';
import { acceptConnections } from './realtime/connections.js';
import { createSocketServer } from './realtime/socketServer.js';

interface ServerOptions extends Pick<Dependencies, 'config' | 'clock' | 'mailer' | 'faceDetector'> {
  middleware?: RequestHandler[];
}

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  /** Disconnects sockets, waits for requests in progress and closes the database pool. */
  close(): Promise<void>;
}

/** Serves HTTP and sockets. The entry point schedules jobs separately, with `startJobs`. */
export async function startServer({
  middleware = [],
  ...options
}: ServerOptions): Promise<RunningServer> {
  const logger = createLogger(options.config);
  const pool = createPool(options.config, logger);
  const { io, realtime } = createSocketServer(pool, logger);
  const dependencies: Dependencies = {
    ...options,
    logger,
    pool,
    db: createDatabase(pool),
    realtime,
    rateLimiters: createRateLimiters(pool),
  };

  const httpServer = createHttpServer(createApp(dependencies, middleware));
  acceptConnections(io, dependencies);
  io.attach(httpServer);
  await once(httpServer.listen(options.config.PORT), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    dependencies,
    async close() {
      disableKeepAlive(httpServer);
      await io.close();
      await realtime.flushEvents();
      await pool.end();
    },
  };
}

// Closing a server ends only its idle connections. A busy one would accept requests indefinitely.
function disableKeepAlive(httpServer: Server): void {
  httpServer.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  // Applies to the connections whose request is already in progress. 0 would mean no timeout.
  httpServer.keepAliveTimeout = 1;
}
