import { capitalize } from '@brazilian-utils/brazilian-utils';
import { NO_HOUSE_NUMBER, normalizeHouseNumber } from '../text/houseNumbers.js';
import type { CityResolver } from './cityResolver.js';
import type { Field, Header } from './header.js';
import type { AddressRow } from './staging.js';

// The limits of a saved address, so that every search result can be saved.
const MAX_LENGTHS = { street: 150, district: 100 };
// Brazil with its oceanic islands, in degrees.
const BOUNDS = { lat: { min: -34, max: 6 }, lng: { min: -74, max: -28 } };

const DECIMAL_NUMBER = /^[+-]?\d+(?:\.\d+)?(?:e[+-]?\d+)?$/i;
// A spreadsheet in another locale writes 1200 as "1,200" or "1 200".
const DIGIT_GROUP_SEPARATOR = /(?<=\d)[,\s](?=\d{3}\b)/g;
// "740", "740-A", or a spreadsheet's "740.0".
const HOUSE_NUMBER = /^(\d{1,9})(?:[ -]?[a-z]|[.,]0{1,2})?$/i;
// "01310-100", "CEP 01.310-100", or a spreadsheet's "1310100", "1,310,100" and "1310100.0".
const POSTAL_CODE = /^\D*(\d{1,2})\W?(\d{3})\W*(\d{3})(?:[.,]0{1,2})?\D*$/;
// "00000000" and "99999999" stand for an unknown code. No real code starts with "00".
const PLACEHOLDER_POSTAL_CODE = /^(?:00|(\d)\1{7})/;
// Only this state has postal codes with a leading zero. Its code starts its cities' ids.
const SAO_PAULO_STATE_CODE = '35';

export function parseAddressRow(
  cells: string[],
  { fields }: Header,
  cityResolver: CityResolver,
): AddressRow {
  if (cells.slice(fields.length).some((cell) => cell !== '')) {
    throw new Error(
      `the row has ${cells.length} columns and the header has ${fields.length}; ` +
        'quote each value that contains the delimiter',
    );
  }

  const getCell = (field: Field): string => cells[fields.indexOf(field)]?.trim() ?? '';
  if (!/[\p{Script=Latin}\d]/u.test(getCell('street'))) {
    throw new Error(`street="${getCell('street')}" has no letter or digit`);
  }
  const streetParts = [getCell('streetType'), getCell('streetTitle'), getCell('street')];
  const cityId = fields.includes('cityCode')
    ? cityResolver.resolveCode(getCell('cityCode'))
    : cityResolver.resolveName(getCell('city'), getCell('state'));
  return {
    street: parseName('street', streetParts.join(' ')),
    number: parseHouseNumber(getCell('number')),
    district: parseName('district', getCell('district')) || null,
    cityId,
    postalCode: parsePostalCode(getCell('postalCode'), cityId),
    lat: parseCoordinate('lat', getCell('lat')),
    lng: parseCoordinate('lng', getCell('lng')),
  };
}

/** A name all in one case becomes Portuguese title case. Mixed case is kept. */
function parseName(field: keyof typeof MAX_LENGTHS, cell: string): string {
  const text = cell.normalize().replaceAll(/\s+/g, ' ').trim();
  if (text.length > MAX_LENGTHS[field]) {
    throw new Error(`${field} has ${text.length} characters; the limit is ${MAX_LENGTHS[field]}`);
  }
  return text === text.toUpperCase() || text === text.toLowerCase() ? capitalize(text) : text;
}

function parseHouseNumber(text: string): number | null {
  const number = normalizeHouseNumber(text.replaceAll(DIGIT_GROUP_SEPARATOR, ''));
  if (number === '' || number === NO_HOUSE_NUMBER) return null;

  const digits = number.match(HOUSE_NUMBER)?.[1];
  if (!digits) throw new Error(`number="${text}" is not a house number such as 740, 740A or s/n`);
  return Number(digits) || null;
}

/** Null for a blank or malformed cell, since the row is still useful without its postal code. */
function parsePostalCode(text: string, cityId: number): string | null {
  const code = text.match(POSTAL_CODE)?.slice(1).join('').padStart(8, '0');
  if (!code || PLACEHOLDER_POSTAL_CODE.test(code)) return null;

  const isMissingDigit = code.startsWith('0') && !String(cityId).startsWith(SAO_PAULO_STATE_CODE);
  return isMissingDigit ? null : code;
}

function parseCoordinate(field: keyof typeof BOUNDS, text: string): number {
  const decimal = text.replace(',', '.').replace('−', '-');
  if (!DECIMAL_NUMBER.test(decimal)) throw new Error(`${field}="${text}" is not a decimal number`);

  const degrees = Number(decimal);
  const { min, max } = BOUNDS[field];
  if (degrees < min || degrees > max) {
    throw new Error(`${field}="${text}" is outside Brazil (${min} to ${max})`);
  }
  return degrees;
}
