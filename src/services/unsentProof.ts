import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FileService } from '../platform/types';
import { readData } from './api/client';
import { getFailureCode, type FailureCode } from './api/errors';
import { buildMultipartBody } from './api/multipart';
import type { Order } from './api/schema';
import type { Services } from './services';

/**
 * A proof of delivery that the server has not confirmed. A seller has one active order, so at most
 * one. It is stored outside `accountStorage` because it must outlast the session.
 */
export interface UnsentProof {
  orderId: string;
  photoUri: string;
}

const REJECTION_CODES: FailureCode[] = [
  'INVALID_ORDER_STATUS',
  'NOT_FOUND',
  'INVALID_IMAGE',
  'PAYLOAD_TOO_LARGE',
  'VALIDATION_FAILED',
];

function getStorageKey(sellerId: string): string {
  return `unsentProof:${sellerId}`;
}

function getFileName(sellerId: string): string {
  return `proof-${sellerId}.jpg`;
}

export async function saveUnsentProof(
  files: FileService,
  sellerId: string,
  { orderId, photoUri }: UnsentProof,
): Promise<void> {
  await files.storeFile(photoUri, getFileName(sellerId));
  await AsyncStorage.setItem(getStorageKey(sellerId), orderId);
}

export async function readUnsentProof(
  files: FileService,
  sellerId: string,
): Promise<UnsentProof | null> {
  const orderId = await AsyncStorage.getItem(getStorageKey(sellerId));
  if (!orderId) return null;

  const photoUri = await files.getStoredFileUri(getFileName(sellerId));
  return photoUri ? { orderId, photoUri } : null;
}

export async function deleteUnsentProof(files: FileService, sellerId: string): Promise<void> {
  await files.deleteStoredFile(getFileName(sellerId));
  await AsyncStorage.removeItem(getStorageKey(sellerId));
}

/** Marks the order as delivered. Repeating it after a lost response is safe. */
export async function uploadProof(
  { api, platform }: Services,
  { orderId, photoUri }: UnsentProof,
): Promise<Order> {
  return readData(
    api.POST('/orders/{id}/deliver', {
      params: { path: { id: orderId } },
      body: { proof: await platform.files.createUploadPart(photoUri) },
      bodySerializer: buildMultipartBody,
    }),
  );
}

/** Whether the server would refuse the same proof on every retry. */
export function isProofRejected(error: unknown): boolean {
  return REJECTION_CODES.includes(getFailureCode(error));
}
