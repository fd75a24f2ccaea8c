import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importAddresses } from '../../src/modules/geocoding/import/importAddresses.js';
import { dependencies } from '../testServer.js';
import { BUYER_POSITION, createBuyerWithoutAddress } from './users.js';

export const databaseUrl = dependencies.config.DATABASE_URL;

export function buildAddressCsv(...rows) {
  return ['street,number,district,city,state,lat,lng', ...rows].join('\n');
}

/** Writes each content to a temporary file of that name, and imports them together. */
export async function importFiles(contentByFileName, onProgress = (_message) => {}) {
  const directory = await mkdtemp(join(tmpdir(), 'botija-addresses-'));
  try {
    for (const [fileName, content] of Object.entries(contentByFileName)) {
      await writeFile(join(directory, fileName), content);
    }
    const filePaths = Object.keys(contentByFileName).map((fileName) => join(directory, fileName));
    return await importAddresses(databaseUrl, filePaths, onProgress);
  } finally {
    await rm(directory, { recursive: true });
  }
}

export function importRows(...rows) {
  return importFiles({ 'addresses.csv': buildAddressCsv(...rows) });
}

export async function requestGeocoding(routeName, query) {
  const buyer = await createBuyerWithoutAddress();
  return buyer.client.get(`/geocoding/${routeName}`).query(query);
}

export async function searchAddresses(query, position = BUYER_POSITION) {
  return (await requestGeocoding('search', { query, ...position })).body.items;
}
