export const REFERRAL_CODE_LENGTH = 6;

// The share page is /s/CODE, and it opens botija://seller/CODE.
const LINK_PATTERN = /\/(?:s|seller)\/([a-z2-9]{6})(?![a-z\d])/i;

// Ordered by reliability, because a word such as "Carlos" also has the form of a code.
const MESSAGE_PATTERNS = [
  LINK_PATTERN,
  /\b(?=[a-z]*[2-9])(?=[2-9]*[a-z])([a-z2-9]{6})\b/i,
  /\b([A-Z2-9]{6})\b/,
];

export function findReferralCodeInLink(url: string): string | undefined {
  return LINK_PATTERN.exec(url)?.[1]?.toUpperCase();
}

/**
 * Reads a whole or partial code from typed text, or a whole code from a pasted message. Returns
 * undefined for a text that is longer than a code and contains none.
 */
export function parseReferralCode(text: string): string | undefined {
  const characters = text.toUpperCase().replace(/[^A-Z2-9]/g, '');
  if (characters.length <= REFERRAL_CODE_LENGTH) return characters;

  return MESSAGE_PATTERNS.map((pattern) => pattern.exec(text)?.[1])
    .find(Boolean)
    ?.toUpperCase();
}
