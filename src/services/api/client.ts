import createClient, { type Client } from 'openapi-fetch';
import { ApiError } from './errors';
import type { ErrorResponse, paths } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

export interface ConnectionOptions {
  apiUrl: string;
  getToken: () => string | null;
  /** The server refused the current token. */
  onUnauthenticated: () => void;
}

/** Every failed call rejects with an ApiError. */
export function createApiClient({
  apiUrl,
  getToken,
  onUnauthenticated,
}: ConnectionOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = getToken();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);

    const response = await fetchWithTimeout(request);
    if (response.ok) return response;

    const error = await readApiError(response);
    // A late response to a previous session's request must not end the current session.
    if (error.code === 'UNAUTHENTICATED' && token === getToken()) onUnauthenticated();
    throw error;
  }

  return createClient<paths>({ baseUrl: apiUrl, fetch: sendRequest });
}

/** The body of a call's response. `data` is always set, because a failed call rejects. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data;
}

// The body is read here so that the timeout also covers a response that stalls halfway.
async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request, { signal: controller.signal });
    const body = await response.text();
    return new Response(body || null, { status: response.status, headers: response.headers });
  } catch (error) {
    if (controller.signal.aborted) {
      throw new ApiError('TIMEOUT', `No response within ${REQUEST_TIMEOUT_MS} ms`);
    }
    throw new ApiError('NETWORK_ERROR', String(error));
  } finally {
    clearTimeout(timer);
  }
}

async function readApiError(response: Response): Promise<ApiError> {
  // A proxy's error page is not in the API's error format.
  const body: Partial<ErrorResponse> | null = await response.json().catch(() => null);
  return new ApiError(
    body?.code ?? 'SERVICE_UNAVAILABLE',
    body?.message ?? `HTTP ${response.status}`,
    body?.fieldErrors,
  );
}
