import { beforeEach, expect, it } from 'vitest';
import { createDeliveredOrder } from '../../../test/factories/orders.js';
import { createDraftSeller, createOnlineSeller } from '../../../test/factories/sellers.js';
import { createBuyer } from '../../../test/factories/users.js';
import { clock } from '../../../test/testServer.js';

let buyer;
let seller;

async function createRating(fields) {
  const order = await createDeliveredOrder({ seller, buyer });
  await buyer.client
    .post('/ratings')
    .send({ orderId: order.id, ...fields })
    .expect(200);
}

beforeEach(async () => {
  buyer = await createBuyer();
  seller = await createOnlineSeller({ stock: 21 });
});

it('shows another buyer a review without its author or order', async () => {
  await createRating({ stars: 4, comment: 'Muito educado' });
  const otherBuyer = await createBuyer();

  const { body: page } = await otherBuyer.client.get(`/sellers/${seller.id}/ratings`);

  expect(page.items).toEqual([
    { stars: 4, comment: 'Muito educado', createdAt: clock.getNow().toISOString() },
  ]);
});

it('puts the oldest of 21 reviews on the second page', async () => {
  for (const stars of [1, ...Array(20).fill(5)]) await createRating({ stars });
  const path = `/sellers/${seller.id}/ratings`;
  const { body: firstPage } = await buyer.client.get(path);

  const response = await buyer.client.get(path).query({ cursor: firstPage.nextCursor });

  expect(response.body.items).toMatchObject([{ stars: 1 }]);
});

it("excludes another seller's reviews", async () => {
  await createRating({ stars: 4 });
  const otherSeller = await createOnlineSeller();

  const response = await buyer.client.get(`/sellers/${otherSeller.id}/ratings`);

  expect(response.body.items).toEqual([]);
});

it('refuses a seller who is not approved', async () => {
  const draftSeller = await createDraftSeller();

  const response = await buyer.client.get(`/sellers/${draftSeller.id}/ratings`);

  expect(response.body.code).toBe('NOT_FOUND');
});

it('refuses a suspended seller', async () => {
  const suspendedSeller = await createOnlineSeller({ suspendedAt: clock.getNow() });

  const response = await buyer.client.get(`/sellers/${suspendedSeller.id}/ratings`);

  expect(response.body.code).toBe('NOT_FOUND');
});
