import { expect, it } from 'vitest';
import { createAcceptedOrder, createPendingOrder } from '../../test/factories/orders.js';
import { buildPing, createOnlineSeller, sendPing } from '../../test/factories/sellers.js';
import { createBuyer } from '../../test/factories/users.js';
import { connectSocket, waitForEvent } from '../../test/sockets.js';

it('acknowledges a ping with the response of the HTTP route', async () => {
  const seller = await createOnlineSeller();
  await createPendingOrder({ seller });
  const socket = await connectSocket(seller);

  const acknowledgement = await socket.emitWithAck('ping', buildPing());

  expect(acknowledgement).toEqual((await sendPing(seller).expect(200)).body);
});

it('forwards a ping that has no acknowledgement callback', async () => {
  const seller = await createOnlineSeller();
  const buyer = await createBuyer();
  await createAcceptedOrder({ seller, buyer });
  const sellerSocket = await connectSocket(seller);
  const ping = waitForEvent(await connectSocket(buyer), 'ping');

  sellerSocket.emit('ping', buildPing({ distanceKm: 0.5 }));

  expect((await ping).distanceKm).toBe(0.5);
});

it.each([
  ['no payload', []],
  ['null', [null]],
  ['a string', ['-30,-51']],
  ['binary data', [Buffer.from('ping')]],
  ['missing fields', [{ lat: -30 }]],
])('refuses a ping with %s', async (_name, eventArguments) => {
  const socket = await connectSocket(await createOnlineSeller());

  const acknowledgement = await socket.emitWithAck('ping', ...eventArguments);

  expect(acknowledgement.code).toBe('VALIDATION_FAILED');
});

it('keeps the socket usable after a malformed ping without a callback', async () => {
  const socket = await connectSocket(await createOnlineSeller());
  socket.emit('ping', null, 'not a callback');

  const acknowledgement = await socket.emitWithAck('ping', buildPing());

  expect(acknowledgement).toEqual({
    online: true,
    activeOrderId: null,
    orderPing: null,
    pendingOffers: [],
  });
});

it("refuses a buyer's ping", async () => {
  const socket = await connectSocket(await createBuyer());

  const acknowledgement = await socket.emitWithAck('ping', buildPing());

  expect(acknowledgement.code).toBe('FORBIDDEN');
});
