import { z } from 'zod';
import { definePublicRoute } from '../../http/route.js';
import { completeAuthentication, completeRegistration } from './ceremonies.js';
import { renderPasskeyPage } from './passkeyPage.js';
import {
  authenticationSchema,
  flowParamsSchema,
  redirectSchema,
  registrationSchema,
} from './schemas.js';

/** The routes that the browser calls. */
export const passkeyPageRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/auth/passkey/flows/:flowId',
    summary: 'Get the page that runs the WebAuthn ceremony',
    input: {
      params: flowParamsSchema,
      headers: z.object({ 'accept-language': z.string().optional() }),
    },
    response: z.string(),
    responseContentType: 'text/html',
    // A popup returns its result through window.opener, which helmet's `same-origin` would clear.
    responseHeaders: { 'Cross-Origin-Opener-Policy': 'unsafe-none' },
    handler: (dependencies, { params, getBrowserLocale }) =>
      renderPasskeyPage(dependencies, params.flowId, getBrowserLocale()),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/passkey/flows/:flowId/registration',
    summary: "Verify the page's new credential and issue a single-use code",
    input: { params: flowParamsSchema, body: registrationSchema },
    response: redirectSchema,
    errorCodes: ['INVALID_PASSKEY'],
    handler: (dependencies, { params, body }) =>
      completeRegistration(dependencies, params.flowId, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/passkey/flows/:flowId/authentication',
    summary: "Verify the page's assertion and issue a single-use code",
    input: { params: flowParamsSchema, body: authenticationSchema },
    response: redirectSchema,
    errorCodes: ['INVALID_PASSKEY', 'INVALID_CREDENTIALS'],
    handler: (dependencies, { params, body }) =>
      completeAuthentication(dependencies, params.flowId, body),
  }),
];
