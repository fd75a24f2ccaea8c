import { en } from './locales/en';
import { ptBR } from './locales/ptBR';

function listTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

function listKeys(texts) {
  return listTexts(texts)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(texts) {
  return Object.fromEntries(
    listTexts(texts).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]),
  );
}

it('has the same keys in both languages', () => {
  expect(listKeys(ptBR)).toEqual(listKeys(en));
});

it('uses the same placeholders in both languages', () => {
  expect(getPlaceholdersByKey(ptBR)).toEqual(getPlaceholdersByKey(en));
});
