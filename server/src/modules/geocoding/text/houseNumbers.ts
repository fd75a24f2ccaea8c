export const NO_HOUSE_NUMBER = 's/n';

const NO_NUMBER_SPELLING = /^(?:0+|s(?:em)?[\s./\\-]*n(?:[º°o]|ro?|[uú]m(?:ero)?|\.[º°])?\.?)$/i;
const NUMBER_PREFIX = /^n(?:[º°o]|ro?|[uú]m(?:ero)?|\.[º°])?[.:]?\s*(?=\d)/i;
const THOUSANDS_SEPARATOR = /(?<=\d)\.(?=\d{3}(?!\d))/g;

export function removeThousandsSeparators(text: string): string {
  return text.replaceAll(THOUSANDS_SEPARATOR, '');
}

/** "Nº 1.200" becomes "1200", and "SN" or "0" becomes "s/n". Other text, such as "km 12", is kept. */
export function normalizeHouseNumber(text: string): string {
  if (NO_NUMBER_SPELLING.test(text)) return NO_HOUSE_NUMBER;
  return removeThousandsSeparators(text.replace(NUMBER_PREFIX, ''));
}
