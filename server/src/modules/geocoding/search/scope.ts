import type pg from 'pg';
import type { Coordinates } from '../../../utils/geo.js';
import { buildSearchKey, type Term } from '../text/terms.js';
import type { Interpretation } from './parseQuery.js';
import type { PostalArea } from './postalArea.js';

const MAX_CITY_NAME_TERM_COUNT = 5;
// About 55 km, which spans a metropolitan area.
const NEARBY_DEGREES = 0.5;

/** Reads the GiST index outwards from $1 lat and $2 lng. `distance` is in Mercator radians. */
export const SEGMENTS_BY_DISTANCE_SQL = `
  select street_id, point(radians(lng), asinh(tan(radians(lat))))
    <-> point(radians($2), asinh(tan(radians($1)))) as distance
  from street_segments
  order by distance`;

// Parameters: $1 lat, $2 lng, $3 the search keys of possible city names.
// The subquery around $3 lets PostgreSQL reuse one plan for any array length.
// The nearest street adds a wide city, such as Rio de Janeiro, whose centre is not nearby.
const SCOPE_SQL = `
  select id, true as "isNamed" from cities where search_key = any((select $3::text[])::text[])
  union all
  select id, false from cities
  where street_source is not null
    and abs(lat - $1) <= ${NEARBY_DEGREES}
    and abs(lng - $2) <= ${NEARBY_DEGREES}
  union all
  select city_id, false
  from (${SEGMENTS_BY_DISTANCE_SQL} limit 1) nearest join streets on streets.id = street_id
  where distance <= radians(${NEARBY_DEGREES})`;

/** Where to search first, so that the work does not grow with the number of imported cities. */
export interface Scope {
  origin: Coordinates;
  /** The cities around `origin`, and `namedCityIds`. */
  cityIds: number[];
  /** The cities that the query names after the street, or by its postal code. */
  namedCityIds: number[];
  postalArea: PostalArea | null;
}

export async function findScope(
  pool: pg.Pool,
  interpretations: Interpretation[],
  origin: Coordinates,
  postalArea: PostalArea | null,
): Promise<Scope> {
  const cityKeys = interpretations.flatMap(({ streetTerms, localityTerms }) => {
    const nameIndex = streetTerms.findIndex((term) => term.role === 'name');
    return [streetTerms.slice(nameIndex + 1), localityTerms].flatMap(buildPhraseKeys);
  });
  const { rows } = await pool.query<{ id: number; isNamed: boolean }>({
    name: 'search_scope',
    text: SCOPE_SQL,
    values: [origin.lat, origin.lng, [...new Set(cityKeys)]],
  });
  if (postalArea) rows.push({ id: postalArea.city.id, isNamed: true });
  return {
    origin,
    postalArea,
    cityIds: [...new Set(rows.map(({ id }) => id))],
    namedCityIds: rows.filter(({ isNamed }) => isNamed).map(({ id }) => id),
  };
}

/** The search key of every run of consecutive terms. */
function buildPhraseKeys(allTerms: Term[]): string[] {
  const terms = allTerms.filter((term) => term.role !== 'connective');
  return terms.flatMap((_, startIndex) => {
    const phrase = terms.slice(startIndex, startIndex + MAX_CITY_NAME_TERM_COUNT);
    return phrase.map((_, endIndex) => buildSearchKey(phrase.slice(0, endIndex + 1)));
  });
}
