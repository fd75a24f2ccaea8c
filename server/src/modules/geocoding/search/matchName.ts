// A cost measures how unlikely a difference is. One unexplained word of the query costs 1.
import type { Term, TermRole } from '../text/terms.js';
import type { Corrections } from './corrections.js';
import type { QueryTerm } from './parseQuery.js';

const COSTS = {
  spellingVariant: 0.1, // "teles" for Telles
  prefix: 0.3, // "ass" for Assis
  typo: 0.4, // "aznha" for Azenha
  variantPrefix: 0.5, // "ass" for Azenha
  initial: 0.9, // "carlos" for the "C." of Manoel C. da Silva
  incompleteName: 0.25, // "lima" for Lima e Silva
  wrongOrder: 0.4, // "silva lima" for Lima e Silva
};
const OMITTED_TERM_COSTS: Record<TermRole, number> = {
  connective: 0.03,
  type: 0.05,
  title: 0.2,
  name: 0.4,
};
// A term that the buyer has not typed yet.
const REMAINING_TERM_COST = 0.04;

interface NameMatch {
  /** Excludes the cost of `unmatchedTerms` and `trailingTerms`. */
  cost: number;
  /** The street's terms that the query matched, in the street's order. */
  matchedTerms: Term[];
  /** The query's unmatched terms before its last match. */
  unmatchedTerms: QueryTerm[];
  /** The query's terms after its last match, which may be a district or a city. */
  trailingTerms: QueryTerm[];
}

/** Pairs each query term, from left to right, with the cheapest unpaired term of the street. */
export function matchName(
  queryTerms: QueryTerm[],
  streetTerms: Term[],
  corrections: Corrections,
): NameMatch {
  const pairs = new Map<Term, QueryTerm>();
  let cost = 0;
  let previousIndex = -1;
  for (const queryTerm of queryTerms) {
    const costs = streetTerms.map((term, index) => {
      const orderCost = index < previousIndex ? COSTS.wrongOrder : 0;
      return pairs.has(term)
        ? Infinity
        : calculateTermCost(queryTerm, term, corrections) + orderCost;
    });
    const lowestCost = Math.min(...costs);
    const streetTerm = streetTerms[costs.indexOf(lowestCost)];
    if (!streetTerm || lowestCost === Infinity) continue;

    pairs.set(streetTerm, queryTerm);
    cost += lowestCost;
    if (streetTerm.role !== 'connective') previousIndex = streetTerms.indexOf(streetTerm);
  }

  const pairedTerms = new Set(pairs.values());
  const endIndex =
    queryTerms.findLastIndex((term) => pairedTerms.has(term) && term.role !== 'connective') + 1;
  return {
    cost: cost + calculateOmissionCost(streetTerms, pairs),
    matchedTerms: streetTerms.filter((term) => pairs.has(term)),
    unmatchedTerms: queryTerms.slice(0, endIndex).filter((term) => !pairedTerms.has(term)),
    trailingTerms: queryTerms.slice(endIndex).filter((term) => !pairedTerms.has(term)),
  };
}

/** Infinity when the terms do not match. */
export function calculateTermCost(query: QueryTerm, term: Term, corrections: Corrections): number {
  if (query.value === term.value) {
    const isVariant = query.prefix === term.value && query.spelling !== term.spelling;
    return isVariant ? COSTS.spellingVariant : 0;
  }
  if (query.prefix === null) return Infinity;
  if (term.spelling.startsWith(query.spelling)) return COSTS.prefix;
  // Neither "rua d" nor "rua do" is meant as the start of "Rua 2" (dois).
  if (query.spelling.length === 1 || query.role === 'connective') return Infinity;
  if (term.value.startsWith(query.spelling)) return COSTS.prefix;
  if (corrections.get(query.spelling)?.includes(term.value)) return COSTS.typo;
  if (term.value.startsWith(query.prefix)) return COSTS.variantPrefix;
  return term.spelling === query.spelling[0] && term.role === 'name' ? COSTS.initial : Infinity;
}

function calculateOmissionCost(streetTerms: Term[], pairs: Map<Term, QueryTerm>): number {
  const lastIndex = streetTerms.findLastIndex((term) => pairs.has(term));
  const remainingCount = streetTerms.length - lastIndex - 1;
  // After a whole word, a street whose name ends there is likelier than one that continues.
  const [lastTerm, lastQueryTerm] = [...pairs].at(-1) ?? [];
  const isHalfTyped = lastTerm && lastQueryTerm && isProperPrefix(lastQueryTerm, lastTerm);
  const isIncomplete = remainingCount > 0 && !isHalfTyped;

  const omittedCost = streetTerms
    .slice(0, lastIndex + 1)
    .filter((term) => !pairs.has(term))
    .reduce((sum, term) => sum + OMITTED_TERM_COSTS[term.role], 0);
  return (
    omittedCost + remainingCount * REMAINING_TERM_COST + (isIncomplete ? COSTS.incompleteName : 0)
  );
}

function isProperPrefix({ value, prefix }: QueryTerm, term: Term): boolean {
  return value !== term.value && prefix !== null && term.value.startsWith(prefix);
}
