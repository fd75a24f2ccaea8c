import { ALL_ROLES, definePublicRoute, defineRoute } from '../../http/route.js';
import { sessionSchema, signInSchema, signUpSchema } from './schemas.js';
import { signIn } from './signIn.js';
import { signOut } from './signOut.js';
import { signUp } from './signUp.js';

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/sign-up',
    summary: 'Create a buyer or seller account',
    input: { body: signUpSchema },
    response: sessionSchema,
    errorCodes: ['EMAIL_TAKEN', 'RATE_LIMITED'],
    handler: (dependencies, { body, clientAddress }) => signUp(dependencies, body, clientAddress),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/sign-in',
    summary: 'Sign in with an email and a password',
    input: { body: signInSchema },
    response: sessionSchema,
    errorCodes: ['INVALID_CREDENTIALS', 'ACCOUNT_SUSPENDED', 'RATE_LIMITED'],
    handler: (dependencies, { body, clientAddress }) => signIn(dependencies, body, clientAddress),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'Revoke the current token',
    roles: ALL_ROLES,
    handler: (dependencies, { user }) => signOut(dependencies, user),
  }),
];
