import { fileURLToPath } from 'node:url';
import { eq } from 'drizzle-orm';
import type { Clock } from '../../src/adapters/clock.js';
import type { Mailer, MailMessage } from '../../src/adapters/mailer.js';
import { sellerProfiles } from '../../src/db/schema/sellers.js';
import { sessions, type UserRow } from '../../src/db/schema/users.js';
import { runInTransaction } from '../../src/db/transaction.js';
import type { Dependencies } from '../../src/dependencies.js';
import { jobs } from '../../src/jobs/jobs.js';
import { suspendUser } from '../../src/modules/accounts/suspension.js';
import { createUser } from '../../src/modules/accounts/users.js';
import { hashPassword } from '../../src/modules/auth/passwords.js';
import type { Session } from '../../src/modules/auth/schemas.js';
import { createSession } from '../../src/modules/auth/sessions.js';
import { importAddresses } from '../../src/modules/geocoding/import/importAddresses.js';
import { deleteUserData } from '../deleteUserData.js';

// Later than any time to which a test advances the clock.
const SESSION_EXPIRY = new Date('2100-01-01');

type NewAccount = Pick<UserRow, 'role' | 'email' | 'name' | 'phone' | 'locale'> & {
  password: string;
};

let nowMs = Date.now();
let sentMessages: MailMessage[] = [];

/** Ignores real time, so no deadline passes in a slow test. Each read adds 1 ms to keep order. */
export const clock: Clock = {
  getNow() {
    nowMs += 1;
    return new Date(nowMs);
  },
};

export const mailer: Mailer = {
  async sendMail(message) {
    sentMessages.push(message);
  },
};

export const commands = {
  async resetServer({ pool }: Dependencies): Promise<void> {
    nowMs = Date.now();
    sentMessages = [];
    await deleteUserData(pool);
  },

  /** Jobs run only here, so nothing expires unless a test advances the clock. */
  async advanceClock(dependencies: Dependencies, durationMs: number): Promise<void> {
    nowMs += durationMs;
    for (const { runJob } of jobs) await runJob(dependencies);
  },

  async getNowMs(): Promise<number> {
    return clock.getNow().getTime();
  },

  async createAccount(
    dependencies: Dependencies,
    { password, ...profile }: NewAccount,
  ): Promise<Session> {
    const passwordHash = await hashPassword(password);
    return runInTransaction(dependencies, async (transaction) => {
      const user = await createUser(transaction, { ...profile, passwordHash });
      const session = await createSession(transaction, user, true);
      await transaction.db
        .update(sessions)
        .set({ expiresAt: SESSION_EXPIRY })
        .where(eq(sessions.userId, user.id));
      return { ...session, expiresAt: SESSION_EXPIRY };
    });
  },

  async updateSellerProfile(
    { db }: Dependencies,
    profile: typeof sellerProfiles.$inferInsert,
  ): Promise<void> {
    await db.update(sellerProfiles).set(profile).where(eq(sellerProfiles.userId, profile.userId));
  },

  /**
   * Imports five model-written addresses of Pelotas. `resetServer` keeps them, so a test that does
   * not call this must stay out of that city.
   */
  async importSampleAddresses({ config }: Dependencies): Promise<void> {
    const filePath = fileURLToPath(new URL('sample-addresses.csv', import.meta.url));
    await importAddresses(config.DATABASE_URL, [filePath], () => undefined);
  },

  suspendUser,

  async listSentMail(): Promise<MailMessage[]> {
    return sentMessages;
  },
};
