import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runWithDatabase } from './client.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithDatabase(databaseUrl, (db) =>
    migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY }),
  );
}
