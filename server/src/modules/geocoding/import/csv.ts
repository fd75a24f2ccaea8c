import { createReadStream } from 'node:fs';
import { PassThrough, pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { CsvError, parse } from 'csv-parse';

// The decoder yields U+FFFD for an invalid byte sequence. UTF-16 without a BOM yields NULs.
const UNDECODED_CHARACTER = /[\uFFFD\0]/;
const LINE_BREAK = /\r\n|\n|\r/;
// Ends the read early when a quote is never closed.
const MAX_RECORD_BYTES = 64 * 1024;

export interface CsvRecord {
  lineNumber: number;
  cells: string[];
}

/** Streams the non-empty records of a CSV file, which is decompressed if its name ends in .gz. */
export async function* readCsvRecords(
  filePath: string,
  options: { delimiter: string; from_line?: number; to_line?: number; quote?: boolean },
): AsyncGenerator<CsvRecord> {
  const parser = parse({
    ...options,
    bom: true,
    max_record_size: MAX_RECORD_BYTES,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
  });
  const decompressor = /\.gz$/i.test(filePath) ? createGunzip() : new PassThrough();
  // pipeline destroys the parser with any stream's error, which the loop then throws.
  const records: AsyncIterable<string[]> = pipeline(
    createReadStream(filePath),
    decompressor,
    parser,
    () => undefined,
  );

  // Lines are counted here because the parser's `info` option slows it considerably.
  let lineNumber = options.from_line ?? 1;
  try {
    for await (const cells of records) {
      const text = cells.join('');
      if (UNDECODED_CHARACTER.test(text)) {
        throw new Error(`line ${lineNumber}: the text is not valid UTF-8; save the file as UTF-8`);
      }
      if (text.trim() !== '') yield { lineNumber, cells };
      lineNumber += text.split(LINE_BREAK).length;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // With relaxed quotes and column counts, only a record that does not end fails to parse.
    // The parser may be ahead of this loop, so its own count locates that record.
    const startLineNumber = (options.from_line ?? 1) + parser.info.records;
    throw new Error(`line ${startLineNumber}: a quote is not closed, or the row is over 64 KB`, {
      cause: error,
    });
  }
}
