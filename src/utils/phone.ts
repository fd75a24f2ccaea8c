import { formatWithMask, type MaskArray } from 'react-native-mask-input';

const DIGIT = /\d/;
const AREA_CODE: MaskArray = ['(', DIGIT, DIGIT, ')', ' '];
const FOUR_DIGITS: MaskArray = [DIGIT, DIGIT, DIGIT, DIGIT];
const LANDLINE_MASK: MaskArray = [...AREA_CODE, ...FOUR_DIGITS, '-', ...FOUR_DIGITS];
const MOBILE_MASK: MaskArray = [...AREA_CODE, DIGIT, ...FOUR_DIGITS, '-', ...FOUR_DIGITS];

/** The area code and number. Without a plus sign, 55 is a country code only before a whole number. */
export function getPhoneDigits(text: string): string {
  return text
    .replace(/\+\s*55/, '')
    .replace(/\D/g, '')
    .replace(/^55(?=\d{10})/, '')
    .replace(/^0+/, '');
}

/** Formats a complete or half-typed phone number: (51) 99876-5432. */
export function formatPhone(text: string): string {
  const isTypingCountryCode = text === '+' || text === '+5';
  if (isTypingCountryCode) return text;

  const digits = getPhoneDigits(text);
  const mask = digits.length > 10 ? MOBILE_MASK : LANDLINE_MASK;
  return formatWithMask({ text: digits, mask }).masked;
}
