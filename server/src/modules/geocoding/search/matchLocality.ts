import { getStateNameByCode } from '@brazilian-utils/brazilian-utils';
import { extractTerms, type Term } from '../text/terms.js';
import { isOneTypoApart } from '../text/typos.js';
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

  const districtMatch = matchKeywords(queryTerms, district ?? '', corrections);
  const cityMatch = matchKeywords(queryTerms, city, corrections);
  const stateMatch = matchKeywords(
    queryTerms,
    `${state} ${getStateNameByCode(state)}`,
    corrections,
  );
  return {
    districtShare: districtMatch.share,
    isCityNamed: cityMatch.share === 1,
    matchedTerms: [districtMatch, cityMatch, stateMatch].flatMap((match) => match.matchedTerms),
  };
}

function matchKeywords(
  queryTerms: QueryTerm[],
  name: string,
  corrections: Corrections,
): { share: number; matchedTerms: QueryTerm[] } {
  const terms = extractTerms(name);
  const respacedTerms = findRespacedName(queryTerms, terms);
  if (respacedTerms) return { share: 1, matchedTerms: respacedTerms };

  const isMatch = (queryTerm: QueryTerm, term: Term): boolean =>
    queryTerm.spelling.length > 1 && calculateTermCost(queryTerm, term, corrections) < Infinity;
  const keywords = terms.filter((term) => term.role !== 'connective');
  const typedKeywords = keywords.filter((term) => queryTerms.some((query) => isMatch(query, term)));
  return {
    share: typedKeywords.length / Math.max(keywords.length, 1),
    matchedTerms: queryTerms.filter((query) => keywords.some((term) => isMatch(query, term))),
  };
}

/** Finds "mont serrat" for Mont'Serrat, and "bonfim" for Bom Fim: joining can change a letter. */
function findRespacedName(queryTerms: QueryTerm[], nameTerms: Term[]): QueryTerm[] | undefined {
  const name = joinValues(nameTerms);
  if (nameTerms.length > 1) {
    const joinedTerm = queryTerms.find(
      ({ value }) => value.length === name.length && isOneTypoApart(value, name),
    );
    return joinedTerm && [joinedTerm];
  }
  return queryTerms
    .map((_, index) => queryTerms.slice(index, index + 2))
    .find((pair) => pair.length === 2 && joinValues(pair) === name);
}

function joinValues(terms: Term[]): string {
  return terms.map((term) => term.value).join('');
}
