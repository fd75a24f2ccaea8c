// Reads from a search's text what no result carries: its complement, or a street not in the index.
import type { AddressDraft } from '../../config/routes';

const POSTAL_CODE = /(?:^|\bcep\W*)\d{2}\.?\d{3}\W{0,3}\d{3}\b|\b\d{2}\.?\d{3}-?\d{3}\b/i;
// From the third digit, because "24" may start "24 de Outubro".
const POSTAL_CODE_START = /^(?:cep|\d{2}\.?\d)[\d\s.:-]*$/i;
const LINK = /https?:\S+/g;
// "apto 302", "bloco B", "qd 3 lote 12", "8º andar", "fundos", but not "Barão da Torre 500".
const COMPLEMENT =
  /\b(?<! d[ao]s? )(?:(?:ap(?:t[oº]?|artamento)?|bl(?:oco)?|casa|sala|loja|torre|(?:(?:quadra|qd)\W*\w+\W+)?(?:lote|lt))(?:[.\s]*\d+[a-z]?|[.\s]+[a-z])|\d+[º°o]? ?andar|fundos)(?![a-zà-ú\d])/gi;
// "740", "740A", "nº 1.200", "s/n".
const HOUSE_NUMBER = /(?:^|\s)(?:n(?:[º°o]|[uú]mero)?\.?\s*)?(\d[\d.]*[a-z]?|s\/n)$/i;
const SEPARATOR = /,| - /;

export function parseSearchText(
  text: string,
): Pick<AddressDraft, 'street' | 'number' | 'complement'> {
  const address = text.replace(LINK, '').trim().replace(POSTAL_CODE, ',');
  const complement = address.match(COMPLEMENT)?.join(', ') ?? '';
  const [firstPart = '', secondPart = ''] = address
    .replace(COMPLEMENT, ',')
    .split(SEPARATOR)
    .map((part) => part.trim())
    .filter((part) => part !== '');

  const separateNumber = splitHouseNumber(secondPart);
  if (separateNumber.number && !separateNumber.street) {
    return { street: firstPart, number: separateNumber.number, complement };
  }
  const { street, number } = splitHouseNumber(firstPart);
  // After a single word the digits are part of the name: "Rua 7".
  const isNumberedName = street !== '' && !street.includes(' ');
  return isNumberedName
    ? { street: firstPart, number: '', complement }
    : { street, number, complement };
}

function splitHouseNumber(text: string): { street: string; number: string } {
  return { street: text.replace(HOUSE_NUMBER, ''), number: HOUSE_NUMBER.exec(text)?.[1] ?? '' };
}

export function isIncompletePostalCode(text: string): boolean {
  return POSTAL_CODE_START.test(text.trim()) && !POSTAL_CODE.test(text.trim());
}

/** `text` has a postal code and no street. */
export function isPostalCodeSearch(text: string): boolean {
  return POSTAL_CODE.test(text.trim()) && parseSearchText(text).street === '';
}
