import { beforeEach, describe, expect, it } from 'vitest';
import { listAddresses, patchAddress, postAddress } from '../../../test/factories/addresses.js';
import { createBuyerWithoutAddress } from '../../../test/factories/users.js';

let buyer;

beforeEach(async () => {
  buyer = await createBuyerWithoutAddress();
});

async function createAddresses(...labels) {
  const addresses = [];
  for (const label of labels)
    addresses.push((await postAddress(buyer, { label }).expect(200)).body);
  return addresses;
}

async function getDefaultLabels() {
  return (await listAddresses(buyer))
    .filter(({ isDefault }) => isDefault)
    .map(({ label }) => label);
}

describe('the default address', () => {
  it('is the first address, even when saved with isDefault false', async () => {
    await postAddress(buyer, { isDefault: false });

    expect(await getDefaultLabels()).toEqual(['Casa']);
  });

  it('is listed first, before the newest', async () => {
    await createAddresses('Casa', 'Trabalho', 'Mãe');

    const addresses = await listAddresses(buyer);

    expect(addresses.map(({ label }) => label)).toEqual(['Casa', 'Mãe', 'Trabalho']);
  });

  it('moves to a new address saved as the default', async () => {
    await createAddresses('Casa');

    await postAddress(buyer, { label: 'Trabalho', isDefault: true });

    expect(await getDefaultLabels()).toEqual(['Trabalho']);
  });

  it('moves to an address patched as the default', async () => {
    const [, work] = await createAddresses('Casa', 'Trabalho');

    await patchAddress(buyer, work, { isDefault: true });

    expect(await getDefaultLabels()).toEqual(['Trabalho']);
  });

  it('moves to the newest address when it is unset', async () => {
    const [home] = await createAddresses('Casa', 'Trabalho', 'Mãe');

    await patchAddress(buyer, home, { isDefault: false });

    expect(await getDefaultLabels()).toEqual(['Mãe']);
  });

  it('stays on the only address when it is unset', async () => {
    const [home] = await createAddresses('Casa');

    await patchAddress(buyer, home, { isDefault: false });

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
      patchAddress(buyer, work, { isDefault: false }).expect(200),
      postAddress(buyer, { isDefault: true }).expect(200),
      ...others.map((address) => patchAddress(buyer, address, { isDefault: true }).expect(200)),
    ]);

    expect(await getDefaultLabels()).toHaveLength(1);
  });
});
