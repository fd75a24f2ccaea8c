import type { Socket } from 'socket.io-client';
import { ApiError } from '../../src/errors.js';
import type { ErrorResponse } from '../../src/http/errorResponse.js';
import type { PingInput, PingResponse } from '../../src/modules/tracking/schemas.js';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

export async function sendPing(
  socket: Socket,
  position: Omit<PingInput, 'at'>,
): Promise<PingResponse> {
  const response: PingResponse | ErrorResponse = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck('ping', { ...position, at: new Date().toISOString() });
  if ('code' in response) throw new ApiError(response.code, `ping: ${response.message}`);
  return response;
}
