import { calculateDistanceKm } from '../../../utils/geo.js';
import { extractTerms, type TermRole } from '../text/terms.js';
import type { Candidate } from './candidates.js';
import type { Corrections } from './corrections.js';
import { matchLocality, type LocalityMatch } from './matchLocality.js';
import { matchName } from './matchName.js';
import type { Interpretation } from './parseQuery.js';
import type { Scope } from './scope.js';

// People often say "Rua" for an avenue, or add a title that the register lacks.
const UNMATCHED_TERM_COSTS: Record<TermRole, number> = {
  connective: 0.05,
  type: 0.35,
  title: 0.45,
  name: 1,
};
// Reading "rua joao santana" as a street in Santana must lose to a street of that name.
const UNSEPARATED_LOCALITY_COST = 0.5;
const DISTRICT_BONUS = 0.45;
const CITY_BONUS = 0.45;
// Under the cost of an unmatched name, since people misremember a postal code more than a street.
const POSTAL_CODE_BONUS = 0.8;
const OUT_OF_SCOPE_COST = 0.25;
const DISTANCE_WEIGHT = 0.1;
const DISTANCE_SCALE_KM = 2;
// A street in the city that the query names is ranked as if it were at most this far.
const NAMED_CITY_DISTANCE_KM = 15;
const PROMINENCE_WEIGHT = 0.03;

export interface Match extends Candidate {
  /** Lower is better. */
  cost: number;
  number: string | null;
  matchedWords: string[];
  isDistrictNamed: boolean;
  /** Every name term of the query is accounted for, in a city that the buyer can mean. */
  isConfident: boolean;
}

/** Scores each candidate under its best interpretation, and sorts by ascending cost. */
export function rankCandidates(
  candidates: Candidate[],
  interpretations: Interpretation[],
  scope: Scope,
  corrections: Corrections = new Map(),
): Match[] {
  const uniqueCandidates = new Map(candidates.map((candidate) => [candidate.segmentId, candidate]));
  return [...uniqueCandidates.values()]
    .flatMap((candidate) =>
      interpretations
        .map((interpretation) => scoreCandidate(candidate, interpretation, scope, corrections))
        .sort(compareByCost)
        .slice(0, 1),
    )
    .sort(compareByCost);
}

export function compareByCost(a: Match, b: Match): number {
  return a.cost - b.cost;
}

function scoreCandidate(
  candidate: Candidate,
  { streetTerms, number, localityTerms, cost: interpretationCost }: Interpretation,
  scope: Scope,
  corrections: Corrections,
): Match {
  const name = matchName(streetTerms, extractTerms(candidate.street), corrections);
  const locality = matchLocality([...name.trailingTerms, ...localityTerms], candidate, corrections);
  const unknownTerms = name.trailingTerms.filter((term) => !locality.matchedTerms.includes(term));
  const unmatchedTerms = [...name.unmatchedTerms, ...unknownTerms];
  const isInScope = locality.isCityNamed || scope.cityIds.includes(candidate.cityId);

  const textCost =
    name.cost +
    unmatchedTerms.reduce((sum, term) => sum + UNMATCHED_TERM_COSTS[term.role], 0) +
    (unknownTerms.length < name.trailingTerms.length ? UNSEPARATED_LOCALITY_COST : 0);
  const locationCost =
    calculateLocationCost(candidate, locality, scope) + (isInScope ? 0 : OUT_OF_SCOPE_COST);
  const words = name.matchedTerms.filter((term) => term.role !== 'type').map((term) => term.word);
  return {
    ...candidate,
    cost: interpretationCost + textCost + locationCost,
    number,
    matchedWords: [...new Set(words)],
    isDistrictNamed: locality.districtShare === 1,
    isConfident: isInScope && unmatchedTerms.every((term) => term.role !== 'name'),
  };
}

function calculateLocationCost(
  candidate: Candidate,
  locality: LocalityMatch,
  { origin, postalArea }: Scope,
): number {
  const isCityNamed = locality.isCityNamed || candidate.cityId === postalArea?.city.id;
  const hasPostalCode = postalArea?.segments.some(
    ({ segmentId }) => segmentId === candidate.segmentId,
  );
  const maxDistanceKm = isCityNamed ? NAMED_CITY_DISTANCE_KM : Infinity;
  const distanceKm = Math.min(calculateDistanceKm(origin, candidate), maxDistanceKm);
  const bonus =
    DISTRICT_BONUS * locality.districtShare +
    (hasPostalCode ? POSTAL_CODE_BONUS : 0) +
    (isCityNamed ? CITY_BONUS : 0) +
    PROMINENCE_WEIGHT * Math.log(candidate.districtCount * (1 + candidate.houseCount));
  return DISTANCE_WEIGHT * Math.log1p(distanceKm / DISTANCE_SCALE_KM) - bonus;
}
