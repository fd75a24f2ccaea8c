import { beforeAll, expect, it } from 'vitest';
import { databaseUrl, requestGeocoding } from '../../../test/factories/addressIndex.js';
import { loadBundledIndex } from './loadBundledIndex.js';

beforeAll(() => loadBundledIndex(databaseUrl));

it.each([
  ['the launch city for an empty query', '', 'Porto Alegre RS'],
  ['a name without accents', 'SAO PAULO', 'São Paulo SP'],
  ['the largest city with a prefix', 'campi', 'Campinas SP'],
  ['a whole name before a larger city that contains it', 'caxias', 'Caxias MA'],
  ['a name that starts with the query before a larger city', 'pa', 'Paulista PE'],
  ['the city of the typed state', 'Bom Jesus - RS', 'Bom Jesus RS'],
  ['an abbreviated name', 'sta maria', 'Santa Maria RS'],
  ['a name with an apostrophe', 'santa barbara d’oeste', "Santa Bárbara d'Oeste SP"],
  ['a name with a space for its apostrophe', 'santa barbara d oeste', "Santa Bárbara d'Oeste SP"],
])('puts first %s: %j', async (_rule, query, expectedCity) => {
  const { body } = await requestGeocoding('cities', { query });

  expect(`${body.items[0].city} ${body.items[0].state}`).toBe(expectedCity);
});

it('finds nothing for an unknown name', async () => {
  const { body } = await requestGeocoding('cities', { query: 'Cidade Inexistente' });

  expect(body.items).toEqual([]);
});
