// Every statement is limited to the test file's database.
import { onTestFinished } from 'vitest';
import { runMaintenanceQuery } from '../../../dev/databases.js';
import { database } from '../../testServer.js';

const TERMINATE_AND_WAIT_SQL = 'select pg_terminate_backend(pid, 60000)';

/** Resolves when the backends of the process have exited. */
export async function terminateBackends({ applicationName }) {
  await runMaintenanceQuery(
    `${TERMINATE_AND_WAIT_SQL} from pg_stat_activity where datname = $1 and application_name = $2`,
    [database.name, applicationName],
  );
}

// A backend that is still starting is not in pg_stat_activity yet, but it locks its database.
async function terminateStartingBackends() {
  await runMaintenanceQuery(
    `${TERMINATE_AND_WAIT_SQL} from pg_locks join pg_database on oid = objid
    where classid = 'pg_database'::regclass and datname = $1`,
    [database.name],
  );
}

function allowConnections(isAllowed: boolean) {
  return runMaintenanceQuery(`alter database ${database.name} allow_connections ${isAllowed}`);
}

/** Terminates the backends and refuses new connections. Returns a function that ends the outage. */
export async function startOutage(server) {
  onTestFinished(() => allowConnections(true));

  await allowConnections(false);
  await terminateStartingBackends();
  await terminateBackends(server);
  return () => allowConnections(true);
}
