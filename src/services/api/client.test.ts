import { API_URL, buildErrorResponse, mockRoute, throwNetworkError } from '../../../test/fakeApi';
import { createApiClient } from './client';

function createClient({ getToken = () => 'token-1', onUnauthenticated = jest.fn() } = {}) {
  return createApiClient({ apiUrl: API_URL, getToken, onUnauthenticated });
}

it('sends the token as a bearer token', async () => {
  const route = mockRoute('GET /me', {});

  await createClient().GET('/me');

  expect(route.mock.calls[0][0].headers.authorization).toBe('Bearer token-1');
});

it.each([
  ['SELLER_BUSY', 'a refusal', buildErrorResponse('SELLER_BUSY')],
  ['NETWORK_ERROR', 'an unreachable server', throwNetworkError],
  [
    'SERVICE_UNAVAILABLE',
    "a proxy's error page",
    new Response('<h1>Bad Gateway</h1>', { status: 502 }),
  ],
])('rejects with %s for %s', async (code, _cause, response) => {
  mockRoute('GET /me', response);

  await expect(createClient().GET('/me')).rejects.toMatchObject({ code });
});

it('times out after 15 s', async () => {
  globalThis.fetch = (_request, { signal }) =>
    new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(new Error('Aborted'))),
    );
  const failure = createClient()
    .GET('/me')
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(15_000);

  expect((await failure).code).toBe('TIMEOUT');
});

it('reports that the server refused the token', async () => {
  mockRoute('GET /me', buildErrorResponse('UNAUTHENTICATED', 401));
  const onUnauthenticated = jest.fn();

  await Promise.allSettled([createClient({ onUnauthenticated }).GET('/me')]);

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
});

it("ignores a late refusal of the previous session's token", async () => {
  mockRoute('GET /me', buildErrorResponse('UNAUTHENTICATED', 401));
  const getToken = jest.fn(() => 'new-token').mockReturnValueOnce('old-token');
  const onUnauthenticated = jest.fn();

  await Promise.allSettled([createClient({ getToken, onUnauthenticated }).GET('/me')]);

  expect(onUnauthenticated).not.toHaveBeenCalled();
});
