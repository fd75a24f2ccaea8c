import { generateCpf } from '@brazilian-utils/brazilian-utils';
import { buildPixTransfer, createClosedBill } from '../../../factories/bills.js';
import { createPhoto, readFaceFixture } from '../../../factories/photos.js';
import { buildPing, createDraftSeller, createOnlineSeller } from '../../../factories/sellers.js';
import { BUYER_POSITION, createReviewer } from '../../../factories/users.js';
import { createPendingSeller } from '../../../factories/verifications.js';
import { clock, dependencies, setClock } from '../../../testServer.js';

const selfie = readFaceFixture('one-face-hopper.jpg');

async function createSellerInput(input = {}) {
  return { user: await createOnlineSeller(), ...input };
}

async function createReviewInput(input = {}) {
  const seller = await createPendingSeller();
  return { user: await createReviewer(), path: { sellerId: seller.id }, ...input };
}

/** The period is in the future, so that the jobs of the server process change none of its records. */
async function createUnpaidBill() {
  const now = clock.getNow();
  const bill = await createClosedBill({ period: '2099-03' });
  setClock(now.toISOString());
  return bill;
}

export const SELLER_INPUTS = {
  'GET /sellers/me': createSellerInput,
  'GET /sellers/me/summary': createSellerInput,
  'PUT /sellers/me/availability': () =>
    createSellerInput({ body: { online: true, ...BUYER_POSITION } }),
  'POST /sellers/me/location': () => createSellerInput({ body: buildPing() }),

  'GET /catalog': createSellerInput,
  async 'PUT /catalog'() {
    const user = await createOnlineSeller();
    return { user, body: { items: [user.item] } };
  },
  async 'DELETE /catalog/{id}'() {
    const user = await createOnlineSeller();
    return { user, path: { id: user.item.id } };
  },

  'POST /verification/selfie-check': () => createSellerInput({ body: { selfie } }),
  async 'POST /verification'() {
    const user = await createDraftSeller();
    const fields = { name: user.name, phone: user.phone, cpf: generateCpf(), vehicle: 'car' };
    return { user, body: { ...fields, selfie, document: await createPhoto() } };
  },
  'GET /verifications': createReviewInput,
  'GET /verifications/{sellerId}': createReviewInput,
  async 'GET /verifications/{sellerId}/photos/{photoId}'() {
    const { user, path } = await createReviewInput();
    const { body: verification } = await user.client.get(`/verifications/${path.sellerId}`);
    return { user, path: { ...path, photoId: verification.selfiePath.split('/').at(-1) } };
  },
  'POST /verifications/{sellerId}/approve': createReviewInput,
  'POST /verifications/{sellerId}/reject': () =>
    createReviewInput({ body: { reason: 'Documento ilegível' } }),

  'GET /bills': createSellerInput,
  async 'GET /bills/{id}/pix'() {
    const { id, seller } = await createUnpaidBill();
    return { user: seller, path: { id } };
  },
  'GET /bills/unpaid': async () => ({ user: await createReviewer() }),
  async 'POST /bills/{id}/confirm-payment'() {
    const { id } = await createUnpaidBill();
    return { user: await createReviewer(), path: { id }, body: { paymentRef: 'E123' } };
  },
  async 'POST /webhooks/{secret}/pix'() {
    const transfer = buildPixTransfer(await createUnpaidBill());
    return {
      path: { secret: dependencies.config.PIX_WEBHOOK_SECRET },
      body: { pix: [{ ...transfer, devolucoes: [{ valor: '1.00', status: 'DEVOLVIDO' }] }] },
    };
  },
};
