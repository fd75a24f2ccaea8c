import { expect, it } from 'vitest';
import { createBuyer } from '../../../test/factories/users.js';
import { connectSocket, waitForEvent } from '../../../test/sockets.js';
import { dependencies } from '../../../test/testServer.js';
import { notifyUsers } from './notifyUsers.js';

it.each([
  ['en', 'Carlos accepted your order of R$115.00.'],
  ['pt-BR', 'Carlos aceitou seu pedido de R$\u00a0115,00.'],
])("emits the notification in the recipient's locale, %s", async (locale, expectedBody) => {
  const buyer = await createBuyer({ locale });
  const notification = waitForEvent(await connectSocket(buyer), 'notification:new');
  const params = { sellerName: 'Carlos Lima', amountCents: 11_500 };

  await notifyUsers(dependencies, [
    { userId: buyer.id, kind: 'order_accepted', refId: buyer.id, params },
  ]);

  expect((await notification).body).toBe(expectedBody);
});
