import { expect, it } from 'vitest';
import { countOutcomes } from '../../../test/concurrency.js';
import { createPasswordUser, getSessionUser, signIn } from '../../../test/factories/accounts.js';
import {
  createAcceptedOrder,
  createPendingOrder,
  placeOrder,
} from '../../../test/factories/orders.js';
import { createOnlineSeller } from '../../../test/factories/sellers.js';
import { createBuyer } from '../../../test/factories/users.js';
import { advanceClock, clock, dependencies } from '../../../test/testServer.js';
import { DAY_MS } from '../../utils/time.js';
import { getSellerProfile } from '../sellers/profile.js';
import { purgeAccounts } from './purgeAccounts.js';

function requestDeletion(user) {
  return user.client.post('/me/deletion');
}

async function createParties() {
  return { buyer: await createBuyer(), seller: await createOnlineSeller() };
}

async function purgeAccountsAfter(durationMs) {
  advanceClock(durationMs);
  await purgeAccounts(dependencies);
}

it('signs the user out everywhere', async () => {
  const sessions = [await createPasswordUser(), await getSessionUser(signIn())];

  await requestDeletion(sessions[0]);

  const responses = await Promise.all(sessions.map(({ client }) => client.get('/me')));
  expect(countOutcomes(responses)).toEqual({ UNAUTHENTICATED: 2 });
});

it('takes a seller offline', async () => {
  const seller = await createOnlineSeller();

  await requestDeletion(seller);

  expect((await getSellerProfile(dependencies, seller.id)).online).toBe(false);
});

it.each([
  ['buyer', 'pending', createPendingOrder],
  ['buyer', 'accepted', createAcceptedOrder],
  ['seller', 'pending', createPendingOrder],
  ['seller', 'accepted', createAcceptedOrder],
])('refuses a %s whose order is %s', async (role, _status, createOrder) => {
  const parties = await createParties();
  await createOrder(parties);

  const response = await requestDeletion(parties[role]);

  expect(response.body.code).toBe('OPEN_ORDER_EXISTS');
});

it.each(['buyer', 'seller'])(
  "accepts a %s's request or a concurrent order, not both",
  async (role) => {
    const parties = await createParties();

    const responses = await Promise.all([requestDeletion(parties[role]), placeOrder(parties)]);

    expect(countOutcomes(responses).OK).toBe(1);
  },
);

it('reports the request at a sign-in within 14 days', async () => {
  const requestedAt = clock.getNow().toISOString();
  await requestDeletion(await createPasswordUser());

  await purgeAccountsAfter(14 * DAY_MS - 1);

  expect((await signIn()).body.user.deletionRequestedAt).toBe(requestedAt);
});

it('refuses a sign-in after 14 days', async () => {
  await requestDeletion(await createPasswordUser());

  await purgeAccountsAfter(14 * DAY_MS);

  expect((await signIn()).body.code).toBe('INVALID_CREDENTIALS');
});

it('keeps the account when the request is cancelled', async () => {
  await requestDeletion(await createPasswordUser());
  await (await getSessionUser(signIn())).client.delete('/me/deletion');

  await purgeAccountsAfter(14 * DAY_MS);

  expect((await signIn()).body.user.deletionRequestedAt).toBeNull();
});

it('keeps the date of the first request', async () => {
  const requestedAt = clock.getNow().toISOString();
  await requestDeletion(await createPasswordUser());
  advanceClock(DAY_MS);

  await requestDeletion(await getSessionUser(signIn()));

  expect((await signIn()).body.user.deletionRequestedAt).toBe(requestedAt);
});
