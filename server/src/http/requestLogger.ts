import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

// The route pattern is logged instead of the URL, which may hold coordinates or the webhook secret.
function buildLogEntry(
  request: Request,
  response: Response,
  { responseTime }: { responseTime: number },
): object {
  return {
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    durationMs: responseTime,
  };
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: () => randomUUID(),
    quietReqLogger: true,
    quietResLogger: true,
    customAttributeKeys: { reqId: 'requestId' },
    customSuccessObject: buildLogEntry,
    customErrorObject: (request, response, _error, entry) =>
      buildLogEntry(request, response, entry),
  });
}
