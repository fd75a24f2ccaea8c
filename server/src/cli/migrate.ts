import { migrateDatabase } from '../db/migrate.js';
import { loadBundledIndex } from '../modules/geocoding/loadBundledIndex.js';
import { runCommand } from './runCommand.js';

await runCommand(async (databaseUrl) => {
  await migrateDatabase(databaseUrl);
  await loadBundledIndex(databaseUrl);
  console.log('The database is up to date.');
});
