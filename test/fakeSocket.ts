import { EventEmitter } from 'node:events';

const serverEvents = new EventEmitter();

/** Replaces socket.io-client's socket. `connect` succeeds only when a test emits 'connect'. */
export const fakeSocket = {
  connected: false,
  active: false,
  on: (event, listener) => serverEvents.on(event, listener),
  off: (event, listener) => serverEvents.off(event, listener),
  connect: jest.fn(),
  disconnect: jest.fn(),
  timeout: () => fakeSocket,
  emitWithAck: jest.fn(),
};

export function emitServerEvent(event: string, payload?: unknown) {
  if (event === 'connect' || event === 'disconnect') fakeSocket.connected = event === 'connect';
  serverEvents.emit(event, payload);
}

export function resetFakeSocket() {
  serverEvents.removeAllListeners();
  fakeSocket.connected = false;
  [fakeSocket.connect, fakeSocket.disconnect, fakeSocket.emitWithAck].forEach((mock) =>
    mock.mockReset(),
  );
}
