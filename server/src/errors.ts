export const STATUS_BY_ERROR_CODE = {
  VALIDATION_FAILED: 400,
  INVALID_IMAGE: 400,
  INVALID_RESET_CODE: 400,
  INVALID_PASSKEY: 400,
  INVALID_PASSKEY_CODE: 400,
  UNAUTHENTICATED: 401,
  INVALID_CREDENTIALS: 401,
  FORBIDDEN: 403,
  ACCOUNT_SUSPENDED: 403,
  NOT_FOUND: 404,
  EMAIL_TAKEN: 409,
  WRONG_PASSWORD: 409,
  PASSWORD_RESET_DISABLED: 409,
  LAST_SIGN_IN_METHOD: 409,
  PASSKEY_LIMIT_REACHED: 409,
  NAME_LOCKED: 409,
  OPEN_ORDER_EXISTS: 409,
  ADDRESS_LIMIT_REACHED: 409,
  SELLER_OFFLINE: 409,
  SELLER_BUSY: 409,
  SELLER_NOT_APPROVED: 409,
  BILLING_BLOCKED: 409,
  CATALOG_ITEM_CHANGED: 409,
  CATALOG_LIMIT_REACHED: 409,
  INSUFFICIENT_STOCK: 409,
  PRICE_CHANGED: 409,
  OPEN_ORDER_LIMIT_REACHED: 409,
  IDEMPOTENCY_KEY_REUSED: 409,
  INVALID_ORDER_STATUS: 409,
  ALREADY_RATED: 409,
  RATING_PERIOD_EXPIRED: 409,
  INVALID_FACE_COUNT: 409,
  CPF_TAKEN: 409,
  ALREADY_SUBMITTED: 409,
  ALREADY_REVIEWED: 409,
  BILL_ALREADY_PAID: 409,
  PAYLOAD_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** A refusal that the client receives. `message` is technical; the app translates `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fieldErrors?: Record<string, string>,
  ) {
    super(message);
  }
}

export function createValidationError(fieldErrors: Record<string, string>): ApiError {
  const fieldNames = Object.keys(fieldErrors).join(', ');
  return new ApiError('VALIDATION_FAILED', `Invalid fields: ${fieldNames}`, fieldErrors);
}
