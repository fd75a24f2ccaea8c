import { beforeEach, describe, expect, it } from 'vitest';
import { createPendingOrder, getOrder } from '../../../test/factories/orders.js';
import { createBuyer, createBuyerWithoutAddress } from '../../../test/factories/users.js';

const ADDRESS = {
  label: 'Casa',
  street: 'Rua Felipe Camarão',
  number: '410',
  district: 'Bom Fim',
  city: 'Porto Alegre',
  state: 'RS',
  lat: -30.0335,
  lng: -51.2105,
};

let buyer;

beforeEach(async () => {
  buyer = await createBuyerWithoutAddress();
});

function postAddress(fields = {}) {
  return buyer.client.post('/addresses').send({ ...ADDRESS, ...fields });
}

async function createAddresses(...labels) {
  const addresses = [];
  for (const label of labels) addresses.push((await postAddress({ label }).expect(200)).body);
  return addresses;
}

function patchAddress(address, fields) {
  return buyer.client.patch(`/addresses/${address.id}`).send(fields);
}

async function listAddresses() {
  return (await buyer.client.get('/addresses').expect(200)).body.items;
}

async function getDefaultLabels() {
  return (await listAddresses()).filter(({ isDefault }) => isDefault).map(({ label }) => label);
}

describe('fields', () => {
  it('lists a saved address', async () => {
    await postAddress({ complement: 'Apto 302' });

    expect(await listAddresses()).toMatchObject([{ ...ADDRESS, complement: 'Apto 302' }]);
  });

  it.each(['S/N', 'sn', 's/nº', 'S.N.', 's/ n°', 'Sem número', 'sem numero', '0'])(
    'stores the number %j as "s/n"',
    async (number) => {
      const { body } = await postAddress({ number });

      expect(body.number).toBe('s/n');
    },
  );

  it.each([
    [' nº 740 ', '740'],
    ['1.200', '1200'],
    ['740-A', '740-A'],
    ['km 12', 'km 12'],
  ])('stores the number %j as %j', async (number, expectedNumber) => {
    const { body } = await postAddress({ number });

    expect(body.number).toBe(expectedNumber);
  });

  it('accepts a state in lower case', async () => {
    const { body } = await postAddress({ state: ' sp' });

    expect(body.state).toBe('SP');
  });

  it.each([
    ['state', 'XX'],
    ['number', ' '],
    ['street', 'Rua\0'],
    ['label', 'x'.repeat(41)],
    ['lat', 91],
  ])('names an invalid %s', async (field, value) => {
    const { body } = await postAddress({ [field]: value }).expect(400);

    expect(Object.keys(body.fieldErrors)).toEqual([field]);
  });

  it('changes only the fields that a patch names', async () => {
    const { body: address } = await postAddress({ complement: 'Apto 302' });

    const { body } = await patchAddress(address, { number: '412' });

    expect(body).toEqual({ ...address, number: '412' });
  });

  it('clears an optional field with empty text', async () => {
    const { body: address } = await postAddress({ complement: 'Apto 302' });

    const { body } = await patchAddress(address, { complement: '' });

    expect(body.complement).toBeNull();
  });

  it('refuses the 21st address among concurrent requests', async () => {
    const responses = await Promise.all(Array.from({ length: 21 }, () => postAddress()));

    const errorCodes = responses.filter(({ ok }) => !ok).map(({ body }) => body.code);
    expect(errorCodes).toEqual(['ADDRESS_LIMIT_REACHED']);
  });
});

describe('the default address', () => {
  it('is the first address, even when saved with isDefault false', async () => {
    await postAddress({ isDefault: false });

    expect(await getDefaultLabels()).toEqual(['Casa']);
  });

  it('is listed first, before the newest', async () => {
    await createAddresses('Casa', 'Trabalho', 'Mãe');

    const addresses = await listAddresses();

    expect(addresses.map(({ label }) => label)).toEqual(['Casa', 'Mãe', 'Trabalho']);
  });

  it('moves to a new address saved as the default', async () => {
    await createAddresses('Casa');

    await postAddress({ label: 'Trabalho', isDefault: true });

    expect(await getDefaultLabels()).toEqual(['Trabalho']);
  });

  it('moves to an address patched as the default', async () => {
    const [, work] = await createAddresses('Casa', 'Trabalho');

    await patchAddress(work, { isDefault: true });

    expect(await getDefaultLabels()).toEqual(['Trabalho']);
  });

  it('moves to the newest address when it is unset', async () => {
    const [home] = await createAddresses('Casa', 'Trabalho', 'Mãe');

    await patchAddress(home, { isDefault: false });

    expect(await getDefaultLabels()).toEqual(['Mãe']);
  });

  it('stays on the only address when it is unset', async () => {
    const [home] = await createAddresses('Casa');

    await patchAddress(home, { isDefault: false });

    expect(await getDefaultLabels()).toEqual(['Casa']);
  });

  it('moves to the newest address when it is deleted', async () => {
    const [home] = await createAddresses('Casa', 'Trabalho', 'Mãe');

    await buyer.client.delete(`/addresses/${home.id}`);

    expect(await getDefaultLabels()).toEqual(['Mãe']);
  });

  it('stays when another address is deleted', async () => {
    const [, work] = await createAddresses('Casa', 'Trabalho', 'Mãe');

    await buyer.client.delete(`/addresses/${work.id}`);

    expect(await getDefaultLabels()).toEqual(['Casa']);
  });

  it('is exactly one after concurrent changes', async () => {
    const [home, work, ...others] = await createAddresses('Casa', 'Trabalho', 'A', 'B', 'C');

    await Promise.all([
      buyer.client.delete(`/addresses/${home.id}`).expect(204),
      patchAddress(work, { isDefault: false }).expect(200),
      postAddress({ isDefault: true }).expect(200),
      ...others.map((address) => patchAddress(address, { isDefault: true }).expect(200)),
    ]);

    expect(await getDefaultLabels()).toHaveLength(1);
  });
});

describe("another buyer's address", () => {
  it('is not listed', async () => {
    await createBuyer();

    expect(await listAddresses()).toEqual([]);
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
