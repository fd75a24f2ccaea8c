import { randomUUID } from 'node:crypto';
import type { Server, Socket } from 'socket.io';
import type { Dependencies } from '../dependencies.js';
import { buildErrorResponse } from '../http/errorResponse.js';
import { authenticateToken } from '../modules/auth/sessions.js';
import { handlePingEvent } from './pingHandler.js';
import { getSessionRoom, getUserRoom } from './socketServer.js';

/** A refused handshake reaches the client as a `connect_error` whose message is the error code. */
export function acceptConnections(io: Server, dependencies: Dependencies): void {
  io.use((socket, next) => {
    registerSocket(dependencies, socket).then(
      () => next(),
      (error: unknown) => {
        const response = buildErrorResponse(error, randomUUID(), dependencies.logger);
        next(Object.assign(new Error(response.code), { data: response }));
      },
    );
  });
}

async function registerSocket(dependencies: Dependencies, socket: Socket): Promise<void> {
  const { token } = socket.handshake.auth;
  const user = await authenticateToken(dependencies, typeof token === 'string' ? token : '');
  socket.data.sessionId = user.sessionId;
  await socket.join([getUserRoom(user.id), getSessionRoom(user.sessionId)]);
  socket.on('ping', (...eventArguments) => handlePingEvent(dependencies, user, eventArguments));
}
