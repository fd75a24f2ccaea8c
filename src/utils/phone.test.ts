import { formatPhone } from './phone';

const PHONES = [
  ['+55 51 99876-5432', '(51) 99876-5432'],
  ['+55 55 99876-5432', '(55) 99876-5432'],
  ['5551998765432', '(51) 99876-5432'],
  ['55998765432', '(55) 99876-5432'],
  ['051 99876 5432', '(51) 99876-5432'],
  ['(51) 3333-4444', '(51) 3333-4444'],
];

it.each(PHONES)('formats the pasted phone %p as %p', (text, expectedPhone) => {
  expect(formatPhone(text)).toBe(expectedPhone);
});

it.each(PHONES)('formats %p, typed one key at a time, as %p', (text, expectedPhone) => {
  const fieldValue = [...text].reduce((value, key) => formatPhone(value + key), '');

  expect(fieldValue).toBe(expectedPhone);
});
