import type { Dependencies, ServiceContext } from '../dependencies.js';
import type { Realtime } from '../realtime/events.js';
import { createDatabase } from './client.js';

/** A context whose queries share one transaction and whose events wait for its commit. */
export interface Transaction extends ServiceContext {
  isTransaction: true;
}

// Drizzle's db.transaction leaks a pool slot when BEGIN fails, so the client is checked out here.
export async function runInTransaction<Result>(
  { pool, config, clock, logger, realtime }: Dependencies,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const commitCallbacks: (() => void)[] = [];
  const deferredRealtime: Realtime = {
    ...realtime,
    emitToUser: (...args) => commitCallbacks.push(() => realtime.emitToUser(...args)),
    disconnectSessions: (...args) =>
      commitCallbacks.push(() => realtime.disconnectSessions(...args)),
  };

  const client = await pool.connect();
  try {
    const result = await createDatabase(client).transaction((db) =>
      operation({ config, clock, logger, db, realtime: deferredRealtime, isTransaction: true }),
    );
    commitCallbacks.forEach((callback) => callback());
    return result;
  } finally {
    client.release();
  }
}
