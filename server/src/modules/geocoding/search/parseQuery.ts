import { NO_HOUSE_NUMBER, removeThousandsSeparators } from '../text/houseNumbers.js';
import { extractTerms, foldSpelling, type Term } from '../text/terms.js';

// These bound the work of one query.
const MAX_TERM_COUNT = 20;
const MAX_NUMBER_COUNT = 4;
// In "Rua Projetada 1, 200" the house is probably 200.
const SECOND_NUMBER_COST = 0.6;

const POSTAL_CODE = /(?:\bcep\W*)?(?<!\d)\d{2}\.?\d{3}-?\d{3}(?!\d)/gi;
const COMPLEMENT =
  /(?<!\p{L})(?:ap(?:t[oº]?|artamento)?|bl(?:oco)?|casa|sala|loja)(?:[.\s]*\d+[a-z]?|[.\s]+[a-z])(?![\p{L}\d])|\d+[º°o] ?andar/giu;
const NO_NUMBER = /(?<!\p{L})(?:s[/.]?n[º°o]?|sem n[uú]mero)(?!\p{L})/iu;
// A bare "n" as the second word is a name: "Rua N 45".
const NUMBER_MARKER = /(?:(?<!\p{L})n(?:\.?[º°]|r?o|r|[uú]m(?:ero)?)|(?<=\S \S+ )n)[.: ]*(?=\d)/giu;
// Words can lead up to the street: "moro na Rua Sarmento Leite", "Endereço: Av. Ipiranga".
const SEPARATOR = /[,;:]| bairro(?= )| na (?=(?:r|rua|av|avenida)[. ]+\S)/i;
// Not the digits of a name such as "B3" or "1º".
const HOUSE_NUMBER = /(?<!\d| [a-z])\d{1,6}(?:-?[a-z](?![\p{L}\d]))?(?![\dºª°])/giu;

export interface QueryTerm extends Term {
  /** The folded spelling, when the word may be half-typed or mistyped. Null for an exact word. */
  prefix: string | null;
}

/** One way to split a query. "Rua Projetada 12" is a whole name, or house 12 of Rua Projetada. */
export interface Interpretation {
  /** The street, followed by its district or city when neither a comma nor a number ends it. */
  streetTerms: QueryTerm[];
  number: string | null;
  localityTerms: QueryTerm[];
  /** How unlikely this split is, whatever the street. */
  cost: number;
}

/** Returns no interpretation for a query without a letter or digit. */
export function parseQuery(query: string): Interpretation[] {
  const parts = splitQuery(query);
  // The street usually comes first, but not in "Porto Alegre, Rua da República".
  const typedIndex = parts.findIndex((part) => /^(?:r|rua|av|avenida)[. ]+\S/i.test(part));
  const [streetText = ''] = parts.splice(Math.max(typedIndex, 0), 1);
  const localityText = parts.join(' ');

  const separateNumber = parts.find((part) => /^\d/.test(part))?.match(HOUSE_NUMBER)?.[0];
  const number = NO_NUMBER.test(query) ? NO_HOUSE_NUMBER : separateNumber;
  const inlineInterpretations = [...streetText.matchAll(HOUSE_NUMBER)]
    .slice(0, MAX_NUMBER_COUNT)
    .map((match) => splitAtNumber(streetText, match, localityText))
    .filter(({ streetTerms }) => streetTerms.some(canNameStreet))
    .map((interpretation) => ({ ...interpretation, cost: number ? SECOND_NUMBER_COST : 0 }));
  return [buildInterpretation(streetText, number, localityText), ...inlineInterpretations].filter(
    ({ streetTerms }) => streetTerms.length > 0,
  );
}

function splitQuery(query: string): string[] {
  const text = removeThousandsSeparators(query.replaceAll(/\s+/g, ' ').replaceAll(POSTAL_CODE, ','))
    // In "Av, Ipiranga" the comma is a mistyped period.
    .replace(/^(r|rua|av|avenida),/i, '$1 ')
    .replaceAll(COMPLEMENT, ',')
    .replace(NO_NUMBER, ',')
    .replaceAll(NUMBER_MARKER, ',');
  return text
    .split(SEPARATOR)
    .map((part) => part.trim())
    .filter((part) => /[\p{L}\d]/u.test(part));
}

function canNameStreet({ role, value }: Term): boolean {
  return role === 'name' || role === 'title' || value === 'e';
}

function splitAtNumber(text: string, match: RegExpExecArray, localityText: string): Interpretation {
  const [number] = match;
  const textAfter = text.slice(match.index + number.length);
  // "740 Rua Lima e Silva", but not "24 de Outubro".
  const isBeforeStreet = match.index === 0 && extractTerms(textAfter)[0]?.role === 'type';
  return isBeforeStreet
    ? buildInterpretation(textAfter, number, localityText)
    : buildInterpretation(text.slice(0, match.index), number, `${textAfter} ${localityText}`);
}

function buildInterpretation(
  streetText: string,
  number: string | undefined,
  localityText: string,
): Interpretation {
  return {
    streetTerms: extractQueryTerms(streetText),
    number: number ?? null,
    cost: 0,
    localityTerms: extractQueryTerms(localityText.replaceAll(/\d+/g, '')),
  };
}

function extractQueryTerms(text: string): QueryTerm[] {
  const terms = extractTerms(text).slice(0, MAX_TERM_COUNT);
  return terms.map((term, index) => {
    const isLast = index === terms.length - 1;
    const isFunctionWord = term.role === 'connective' || (term.role === 'type' && index === 0);
    const isExact = /^\d/.test(term.spelling) || (isFunctionWord && !isLast);
    // "rua al" is more likely to continue as "Alberto" than to mean "Alameda".
    const isName = isLast && index > 0 && term.role !== 'connective';
    return {
      ...term,
      role: isName ? 'name' : term.role,
      prefix: isExact ? null : foldSpelling(term.spelling),
    };
  });
}
