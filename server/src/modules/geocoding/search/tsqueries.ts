import {
  buildAnyCityNamePrefixTsquery,
  buildAnyCityNameTsquery,
  buildNameLexeme,
  buildTermLexeme,
} from '../text/lexemes.js';
import { getNameTerms, removeConnectives } from '../text/terms.js';
import type { Corrections } from './corrections.js';
import type { Interpretation, QueryTerm } from './parseQuery.js';
import type { Scope } from './scope.js';

const MIN_SELECTIVE_LENGTH = 3;

// Which of the query's name terms a candidate must have, by index. The street's name starts the
// query and may be followed by a district or a city, so later terms are dropped first.
const LEADING_SUBSETS = [
  [0, 1, 2],
  [0, 1],
];
const RELAXED_SUBSETS = [...LEADING_SUBSETS, [0, 2], [1, 2], [0], [1]];

export interface Tsqueries {
  /** Each group contributes the best few streets that match any of its tsqueries. */
  indexed: string[][];
  /** Filters for the streets around the origin, when the index would match too many rows. */
  nearby: string[];
}

export function buildStrictTsqueries(interpretations: Interpretation[], scope: Scope): Tsqueries {
  const termLists = interpretations.map(({ streetTerms }) => streetTerms);
  const subsets = termLists.flatMap((terms) => selectSubsets(terms, LEADING_SUBSETS));
  const leadingNames = termLists.flatMap(selectLeadingNames);
  const broadTermLists = termLists.filter((terms) => !isSelective(terms));
  return {
    indexed: [
      ...termLists.filter(isSelective).map((terms) => [buildAnyCityNameTsquery(terms)]),
      ...leadingNames.map((terms) => scope.cityIds.map((id) => buildNameLexeme(terms, id))),
      ...subsets.map((terms) => buildCityTsqueries(terms, scope)),
    ],
    nearby: broadTermLists.map((terms) => buildCityTsqueries(terms, scope).join(' | ')),
  };
}

/** Allows typos, a wrong or extra word, and the start of a name in a city outside the scope. */
export function buildRelaxedTsqueries(
  interpretations: Interpretation[],
  scope: Scope,
  corrections: Corrections,
): Tsqueries {
  const termLists = interpretations.map(({ streetTerms }) => streetTerms);
  const subsets = termLists.flatMap((terms) => selectSubsets(terms, RELAXED_SUBSETS));
  const names = termLists.map(getNameTerms).filter(isSelective);
  return {
    indexed: [
      ...names.map((terms) => [buildAnyCityNamePrefixTsquery(terms)]),
      ...termLists.flatMap(selectLeadingNames).map((terms) => [buildAnyCityNameTsquery(terms)]),
      ...subsets.map((terms) => buildCityTsqueries(terms, scope, corrections)),
    ],
    nearby: [],
  };
}

/** False for "rua" and "av a", which match a large share of a city's streets. */
function isSelective(terms: QueryTerm[]): boolean {
  return terms.some(
    ({ role, spelling }) =>
      role !== 'type' && (spelling.length >= MIN_SELECTIVE_LENGTH || /^\d/.test(spelling)),
  );
}

/** The query's first word, its first two words, and so on: each may be a street's whole name. */
function selectLeadingNames(terms: QueryTerm[]): QueryTerm[][] {
  return terms.flatMap((term, index) => (term.role === 'type' ? [] : [terms.slice(0, index + 1)]));
}

function selectSubsets(terms: QueryTerm[], subsets: number[][]): QueryTerm[][] {
  const nameTerms = getNameTerms(terms);
  return [
    // Three in four streets are a "rua", so that term costs more to look up than it filters.
    terms.filter((term) => term.value !== 'rua'),
    ...subsets.map((subset) => nameTerms.filter((_, index) => subset.includes(index))),
  ].filter(isSelective);
}

/** One tsquery per city of the scope, which requires every term. */
function buildCityTsqueries(terms: QueryTerm[], scope: Scope, corrections?: Corrections): string[] {
  const alternativesByTerm = removeConnectives(terms).map(({ value, prefix, spelling }) => [
    ...(prefix === value ? [] : [value]),
    ...(prefix === null ? [] : [`${prefix}:*`]),
    ...(corrections?.get(spelling) ?? []),
  ]);
  return scope.cityIds.map((cityId) =>
    alternativesByTerm
      .map((values) => `(${values.map((value) => buildTermLexeme(cityId, value)).join(' | ')})`)
      .join(' & '),
  );
}
