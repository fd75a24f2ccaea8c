import { afterEach, expect, it, vi } from 'vitest';
import { anonymousClient, dependencies } from '../../../test/testServer.js';

afterEach(() => {
  vi.restoreAllMocks();
});

it('answers /health without a token when the database answers', async () => {
  const response = await anonymousClient.get('/health');

  expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('answers /health with 503 when the database refuses the connection', async () => {
  const connectionError = Object.assign(new Error('connect failed'), { code: 'ECONNREFUSED' });
  vi.spyOn(dependencies.pool, 'query').mockRejectedValue(connectionError);
  vi.spyOn(dependencies.logger, 'error').mockReturnValue();

  const response = await anonymousClient.get('/health');

  expect(response).toMatchObject({ status: 503, body: { code: 'SERVICE_UNAVAILABLE' } });
});
