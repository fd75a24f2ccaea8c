import type { Request } from 'express';
import type { Role } from '../db/schema/users.js';
import type { ServiceContext } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { authenticateToken, type AuthenticatedUser } from '../modules/auth/sessions.js';

export async function authorizeRequest(
  context: ServiceContext,
  request: Request,
  roles: readonly Role[],
): Promise<AuthenticatedUser> {
  const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  if (!token) throw new ApiError('UNAUTHENTICATED', 'The Authorization header has no bearer token');

  const user = await authenticateToken(context, token);
  if (!roles.includes(user.role)) {
    throw new ApiError('FORBIDDEN', `role=${user.role} is not one of: ${roles.join(', ')}`);
  }
  return user;
}
