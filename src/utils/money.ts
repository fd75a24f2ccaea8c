const CURRENCY_TEXT = /r\$|\$|reais|real|\s/gi;

// A separator before exactly three digits groups thousands; before fewer, it starts the cents.
const AMOUNT_PATTERNS = [
  /^(\d{1,9})(?:[.,](\d{0,2}))?$/, // 1200  1200,5  1200.50
  /^([1-9]\d{0,2}(?:\.\d{3}){1,2})(?:,(\d{0,2}))?$/, // 1.200  1.200,50
  /^([1-9]\d{0,2}(?:,\d{3}){1,2})(?:\.(\d{0,2}))?$/, // 1,200  1,200.50
];

/** Reads reais as people type them. Returns null for text that is not an amount. */
export function parseAmountCents(text: string): number | null {
  const amountText = text.replace(CURRENCY_TEXT, '');
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amountText)).find(Boolean);
  if (!match) return null;

  const [, reais = '', cents = ''] = match;
  return Number(reais.replace(/\D/g, '')) * 100 + Number(cents.padEnd(2, '0'));
}
