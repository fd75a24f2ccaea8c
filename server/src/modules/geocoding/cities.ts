import { and, desc, sql } from 'drizzle-orm';
import { cities, type CityRow } from '../../db/schema/geocoding.js';
import type { ServiceContext } from '../../dependencies.js';
import type { GeocodingResult } from './schemas.js';
import { buildSearchKey, extractTerms, foldSpelling } from './text/terms.js';

const MAX_CITY_COUNT = 10;
const NAME_AND_STATE = sql`(${cities.searchKey} || ' ' || lower(${cities.state}))`;

export function presentCity({ name, state, lat, lng }: CityRow): GeocodingResult {
  return {
    street: null,
    number: null,
    district: null,
    city: name,
    state,
    lat,
    lng,
    precision: 'city',
    distanceKm: null,
    matchedWords: [],
  };
}

/** Each word of `query` must begin a word of the city's name or its state code. */
export async function searchCities(
  { db }: ServiceContext,
  query: string,
): Promise<GeocodingResult[]> {
  const terms = extractTerms(query);
  const searchKey = buildSearchKey(terms);
  const wordFilters = terms
    .filter((term) => term.role !== 'connective')
    // The optional "d" matches the "oeste" of "d'Oeste", which is one term.
    .map((term) => `\\md?(${term.value}|${term.spelling}|${foldSpelling(term.spelling)})`)
    .map((pattern) => sql`${NAME_AND_STATE} ~ ${pattern}`);
  const rows = await db
    .select()
    .from(cities)
    .where(and(...wordFilters))
    .orderBy(
      desc(sql`${searchKey} in (${cities.searchKey}, ${NAME_AND_STATE})`),
      desc(sql`starts_with(${cities.searchKey}, ${searchKey})`),
      cities.rank,
      sql`length(${cities.searchKey})`,
      cities.id,
    )
    .limit(MAX_CITY_COUNT);
  return rows.map(presentCity);
}
