import { expect, it } from 'vitest';
import { createPasswordUser, signIn } from '../../../test/factories/accounts.js';
import { createAcceptedOrder, getOrder } from '../../../test/factories/orders.js';
import { createOnlineSeller } from '../../../test/factories/sellers.js';
import { createBuyer } from '../../../test/factories/users.js';
import { dependencies } from '../../../test/testServer.js';
import { getSellerProfile } from '../sellers/profile.js';
import { restoreUser, suspendUser } from './suspension.js';

it("refuses the user's sign-in", async () => {
  const { email } = await createPasswordUser();

  await suspendUser(dependencies, email);

  expect(await signIn()).toMatchObject({ status: 403, body: { code: 'ACCOUNT_SUSPENDED' } });
});

it("cancels a buyer's open order", async () => {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller();
  const order = await createAcceptedOrder({ buyer, seller });

  await suspendUser(dependencies, buyer.email);

  expect((await getOrder(seller, order)).status).toBe('cancelled');
});

it('takes a seller offline', async () => {
  const seller = await createOnlineSeller();

  await suspendUser(dependencies, seller.email);

  expect((await getSellerProfile(dependencies, seller.id)).online).toBe(false);
});

it('keeps the tokens revoked after the user is restored', async () => {
  const user = await createBuyer();
  await suspendUser(dependencies, user.email);

  await restoreUser(dependencies, user.email);

  expect((await user.client.get('/me')).body.code).toBe('UNAUTHENTICATED');
});
