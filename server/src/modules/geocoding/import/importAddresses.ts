import { sql } from 'drizzle-orm';
import { runWithDatabase, type Database } from '../../../db/client.js';
import { createCityResolver, type CityResolver } from './cityResolver.js';
import { readCsvRecords, type CsvRecord } from './csv.js';
import { readHeader, type Header } from './header.js';
import { parseAddressRow } from './parseAddressRow.js';
import { lockAddressIndex, replaceStreets, type CitySummary } from './replaceStreets.js';
import type { AddressRow } from './staging.js';

const PROGRESS_INTERVAL_ROWS = 50_000;

type ProgressListener = (message: string) => void;

/** Replaces every city that occurs in the files, in one transaction. A bad file changes nothing. */
export function importAddresses(
  databaseUrl: string,
  filePaths: string[],
  onProgress: ProgressListener,
): Promise<CitySummary[]> {
  return runWithDatabase(databaseUrl, async (db) => {
    const summaries = await db.transaction(async (transaction) => {
      await lockAddressIndex(transaction);
      return replaceStreets(transaction, readFiles(transaction, filePaths, onProgress), 'import');
    });
    // Merges the GIN indexes' pending lists, which every search would otherwise scan.
    await db.execute(sql`
      vacuum analyze cities, streets, street_segments, address_points, postal_codes, street_terms`);
    return summaries;
  });
}

async function* readFiles(
  db: Database,
  filePaths: string[],
  onProgress: ProgressListener,
): AsyncGenerator<AddressRow> {
  const cityResolver = await createCityResolver(db);
  for (const filePath of filePaths) {
    try {
      yield* readFile(filePath, cityResolver, onProgress);
    } catch (error) {
      throw prefixError(filePath, error);
    }
  }
  onProgress('Building the index');
}

async function* readFile(
  filePath: string,
  cityResolver: CityResolver,
  onProgress: ProgressListener,
): AsyncGenerator<AddressRow> {
  if (/\.zip$/i.test(filePath)) throw new Error('extract the archive and import its CSV file');

  const header = await readHeader(filePath);
  const options = { delimiter: header.delimiter, from_line: header.lineNumber + 1 };
  let rowCount = 0;
  for await (const record of readCsvRecords(filePath, options)) {
    yield parseRecord(record, header, cityResolver);
    rowCount += 1;
    if (rowCount % PROGRESS_INTERVAL_ROWS === 0) onProgress(`${filePath}: ${rowCount} rows read`);
  }
  if (rowCount === 0) throw new Error(`line ${header.lineNumber}: no row follows the header`);
  onProgress(`${filePath}: all ${rowCount} rows read`);
}

function parseRecord(record: CsvRecord, header: Header, cityResolver: CityResolver): AddressRow {
  try {
    return parseAddressRow(record.cells, header, cityResolver);
  } catch (error) {
    throw prefixError(`line ${record.lineNumber}`, error);
  }
}

function prefixError(prefix: string, cause: unknown): Error {
  return new Error(`${prefix}: ${cause instanceof Error ? cause.message : cause}`, { cause });
}
