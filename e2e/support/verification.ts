import { openAsBlob } from 'node:fs';
import { generateCpf } from '@brazilian-utils/brazilian-utils';
import type { Page } from '@playwright/test';
import { buildMultipartBody } from '../../src/services/api/multipart';
import { createDraftSeller } from './accounts';
import { getText } from './texts';

export const CAMERA_GRANTED = { device: { permissions: { camera: 'granted' } } };

export async function submitVerification(seller, details = {}) {
  const body = buildMultipartBody({
    name: seller.name,
    phone: seller.phone,
    cpf: generateCpf(),
    vehicle: 'motorcycle',
    vehiclePlate: 'JAB2C34',
    selfie: await openAsBlob('dev/fakes/images/one-face.jpg'),
    document: await openAsBlob('dev/fakes/images/document.jpg'),
    ...details,
  });
  await seller.api.POST('/verification', { body });
}

export async function createPendingSeller(details = {}) {
  const seller = await createDraftSeller();
  await submitVerification(seller, details);
  return { ...seller, ...details };
}

/** `sampleName` is one of the fake camera's photos. */
export async function takeSamplePhoto(page: Page, sampleName: string) {
  await page.getByRole('radio', { name: sampleName }).click();
  await page.getByRole('button', { name: getText('photos.takePhoto') }).click();
}
