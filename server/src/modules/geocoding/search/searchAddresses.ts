import { eq, sql } from 'drizzle-orm';
import { cities, streets, streetSegments } from '../../../db/schema/geocoding.js';
import type { ServiceContext } from '../../../dependencies.js';
import { calculateDistanceKm, roundDistanceKm } from '../../../utils/geo.js';
import { LAUNCH_CITY } from '../launchCity.js';
import type { GeocodingResult, SearchQuery } from '../schemas.js';
import { extractTerms, getNameTerms } from '../text/terms.js';

const MAX_RESULT_COUNT = 8;
const TRAILING_NUMBER = /\d+$/;

export async function searchAddresses(
  { db }: ServiceContext,
  { query, lat, lng }: SearchQuery,
): Promise<GeocodingResult[]> {
  const position = lat === undefined || lng === undefined ? null : { lat, lng };
  const origin = position ?? LAUNCH_CITY;
  const terms = getNameTerms(extractTerms(query.replace(TRAILING_NUMBER, '')));
  const rows = await db
    .select({ city: cities, segment: streetSegments })
    .from(streets)
    .innerJoin(streetSegments, eq(streetSegments.streetId, streets.id))
    .innerJoin(cities, eq(cities.id, streets.cityId))
    .where(
      sql`${streets.lexemes} @@ ${terms.map(({ value }) => `${value}:*`).join(' & ')}::tsquery`,
    )
    .orderBy(sql`point(${streets.lng}, ${streets.lat}) <-> point(${origin.lng}, ${origin.lat})`)
    .limit(MAX_RESULT_COUNT);

  return rows.map(({ city, segment }) => ({
    ...segment,
    street: segment.name,
    number: query.match(TRAILING_NUMBER)?.[0] ?? null,
    city: city.name,
    state: city.state,
    precision: city.streetSource === 'starter' ? 'district' : 'street',
    distanceKm: position && roundDistanceKm(calculateDistanceKm(position, segment)),
    matchedWords: extractTerms(segment.name)
      .filter(({ value }) => terms.some((term) => value.startsWith(term.value)))
      .map((term) => term.word),
  }));
}
