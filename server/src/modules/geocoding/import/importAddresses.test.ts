import { gzipSync } from 'node:zlib';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  buildAddressCsv,
  databaseUrl,
  importFiles,
  importRows,
} from '../../../../test/factories/addressIndex.js';
import { db } from '../../../../test/testServer.js';
import { postalCodes, streets } from '../../../db/schema/geocoding.js';
import { loadBundledIndex } from '../loadBundledIndex.js';

const ROW = 'Rua São João,1200,Centro,Canoas,RS,-29.92,-51.18';
const CSV = buildAddressCsv(ROW);
const HOUSE = {
  street: 'Rua São João',
  number: 1200,
  district: 'Centro',
  lat: -29.92,
  lng: -51.18,
};
const CNEFE_HEADER =
  'COD_UNICO_ENDERECO;COD_MUNICIPIO;CEP;DSC_LOCALIDADE;NOM_TIPO_SEGLOGR;NOM_TITULO_SEGLOGR;' +
  'NOM_SEGLOGR;NUM_ENDERECO;LATITUDE;LONGITUDE';

function importCnefeRows(...rows) {
  return importFiles({ '4304606_CANOAS.csv': [CNEFE_HEADER, ...rows].join('\n') });
}

/** One row per house number, or per segment without any. */
async function getIndexRows() {
  const { rows } = await db.execute(`
    select name as street, number, district,
      coalesce(house.lat, segment.lat) as lat, coalesce(house.lng, segment.lng) as lng
    from street_segments segment left join address_points house on segment_id = segment.id
    order by name, number`);
  return rows;
}

beforeAll(() => loadBundledIndex(databaseUrl));

beforeEach(async () => {
  await db.delete(streets);
});

