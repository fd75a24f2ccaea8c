import { beforeEach, describe, expect, it } from 'vitest';
import {
  ADDRESS,
  listAddresses,
  patchAddress,
  postAddress,
} from '../../../test/factories/addresses.js';
import { createPendingOrder, getOrder } from '../../../test/factories/orders.js';
import { createBuyer, createBuyerWithoutAddress } from '../../../test/factories/users.js';

let buyer;

beforeEach(async () => {
  buyer = await createBuyerWithoutAddress();
});

function postDistinctAddresses(addressCount) {
  const labels = Array.from({ length: addressCount }, (_, index) => `Casa ${index}`);
  return Promise.all(labels.map((label) => postAddress(buyer, { label })));
}

describe('fields', () => {
  it('lists a saved address', async () => {
    await postAddress(buyer, { complement: 'Apto 302' });

    expect(await listAddresses(buyer)).toMatchObject([{ ...ADDRESS, complement: 'Apto 302' }]);
  });

  it.each(['S/N', 'sn', 's/nº', 'S.N.', 's/ n°', 'Sem número', 'sem numero', '0'])(
    'stores the number %j as "s/n"',
    async (number) => {
      const { body } = await postAddress(buyer, { number });

      expect(body.number).toBe('s/n');
    },
  );

  it.each([
    [' nº 740 ', '740'],
    ['1.200', '1200'],
    ['740-A', '740-A'],
    ['km 12', 'km 12'],
  ])('stores the number %j as %j', async (number, expectedNumber) => {
    const { body } = await postAddress(buyer, { number });

    expect(body.number).toBe(expectedNumber);
  });

  it('accepts a state in lower case', async () => {
    const { body } = await postAddress(buyer, { state: ' sp' });

    expect(body.state).toBe('SP');
  });

  it.each([
    ['state', 'XX'],
    ['number', ' '],
    ['street', 'Rua\0'],
    ['label', 'x'.repeat(41)],
    ['lat', 91],
  ])('names an invalid %s', async (field, value) => {
    const { body } = await postAddress(buyer, { [field]: value }).expect(400);

    expect(Object.keys(body.fieldErrors)).toEqual([field]);
  });

  it('changes only the fields that a patch names', async () => {
    const { body: address } = await postAddress(buyer, { complement: 'Apto 302' });

    const { body } = await patchAddress(buyer, address, { number: '412' });

    expect(body).toEqual({ ...address, number: '412' });
  });

  it('clears an optional field with empty text', async () => {
    const { body: address } = await postAddress(buyer, { complement: 'Apto 302' });

    const { body } = await patchAddress(buyer, address, { complement: '' });

    expect(body.complement).toBeNull();
  });

  it('refuses the 21st address among concurrent requests', async () => {
    const responses = await postDistinctAddresses(21);

    const errorCodes = responses.filter(({ ok }) => !ok).map(({ body }) => body.code);
    expect(errorCodes).toEqual(['ADDRESS_LIMIT_REACHED']);
  });
});

describe('a repeated request', () => {
  it('returns the address that the first one saved', async () => {
    const [first, second] = await Promise.all([postAddress(buyer).expect(200), postAddress(buyer)]);

    expect(second.body).toEqual(first.body);
  });

  it('succeeds at the limit of 20 addresses', async () => {
    await postDistinctAddresses(20);

    const response = await postAddress(buyer, { label: 'Casa 19' });

    expect(response.status).toBe(200);
  });

  it('saves another address when it omits an optional field', async () => {
    await postAddress(buyer, { complement: 'Apto 302' });

    await postAddress(buyer);

    expect(await listAddresses(buyer)).toHaveLength(2);
  });
});

describe("another buyer's address", () => {
  it('is not listed', async () => {
    await createBuyer();

    expect(await listAddresses(buyer)).toEqual([]);
  });

  it.each(['patch', 'delete'])('answers 404 to %s', async (method) => {
    const { address } = await createBuyer();

    const response = await buyer.client[method](`/addresses/${address.id}`).send({ number: '1' });

    expect(response.status).toBe(404);
  });
});

it.each(['patch', 'delete'])("leaves an order's address unchanged after %s", async (method) => {
  const owner = await createBuyer();
  const order = await createPendingOrder({ buyer: owner });

  const response = await owner.client[method](`/addresses/${owner.address.id}`).send({
    number: '1',
  });

  expect(response.ok).toBe(true);
  expect((await getOrder(owner, order)).addressSnapshot).toEqual(order.addressSnapshot);
});
