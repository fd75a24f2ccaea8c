import { generateUnusedReferralCode } from '../../../../src/modules/verification/referralCodes.js';
import { createOnlineSeller, updateSellerProfile } from '../../../factories/sellers.js';
import { BUYER_POSITION, createBuyer } from '../../../factories/users.js';
import { dependencies } from '../../../testServer.js';

export async function createBuyerInput(input = {}) {
  return { user: await createBuyer(), ...input };
}

async function createAddressInput(input = {}) {
  const user = await createBuyer();
  return { user, path: { id: user.address.id }, ...input };
}

async function createStoreInput(input = {}) {
  const { id } = await createOnlineSeller();
  return createBuyerInput({ path: { id }, ...input });
}

export const BUYER_INPUTS = {
  'GET /addresses': createBuyerInput,
  async 'POST /addresses'() {
    const user = await createBuyer();
    return { user, body: user.address };
  },
  'PATCH /addresses/{id}': () => createAddressInput({ body: { label: 'Trabalho' } }),
  'DELETE /addresses/{id}': createAddressInput,

  'GET /geocoding/search': () =>
    createBuyerInput({ query: { ...BUYER_POSITION, query: 'Rua Felipe Camarão' } }),
  'GET /geocoding/reverse': () => createBuyerInput({ query: BUYER_POSITION }),
  'GET /geocoding/cities': createBuyerInput,

  'GET /sellers/nearby': () => createBuyerInput({ query: BUYER_POSITION }),
  'GET /sellers/{id}': () => createStoreInput({ query: BUYER_POSITION }),
  'GET /sellers/{id}/ratings': createStoreInput,
  async 'GET /sellers/by-code/{code}'() {
    const code = await generateUnusedReferralCode(dependencies);
    await updateSellerProfile(await createOnlineSeller(), { referralCode: code });
    return createBuyerInput({ path: { code }, query: BUYER_POSITION });
  },
  'GET /s/{code}': () => ({ path: { code: 'ABC234' } }),
};
