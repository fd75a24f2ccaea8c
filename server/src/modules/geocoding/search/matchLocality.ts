import { getStateNameByCode } from '@brazilian-utils/brazilian-utils';
import { extractTerms, type Term } from '../text/terms.js';
import type { Candidate } from './candidates.js';
import type { Corrections } from './corrections.js';
import { calculateTermCost } from './matchName.js';
import type { QueryTerm } from './parseQuery.js';

export interface LocalityMatch {
  /** The fraction of the district's name that the query has, from 0 to 1. */
  districtShare: number;
  isCityNamed: boolean;
  /** The query's terms that are a word of the district, the city or the state. */
  matchedTerms: QueryTerm[];
}

export function matchLocality(
  queryTerms: QueryTerm[],
  { district, city, state }: Candidate,
  corrections: Corrections,
): LocalityMatch {
  if (queryTerms.length === 0) return { districtShare: 0, isCityNamed: false, matchedTerms: [] };

  const isMatch = (queryTerm: QueryTerm, term: Term): boolean =>
    queryTerm.spelling.length > 1 && calculateTermCost(queryTerm, term, corrections) < Infinity;
  const isInQuery = (term: Term): boolean => queryTerms.some((query) => isMatch(query, term));

  const districtTerms = extractKeywords(district ?? '');
  const cityTerms = extractKeywords(city);
  const stateTerms = extractKeywords(`${state} ${getStateNameByCode(state)}`);
  const allTerms = [...districtTerms, ...cityTerms, ...stateTerms];
  return {
    districtShare: districtTerms.filter(isInQuery).length / Math.max(districtTerms.length, 1),
    isCityNamed: cityTerms.every(isInQuery),
    matchedTerms: queryTerms.filter((query) => allTerms.some((term) => isMatch(query, term))),
  };
}

function extractKeywords(name: string): Term[] {
  return extractTerms(name).filter((term) => term.role !== 'connective');
}
