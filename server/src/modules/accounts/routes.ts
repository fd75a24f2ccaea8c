import { ALL_ROLES, defineRoute } from '../../http/route.js';
import { cancelDeletion, requestDeletion } from './deletionRequest.js';
import { updateProfileSchema, userSchema } from './schemas.js';
import { updateProfile } from './updateProfile.js';
import { getUser } from './users.js';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    roles: ALL_ROLES,
    response: userSchema,
    handler: (dependencies, { user }) => getUser(dependencies, user.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    summary: "Update the user's profile and preferences",
    roles: ALL_ROLES,
    input: { body: updateProfileSchema },
    response: userSchema,
    errorCodes: ['NAME_LOCKED'],
    handler: (dependencies, { user, body }) => updateProfile(dependencies, user.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/me/deletion',
    summary: 'Revoke every token and schedule the account to be purged in 14 days',
    roles: ALL_ROLES,
    errorCodes: ['OPEN_ORDER_EXISTS'],
    handler: (dependencies, { user }) => requestDeletion(dependencies, user.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/deletion',
    summary: 'Cancel the deletion request',
    roles: ALL_ROLES,
    response: userSchema,
    handler: (dependencies, { user }) => cancelDeletion(dependencies, user.id),
  }),
];
