import type { Position } from '../platform/types';
import { readData, type ApiClient } from './api/client';
import { ApiError } from './api/errors';
import type { PingResponse } from './api/schema';
import type { AppSocket } from './socket';

// A timeout also removes the ping from socket.io's send buffer. It is shorter than the interval
// between pings, so a reconnect never replays a stale one.
const ACKNOWLEDGEMENT_TIMEOUT_MS = 3000;

/** Uses the socket while it is connected and acknowledges, and HTTP otherwise. */
export async function sendPing(
  api: ApiClient,
  socket: AppSocket,
  { lat, lng, heading, timestampMs }: Position,
): Promise<PingResponse> {
  const ping = { lat, lng, heading, at: new Date(timestampMs).toISOString() };
  const postPing = (): Promise<PingResponse> =>
    readData(api.POST('/sellers/me/location', { body: ping }));
  if (!socket.connected) return postPing();

  const response = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck('ping', ping)
    .catch(postPing);
  if ('code' in response) throw new ApiError(response.code, response.message);
  return response;
}
