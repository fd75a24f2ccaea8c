import { beforeAll, expect, it } from 'vitest';
import { databaseUrl, importRows, requestGeocoding } from '../../../test/factories/addressIndex.js';
import { loadBundledIndex } from './loadBundledIndex.js';

beforeAll(async () => {
  await loadBundledIndex(databaseUrl);
  await importRows(
    'Rua Felipe Camarão,410,Bom Fim,Porto Alegre,RS,-30.0335,-51.2105',
    'Rua Felipe Camarão,450,Bom Fim,Porto Alegre,RS,-30.0339,-51.2105',
    // Nearer to the centre of Alvorada than to that of Porto Alegre.
    'Rua da Divisa,,Rubem Berta,Porto Alegre,RS,-30.01,-51.1',
  );
});

it('returns the nearest house number', async () => {
  const { body } = await requestGeocoding('reverse', { lat: -30.0338, lng: -51.2105 });

  expect(body).toMatchObject({ street: 'Rua Felipe Camarão', number: '450', precision: 'house' });
});

it('omits the number of a house 150 m away', async () => {
  const { body } = await requestGeocoding('reverse', { lat: -30.0353, lng: -51.2105 });

  expect(body).toMatchObject({ street: 'Rua Felipe Camarão', number: null, precision: 'street' });
});

it('returns a nearby street that has no house numbers', async () => {
  const { body } = await requestGeocoding('reverse', { lat: -30.011, lng: -51.1 });

  expect(body).toMatchObject({ street: 'Rua da Divisa', precision: 'street' });
});

it("returns the city of a street 1 km away rather than a neighbour's nearer centre", async () => {
  const { body } = await requestGeocoding('reverse', { lat: -30.019, lng: -51.1 });

  expect(body).toMatchObject({ street: null, city: 'Porto Alegre', precision: 'city' });
});

it('returns the nearest city where no street is imported', async () => {
  const { body } = await requestGeocoding('reverse', { lat: -3.1, lng: -60.02 });

  expect(body).toMatchObject({ street: null, city: 'Manaus', state: 'AM', precision: 'city' });
});

it('answers at a pole, where the Mercator projection diverges', async () => {
  expect((await requestGeocoding('reverse', { lat: 90, lng: 180 })).status).toBe(200);
});
