import { eq } from 'drizzle-orm';
import { sessions } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { revokeSessions, type AuthenticatedUser } from './sessions.js';

export async function signOut(dependencies: Dependencies, user: AuthenticatedUser): Promise<void> {
  await revokeSessions(dependencies, eq(sessions.id, user.sessionId));
}
