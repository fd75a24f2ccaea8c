// Observes the PostgreSQL backends of one server, which its `applicationName` identifies.
import { vi } from 'vitest';
import { runMaintenanceQuery } from '../dev/databases.js';

export const WAIT_OPTIONS = { timeout: 60_000, interval: 100 };

function waitForBackend({ applicationName }, condition: string) {
  return vi.waitFor(async () => {
    const { rowCount } = await runMaintenanceQuery(
      `select from pg_stat_activity where application_name = $1 and ${condition}`,
      [applicationName],
    );
    if (rowCount === 0) throw new Error(`No backend of the server has ${condition}`);
  }, WAIT_OPTIONS);
}

/** Waits until the server can receive the events of other instances. */
export function waitUntilListening(server) {
  return waitForBackend(server, "query like 'LISTEN%' and wait_event = 'ClientRead'");
}

/** Waits for a row lock only: every NOTIFY also waits briefly for a lock of the whole cluster. */
export function waitUntilBlocked(server) {
  return waitForBackend(server, "wait_event in ('transactionid', 'tuple')");
}
