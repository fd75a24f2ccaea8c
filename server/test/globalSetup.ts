import { createTemporaryDatabase } from '../dev/databases.js';
import { migrateDatabase } from '../src/db/migrate.js';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const template = await createTemporaryDatabase();
  await migrateDatabase(template.url);
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
