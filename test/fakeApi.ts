// Importing this module replaces `fetch`. A request without a mocked route fails the test.
export const API_URL = 'https://api.test';

const handlers = new Map();
let unexpectedRoutes: string[] = [];

/**
 * Answers `route` ('GET /me') with a JSON body or a Response, or with a function that returns
 * one. Returns a mock that is called with each request's `{ body, query, headers }`.
 */
export function mockRoute(route: string, response?: unknown) {
  const handler = jest.fn(typeof response === 'function' ? response : () => response);
  handlers.set(route, handler);
  return handler;
}

export function buildErrorResponse(code: string, status = 409, fieldErrors?: object) {
  return new Response(JSON.stringify({ code, message: code, fieldErrors }), { status });
}

export function throwNetworkError() {
  throw new TypeError('Network request failed');
}

async function handleRequest(request: Request) {
  const url = new URL(request.url);
  const route = `${request.method} ${url.pathname}`;
  const handler = handlers.get(route);
  if (!handler) {
    unexpectedRoutes.push(route);
    return buildErrorResponse('NOT_FOUND', 404);
  }

  const headers = Object.fromEntries(request.headers);
  const body = headers['content-type'] === 'application/json' ? await request.json() : undefined;
  const result = await handler({ body, headers, query: Object.fromEntries(url.searchParams) });
  if (result instanceof Response) return result.clone();
  return result === undefined
    ? new Response(null, { status: 204 })
    : new Response(JSON.stringify(result));
}

beforeEach(() => {
  globalThis.fetch = handleRequest;
  handlers.clear();
  unexpectedRoutes = [];
});

afterEach(() => {
  expect(unexpectedRoutes).toEqual([]);
});
