// A street's tsvector holds three kinds of lexeme: each term, its whole name and its city.
// All are built from [a-z0-9_], so they need no quoting in a tsvector or a tsquery.
import { getNameTerms, type Term } from './terms.js';

export function buildNameLexeme(nameTerms: Term[]): string {
  return `_name_${nameTerms.map((term) => term.value).join('_')}`;
}

export function buildCityLexeme(cityId: number): string {
  return `_city_${cityId}`;
}

export function buildTsvector(terms: Term[], cityId: number): string {
  const termLexemes = terms.map((term) => term.value);
  return [...termLexemes, buildNameLexeme(getNameTerms(terms)), buildCityLexeme(cityId)].join(' ');
}
