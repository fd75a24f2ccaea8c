import { ALL_ROLES, defineRoute } from '../../http/route.js';
import { userSchema } from './schemas.js';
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
];
