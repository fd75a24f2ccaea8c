import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../../db/queries.js';
import { cities, type CityRow } from '../../../db/schema/geocoding.js';
import type { Dependencies } from '../../../dependencies.js';
import { CANDIDATE_COLUMNS_SQL, type Candidate } from './candidates.js';

// A code with more segments than this is a town's single code.
const MAX_SEGMENT_COUNT = 30;

// Parameter: $1 the postal code.
const POSTAL_CODE_SEGMENTS_SQL = `
  select ${CANDIDATE_COLUMNS_SQL}, postal_codes.lat, postal_codes.lng
  from postal_codes
    join street_segments segment on segment.id = segment_id
    join streets on streets.id = street_id
    join cities on cities.id = city_id
  where code = $1
  order by row_count desc, district_count desc, segment.name, district
  limit ${MAX_SEGMENT_COUNT + 1}`;

/** What a postal code covers. */
export interface PostalArea {
  city: CityRow;
  /** Those with the most addresses first. Empty when the code covers the whole city. */
  segments: Candidate[];
}

/** Null when the index lacks `code`. */
export async function findPostalArea(
  { pool, db }: Dependencies,
  code: string,
): Promise<PostalArea | null> {
  const { rows: segments } = await pool.query<Candidate>({
    name: 'postal_code_segments',
    text: POSTAL_CODE_SEGMENTS_SQL,
    values: [code],
  });
  if (!segments[0]) return null;

  const city = getOnlyRow(await db.select().from(cities).where(eq(cities.id, segments[0].cityId)));
  return { city, segments: segments.length > MAX_SEGMENT_COUNT ? [] : segments };
}
