import { ALL_ROLES, definePublicRoute, defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { sessionSchema } from '../auth/schemas.js';
import { exchangeCodeForPasskey, exchangeCodeForSession } from './exchangeCode.js';
import { passkeyPageRoutes } from './pageRoutes.js';
import { listPasskeys, removePasskey } from './passkeys.js';
import {
  exchangeCodeSchema,
  flowRequestSchema,
  flowSchema,
  passkeySchema,
  startFlowSchema,
} from './schemas.js';
import { startAddPasskeyFlow, startSignInFlow, startSignUpFlow } from './startFlow.js';

export const passkeyRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/passkey/start',
    summary: 'Start signing in or signing up with a passkey',
    input: { body: startFlowSchema },
    response: flowSchema,
    errorCodes: ['EMAIL_TAKEN', 'RATE_LIMITED'],
    handler: (dependencies, { body, clientAddress }) =>
      body.intent === 'sign_in'
        ? startSignInFlow(dependencies, body, clientAddress)
        : startSignUpFlow(dependencies, body, clientAddress),
  }),
  ...passkeyPageRoutes,
  definePublicRoute({
    method: 'post',
    path: '/auth/passkey/exchange',
    summary: 'Exchange the code of a sign-in or sign-up flow for a session',
    input: { body: exchangeCodeSchema },
    response: sessionSchema,
    errorCodes: ['INVALID_PASSKEY_CODE', 'INVALID_CREDENTIALS', 'EMAIL_TAKEN', 'ACCOUNT_SUSPENDED'],
    handler: (dependencies, { body }) => exchangeCodeForSession(dependencies, body),
  }),
  defineRoute({
    method: 'post',
    path: '/me/passkeys/start',
    summary: 'Start adding a passkey',
    roles: ALL_ROLES,
    input: { body: flowRequestSchema },
    response: flowSchema,
    errorCodes: ['PASSKEY_LIMIT_REACHED', 'RATE_LIMITED'],
    handler: (dependencies, { user, body }) => startAddPasskeyFlow(dependencies, user, body),
  }),
  defineRoute({
    method: 'post',
    path: '/me/passkeys',
    summary: 'Add a passkey with the code of a flow that this session started',
    roles: ALL_ROLES,
    input: { body: exchangeCodeSchema },
    response: passkeySchema,
    errorCodes: ['INVALID_PASSKEY_CODE', 'INVALID_PASSKEY', 'PASSKEY_LIMIT_REACHED'],
    handler: (dependencies, { user, body }) => exchangeCodeForPasskey(dependencies, user, body),
  }),
  defineRoute({
    method: 'get',
    path: '/me/passkeys',
    summary: "List the user's passkeys, oldest first",
    roles: ALL_ROLES,
    response: createListSchema(passkeySchema),
    handler: async (dependencies, { user }) => ({
      items: await listPasskeys(dependencies, user.id),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/passkeys/:id',
    summary: 'Remove a passkey',
    roles: ALL_ROLES,
    input: { params: idParamsSchema },
    errorCodes: ['LAST_SIGN_IN_METHOD'],
    handler: (dependencies, { user, params }) => removePasskey(dependencies, user.id, params.id),
  }),
];
