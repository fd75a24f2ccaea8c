import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/client.js';
import type { StreetSource } from '../../../db/schema/geocoding.js';
import { stageNames, stageRows, type AddressRow } from './staging.js';

const STAGED_ROWS_WITH_SEGMENTS = sql`
  staged_rows staged
    join staged_names using (city_id, name)
    join streets using (city_id, search_key)
    join street_segments segment on segment.street_id = streets.id
      and segment.name = staged.name
      and coalesce(segment.district, '') = coalesce(staged.district, '')`;

export type CitySummary = {
  name: string;
  state: string;
  streetCount: number;
  houseCount: number;
  postalCodeCount: number;
};

/** Serialises writers of the address index until the transaction ends. Searches are not blocked. */
export async function lockAddressIndex(transaction: Database): Promise<void> {
  await transaction.execute(sql`lock table cities in exclusive mode`);
}

/** Replaces the streets and house numbers of every city that occurs in `rows`. */
export async function replaceStreets(
  transaction: Database,
  rows: AsyncIterable<AddressRow> | AddressRow[],
  source: StreetSource,
): Promise<CitySummary[]> {
  // Keeps a city's sorts and hash joins in memory.
  await transaction.execute(sql`set local work_mem = '32MB'`);
  await stageRows(transaction, rows);
  await stageNames(transaction);
  await transaction.execute(sql`
    update cities set street_source = ${source} where id in (select city_id from staged_names)`);
  await transaction.execute(sql`
    delete from streets where city_id in (select city_id from staged_names)`);
  await insertStreets(transaction);
  await insertSegments(transaction);
  await insertAddressPoints(transaction);
  await insertPostalCodes(transaction);
  return summarizeCities(transaction);
}

async function insertStreets(transaction: Database): Promise<void> {
  await transaction.execute(sql`
    insert into streets (city_id, search_key, lexemes, district_count, house_count, lat, lng)
    select city_id, search_key, min(lexemes)::tsvector,
      greatest(count(distinct district), 1), count(distinct number), avg(lat), avg(lng)
    from staged_rows join staged_names using (city_id, name)
    group by city_id, search_key`);
  // The next statement's plan depends on the new row count.
  await transaction.execute(sql`analyze streets`);
}

// A row without a number locates the segment itself. Otherwise the mean of its houses does.
async function insertSegments(transaction: Database): Promise<void> {
  await transaction.execute(sql`
    insert into street_segments (street_id, name, district, lat, lng)
    select streets.id, name, district,
      coalesce(avg(staged.lat) filter (where number is null), avg(staged.lat))::numeric(9, 6),
      coalesce(avg(staged.lng) filter (where number is null), avg(staged.lng))::numeric(9, 6)
    from staged_rows staged
      join staged_names using (city_id, name)
      join streets using (city_id, search_key)
    group by streets.id, name, district`);
  await transaction.execute(sql`analyze street_segments`);
}

// A building repeats once per dwelling. Its median row is kept, since a mean would follow outliers.
async function insertAddressPoints(transaction: Database): Promise<void> {
  await transaction.execute(sql`
    insert into address_points (segment_id, number, lat, lng)
    select segment_id, number, position[1], position[2]
    from (
      select segment.id as segment_id, number,
        percentile_disc(0.5) within group (order by array[staged.lat, staged.lng]) as position
      from ${STAGED_ROWS_WITH_SEGMENTS}
      where number is not null
      group by segment.id, number
    ) buildings`);
}

async function insertPostalCodes(transaction: Database): Promise<void> {
  await transaction.execute(sql`
    insert into postal_codes (code, segment_id, row_count, lat, lng)
    select postal_code, segment.id, count(*),
      avg(staged.lat)::numeric(9, 6), avg(staged.lng)::numeric(9, 6)
    from ${STAGED_ROWS_WITH_SEGMENTS}
    where postal_code is not null
    group by postal_code, segment.id`);
}

async function summarizeCities(transaction: Database): Promise<CitySummary[]> {
  const { rows } = await transaction.execute<CitySummary>(sql`
    with staged_cities as (
      select city_id, count(postal_code)::integer as postal_code_count
      from (select distinct city_id, postal_code from staged_rows) codes
      group by city_id
    )
    select name, state, count(*)::integer as "streetCount",
      sum(house_count)::integer as "houseCount", postal_code_count as "postalCodeCount"
    from staged_cities join streets using (city_id) join cities on cities.id = city_id
    group by cities.id, postal_code_count
    order by name`);
  return rows;
}
