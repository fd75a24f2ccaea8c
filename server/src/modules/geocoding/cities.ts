import { and, desc, eq, sql } from 'drizzle-orm';
import { cities, type CityRow } from '../../db/schema/geocoding.js';
import type { ServiceContext } from '../../dependencies.js';
import type { GeocodingResult } from './schemas.js';
import { buildSearchKey, extractTerms, foldSpelling } from './text/terms.js';

const MAX_CITY_COUNT = 10;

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
  const wordFilters = terms
    .filter((term) => term.role !== 'connective')
    .map((term) => `\\m(${term.value}|${term.spelling}|${foldSpelling(term.spelling)})`)
    .map((pattern) => sql`(${cities.searchKey} || ' ' || lower(${cities.state})) ~ ${pattern}`);
  const rows = await db
    .select()
    .from(cities)
    .where(and(...wordFilters))
    .orderBy(
      desc(eq(cities.searchKey, buildSearchKey(terms))),
      cities.rank,
      sql`length(${cities.searchKey})`,
      cities.id,
    )
    .limit(MAX_CITY_COUNT);
  return rows.map(presentCity);
}
