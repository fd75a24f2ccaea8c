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

/** A shared key is necessary but not sufficient: "gama" and "alma" share "ama". */
export function isOneTypoApart(typed: string, known: string): boolean {
  let index = 0;
  while (index < typed.length && typed[index] === known[index]) index += 1;
  const [typedRest, knownRest] = [typed.slice(index), known.slice(index)];

  const withoutExtraLetter = typedRest.slice(1);
  const withMissingLetter = knownRest.charAt(0) + typedRest;
  const withRightLetter = knownRest.charAt(0) + typedRest.slice(1);
  const transposed = typedRest.charAt(1) + typedRest.charAt(0) + typedRest.slice(2);
  return [withoutExtraLetter, withMissingLetter, withRightLetter, transposed].includes(knownRest);
}
