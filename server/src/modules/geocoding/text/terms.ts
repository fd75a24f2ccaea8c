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

/** The one normaliser of imported names and of queries. */
export function extractTerms(text: string): Term[] {
  const words = text.match(WORD) ?? [];
  return words.flatMap((word, wordIndex) => {
    const spelling = getSpelling(word);
    return expandSpelling(spelling, wordIndex)
      .map((fullForm) => ({
        word,
        spelling,
        value: foldSpelling(fullForm),
        role: getRole(fullForm),
      }))
      .filter((term) => term.value !== '');
  });
}

/** Equal for every spelling of one name. A final connective is a name, as in "Rua E". */
export function buildSearchKey(terms: Term[]): string {
  return terms
    .filter((term) => term.role !== 'connective' || term === terms.at(-1))
    .map((term) => term.value)
    .join(' ');
}

/** The terms that identify a street: its name without type, titles and connectives. */
export function getNameTerms<Item extends Term>(terms: Item[]): Item[] {
  const nameTerms = terms.filter((term) => term.role === 'name');
  return nameTerms.length > 0 ? nameTerms : terms.slice(-1);
}

/** Merges old and current orthography: Telles and Teles, Ruy and Rui, Octávio and Otávio. */
export function foldSpelling(spelling: string): string {
  // A single letter names a street ("Rua K"), and digits have no variants.
  if (!/^[a-z]{2,}$/.test(spelling)) return spelling;
  return spelling
    .replaceAll('ph', 'f')
    .replaceAll(/(?<![cln])h|[cp](?=t)/g, '')
    .replaceAll('y', 'i')
    .replaceAll('w', 'v')
    .replaceAll('k', 'c')
    .replaceAll('z', 's')
    .replaceAll(/(.)\1+/g, '$1');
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
function expandSpelling(spelling: string, wordIndex: number): string[] {
  // Elsewhere these letters are a name or an initial: "Rua R", "Rua I".
  if (spelling === 'r' && wordIndex === 0) return ['rua'];
  if (spelling === 'i' && wordIndex > 1) return ['um'];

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
