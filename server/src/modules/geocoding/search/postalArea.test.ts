import { beforeAll, describe, expect, it } from 'vitest';
import {
  databaseUrl,
  importFiles,
  searchAddresses,
} from '../../../../test/factories/addressIndex.js';
import { loadBundledIndex } from '../loadBundledIndex.js';

const TOWN_ROWS = Array.from(
  { length: 40 },
  (_, index) => `Rua ${index + 1},,Centro,Muçum,RS,95970-000,-29.16,-51.87`,
);

beforeAll(async () => {
  await loadBundledIndex(databaseUrl);
  const lines = [
    'street,number,district,city,state,postal_code,lat,lng',
    'Rua dos Andradas,100,Centro Histórico,Porto Alegre,RS,90010-150,-30.032,-51.238',
    'Rua dos Andradas,120,Centro Histórico,Porto Alegre,RS,90010-150,-30.032,-51.236',
    'Rua dos Andradas,1500,Centro Histórico,Porto Alegre,RS,90020-010,-30.029,-51.225',
    'Beco do Meio,7,Centro Histórico,Porto Alegre,RS,90010-150,-30.033,-51.237',
    'Rua C,,Bom Jesus,Porto Alegre,RS,91420-001,-30.044,-51.154',
    'Rua C,,Restinga,Porto Alegre,RS,91790-001,-30.15,-51.14',
    'Rua 20,,Bom Jesus,Porto Alegre,RS,,-30.045,-51.155',
    ...TOWN_ROWS,
  ];
  await importFiles({ 'addresses.csv': lines.join('\n') });
});

describe('a postal code without a street', () => {
  it.each(['90020-010', '90020010', '90.020-010', '90020 010', 'CEP 90020-010', 'cep:90020010'])(
    'finds the street of %j',
    async (query) => {
      const results = await searchAddresses(query);

      expect(results).toMatchObject([{ street: 'Rua dos Andradas', number: null }]);
    },
  );

  it('locates the part of the street that has the code', async () => {
    const [result] = await searchAddresses('90010-150');

    expect(result).toMatchObject({ precision: 'street', lat: -30.032, lng: -51.237 });
  });

  it('lists the street with the most addresses first', async () => {
    const results = await searchAddresses('90010-150');

    expect(results.map(({ street }) => street)).toEqual(['Rua dos Andradas', 'Beco do Meio']);
  });

  it.each([
    '90010-150 120',
    '90010150, 120',
    'CEP 90010-150 nº 120 apto 302',
    '90010-150 n 120',
    '120, 90010-150',
    'meu cep é 90010-150 número 120',
  ])('finds the door of %j', async (query) => {
    const [result] = await searchAddresses(query);

    expect(result).toMatchObject({ number: '120', precision: 'house', lng: -51.236 });
  });

  it('prefers the street that has the typed number', async () => {
    const [result] = await searchAddresses('90010-150 7');

    expect(result.street).toBe('Beco do Meio');
  });

  it("finds the town of a town's single code, and keeps the number", async () => {
    const results = await searchAddresses('95970-000 85');

    expect(results).toMatchObject([
      { street: null, number: '85', city: 'Muçum', precision: 'city' },
    ]);
  });

  it.each(['90999-999', '90999-999 20'])('finds nothing for the unknown %j', async (query) => {
    expect(await searchAddresses(query)).toEqual([]);
  });
});

describe('a postal code with a street', () => {
  it('selects among streets of one name', async () => {
    const [result] = await searchAddresses('Rua C, 45, 91790-001');

    expect(result.district).toBe('Restinga');
  });

  it("selects the town of a town's single code", async () => {
    const [result] = await searchAddresses('Rua 20, 45, 95970-000');

    expect(result).toMatchObject({ street: 'Rua 20', city: 'Muçum' });
  });

  it('finds a street typed by its nickname', async () => {
    const [result] = await searchAddresses('Rua da Praia, 1500, 90020-010');

    expect(result).toMatchObject({ street: 'Rua dos Andradas', precision: 'house' });
  });

  it("prefers the typed street to another street's code", async () => {
    const [result] = await searchAddresses('Rua dos Andradas, 110, 91420-001');

    expect(result.street).toBe('Rua dos Andradas');
  });
});
