import type { Dependencies } from '../../../dependencies.js';
import { calculateDistanceKm, roundDistanceKm, type Coordinates } from '../../../utils/geo.js';
import { searchCities } from '../cities.js';
import { LAUNCH_CITY } from '../launchCity.js';
import type { GeocodingResult, SearchQuery } from '../schemas.js';
import { findCandidates } from './candidates.js';
import { findCorrections } from './corrections.js';
import { locateMatches, type LocatedMatch } from './locateMatches.js';
import { parseQuery, type Interpretation } from './parseQuery.js';
import { compareByCost, rankCandidates, type Match } from './rankCandidates.js';
import { findRespacedInterpretations } from './respacing.js';
import { findScope } from './scope.js';
import { buildRelaxedTsqueries, buildStrictTsqueries } from './tsqueries.js';

const MAX_RESULT_COUNT = 8;
const MAX_CITY_RESULT_COUNT = 2;
// A match this much worse than the best one is noise.
const MAX_COST_ABOVE_BEST = 1.2;
// Keeps the districts of one long avenue from filling the list.
const REPEATED_STREET_COST = 0.3;

export async function searchAddresses(
  dependencies: Dependencies,
  { query, lat, lng }: SearchQuery,
): Promise<GeocodingResult[]> {
  const interpretations = parseQuery(query);
  if (interpretations.length === 0) return [];

  const position = lat === undefined || lng === undefined ? null : { lat, lng };
  const matches = await findMatches(dependencies, query, interpretations, position ?? LAUNCH_CITY);
  const maxCost = (matches[0]?.cost ?? 0) + MAX_COST_ABOVE_BEST;
  const closeMatches = matches.filter(({ cost }) => cost <= maxCost);
  const streets = sortMatches(await locateMatches(dependencies.pool, closeMatches));

  const canBeCity = !matches[0]?.isConfident && interpretations.every(hasOnlyNames);
  const cities = canBeCity ? await searchCities(dependencies, query) : [];
  return [...cities.slice(0, MAX_CITY_RESULT_COUNT), ...streets]
    .slice(0, MAX_RESULT_COUNT)
    .map((result) => ({
      ...result,
      distanceKm: position && roundDistanceKm(calculateDistanceKm(position, result)),
    }));
}

/** Runs each slower pass only when the previous one leaves part of the query unmatched. */
async function findMatches(
  { pool, db }: Dependencies,
  query: string,
  interpretations: Interpretation[],
  origin: Coordinates,
): Promise<Match[]> {
  const scope = await findScope(pool, interpretations, origin);
  const strictTsqueries = buildStrictTsqueries(interpretations, scope);
  const candidates = await findCandidates(pool, strictTsqueries, scope);
  const strictMatches = rankCandidates(candidates, interpretations, scope);
  if (strictMatches[0]?.isConfident) return strictMatches;

  const corrections = await findCorrections(db, interpretations);
  const relaxedTsqueries = buildRelaxedTsqueries(interpretations, scope, corrections);
  candidates.push(...(await findCandidates(pool, relaxedTsqueries, scope)));
  const relaxedMatches = rankCandidates(candidates, interpretations, scope, corrections);
  if (relaxedMatches[0]?.isConfident) return relaxedMatches;

  const respaced = await findRespacedInterpretations(db, query);
  if (respaced.length === 0) return relaxedMatches;
  candidates.push(...(await findCandidates(pool, buildStrictTsqueries(respaced, scope), scope)));
  return rankCandidates(candidates, [...interpretations, ...respaced], scope, corrections);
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
