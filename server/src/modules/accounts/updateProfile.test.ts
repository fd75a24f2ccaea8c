import { expect, it } from 'vitest';
import {
  createApprovedSeller,
  createDraftSeller,
  updateSellerProfile,
} from '../../../test/factories/sellers.js';
import { createBuyer } from '../../../test/factories/users.js';

async function renameSeller(verification) {
  const seller = await createDraftSeller();
  await updateSellerProfile(seller, { verification });
  return seller.client.patch('/me').send({ name: 'Carlos Prado' });
}

it('stores the changed fields', async () => {
  const { client } = await createBuyer();
  const changes = { name: 'Ana Lima', phone: '5133334444', themePref: 'dark', locale: 'en' };

  await client.patch('/me').send(changes);

  expect((await client.get('/me')).body).toMatchObject(changes);
});

it('keeps the omitted fields', async () => {
  const { client } = await createBuyer({ name: 'Ana Souza', locale: 'en' });

  const response = await client.patch('/me').send({ themePref: 'dark' });

  expect(response.body).toMatchObject({ name: 'Ana Souza', locale: 'en', themePref: 'dark' });
});

it('ignores the role and the email', async () => {
  const { client, email } = await createBuyer();

  const response = await client.patch('/me').send({ role: 'reviewer', email: 'new@example.com' });

  expect(response.body).toMatchObject({ role: 'buyer', email });
});

it.each(['pending_review', 'approved'])("locks a seller's name when %s", async (verification) => {
  expect((await renameSeller(verification)).body.code).toBe('NAME_LOCKED');
});

it.each(['draft', 'rejected'])("changes a seller's name when %s", async (verification) => {
  expect((await renameSeller(verification)).body.name).toBe('Carlos Prado');
});

it("accepts an approved seller's unchanged name beside a new phone", async () => {
  const { client, name } = await createApprovedSeller();

  const response = await client.patch('/me').send({ name, phone: '(51) 3333-4444' });

  expect(response.body.phone).toBe('5133334444');
});
