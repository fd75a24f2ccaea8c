import { migrateDatabase } from '../db/migrate.js';
import { runCommand } from './runCommand.js';

await runCommand(async (databaseUrl) => {
  await migrateDatabase(databaseUrl);
  console.log('The database is up to date.');
});
