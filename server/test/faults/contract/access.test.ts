import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import openApi from '../../../openapi.json';
import { buildOpenApiDocument } from '../../../src/http/openApi.js';
import { routes } from '../../../src/routes.js';
import { createSignedInUser } from '../../factories/users.js';
import { sendRequest } from './contractServer.js';
import { OPERATIONS, ROLES } from './operations.js';
import { createValidInput } from './validInputs/index.js';

const PUBLIC_OPERATION_NAMES = [
  'POST /auth/sign-up',
  'POST /auth/sign-in',
  'POST /auth/password-reset/request',
  'POST /auth/password-reset/confirm',
  'POST /auth/passkey/start',
  'GET /auth/passkey/flows/{flowId}',
  'POST /auth/passkey/flows/{flowId}/registration',
  'POST /auth/passkey/flows/{flowId}/authentication',
  'POST /auth/passkey/exchange',
  'GET /s/{code}',
  'POST /webhooks/{secret}/pix',
  'GET /health',
  'GET /config',
];

// A store and its reviews are public, and a reviewer works on every seller's records.
function isSharedRecord({ name, roles }) {
  const isStore = name === 'GET /sellers/{id}' || name === 'GET /sellers/{id}/ratings';
  return isStore || roles.every((role) => role === 'reviewer');
}

function createUserWithRole(role) {
  return createSignedInUser({ role, name: 'Bruno Alves', phone: '51991112222' });
}

const protectedOperations = OPERATIONS.filter(({ roles }) => roles);
const path = { id: randomUUID(), sellerId: randomUUID(), photoId: randomUUID(), code: 'ABC234' };

it('openapi.json describes the current routes', () => {
  expect(buildOpenApiDocument(routes)).toEqual(openApi);
});

it('only the listed operations need no token', () => {
  const publicOperations = OPERATIONS.filter(({ roles }) => !roles);

  expect(publicOperations.map(({ name }) => name)).toEqual(PUBLIC_OPERATION_NAMES);
});

it.each([
  ['a missing token', undefined],
  ['an unknown token', { token: 'unknown-token' }],
])('every other operation refuses %s', async (_case, user) => {
  for (const operation of protectedOperations) {
    const response = await sendRequest(operation, { user, path });

    expect.soft(response.body.code, operation.name).toBe('UNAUTHENTICATED');
  }
});

it.each(ROLES)('every operation for other roles refuses a %s', async (role) => {
  const user = await createUserWithRole(role);

  for (const operation of protectedOperations.filter(({ roles }) => !roles.includes(role))) {
    const response = await sendRequest(operation, { user, path });

    expect.soft(response.body.code, operation.name).toBe('FORBIDDEN');
  }
});

const ownRecordOperations = protectedOperations.filter(
  (operation) => operation.hasIdInput && !isSharedRecord(operation),
);

describe.each(ownRecordOperations)('$name', (operation) => {
  it.each(operation.roles)('hides the record from another %s', async (role) => {
    const input = await createValidInput(operation);

    const response = await sendRequest(operation, {
      ...input,
      user: await createUserWithRole(role),
    });

    expect(response.body.code).toBe('NOT_FOUND');
  });
});
