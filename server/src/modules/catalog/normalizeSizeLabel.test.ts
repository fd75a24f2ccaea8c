import { expect, it } from 'vitest';
import { normalizeSizeLabel } from './normalizeSizeLabel.js';

it.each(['13 kg', '13kg', '13  KG', '13 Kg.', '13 quilos', '13,0 kg', 'P13', 'p-13', 'P 13', '13'])(
  'reads the gas size "%s" as 13 kg',
  (sizeLabel) => {
    expect(normalizeSizeLabel(sizeLabel, 'gas')).toBe('13 kg');
  },
);

it.each(['20 L', '20l', '20 litros', '20 Lts', '20'])(
  'reads the water size "%s" as 20 L',
  (sizeLabel) => {
    expect(normalizeSizeLabel(sizeLabel, 'water')).toBe('20 L');
  },
);

it('removes a leading zero', () => {
  expect(normalizeSizeLabel('P05', 'gas')).toBe('5 kg');
});

it('writes a decimal with a comma', () => {
  expect(normalizeSizeLabel('1.5l', 'water')).toBe('1,5 L');
});

it("prefers a typed unit to the category's default", () => {
  expect(normalizeSizeLabel('500ml', 'water')).toBe('500 mL');
});

it.each(['Fardo com 6', '12 garrafas', '6 x 1,5 L'])('leaves "%s" unchanged', (sizeLabel) => {
  expect(normalizeSizeLabel(sizeLabel, 'water')).toBe(sizeLabel);
});
