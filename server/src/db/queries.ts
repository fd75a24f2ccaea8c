import type { Database } from './client.js';

/** Builds a prepared statement once per `db`, for queries on a hot path. */
export function definePreparedQuery<Query>(
  buildQuery: (db: Database) => Query,
): (db: Database) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>();
  return (db) => {
    const query = queriesByDatabase.get(db) ?? buildQuery(db);
    queriesByDatabase.set(db, query);
    return query;
  };
}

/** For a statement that always returns one row, such as INSERT … RETURNING or an aggregate. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}
