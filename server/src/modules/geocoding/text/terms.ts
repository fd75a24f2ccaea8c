import { convertNumberToWords, removeAccents } from '@brazilian-utils/brazilian-utils';
import { CONNECTIVES, NAME_WORDS, NUMBER_WORDS, STREET_TYPES, TITLES } from './vocabulary.js';

export type TermRole = 'type' | 'title' | 'connective' | 'name';

export interface Term {
  /** The source word: "Gen". One word can yield several terms, as "24" does. */
  word: string;
  /** `word` in lower case, without accents: "gen". */
  spelling: string;
  /** The unabbreviated form with spelling variants folded, which the index stores: "general". */
  value: string;
  role: TermRole;
}

const WORD = /\d+(?:[ºª°]|o\b)?|\p{Script=Latin}+(?:['’´`]\p{Script=Latin}+)*/gu;
const SPELLABLE_NUMBER = /^\d{1,6}$/;

const FULL_FORM_BY_SPELLING = new Map(
  Object.entries({ ...STREET_TYPES, ...TITLES, ...NAME_WORDS, ...NUMBER_WORDS }).flatMap(
    ([fullForm, spellings]) => spellings.map((spelling) => [spelling, fullForm] as const),
  ),
);

// A search normalises every word of its candidates, and the same few words recur.
const MAX_CACHED_WORD_COUNT = 20_000;
const termsByWord = new Map<string, Term[]>();

/** The one normaliser of imported names and of queries. */
export function extractTerms(text: string): Term[] {
  const terms = (text.normalize().match(WORD) ?? []).flatMap(getWordTerms);

  // A type or title after the name has begun is part of it: "Rua João Marques".
  const nameIndex = terms.findIndex((term) => term.role === 'name');
  return terms.map((term, index) => {
    const isInName = nameIndex !== -1 && index > nameIndex;
    const role = isInName && term.role !== 'connective' ? 'name' : term.role;
    // Always a copy: callers compare terms by identity, and a word can repeat in a name.
    return { ...term, role };
  });
}

/** Equal for every spelling of one name. */
export function buildSearchKey(terms: Term[]): string {
  return removeConnectives(terms)
    .map((term) => term.value)
    .join(' ');
}

/** Keeps a final connective, which is a name ("Rua E") or a half-typed word ("rua do"). */
export function removeConnectives<Item extends Term>(terms: Item[]): Item[] {
  return terms.filter((term, index) => term.role !== 'connective' || index === terms.length - 1);
}

/** The terms that identify a street: its name without type, titles and connectives. */
export function getNameTerms<Item extends Term>(terms: Item[]): Item[] {
  const nameTerms = terms.filter((term) => term.role === 'name');
  return nameTerms.length > 0 ? nameTerms : terms.slice(-1);
}

/** Merges old and current orthography: Telles and Teles, Ruy and Rui, Octávio and Otávio. */
export function foldSpelling(spelling: string): string {
  // Letters and digits that name a street ("Rua K", "Rua HH") have no variants.
  if (spelling.length === 1 || !/[aeiouy]/.test(spelling)) return spelling;
  return spelling
    .replaceAll('ph', 'f')
    .replaceAll(/(?<![cln])h|[cp](?=t)/g, '')
    .replaceAll('y', 'i')
    .replaceAll('w', 'v')
    .replaceAll('k', 'c')
    .replaceAll('z', 's')
    .replaceAll(/(.)\1+/g, '$1');
}

function getWordTerms(word: string, wordIndex: number): Term[] {
  // Elsewhere these letters are a name or an initial: "Rua R", "Rua I".
  if (wordIndex === 0 && /^r$/i.test(word)) return buildTerms(word, ['rua']);
  if (wordIndex > 1 && /^i$/i.test(word)) return buildTerms(word, ['um']);

  if (termsByWord.size >= MAX_CACHED_WORD_COUNT) termsByWord.clear();
  const terms = termsByWord.get(word) ?? buildTerms(word, expandSpelling(getSpelling(word)));
  termsByWord.set(word, terms);
  return terms;
}

function buildTerms(word: string, fullForms: string[]): Term[] {
  const spelling = getSpelling(word);
  return fullForms.map((fullForm) => ({
    word,
    spelling,
    value: foldSpelling(fullForm),
    role: getRole(fullForm),
  }));
}

function getSpelling(word: string): string {
  // NFKD separates accents from letters and turns "Profª" into "Profa".
  const letters = word
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(/[^a-z]/g, '');
  return word.match(/^\d+/)?.[0] ?? letters;
}

// Digits become words, not the reverse, so that a half-typed "vinte e qua" is a prefix of "24".
function expandSpelling(spelling: string): string[] {
  const words = SPELLABLE_NUMBER.test(spelling)
    ? removeAccents(convertNumberToWords(Number(spelling))).split(/\W+/)
    : [spelling];
  return words.flatMap((word) => (FULL_FORM_BY_SPELLING.get(word) ?? word).split(' '));
}

function getRole(fullForm: string): TermRole {
  if (Object.hasOwn(STREET_TYPES, fullForm)) return 'type';
  if (Object.hasOwn(TITLES, fullForm)) return 'title';
  return CONNECTIVES.includes(fullForm) ? 'connective' : 'name';
}
