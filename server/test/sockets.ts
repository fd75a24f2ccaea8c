import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { dependencies, serverUrl } from './testServer.js';

/** Rejects with the handshake's error. The socket is closed when the test ends. */
export async function connectSocket({ token }, url = serverUrl) {
  // Otherwise the socket could receive an event of the test's setup.
  await dependencies.realtime.flushEvents();

  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => {
    socket.close();
  });
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return socket;
}

export function waitForEvent(socket, event: string) {
  return new Promise((resolve) => socket.once(event, resolve));
}

/** Returns an array that receives every later event of the socket. */
export function recordEvents(socket) {
  const events = [];
  socket.onAny((event, payload) => events.push({ event, payload }));
  return events;
}
