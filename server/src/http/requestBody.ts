import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { z } from 'zod';
import { ApiError } from '../errors.js';

const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

export const uploadedFileSchema = z
  .custom<Buffer>((value) => Buffer.isBuffer(value), 'Expected a file')
  .meta({ type: 'string', format: 'binary' });

const parseJson = promisify(express.json({ limit: '100kb' }));
const parseMultipart = promisify(
  multer({ limits: { fileSize: MAX_PHOTO_BYTES, files: 2, fields: 20, fieldSize: 4096 } }).any(),
);

export async function readJsonBody(request: Request, response: Response): Promise<void> {
  await parseJson(request, response).catch(throwBodyError);
}

/** Puts each file's content in `request.body`, beside the text fields. */
export async function readMultipartBody(request: Request, response: Response): Promise<void> {
  await parseMultipart(request, response).catch(throwBodyError);
  const files = Array.isArray(request.files) ? request.files : [];
  const contentByField = Object.fromEntries(files.map((file) => [file.fieldname, file.buffer]));
  request.body = { ...request.body, ...contentByField };
}

function throwBodyError(error: Error & { status?: number; code?: string }): never {
  const isTooLarge = error.status === 413 || error.code === 'LIMIT_FILE_SIZE';
  if (isTooLarge) {
    throw new ApiError('PAYLOAD_TOO_LARGE', 'The limit is 100 KB for JSON and 5 MB for a photo');
  }
  throw new ApiError('VALIDATION_FAILED', `Malformed request body: ${error.message}`);
}
