import pg from 'pg';
import { dependencies } from './testServer.js';

/** Searches every column of every table, and returns the values that occur in some row. */
export async function findStoredValues(values: string[]) {
  const { pool } = dependencies;
  const tables = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const { rows } = await pool.query(
    tables.rows
      .map(({ tablename }) => `select t::text as content from ${pg.escapeIdentifier(tablename)} t`)
      .join(' union all '),
  );
  return values.filter((value) => rows.some((row) => row.content.includes(value)));
}
