import type pg from 'pg';

const ADDRESS_INDEX_TABLES = [
  'cities',
  'streets',
  'street_segments',
  'street_terms',
  'address_points',
  'postal_codes',
];

/** Empties every table except the address index. TRUNCATE is slower, and deadlocks with reads. */
export async function deleteUserData(pool: pg.Pool): Promise<void> {
  const { rows } = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> all($1)",
    [ADDRESS_INDEX_TABLES],
  );
  const deletions = rows.map(
    ({ tablename }) => `deleted_${tablename} as (delete from ${tablename})`,
  );
  // The lock waits for a job or ping in progress. The deletions are one statement, so that foreign
  // keys are checked after every table is empty.
  await pool.query(`lock seller_profiles in exclusive mode; with ${deletions.join()} select`);
}
