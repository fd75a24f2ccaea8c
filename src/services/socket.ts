import { io, type Socket } from 'socket.io-client';
import type { ConnectionOptions } from './api/client';
import type { ErrorResponse, PingInput, PingResponse, ServerEvents } from './api/schema';

const HANDSHAKE_RETRY_DELAY_MS = 3000;

export type ServerEventListeners = {
  [Event in keyof ServerEvents]: (payload: ServerEvents[Event]) => void;
};

interface ClientEvents {
  ping(ping: PingInput, acknowledge: (response: PingResponse | ErrorResponse) => void): void;
}

export type AppSocket = Socket<ServerEventListeners, ClientEvents>;

/** socket.io reconnects with backoff after a network failure, but not after the server's refusal. */
export function createSocket({
  apiUrl,
  getToken,
  onUnauthenticated,
}: ConnectionOptions): AppSocket {
  const socket: AppSocket = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    auth: (sendCredentials) => sendCredentials({ token: getToken() }),
  });

  function reconnectSocket(): void {
    if (getToken()) socket.connect();
  }

  socket.on('connect_error', (error) => {
    if (error.message === 'UNAUTHENTICATED') onUnauthenticated();
    else if (!socket.active) setTimeout(reconnectSocket, HANDSHAKE_RETRY_DELAY_MS);
  });
  // The next handshake shows whether the server disconnected because the token was revoked.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') reconnectSocket();
  });
  return socket;
}
