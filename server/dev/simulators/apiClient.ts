import { randomUUID } from 'node:crypto';
import { ApiError } from '../../src/errors.js';
import type { ErrorResponse } from '../../src/http/errorResponse.js';

/** Sends `body` as JSON unless it is FormData. Rejects with the server's ApiError. */
export type SendRequest = <Result>(method: string, path: string, body?: object) => Promise<Result>;

export function createRequestSender(apiUrl: string, token?: string): SendRequest {
  return async (method, path, body) => {
    const isMultipart = body instanceof FormData;
    // No request is retried, so each has its own key.
    const headers = new Headers({ 'Idempotency-Key': randomUUID() });
    if (token) headers.set('Authorization', `Bearer ${token}`);
    if (!isMultipart) headers.set('Content-Type', 'application/json');

    const response = await fetch(apiUrl + path, {
      method,
      headers,
      body: isMultipart ? body : JSON.stringify(body),
    });
    const result = response.status === 204 ? undefined : await response.json();
    if (response.ok) return result;

    const { code, message }: ErrorResponse = result;
    throw new ApiError(code, `${method} ${path}: ${message}`);
  };
}
