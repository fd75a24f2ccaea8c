import pg from 'pg';
import { describeError } from '../src/cli/runCommand.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { loadBundledIndex } from '../src/modules/geocoding/loadBundledIndex.js';
import {
  copyTemplateDatabase,
  DEVELOPMENT_DATABASE_URL,
  runMaintenanceQuery,
} from './databases.js';

/** Creates the development database if it is missing, and brings it up to date. */
async function prepareDatabase(): Promise<void> {
  const databaseName = decodeURI(new URL(DEVELOPMENT_DATABASE_URL).pathname.slice(1));
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    databaseName,
  ]).catch(throwConnectionError);
  if (rowCount === 0) await copyTemplateDatabase(databaseName);

  await migrateDatabase(DEVELOPMENT_DATABASE_URL);
  await loadBundledIndex(DEVELOPMENT_DATABASE_URL);
}

function throwConnectionError(error: unknown): never {
  const { host } = new URL(DEVELOPMENT_DATABASE_URL);
  throw new Error(
    error instanceof pg.DatabaseError
      ? `PostgreSQL at ${host} refused the connection (${error.message}): set DATABASE_URL to postgres://USER:PASSWORD@${host}/botija.`
      : `No PostgreSQL server answers at ${host}: start one, or set DATABASE_URL to its address.`,
  );
}

try {
  await prepareDatabase();
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
