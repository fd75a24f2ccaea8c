import type { Dependencies } from '../../../dependencies.js';
import { calculateDistanceKm, roundDistanceKm, type Coordinates } from '../../../utils/geo.js';
import { presentCity, searchCities } from '../cities.js';
import { LAUNCH_CITY } from '../launchCity.js';
import type { GeocodingResult, SearchQuery } from '../schemas.js';
import { findMatches } from './findMatches.js';
import { locateMatches, type LocatedMatch } from './locateMatches.js';
import { parseQuery, type Interpretation } from './parseQuery.js';
import { findPostalArea, type PostalArea } from './postalArea.js';
import { compareByCost } from './rankCandidates.js';
import { findScope } from './scope.js';
import { findFirstNumber, hasWords, splitQuery } from './splitQuery.js';

const MAX_RESULT_COUNT = 8;
const MAX_CITY_RESULT_COUNT = 2;
// A match this much worse than the best one is noise.
const MAX_COST_ABOVE_BEST = 1.2;
// Above this cost, a query such as "canoas" is likelier a city than Rua Capão da Canoa.
const MAX_STREET_OVER_CITY_COST = 0.7;
// Keeps the districts of one long avenue from filling the list.
const REPEATED_STREET_COST = 0.3;

type Result = Omit<GeocodingResult, 'distanceKm'>;

export async function searchAddresses(
  dependencies: Dependencies,
  { query, lat, lng }: SearchQuery,
): Promise<GeocodingResult[]> {
  const position = lat === undefined || lng === undefined ? null : { lat, lng };
  const address = splitQuery(query);
  const postalArea = address.postalCode
    ? await findPostalArea(dependencies, address.postalCode)
    : null;
  const results =
    address.postalCode && !hasWords(address)
      ? await listPostalArea(dependencies, postalArea, findFirstNumber(address))
      : await searchByName(dependencies, query, position ?? LAUNCH_CITY, postalArea);
  return results.slice(0, MAX_RESULT_COUNT).map((result) => ({
    ...result,
    distanceKm: position && roundDistanceKm(calculateDistanceKm(position, result)),
  }));
}

async function listPostalArea(
  { pool }: Dependencies,
  postalArea: PostalArea | null,
  number: string | null,
): Promise<Result[]> {
  if (!postalArea) return [];
  if (postalArea.segments.length === 0) return [{ ...presentCity(postalArea.city), number }];

  const matches = postalArea.segments.map((segment) => ({
    ...segment,
    number,
    cost: 0,
    matchedWords: [],
    isDistrictNamed: false,
    isConfident: true,
  }));
  return sortMatches(await locateMatches(pool, matches));
}

async function searchByName(
  dependencies: Dependencies,
  query: string,
  origin: Coordinates,
  postalArea: PostalArea | null,
): Promise<Result[]> {
  const interpretations = parseQuery(query);
  if (interpretations.length === 0) return [];

  const scope = await findScope(dependencies.pool, interpretations, origin, postalArea);
  const matches = await findMatches(dependencies, query, interpretations, scope);
  const maxCost = (matches[0]?.cost ?? 0) + MAX_COST_ABOVE_BEST;
  const closeMatches = matches.filter(({ cost }) => cost <= maxCost);
  const streets = sortMatches(await locateMatches(dependencies.pool, closeMatches));

  const isClearlyStreet = matches[0]?.isConfident && matches[0].cost <= MAX_STREET_OVER_CITY_COST;
  const canBeCity = !isClearlyStreet && interpretations.every(hasOnlyNames);
  const cities = canBeCity
    ? await searchCities(dependencies, splitQuery(query).parts.join(' '))
    : [];
  return [...cities.slice(0, MAX_CITY_RESULT_COUNT), ...streets];
}

function sortMatches(matches: LocatedMatch[]): LocatedMatch[] {
  const countsByStreetId = new Map<number, number>();
  return matches
    .toSorted(compareByCost)
    .map((match) => {
      const repeatCount = countsByStreetId.get(match.streetId) ?? 0;
      countsByStreetId.set(match.streetId, repeatCount + 1);
      return { ...match, cost: match.cost + repeatCount * REPEATED_STREET_COST };
    })
    .sort(compareByCost);
}

function hasOnlyNames({ streetTerms, number }: Interpretation): boolean {
  return number === null && streetTerms.every((term) => term.role !== 'type');
}