describe('layouts', () => {
  it.each([
    ['plain text', CSV],
    ['a BOM and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}\r\n`],
    ['semicolons and decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['quoted decimal commas', CSV.replace('-29.92', '"-29,92"')],
    ['quoted cells', CSV.replaceAll(/[^,\n]+/g, '"$&"')],
    ['upper case', CSV.toUpperCase()],
    ['empty rows', `\n${buildAddressCsv('', ',,,,,,', ROW, ' ')}`],
    ['a title above the header', `Endereços; 2027\n\n${CSV}`],
    ['spaces around cells', CSV.replaceAll(',', ' , ')],
    ['a thousands separator', CSV.replace('1200', '1.200')],
    ['an English thousands separator', CSV.replace('1200', '"1,200"')],
    ["a state's name", CSV.replace('RS', 'Rio Grande do Sul')],
  ])('reads a file with %s', async (_variant, content) => {
    await importFiles({ 'addresses.csv': content });

    expect(await getIndexRows()).toEqual([HOUSE]);
  });

  it('finds a city whose accents are separate code points', async () => {
    const [summary] = await importRows('Rua A,1,Sé,São Paulo,SP,-23.55,-46.63'.normalize('NFD'));

    expect(summary.name).toBe('São Paulo');
  });

  it('reads a gzip file', async () => {
    await importFiles({ 'addresses.csv.gz': gzipSync(CSV) });

    expect(await getIndexRows()).toEqual([HOUSE]);
  });

  it("merges a city's street file and house file", async () => {
    const streetCsv = 'street,district,city,state,lat,lng\nBeco Um,Centro,Canoas,RS,-29.9,-51.1';

    const summaries = await importFiles({ 'streets.csv': streetCsv, 'houses.csv': CSV });

    expect(summaries).toMatchObject([{ name: 'Canoas', streetCount: 2, houseCount: 1 }]);
  });

  it("joins CNEFE's type, title and name in title case", async () => {
    await importCnefeRows('1;4304606;92010000;VILA DAS FLORES;RUA;DOM;PEDRO II;10;-29.92;-51.18');

    expect(await getIndexRows()).toMatchObject([
      { street: 'Rua Dom Pedro II', district: 'Vila das Flores' },
    ]);
  });

  it("reads CNEFE's number 0 as no number", async () => {
    await importCnefeRows('1;4304606;92010000;CENTRO;RUA;;BRASIL;0;-29.92;-51.18');

    expect(await getIndexRows()).toMatchObject([{ street: 'Rua Brasil', number: null }]);
  });

  it('reads an IBGE code with thousands separators', async () => {
    const [summary] = await importCnefeRows('1;4.304.606;;CENTRO;RUA;;BRASIL;0;-29.92;-51.18');

    expect(summary.name).toBe('Canoas');
  });

  it("keeps the median position of a building's dwellings", async () => {
    await importRows(ROW, ROW.replace('-29.92', '-29.5'), ROW.replace('-29.92', '-29.921'));

    expect(await getIndexRows()).toEqual([HOUSE]);
  });

  it('counts two spellings as one street', async () => {
    const [summary] = await importRows(ROW, ROW.replace('Rua São João,1200', 'R. SAO JOAO,8'));

    expect(summary).toMatchObject({ streetCount: 1, houseCount: 2 });
  });

  it('imports more rows than one batch holds', async () => {
    const rows = Array.from({ length: 2001 }, (_, index) => ROW.replace('São João', String(index)));

    const [summary] = await importRows(...rows);

    expect(summary.streetCount).toBe(2001);
  });

  it('reports its progress', async () => {
    const onProgress = vi.fn();

    await importFiles({ 'addresses.csv': CSV }, onProgress);

    expect(onProgress).toHaveBeenCalledWith(expect.stringContaining('addresses.csv: all 1 rows'));
  });
});

describe('postal codes', () => {
  const buildSaoPauloRow = (cell) =>
    `1;3550308;${cell};BELA VISTA;AVENIDA;;PAULISTA;900;-23.56;-46.65`;

  it.each([
    '01310100',
    '01310-100',
    'CEP 01.310-100',
    '1310100',
    '1310-100',
    '1,310,100',
    '1310100.0',
    "'01310100",
    '="01310100"',
  ])('reads %j as 01310100', async (cell) => {
    await importCnefeRows(buildSaoPauloRow(cell));

    expect(await db.select().from(postalCodes)).toMatchObject([{ code: '01310100' }]);
  });

  it.each(['', '0', '#N/A', '00000-000', '99999999', '01310', '0131010', '013101000', '1.31E+06'])(
    'imports the row without a postal code for %j',
    async (cell) => {
      const [summary] = await importCnefeRows(buildSaoPauloRow(cell));

      expect(summary).toMatchObject({ houseCount: 1, postalCodeCount: 0 });
    },
  );

  it('restores no leading zero outside the state of São Paulo', async () => {
    await importCnefeRows('1;4304606;9201000;CENTRO;RUA;;BRASIL;10;-29.92;-51.18');

    expect(await db.select().from(postalCodes)).toEqual([]);
  });

  it("counts a city's distinct postal codes", async () => {
    const [summary] = await importCnefeRows(
      ...['01310100', '1310100', '01310200'].map(buildSaoPauloRow),
    );

    expect(summary.postalCodeCount).toBe(2);
  });
});

describe('replacement', () => {
  it("replaces an imported city's rows", async () => {
    await importRows(ROW.replace('São João', 'Antiga'));

    await importRows(ROW);

    expect(await getIndexRows()).toEqual([HOUSE]);
  });

  it("keeps other cities' rows", async () => {
    await importRows('Rua da Aurora,,Boa Vista,Recife,PE,-8.06,-34.88');

    await importRows(ROW);

    expect(await getIndexRows()).toHaveLength(2);
  });

  it('changes nothing when a later file is bad', async () => {
    await importRows(ROW);

    const files = { 'good.csv': CSV.replace('São João', 'Nova'), 'bad.csv': 'street' };
    await expect(importFiles(files)).rejects.toThrow('bad.csv');

    expect(await getIndexRows()).toEqual([HOUSE]);
  });
});

describe('a bad file', () => {
  it.each([
    ['lat="" is not a decimal number', ROW.replace('-29.92', '')],
    ['lat="-51.18" is outside Brazil', ROW.replace('-29.92,-51.18', '-51.18,-29.92')],
    ['number="doze" is not a house number', ROW.replace('1200', 'doze')],
    ['street="" has no letter or digit', ROW.replace('Rua São João', '')],
    ['street has 156 characters', ROW.replace('São João', 'a'.repeat(152))],
    ['city="Canoas" state="SP" is not a Brazilian municipality', ROW.replace('RS', 'SP')],
    ['the row has 9 columns and the header has 7', ROW.replaceAll('.', ',')],
    ['a quote is not closed', `"${ROW}\n${ROW}`],
  ])('is refused with its line and cause: %s', async (cause, row) => {
    await expect(importRows(ROW, '', row)).rejects.toThrow(`addresses.csv: line 4: ${cause}`);
  });

  it.each([
    ['line 2: the text is not valid UTF-8', 'a.csv', Buffer.from(CSV, 'latin1')],
    ['line 1: the header has no column for lat', 'a.csv', CSV.replace('lat', 'y')],
    ['line 1: the header has two columns for lat', 'a.csv', CSV.replace('number', 'latitude')],
    ['line 1: no row follows the header', 'a.csv', buildAddressCsv()],
    ['unexpected end of file', 'a.csv.gz', gzipSync(CSV).subarray(0, -12)],
    ['extract the archive', 'a.zip', 'PK'],
  ])('is refused with the cause: %s', async (cause, fileName, content) => {
    await expect(importFiles({ [fileName]: content })).rejects.toThrow(`${fileName}: ${cause}`);
  });

  it('is refused for an unknown IBGE code', async () => {
    const result = importCnefeRows('1;430460;92010000;CENTRO;RUA;;BRASIL;0;-29.92;-51.18');

    await expect(result).rejects.toThrow('line 2: COD_MUNICIPIO="430460"');
  });
});
