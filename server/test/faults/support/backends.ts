// Observes and disturbs PostgreSQL backends. Every statement is limited to the test file's database.
import { onTestFinished, vi } from 'vitest';
import { runMaintenanceQuery } from '../../../dev/databases.js';
import { database, dependencies } from '../../testServer.js';

export const WAIT_OPTIONS = { timeout: 45_000, interval: 25 };

const { pool } = dependencies;
const PROCESS_BACKENDS = 'pg_stat_activity where datname = $1 and application_name = $2';

function waitForBackend({ applicationName }, condition: string) {
  return vi.waitFor(async () => {
    const statement = `select from ${PROCESS_BACKENDS} and ${condition}`;
    const { rowCount } = await pool.query(statement, [database.name, applicationName]);
    if (rowCount === 0) throw new Error(`No backend of the server process has ${condition}`);
  }, WAIT_OPTIONS);
}

/** Waits until the process can receive the events of other instances. */
export function waitUntilListening(server) {
  return waitForBackend(server, "query like 'LISTEN%' and state = 'idle'");
}

/** Waits for a row lock only: every NOTIFY also waits briefly for a lock of the whole cluster. */
export function waitUntilBlocked(server) {
  return waitForBackend(server, "wait_event in ('transactionid', 'tuple')");
}

/** Resolves when the backends of the process have exited. */
export async function terminateBackends({ applicationName }) {
  await runMaintenanceQuery(`select pg_terminate_backend(pid, 10000) from ${PROCESS_BACKENDS}`, [
    database.name,
    applicationName,
  ]);
}

/** Terminates the backends and refuses new connections. Returns a function that ends the outage. */
export async function startOutage(server) {
  const allowConnections = (isAllowed: boolean) =>
    runMaintenanceQuery(`alter database ${database.name} allow_connections ${isAllowed}`);
  onTestFinished(() => allowConnections(true));

  await allowConnections(false);
  await terminateBackends(server);
  return () => allowConnections(true);
}

/** Blocks every transaction that needs the seller's lock until `operation` has finished. */
export async function runWithSellerLocked(seller, operation) {
  const client = await pool.connect();
  try {
    await client.query('begin');
    await client.query('select from seller_profiles where user_id = $1 for update', [seller.id]);
    return await operation();
  } finally {
    await client.query('rollback');
    client.release();
  }
}

/** Stands in for 60 s of real time. */
export async function makeOffersOverdue() {
  await pool.query("update orders set expires_at = created_at where status = 'pending'");
}
