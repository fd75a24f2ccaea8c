import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/botija';

interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs a statement in the maintenance database of the development PostgreSQL server. */
export async function runMaintenanceQuery(
  statement: string,
  values: unknown[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client(buildDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function copyTemplateDatabase(
  name: string,
  templateName = 'template0',
): Promise<void> {
  const [database, template] = [name, templateName].map(pg.escapeIdentifier);
  await runMaintenanceQuery(`create database ${database} encoding 'UTF8' template ${template}`);
}

export async function createTemporaryDatabase(templateName?: string): Promise<TemporaryDatabase> {
  const name = `botija_test_${randomUUID().replaceAll('-', '')}`;
  await copyTemplateDatabase(name, templateName);
  return {
    name,
    url: buildDatabaseUrl(name),
    async drop() {
      await runMaintenanceQuery(`drop database ${name} with (force)`);
    },
  };
}
