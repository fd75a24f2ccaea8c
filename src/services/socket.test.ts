import { emitServerEvent, fakeSocket, resetFakeSocket } from '../../test/fakeSocket';
import { createSocket } from './socket';

let token;
let onUnauthenticated;

beforeEach(() => {
  token = 'token-1';
  onUnauthenticated = jest.fn();
  fakeSocket.active = false;
  createSocket({ apiUrl: 'https://api.test', getToken: () => token, onUnauthenticated });
});

afterEach(resetFakeSocket);

function failHandshake(message) {
  emitServerEvent('connect_error', new Error(message));
  jest.runAllTimers();
}

it('reconnects after a middleware error', () => {
  failHandshake('SERVICE_UNAVAILABLE');

  expect(fakeSocket.connect).toHaveBeenCalledTimes(1);
});

it('does not reconnect after UNAUTHENTICATED', () => {
  failHandshake('UNAUTHENTICATED');

  expect(fakeSocket.connect).not.toHaveBeenCalled();
});

it('ends the session after UNAUTHENTICATED', () => {
  failHandshake('UNAUTHENTICATED');

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
});

it("leaves a network failure to socket.io's own backoff", () => {
  fakeSocket.active = true;

  failHandshake('websocket error');

  expect(fakeSocket.connect).not.toHaveBeenCalled();
});

it('does not reconnect without a token', () => {
  token = null;

  failHandshake('SERVICE_UNAVAILABLE');

  expect(fakeSocket.connect).not.toHaveBeenCalled();
});

it('reconnects after the server disconnects it', () => {
  emitServerEvent('disconnect', 'io server disconnect');

  expect(fakeSocket.connect).toHaveBeenCalledTimes(1);
});
