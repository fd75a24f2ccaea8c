// A street's tsvector holds one lexeme for its whole name and one for each term.
// All are built from [a-z0-9_], so they need no quoting in a tsvector or a tsquery.
import { getNameTerms, type Term } from './terms.js';

/** The city comes last, so that a prefix query finds a name in every city. */
export function buildNameLexeme(terms: Term[], cityId: number): string {
  return `${buildNamePrefix(terms)}__${cityId}`;
}

export function buildAnyCityNameTsquery(terms: Term[]): string {
  return `${buildNamePrefix(terms)}__:*`;
}

export function buildAnyCityNamePrefixTsquery(terms: Term[]): string {
  return `${buildNamePrefix(terms)}:*`;
}

/** The city's id keeps each posting list short, however many cities are imported. */
export function buildTermLexeme(cityId: number, value: string): string {
  return `${cityId}_${value}`;
}

export function buildTsvector(terms: Term[], cityId: number): string {
  const termLexemes = terms.map((term) => buildTermLexeme(cityId, term.value));
  return [buildNameLexeme(terms, cityId), ...termLexemes].join(' ');
}

function buildNamePrefix(terms: Term[]): string {
  return ['name', ...getNameTerms(terms).map((term) => term.value)].join('_');
}
