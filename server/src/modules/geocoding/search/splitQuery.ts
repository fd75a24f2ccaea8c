import { NO_HOUSE_NUMBER, removeThousandsSeparators } from '../text/houseNumbers.js';

/** Skips the digits of a name such as "B3" or "1º". */
export const HOUSE_NUMBER = /(?<!\d| [a-z])\d{1,6}(?:-?[a-z](?![\p{L}\d]))?(?![\dºª°])/giu;

// What a copied WhatsApp message starts with: "[09/01 14:32] Mãe:".
const MESSAGE_HEADER = /^\[[^\]]*\][^:]*:/;
const LINK = /https?:\S+/g;
// "90010 150" is a postal code only at the start or after "CEP". Elsewhere it is two numbers.
const POSTAL_CODE =
  /(?:^|\b(?:meu )?cep\W*)\d{2}\.?\d{3}\W{0,3}\d{3}(?!\d)|(?<!\d)\d{2}\.?\d{3}-?\d{3}(?!\d)/gi;
// "apto 302", "bloco B", "qd 3 lote 12", "8º andar", but not the end of "Barão da Torre 500".
const COMPLEMENT =
  /(?<!\p{L}| d[ao] )(?:ap(?:t[oº]?|artamento)?|bl(?:oco)?|casa|sala|loja|torre|(?:(?:quadra|qd)\W*\w+\W+)?(?:lote|lt))(?:[.\s]*\d+[a-z]?|[.\s]+[a-z])(?![\p{L}\d])|\d+[º°o]? ?andar(?!\p{L})/giu;
const NO_NUMBER = /(?<!\p{L})(?:s[/.]?n[º°o]?|sem n[uú]mero)(?!\p{L})/iu;
// A bare "n" as the second word is a name: "Rua N 45".
const NUMBER_MARKER = /(?:(?<!\p{L})n(?:\.?[º°]|r?o|r|[uú]m(?:ero)?)|(?<=\S \S+ )n)[.: ]*(?=\d)/giu;
// The punctuation of "Av, Ipiranga" and "Rua: Sofia" does not end the street.
const PUNCTUATED_STREET_TYPE = /^(r|rua|av|avenida)[,:]/i;
const SEPARATOR = /[,;:]| bairro(?=[ :])/i;

interface SplitQuery {
  /** The street, the number, the district and the city, as far as punctuation separates them. */
  parts: string[];
  /** The query says "s/n". */
  hasNoNumber: boolean;
  /** Eight digits. */
  postalCode: string | null;
}

/** Removes from `query` what does not name or number a street, and splits the rest. */
export function splitQuery(query: string): SplitQuery {
  const address = query
    .replace(MESSAGE_HEADER, '')
    .replaceAll(LINK, '')
    .replaceAll(/\s+/g, ' ')
    .trim();
  const parts = removeThousandsSeparators(address.replaceAll(POSTAL_CODE, ','))
    .replace(PUNCTUATED_STREET_TYPE, '$1 ')
    .replaceAll(COMPLEMENT, ',')
    .replace(NO_NUMBER, ',')
    .replaceAll(NUMBER_MARKER, ',')
    .split(SEPARATOR)
    .map((part) => part.trim())
    .filter((part) => /[\p{L}\d]/u.test(part));
  return {
    parts,
    hasNoNumber: NO_NUMBER.test(address),
    postalCode: address.match(POSTAL_CODE)?.[0].replaceAll(/\D/g, '') ?? null,
  };
}

/** False for a query such as "90010-150, nº 120 apto 3". */
export function hasWords({ parts }: SplitQuery): boolean {
  return parts.some((part) => /\p{L}{2}/u.test(part));
}

export function findFirstNumber({ parts, hasNoNumber }: SplitQuery): string | null {
  return hasNoNumber ? NO_HOUSE_NUMBER : (parts.join(' ').match(HOUSE_NUMBER)?.[0] ?? null);
}
