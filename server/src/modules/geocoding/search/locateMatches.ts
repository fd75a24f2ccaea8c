import type pg from 'pg';
import { calculateDistanceKm, type Coordinates } from '../../../utils/geo.js';
import type { GeocodingResult } from '../schemas.js';
import type { Match } from './rankCandidates.js';

// Brazilian house numbers count metres along the street, so the segments that come this close to
// one number are either within SAME_LOCATION_KM of each other or separate streets of one name.
const MAX_NUMBER_GAP = 300;
const SAME_LOCATION_KM = 0.6;
// A typed district this near to the house is taken as a mistake about the district's boundary.
const ADJACENT_DISTRICT_KM = 1.5;
const NO_HOUSE_GAP = Number.MAX_SAFE_INTEGER;
const KNOWN_NUMBER_BONUS = 0.15;

// Parameters: $1 segment ids, $2 the typed number of each.
const NEAREST_HOUSES_SQL = `
  select typed.segment_id as "segmentId", house.*
  from unnest((select $1::integer[]), (select $2::integer[])) typed (segment_id, number), lateral (
    select abs(number - typed.number) as "numberGap", lat, lng
    from address_points
    where segment_id = typed.segment_id
    order by "numberGap", number
    limit 1
  ) house`;

interface NearestHouse extends Coordinates {
  segmentId: number;
  /** The difference between the typed number and the nearest known one. */
  numberGap: number;
}

export type LocatedMatch = Match & Pick<GeocodingResult, 'precision'>;

/** Moves each match to its house number, and drops the segments of a street that do not hold it. */
export async function locateMatches(pool: pg.Pool, matches: Match[]): Promise<LocatedMatch[]> {
  const houses = await findNearestHouses(pool, matches);
  const sortedMatches = matches
    .map((match) => {
      const house = houses.find(({ segmentId }) => segmentId === match.segmentId);
      return { numberGap: NO_HOUSE_GAP, ...match, ...house };
    })
    .sort((a, b) => a.numberGap - b.numberGap);

  return sortedMatches
    .filter(
      (match, index) => !sortedMatches.slice(0, index).some((closer) => isRedundant(match, closer)),
    )
    .map((match) =>
      match.numberGap === 0
        ? { ...match, precision: 'house', cost: match.cost - KNOWN_NUMBER_BONUS }
        : { ...match, precision: match.isStarter ? 'district' : 'street' },
    );
}

async function findNearestHouses(pool: pg.Pool, matches: Match[]): Promise<NearestHouse[]> {
  const lookups = matches
    .filter(({ houseCount }) => houseCount > 0)
    .map(({ segmentId, number }) => ({ segmentId, number: Number.parseInt(number ?? '', 10) }))
    .filter(({ number }) => !Number.isNaN(number));
  if (lookups.length === 0) return [];

  const { rows } = await pool.query<NearestHouse>({
    name: 'nearest_houses',
    text: NEAREST_HOUSES_SQL,
    values: [lookups.map(({ segmentId }) => segmentId), lookups.map(({ number }) => number)],
  });
  return rows;
}

/** `closer` has a known number at least as near to the typed one as `match` has. */
function isRedundant(match: Match & NearestHouse, closer: Match & NearestHouse): boolean {
  if (closer.streetId !== match.streetId || closer.numberGap === NO_HOUSE_GAP) return false;

  const distanceKm = calculateDistanceKm(closer, match);
  if (match.numberGap <= MAX_NUMBER_GAP) return distanceKm <= SAME_LOCATION_KM;

  // One avenue continues from `match` to `closer` when their numbers account for the distance.
  const numberedDistanceKm =
    match.numberGap === NO_HOUSE_GAP ? 0 : (match.numberGap - closer.numberGap) / 1000;
  return !match.isDistrictNamed || distanceKm <= numberedDistanceKm + ADJACENT_DISTRICT_KM;
}
