import { assert, integer, property } from 'fast-check';
import { createFormatters } from '../i18n/formatters';
import { parseAmountCents } from './money';

it.each([
  ['100', 10_000],
  ['100,00', 10_000],
  ['100.50', 10_050],
  ['100,5', 10_050],
  ['1.200', 120_000],
  ['R$ 1.200,50', 120_050],
  ['R$1,200.50', 120_050],
  [' 50 reais ', 5_000],
])('reads %p as %d cents', (text, expectedCents) => {
  expect(parseAmountCents(text)).toBe(expectedCents);
});

it.each(['', 'cem', '-5', '1.2.3', '1234.567', '0,123', '1e3', '9'.repeat(20)])(
  'refuses %p',
  (text) => {
    expect(parseAmountCents(text)).toBeNull();
  },
);

it.each(['en', 'pt-BR'])('parses every amount that %s formats', (locale) => {
  const { formatMoney } = createFormatters(locale);

  assert(
    property(integer({ min: 0, max: 2_000_000_000 }), (cents) => {
      expect(parseAmountCents(formatMoney(cents))).toBe(cents);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
