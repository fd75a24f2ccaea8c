import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { createAdapterPool } from './adapterPool.js';
import { serverEventsSchema, type Realtime } from './events.js';

const MAX_MESSAGE_BYTES = 10_000;

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function createSocketServer(
  pool: pg.Pool,
  logger: Logger,
): { io: Server; realtime: Realtime } {
  const adapterPool = createAdapterPool(pool);
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    adapter: createAdapter(adapterPool, {
      errorHandler: (error) => logger.warn({ error }, 'Socket adapter error'),
    }),
  });
  return { io, realtime: createRealtime(io, adapterPool.waitForPendingQueries) };
}

function createRealtime(io: Server, flushEvents: () => Promise<void>): Realtime {
  return {
    flushEvents,
    emitToUser(userId, event, payload) {
      io.to(getUserRoom(userId)).emit(event, serverEventsSchema.shape[event].parse(payload));
    },
    disconnectSessions(sessionIds) {
      for (const sessionId of sessionIds) io.in(getSessionRoom(sessionId)).disconnectSockets(true);
    },
    listLocalSessionIds() {
      return Array.from(io.of('/').sockets.values(), (socket) => socket.data.sessionId);
    },
  };
}
