import { and, desc, eq, gt, inArray, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/queries.js';
import { sessions, users, type Role, type UserRow } from '../../db/schema/users.js';
import type { ServiceContext } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { hashSha256 } from '../../utils/hash.js';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';
import { generateToken } from '../../utils/tokens.js';
import { presentUser } from '../accounts/users.js';
import type { Session } from './schemas.js';

const REMEMBERED_SESSION_MS = 30 * DAY_MS;
const UNREMEMBERED_SESSION_MS = DAY_MS;
const MAX_SESSION_COUNT = 20;

export interface AuthenticatedUser {
  id: string;
  role: Role;
  sessionId: string;
}

export async function createSession(
  context: ServiceContext,
  user: UserRow,
  rememberMe: boolean,
): Promise<Session> {
  if (user.suspendedAt) throw new ApiError('ACCOUNT_SUSPENDED', `userId=${user.id} is suspended`);
  await revokeExcessSessions(context, user.id);

  const { db, clock } = context;
  const token = generateToken();
  const durationMs = rememberMe ? REMEMBERED_SESSION_MS : UNREMEMBERED_SESSION_MS;
  const expiresAt = addMilliseconds(clock.getNow(), durationMs);
  await db.insert(sessions).values({ userId: user.id, tokenHash: hashSha256(token), expiresAt });
  return { token, expiresAt, user: presentUser(user) };
}

/** Revokes the sessions that expire first, until one more stays within MAX_SESSION_COUNT. */
async function revokeExcessSessions(context: ServiceContext, userId: string): Promise<void> {
  const excessSessions = context.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(desc(sessions.expiresAt))
    .offset(MAX_SESSION_COUNT - 1);
  await revokeSessions(context, inArray(sessions.id, excessSessions));
}

const getSessionUserQuery = definePreparedQuery((db) =>
  db
    .select({ id: users.id, role: users.role, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
        isNull(users.suspendedAt),
      ),
    )
    .prepare('session_user'),
);

export async function authenticateToken(
  { db, clock }: ServiceContext,
  token: string,
): Promise<AuthenticatedUser> {
  const [user] = await getSessionUserQuery(db).execute({
    tokenHash: hashSha256(token),
    now: clock.getNow(),
  });
  if (!user) throw new ApiError('UNAUTHENTICATED', 'The token is unknown, expired or revoked');
  return user;
}

/** Deletes the sessions that match all `filters` and disconnects their sockets. */
export async function revokeSessions(
  { db, realtime }: ServiceContext,
  ...filters: [SQL, ...SQL[]]
): Promise<void> {
  const revokedSessions = await db
    .delete(sessions)
    .where(and(...filters))
    .returning({ id: sessions.id });
  realtime.disconnectSessions(revokedSessions.map((session) => session.id));
}

export async function deleteExpiredSessions(context: ServiceContext): Promise<void> {
  await revokeSessions(context, lte(sessions.expiresAt, context.clock.getNow()));
}

/** An instance misses the revocations that occur while its LISTEN connection is lost. */
export async function disconnectRevokedSessions({ db, realtime }: ServiceContext): Promise<void> {
  const { rows } = await db.execute<{ id: string }>(sql`
    select id from unnest(${sql.param(realtime.listLocalSessionIds())}::uuid[]) connected (id)
    where not exists (select from sessions where sessions.id = connected.id)`);
  realtime.disconnectSessions(rows.map((session) => session.id));
}
