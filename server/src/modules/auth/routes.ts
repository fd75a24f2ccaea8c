import { ALL_ROLES, definePublicRoute, defineRoute } from '../../http/route.js';
import { userSchema } from '../accounts/schemas.js';
import { changePassword } from './changePassword.js';
import { confirmPasswordReset, requestPasswordReset } from './passwordReset.js';
import {
  changePasswordSchema,
  confirmPasswordResetSchema,
  requestPasswordResetSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
} from './schemas.js';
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
    summary: 'Revoke the current token and take a seller offline',
    roles: ALL_ROLES,
    handler: (dependencies, { user }) => signOut(dependencies, user),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/password-reset/request',
    summary: 'Email a reset code; an unknown email gets the same response',
    input: { body: requestPasswordResetSchema },
    errorCodes: ['PASSWORD_RESET_DISABLED', 'RATE_LIMITED'],
    handler: (dependencies, { body, clientAddress }) =>
      requestPasswordReset(dependencies, body.email, clientAddress),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/password-reset/confirm',
    summary: 'Set a password with a reset code, revoke every token and sign in',
    input: { body: confirmPasswordResetSchema },
    response: sessionSchema,
    errorCodes: ['INVALID_RESET_CODE', 'ACCOUNT_SUSPENDED', 'RATE_LIMITED'],
    handler: (dependencies, { body, clientAddress }) =>
      confirmPasswordReset(dependencies, body, clientAddress),
  }),
  defineRoute({
    method: 'put',
    path: '/me/password',
    summary: "Change or set the password and revoke the user's other tokens",
    roles: ALL_ROLES,
    input: { body: changePasswordSchema },
    response: userSchema,
    errorCodes: ['WRONG_PASSWORD', 'RATE_LIMITED'],
    handler: (dependencies, { user, body }) => changePassword(dependencies, user, body),
  }),
];
