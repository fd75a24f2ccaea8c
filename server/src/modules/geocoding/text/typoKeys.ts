const MIN_CORRECTABLE_LENGTH = 4;

/**
 * `value` and each way to delete one of its letters. Two words that differ by one missing, extra,
 * wrong or transposed letter share a key (the symmetric delete algorithm).
 */
export function buildTypoKeys(value: string): string[] {
  if (value.length < MIN_CORRECTABLE_LENGTH) return [value];
  return [
    value,
    ...Array.from(value, (_, index) => value.slice(0, index) + value.slice(index + 1)),
  ];
}
