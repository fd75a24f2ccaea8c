import { NO_HOUSE_NUMBER } from '../text/houseNumbers.js';
import { extractTerms, foldSpelling, type Term } from '../text/terms.js';
import { HOUSE_NUMBER, splitQuery } from './splitQuery.js';

// These bound the work of one query.
const MAX_TERM_COUNT = 20;
const MAX_NUMBER_COUNT = 4;
// In "Rua Projetada 1, 200" the house is probably 200.
const SECOND_NUMBER_COST = 0.6;
const LEAD_IN_COST = 0.5;

const STREET_START =
  /(?<![\p{L}\d])(?:r|rua|av|avenida|acesso|alameda|beco|estr|estrada|pra[cç]a|rod|rodovia|tv|trav|travessa)[. ]+\S/iu;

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
  const { parts, hasNoNumber } = splitQuery(query);
  // The street usually comes first, but not in "Porto Alegre, Rua da República".
  const streetIndex = parts.findIndex((part) => part.search(STREET_START) === 0);
  if (streetIndex !== -1) return interpretParts(parts, streetIndex, hasNoNumber);

  // The words before a street type may be a lead-in ("moro na Rua X") or a name ("2ª Travessa X").
  const text = parts.join(',');
  const startIndex = text.search(STREET_START);
  const partsAfterLeadIn = startIndex === -1 ? [] : text.slice(startIndex).split(',');
  return [
    ...interpretParts(parts, 0, hasNoNumber),
    ...addCost(interpretParts(partsAfterLeadIn, 0, hasNoNumber), LEAD_IN_COST),
  ];
}

export function addCost(interpretations: Interpretation[], cost: number): Interpretation[] {
  return interpretations.map((item) => ({ ...item, cost: item.cost + cost }));
}

function interpretParts(
  parts: string[],
  streetIndex: number,
  hasNoNumber: boolean,
): Interpretation[] {
  const streetText = parts[streetIndex] ?? '';
  const otherParts = parts.toSpliced(streetIndex, 1);
  const localityText = otherParts.join(' ');

  const separateNumber = otherParts.find((part) => /^\d/.test(part))?.match(HOUSE_NUMBER)?.[0];
  const number = hasNoNumber ? NO_HOUSE_NUMBER : separateNumber;
  const inlineInterpretations = [...streetText.matchAll(HOUSE_NUMBER)]
    .slice(0, MAX_NUMBER_COUNT)
    .map((match) => splitAtNumber(streetText, match, localityText))
    .filter(({ streetTerms }) => streetTerms.some(canNameStreet));
  return [
    buildInterpretation(streetText, number, localityText),
    ...addCost(inlineInterpretations, number ? SECOND_NUMBER_COST : 0),
  ].filter(({ streetTerms }) => streetTerms.length > 0);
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
