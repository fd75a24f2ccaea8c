import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  databaseUrl,
  importRows,
  requestGeocoding,
  searchAddresses,
} from '../../../../test/factories/addressIndex.js';
import { createBuyerWithoutAddress } from '../../../../test/factories/users.js';
import { loadBundledIndex } from '../loadBundledIndex.js';

beforeAll(async () => {
  await loadBundledIndex(databaseUrl);
  await importRows('Rua General Lima e Silva,7,Cidade Baixa,Porto Alegre,RS,-30.039,-51.221');
});

describe('unusual input', () => {
  it.each(['%', '_', `'"`, '\\', '🔥', ':* & !(', 'rua inexistente'])(
    'finds nothing for %j',
    async (query) => {
      expect(await searchAddresses(query)).toEqual([]);
    },
  );

  it.each([
    ['a NUL character', { query: 'rua\0' }],
    ['an empty query', { query: ' ' }],
    ['over 200 characters', { query: 'a'.repeat(201) }],
    ['lat without lng', { query: 'rua', lat: -30 }],
  ])('answers 400 to %s', async (_rule, query) => {
    expect((await requestGeocoding('search', query)).status).toBe(400);
  });

  it.each(['search', 'cities'])('answers any text at /geocoding/%s', async (routeName) => {
    const { client } = await createBuyerWithoutAddress();
    const fragment = fc.oneof(
      fc.constantFrom(
        'rua ',
        'lima',
        ' de ',
        ' ',
        ',',
        'nº',
        '0',
        '7',
        '99999999999',
        '90010-150',
        'ß',
        'ª',
        "'",
      ),
      fc.string({ unit: 'grapheme', maxLength: 2 }),
      fc.string({ maxLength: 3 }),
    );
    const queries = fc
      .array(fragment)
      .map((fragments) => fragments.join(''))
      .filter((text) => text.trim() !== '');

    await fc.assert(
      fc.asyncProperty(queries, fc.constantFrom(-30, 90), async (query, lat) => {
        const response = await client
          .get(`/geocoding/${routeName}`)
          .query({ query, lat, lng: -51 });
        expect(response.status).toBe(200);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
