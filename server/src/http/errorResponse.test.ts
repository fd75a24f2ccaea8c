import { expect, it } from 'vitest';
import { anonymousClient } from '../../test/testServer.js';
import { createLogger } from '../logger.js';
import { buildErrorResponse } from './errorResponse.js';

const silentLogger = createLogger({ LOG_LEVEL: 'silent' });

it('answers an unknown path with a code, a message and a request id', async () => {
  const response = await anonymousClient.get('/unknown').expect(404);

  expect(response.body).toEqual({
    code: 'NOT_FOUND',
    message: 'No GET route matches the path',
    requestId: expect.stringMatching(/^[0-9a-f-]{36}$/),
  });
});

it('names every invalid field in fieldErrors', async () => {
  const response = await anonymousClient.post('/auth/sign-in').send({ email: 'ana' }).expect(400);

  expect(Object.keys(response.body.fieldErrors)).toEqual(['email', 'password']);
});

it('answers invalid percent-encoding with VALIDATION_FAILED', async () => {
  const response = await anonymousClient.get('/orders/%E0%A4');

  expect(response).toMatchObject({ status: 400, body: { code: 'VALIDATION_FAILED' } });
});

it("answers an asset's unsatisfiable Range with VALIDATION_FAILED", async () => {
  const response = await anonymousClient.get('/assets/page.css').set('Range', 'bytes=999999-');

  expect(response).toMatchObject({ status: 400, body: { code: 'VALIDATION_FAILED' } });
});

it('keeps the message of an unexpected error out of the response', () => {
  const response = buildErrorResponse(new Error('cpf=52998224725'), 'request-1', silentLogger);

  expect(response).toEqual({
    code: 'INTERNAL_ERROR',
    message: 'Unexpected server error',
    requestId: 'request-1',
  });
});
