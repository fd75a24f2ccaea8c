import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/queries.js';
import { sellerProfiles } from '../../db/schema/sellers.js';
import { users, type UserRow } from '../../db/schema/users.js';
import type { Transaction } from '../../db/transaction.js';
import type { ServiceContext } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import type { User } from './schemas.js';

type NewUser = Omit<typeof users.$inferInsert, 'createdAt'>;

export function presentUser(row: UserRow): User {
  return { ...row, email: row.email ?? '', hasPassword: row.passwordHash !== null };
}

export async function getUser({ db }: ServiceContext, userId: string): Promise<User> {
  return presentUser(getOnlyRow(await db.select().from(users).where(eq(users.id, userId))));
}

/** The first lock of a transaction. It does not block inserts that reference the user. */
export async function lockUser({ db }: Transaction, userId: string): Promise<UserRow> {
  return getOnlyRow(await db.select().from(users).where(eq(users.id, userId)).for('no key update'));
}

/** Checks the account under the lock, since a suspension can commit after the request was authenticated. */
export async function lockActiveUser(transaction: Transaction, userId: string): Promise<void> {
  const { suspendedAt, deletionRequestedAt } = await lockUser(transaction, userId);
  if (suspendedAt) throw new ApiError('ACCOUNT_SUSPENDED', `userId=${userId} is suspended`);
  if (deletionRequestedAt) {
    throw new ApiError('FORBIDDEN', `userId=${userId} has a pending deletion request`);
  }
}

export async function findUserByEmail(
  { db }: ServiceContext,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

/** A seller also gets a draft profile. */
export async function createUser({ db, clock }: Transaction, newUser: NewUser): Promise<UserRow> {
  const [user] = await db
    .insert(users)
    .values({ ...newUser, createdAt: clock.getNow() })
    .onConflictDoNothing({ target: users.email })
    .returning();
  if (!user) throw new ApiError('EMAIL_TAKEN', 'An account with this email exists');

  if (user.role === 'seller') await db.insert(sellerProfiles).values({ userId: user.id });
  return user;
}
