import { beforeEach, expect, it } from 'vitest';
import {
  databaseUrl,
  importRows,
  requestGeocoding,
  searchAddresses,
} from '../../../test/factories/addressIndex.js';
import { db } from '../../../test/testServer.js';
import { cities, streets, streetSegments } from '../../db/schema/geocoding.js';
import { loadBundledIndex } from './loadBundledIndex.js';

beforeEach(async () => {
  await db.update(cities).set({ streetSource: null });
  await loadBundledIndex(databaseUrl);
});

it("holds Brazil's 5,570 municipalities", async () => {
  expect(await db.$count(cities)).toBe(5570);
});

it('holds at least 300 starter streets', async () => {
  expect(await db.$count(streets)).toBeGreaterThanOrEqual(300);
});

it('adds no rows when loaded again', async () => {
  const segmentCount = await db.$count(streetSegments);

  await loadBundledIndex(databaseUrl);

  expect(await db.$count(streetSegments)).toBe(segmentCount);
});

it('gives a starter street the precision of its district', async () => {
  const [result] = await searchAddresses('r gen lima 740');

  expect(result).toMatchObject({ number: '740', district: 'Cidade Baixa', precision: 'district' });
});

it('keeps starter streets out of reverse geocoding', async () => {
  const [{ lat, lng }] = await searchAddresses('rua felipe camarao');

  const { body } = await requestGeocoding('reverse', { lat, lng });

  expect(body).toMatchObject({ street: null, city: 'Porto Alegre', precision: 'city' });
});

it('does not restore the starter streets of an imported city', async () => {
  await importRows('Rua Nova,1,Centro,Porto Alegre,RS,-30.03,-51.23');

  await loadBundledIndex(databaseUrl);

  expect(await db.select().from(streetSegments)).toMatchObject([{ name: 'Rua Nova' }]);
});
