import { expect, it } from 'vitest';
import accounts from '../../../dev/accounts.json' with { type: 'json' };
import { orders } from '../../src/db/schema/orders.js';
import { signInSeededUser } from '../../test/seededUsers.js';
import { db, dependencies, setClock } from '../../test/testServer.js';
import { seedDatabase } from './seedDatabase.js';

async function getAsUser(account, path) {
  const { client } = await signInSeededUser(account);
  return (await client.get(path).expect(200)).body;
}

it('gives the test buyer three addresses, with home first', async () => {
  await seedDatabase(dependencies);

  const { items } = await getAsUser(accounts.buyer, '/addresses');

  expect(items.map((address) => address.label)).toEqual(['Casa', 'Trabalho', 'Casa da mãe']);
});

it('leaves the new seller at the start of onboarding', async () => {
  await seedDatabase(dependencies);

  expect((await getAsUser(accounts.newSeller, '/sellers/me')).verification).toBe('draft');
});

it("fills the reviewer's queue", async () => {
  await seedDatabase(dependencies);

  expect((await getAsUser(accounts.reviewer, '/verifications')).items).toHaveLength(3);
});

it.each(['2027-03-01T00:05:00-03:00', '2027-03-31T23:55:00-03:00'])(
  "leaves only the overdue seller's bill unpaid when run at %s",
  async (time) => {
    setClock(time);

    await seedDatabase(dependencies);

    const { items } = await getAsUser(accounts.reviewer, '/bills/unpaid');
    expect(items).toMatchObject([{ sellerName: 'Otávio Nunes', status: 'overdue' }]);
  },
);

it('adds nothing when it runs again', async () => {
  await seedDatabase(dependencies);
  const orderCount = await db.$count(orders);

  await seedDatabase(dependencies);

  expect(await db.$count(orders)).toBe(orderCount);
});
