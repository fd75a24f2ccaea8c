import type { CatalogItem } from './schemas.js';

// The trade calls a 13 kg cylinder "P13".
const SIZE_PATTERN = /^(?:p[\s-]*)?(?<amount>\d+(?:[.,]\d{1,2})?)\s*(?<spelling>[a-z]*)\.?$/;

const DEFAULT_UNIT_BY_CATEGORY = { gas: 'kg', water: 'L' };
const UNITS = [
  { symbol: 'kg', spellings: ['k', 'kg', 'kgs', 'kilo', 'kilos', 'quilo', 'quilos'] },
  { symbol: 'L', spellings: ['l', 'lt', 'lts', 'litro', 'litros', 'liters', 'litres'] },
  { symbol: 'mL', spellings: ['ml'] },
];

/** Gives equal sizes one label: `P13` and `13kg` become `13 kg`. Other text is unchanged. */
export function normalizeSizeLabel(sizeLabel: string, category: CatalogItem['category']): string {
  const { amount, spelling } = SIZE_PATTERN.exec(sizeLabel.toLowerCase())?.groups ?? {};
  const unit = spelling
    ? UNITS.find(({ spellings }) => spellings.includes(spelling))?.symbol
    : DEFAULT_UNIT_BY_CATEGORY[category];
  if (!amount || !unit) return sizeLabel;

  const numericAmount = Number(amount.replace(',', '.'));
  return `${String(numericAmount).replace('.', ',')} ${unit}`;
}
