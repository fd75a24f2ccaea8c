import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { buildErrorResponse } from '../http/errorResponse.js';
import { parseInput } from '../http/validation.js';
import type { AuthenticatedUser } from '../modules/auth/sessions.js';
import { recordPing } from '../modules/tracking/recordPing.js';
import {
  pingInputSchema,
  pingResponseSchema,
  type PingResponse,
} from '../modules/tracking/schemas.js';

/** Acknowledges with a PingResponse or an ErrorResponse. It never rejects. */
export async function handlePingEvent(
  dependencies: Dependencies,
  user: AuthenticatedUser,
  eventArguments: unknown[],
): Promise<void> {
  const response = await processPing(dependencies, user, eventArguments[0]).catch(
    (error: unknown) => buildErrorResponse(error, randomUUID(), dependencies.logger),
  );

  // socket.io appends the callback only when the client requests an acknowledgement.
  const acknowledge = eventArguments.at(-1);
  if (typeof acknowledge === 'function') acknowledge(response);
}

async function processPing(
  dependencies: Dependencies,
  user: AuthenticatedUser,
  payload: unknown,
): Promise<PingResponse> {
  if (user.role !== 'seller') throw new ApiError('FORBIDDEN', `role=${user.role} cannot ping`);

  const response = await recordPing(dependencies, user, parseInput(pingInputSchema, payload));
  return pingResponseSchema.parse(response);
}
