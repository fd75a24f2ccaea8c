import type { ErrorCode } from './schema';

/** Every way in which an API call can fail. Each code has a text under `errors` in i18n. */
export type FailureCode = ErrorCode | 'NETWORK_ERROR' | 'TIMEOUT';

export const TRANSIENT_CODES: FailureCode[] = [
  'NETWORK_ERROR',
  'TIMEOUT',
  'SERVICE_UNAVAILABLE',
  'INTERNAL_ERROR',
];

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly fieldErrors: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function getFailureCode(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : 'INTERNAL_ERROR';
}

/** Whether the same request may succeed later. The server may already have applied it. */
export function isTransientFailure(error: unknown): boolean {
  return TRANSIENT_CODES.includes(getFailureCode(error));
}
