// Rows are grouped in temporary tables, so the process holds one batch whatever the file's size.
import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/client.js';
import type { Coordinates } from '../../../utils/geo.js';
import { buildTsvector } from '../text/lexemes.js';
import { buildSearchKey, extractTerms } from '../text/terms.js';
import { buildTypoKeys } from '../text/typos.js';

const BATCH_SIZE = 2000;

export interface AddressRow extends Coordinates {
  cityId: number;
  street: string;
  district: string | null;
  number: number | null;
  postalCode: string | null;
}

/** Fills the table `staged_rows`. */
export async function stageRows(
  transaction: Database,
  rows: AsyncIterable<AddressRow> | AddressRow[],
): Promise<void> {
  await transaction.execute(sql`
    create temporary table staged_rows (
      city_id integer, name text, district text, number integer, postal_code text,
      lat float8, lng float8
    ) on commit drop`);

  let batch: object[] = [];
  for await (const { cityId, street: name, district, number, postalCode, lat, lng } of rows) {
    batch.push({ city_id: cityId, name, district, number, postal_code: postalCode, lat, lng });
    if (batch.length === BATCH_SIZE) {
      await insertBatch(transaction, 'staged_rows', batch);
      batch = [];
    }
  }
  await insertBatch(transaction, 'staged_rows', batch);
  await transaction.execute(sql`analyze staged_rows`);
}

/** Normalises each distinct name of `staged_rows` into `staged_names` and `street_terms`. */
export async function stageNames(transaction: Database): Promise<void> {
  await transaction.execute(sql`
    create temporary table staged_names (
      city_id integer, name text, search_key text, lexemes text
    ) on commit drop`);

  const termValues = new Set<string>();
  for await (const names of readDistinctNames(transaction)) {
    const batch = names.map(({ cityId, name }) => {
      const terms = extractTerms(name);
      terms.forEach((term) => termValues.add(term.value));
      const lexemes = buildTsvector(terms, cityId);
      return { city_id: cityId, name, search_key: buildSearchKey(terms), lexemes };
    });
    await insertBatch(transaction, 'staged_names', batch);
  }
  await transaction.execute(sql`analyze staged_names`);
  await insertTerms(transaction, [...termValues]);
}

async function* readDistinctNames(
  transaction: Database,
): AsyncGenerator<{ cityId: number; name: string }[]> {
  await transaction.execute(sql`
    declare distinct_names cursor for select distinct city_id as "cityId", name from staged_rows`);
  while (true) {
    const { rows } = await transaction.execute<{ cityId: number; name: string }>(
      `fetch ${BATCH_SIZE} from distinct_names`,
    );
    if (rows.length === 0) break;
    yield rows;
  }
  await transaction.execute(sql`close distinct_names`);
}

async function insertTerms(transaction: Database, values: string[]): Promise<void> {
  for (let offset = 0; offset < values.length; offset += BATCH_SIZE) {
    const batch = values
      .slice(offset, offset + BATCH_SIZE)
      .map((value) => ({ value, typo_keys: buildTypoKeys(value) }));
    await insertBatch(transaction, 'street_terms', batch);
  }
}

/** Sends `records`, keyed by column name, as one JSON parameter. Existing keys are skipped. */
export async function insertBatch(
  db: Database,
  tableName: string,
  records: object[],
): Promise<void> {
  const table = sql.identifier(tableName);
  await db.execute(sql`
    insert into ${table}
    select * from json_populate_recordset(null::${table}, ${JSON.stringify(records)})
    on conflict do nothing`);
}
