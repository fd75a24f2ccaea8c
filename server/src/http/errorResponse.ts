import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isDatabaseUnavailable } from '../db/errors.js';
import { ApiError, STATUS_BY_ERROR_CODE, type ErrorCode } from '../errors.js';

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string(),
    requestId: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.output<typeof errorResponseSchema>;

/** Logs an unexpected error and keeps its details out of the response. */
export function buildErrorResponse(
  error: unknown,
  requestId: string,
  logger: Logger,
): ErrorResponse {
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message, requestId, fieldErrors: error.fieldErrors };
  }
  logger.error({ error, requestId }, 'Unexpected error');
  return isDatabaseUnavailable(error)
    ? { code: 'SERVICE_UNAVAILABLE', message: 'The database is unavailable', requestId }
    : { code: 'INTERNAL_ERROR', message: 'Unexpected server error', requestId };
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);

    // Express sets a 4xx `status` for invalid percent-encoding or an asset's unsatisfiable Range.
    const cause = error.status < 500 ? new ApiError('VALIDATION_FAILED', error.message) : error;
    const body = buildErrorResponse(cause, String(request.id), logger);
    response.status(STATUS_BY_ERROR_CODE[body.code]).type('json').json(body);
  };
}
