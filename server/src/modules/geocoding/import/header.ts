import { removeAccents } from '@brazilian-utils/brazilian-utils';
import { readCsvRecords } from './csv.js';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_LINE_NUMBER = 20;

/** Each field's column names, in lower case without punctuation. The last one is CNEFE's, if any. */
const COLUMN_NAMES = {
  streetType: ['nomtiposeglogr'],
  streetTitle: ['nomtituloseglogr'],
  street: ['street', 'logradouro', 'nomseglogr'],
  number: ['number', 'numero', 'numendereco'],
  district: ['district', 'bairro', 'dsclocalidade'],
  postalCode: ['postalcode', 'cep'],
  cityCode: ['codmunicipio'],
  city: ['city', 'cidade'],
  state: ['state', 'uf'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'longitude'],
};

export type Field = keyof typeof COLUMN_NAMES;

const FIELDS = Object.keys(COLUMN_NAMES) as Field[];

export interface Header {
  lineNumber: number;
  delimiter: string;
  /** The field of each column. Undefined for a column that the import ignores. */
  fields: (Field | undefined)[];
}

/** The header is the line, split by the delimiter, that yields the most known column names. */
export async function readHeader(filePath: string): Promise<Header> {
  let header: Header = { lineNumber: 1, delimiter: ',', fields: [] };
  for (const delimiter of DELIMITERS) {
    // Quotes are off because a wrong delimiter unbalances them. findField removes them.
    const options = { delimiter, quote: false, to_line: MAX_HEADER_LINE_NUMBER };
    for await (const { lineNumber, cells } of readCsvRecords(filePath, options)) {
      const candidate = { lineNumber, delimiter, fields: cells.map(findField) };
      if (countFields(candidate) > countFields(header)) header = candidate;
    }
  }
  validateHeader(header);
  return header;
}

function findField(cell: string): Field | undefined {
  const columnName = removeAccents(cell)
    .toLowerCase()
    .replaceAll(/[^a-z\d]/g, '');
  return FIELDS.find((field) => COLUMN_NAMES[field].includes(columnName));
}

function countFields({ fields }: Header): number {
  return fields.filter((field) => field !== undefined).length;
}

function validateHeader({ lineNumber, fields }: Header): void {
  const cityFields: Field[] = fields.includes('cityCode') ? [] : ['city', 'state'];
  const requiredFields: Field[] = ['street', 'district', ...cityFields, 'lat', 'lng'];
  const missingFields = requiredFields.filter((field) => !fields.includes(field));
  if (missingFields.length > 0) {
    throw new Error(`line ${lineNumber}: the header has no column for ${missingFields.join(', ')}`);
  }

  const repeatedField = fields.find((field, index) => field && fields.indexOf(field) !== index);
  if (repeatedField) {
    throw new Error(`line ${lineNumber}: the header has two columns for ${repeatedField}`);
  }
}
