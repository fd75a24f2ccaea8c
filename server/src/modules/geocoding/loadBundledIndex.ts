import { and, eq } from 'drizzle-orm';
import { runWithDatabase, type Database } from '../../db/client.js';
import { cities } from '../../db/schema/geocoding.js';
import { readCities, readStarterRows } from './import/bundledData.js';
import { lockAddressIndex, replaceStreets } from './import/replaceStreets.js';
import { insertBatch } from './import/staging.js';
import { LAUNCH_CITY } from './launchCity.js';

/** Loads Brazil's cities and, unless the launch city was imported, its starter streets. Idempotent. */
export async function loadBundledIndex(databaseUrl: string): Promise<void> {
  await runWithDatabase(databaseUrl, (db) =>
    db.transaction(async (transaction) => {
      await lockAddressIndex(transaction);
      await loadCities(transaction);
      await loadStarterStreets(transaction);
    }),
  );
}

async function loadCities(transaction: Database): Promise<void> {
  if ((await transaction.$count(cities)) > 0) return;

  const records = (await readCities()).map((city) => ({ ...city, search_key: city.searchKey }));
  await insertBatch(transaction, 'cities', records);
}

async function loadStarterStreets(transaction: Database): Promise<void> {
  const importedFilter = and(eq(cities.id, LAUNCH_CITY.id), eq(cities.streetSource, 'import'));
  if ((await transaction.$count(cities, importedFilter)) > 0) return;

  await replaceStreets(transaction, await readStarterRows(), 'starter');
}
