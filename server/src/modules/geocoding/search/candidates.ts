import type pg from 'pg';
import type { CityRow } from '../../../db/schema/geocoding.js';
import type { Coordinates } from '../../../utils/geo.js';
import { SEGMENTS_BY_DISTANCE_SQL, type Scope } from './scope.js';
import type { Tsqueries } from './tsqueries.js';

/** Every field of a Candidate but its position, from `segment`, `streets` and `cities`. */
export const CANDIDATE_COLUMNS_SQL = `
  segment.id as "segmentId", street_id as "streetId", segment.name as street, district,
  district_count as "districtCount", house_count as "houseCount",
  city_id as "cityId", cities.name as city, state, street_source = 'starter' as "isStarter"`;

// Both statements take $1 lat and $2 lng, and yield every segment of the streets they select.
function buildCandidatesSql(streetIdsSql: string): string {
  return `
    select ${CANDIDATE_COLUMNS_SQL}, segment.lat, segment.lng
    from streets
      join street_segments segment on street_id = streets.id
      join cities on cities.id = city_id
    where streets.id = any(array(${streetIdsSql}))
    order by segment.id`;
}

// $3 tsqueries, $4 the group of each, $5 the ids of named cities. A subquery around an array hides
// its length from the planner, which then reuses one plan instead of planning every search.
//
// The order estimates the final ranking: near, short and prominent streets first. One degree is
// about 111 km, so 55 per degree is the ranking's distance in units of 2 km.
const INDEXED_CANDIDATES_SQL = buildCandidatesSql(`
  select id from (
    select id, row_number() over (
      partition by group_index
      order by length(lexemes) - ln(district_count * (1.0::float8 + house_count)) / 3 + case
        when city_id = any((select $5::integer[])::integer[]) then 0
        else ln(1 + 55 * (point(lng, lat) <-> point($2, $1)))
      end, id
    ) as rank
    from unnest((select $3::tsquery[]), (select $4::integer[])) queries (query, group_index)
      join streets on lexemes @@ query
  ) ranked
  where rank <= 16`);

// $3 a tsquery. The scalar subquery keeps the planner from answering it with the GIN index.
const NEARBY_CANDIDATES_SQL = buildCandidatesSql(`
  select street_id from (${SEGMENTS_BY_DISTANCE_SQL} limit 400) nearest
  where (select lexemes from streets where id = nearest.street_id) @@ $3::tsquery
  order by distance
  limit 24`);

/** One segment of a street that may match the query. */
export interface Candidate extends Coordinates {
  segmentId: number;
  streetId: number;
  street: string;
  district: string | null;
  districtCount: number;
  houseCount: number;
  cityId: number;
  city: string;
  state: CityRow['state'];
  isStarter: boolean;
}

export async function findCandidates(
  pool: pg.Pool,
  { indexed, nearby }: Tsqueries,
  { origin, namedCityIds }: Scope,
): Promise<Candidate[]> {
  const groups = [...new Map(indexed.map((group) => [group.join(), group])).values()];
  const groupIndexes = groups.flatMap((group, index) => group.map(() => index));
  const results = await Promise.all([
    pool.query<Candidate>({
      name: 'indexed_candidates',
      text: INDEXED_CANDIDATES_SQL,
      values: [origin.lat, origin.lng, groups.flat(), groupIndexes, namedCityIds],
    }),
    ...nearby.map((tsquery) =>
      pool.query<Candidate>({
        name: 'nearby_candidates',
        text: NEARBY_CANDIDATES_SQL,
        values: [origin.lat, origin.lng, tsquery],
      }),
    ),
  ]);
  return results.flatMap(({ rows }) => rows);
}
