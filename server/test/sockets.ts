import { onTestFinished } from 'vitest';
import { openSocket } from '../dev/openSocket.js';
import { dependencies, serverUrl } from './testServer.js';

/** Rejects with the handshake's error. The socket is closed when the test ends. */
export async function connectSocket({ token }, url = serverUrl) {
  // Otherwise the socket could receive an event of the test's setup.
  await dependencies.realtime.flushEvents();

  const socket = await openSocket(url, token);
  onTestFinished(() => {
    socket.close();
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
