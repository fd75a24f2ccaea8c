import { generateCpf } from '@brazilian-utils/brazilian-utils';
import { createPhoto } from './photos.js';
import { createDraftSeller } from './sellers.js';
import { createReviewer } from './users.js';

/** Sends POST /verification, with valid values for the omitted fields. */
export async function submitVerification(seller, { selfie, document, ...fields } = {}) {
  return seller.client
    .post('/verification')
    .field({
      name: seller.name,
      cpf: generateCpf(),
      phone: seller.phone,
      vehicle: 'car',
      ...fields,
    })
    .attach('selfie', selfie ?? (await createPhoto()), 'selfie.jpg')
    .attach('document', document ?? (await createPhoto()), 'document.jpg');
}

export async function createPendingSeller(fields = {}) {
  const seller = await createDraftSeller();
  const response = await submitVerification(seller, fields);
  if (response.error) throw response.error;
  return seller;
}

export async function approveSeller(seller, body = {}) {
  const reviewer = await createReviewer();
  return reviewer.client.post(`/verifications/${seller.id}/approve`).send(body);
}

export async function rejectSeller(seller, { reason = 'Documento ilegível', ...body } = {}) {
  const reviewer = await createReviewer();
  return reviewer.client.post(`/verifications/${seller.id}/reject`).send({ reason, ...body });
}

export async function createRejectedSeller(fields = {}) {
  const seller = await createPendingSeller(fields);
  await rejectSeller(seller);
  return seller;
}
