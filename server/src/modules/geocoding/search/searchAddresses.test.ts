import { beforeAll, describe, expect, it } from 'vitest';
import {
  databaseUrl,
  importRows,
  searchAddresses,
} from '../../../../test/factories/addressIndex.js';
import { loadBundledIndex } from '../loadBundledIndex.js';

const LIMA_E_SILVA = 'Rua General Lima e Silva';

beforeAll(async () => {
  await loadBundledIndex(databaseUrl);
  await importRows(
    `${LIMA_E_SILVA},100,Centro Histórico,Porto Alegre,RS,-30.035,-51.225`,
    `${LIMA_E_SILVA},740,Cidade Baixa,Porto Alegre,RS,-30.039,-51.221`,
    `${LIMA_E_SILVA},1200,Cidade Baixa,Porto Alegre,RS,-30.042,-51.218`,
    'Estrada do Varejão,100,Lami,Porto Alegre,RS,-30.22,-51.09',
    'Estrada do Varejão,4000,Extrema,Porto Alegre,RS,-30.22,-51.05',
    'Rua Ponta da Pelota,,Ipanema,Porto Alegre,RS,-30.14,-51.22',
    'Rua Barão da Torre,,Ipanema,Porto Alegre,RS,-30.141,-51.22',
    'Rua General Neto,,Floresta,Porto Alegre,RS,-30.024,-51.209',
    'Rua General João Telles,,Bom Fim,Porto Alegre,RS,-30.032,-51.212',
    'Rua das Araras,,Partenon,Porto Alegre,RS,-30.071,-51.17',
    'Rua Quero-Quero,,Partenon,Porto Alegre,RS,-30.072,-51.17',
    'Rua Quero Querer,,Partenon,Porto Alegre,RS,-30.07,-51.17',
    'Rua Lima,,Partenon,Porto Alegre,RS,-30.07,-51.17',
    'Rua 24 de Outubro,,Moinhos de Vento,Porto Alegre,RS,-30.026,-51.2',
    'Rua Sete de Setembro,,Centro Histórico,Porto Alegre,RS,-30.029,-51.231',
    'Rua 20,,Bom Jesus,Porto Alegre,RS,-30.045,-51.155',
    'Rua Dom Pedro II,,São João,Porto Alegre,RS,-30.015,-51.185',
    'Avenida Assis Brasil,,Sarandi,Porto Alegre,RS,-29.994,-51.13',
    'Avenida da Azenha,,Azenha,Porto Alegre,RS,-30.05,-51.213',
    'Travessa Doutor Alberto Reis,,Santana,Porto Alegre,RS,-30.046,-51.208',
    'Rua Santa Rita,,Floresta,Porto Alegre,RS,-30.02,-51.207',
    'Praça Santa Rita,,Ipanema,Porto Alegre,RS,-30.14,-51.22',
    'Rua C,45,Bom Jesus,Porto Alegre,RS,-30.044,-51.154',
    'Rua C,45,Restinga,Porto Alegre,RS,-30.15,-51.14',
    'Acesso B,3,Restinga,Porto Alegre,RS,-30.151,-51.141',
    'Acesso B3,,Restinga,Porto Alegre,RS,-30.152,-51.142',
    'Rua Montenegro,,Petrópolis,Porto Alegre,RS,-30.04,-51.19',
    'Rua Monte Negro,,Boa Vista,Recife,PE,-8.06,-34.89',
    "Rua Anita Garibaldi,,Mont'Serrat,Porto Alegre,RS,-30.027,-51.15",
    'Rua Anita Garibaldi,,Bom Fim,Porto Alegre,RS,-30.027,-51.17',
    'Rua Anita Garibaldi,,Floresta,Porto Alegre,RS,-30.027,-51.2',
    'Rua Santa Rita,,São José,Recife,PE,-8.07,-34.88',
    'Rua dos Bancários,,Santa Cruz,Rio de Janeiro,RJ,-22.92,-43.72',
  );
});

describe('street names', () => {
  it.each([
    ['case and accents', 'RUA GENERAL JOAO TELLES', 'Rua General João Telles'],
    ['abbreviations', 'TRAV. DR ALBERTO REIS', 'Travessa Doutor Alberto Reis'],
    ['the street type', 'pça sta rita', 'Praça Santa Rita'],
    ['a wrong street type', 'rua assis brasil', 'Avenida Assis Brasil'],
    ['a missing title', 'rua lima e silva', LIMA_E_SILVA],
    ['an extra title', 'av dr assis brasil', 'Avenida Assis Brasil'],
    ['a missing connective', 'av azenha', 'Avenida da Azenha'],
    ['another orthography', 'rua joão teles', 'Rua General João Telles'],
    ['a missing letter', 'av aznha', 'Avenida da Azenha'],
    ['a missing letter between equal ones', 'rua das arras', 'Rua das Araras'],
    ['an extra letter', 'av azernha', 'Avenida da Azenha'],
    ['a wrong first letter', 'av ozenha', 'Avenida da Azenha'],
    ['transposed letters', 'av aeznha', 'Avenida da Azenha'],
    ['words for digits', 'vinte e quatro de outubro', 'Rua 24 de Outubro'],
    ['digits for words', 'r 7 de setembro', 'Rua Sete de Setembro'],
    ['an ordinal for a Roman numeral', 'd pedro segundo', 'Rua Dom Pedro II'],
    ['joined words', 'assisbrasil 2611', 'Avenida Assis Brasil'],
    ['words joined by a connective', 'limaesilva', LIMA_E_SILVA],
    ['a type joined to the name', 'avazenha', 'Avenida da Azenha'],
    ['a split word', 'rua monte negro 120', 'Rua Montenegro'],
    ['a repeated word', 'rua quero quero', 'Rua Quero-Quero'],
    ['a half-typed word', 'av ass', 'Avenida Assis Brasil'],
    ['a half-typed number', 'rua vinte e qua', 'Rua 24 de Outubro'],
    ['two typed letters', 'rua jo', 'Rua General João Telles'],
    ['a half-typed name before a number', 'r gen lima 740', LIMA_E_SILVA],
    ['a whole name that starts a longer one', 'rua lima', 'Rua Lima'],
  ])('understands %s: %j', async (_rule, query, expectedStreet) => {
    const [result] = await searchAddresses(query);

    expect(result.street).toBe(expectedStreet);
  });

  it('lists the nearest streets of a type typed alone', async () => {
    const results = await searchAddresses('av');

    expect(results.map(({ street }) => street)).toEqual([
      'Avenida da Azenha',
      'Avenida Assis Brasil',
    ]);
  });

  it('reports the matched words as the street spells them', async () => {
    const [result] = await searchAddresses('r gen joao');

    expect(result.matchedWords).toEqual(['General', 'João']);
  });
});

describe('house numbers', () => {
  it.each([
    'lima e silva 1200',
    'Rua Lima e Silva, 1.200',
    'Rua Lima e Silva nº 1200',
    'rua lima e silva n1200',
    '1200 Rua Lima e Silva',
    'rua lima e silva 1200/302',
    'rua lima e silva, apto 302, 1200',
    'rua lima e silva 1200 ap. 302 bloco B CEP 90050-100',
    'Porto Alegre, Rua Lima e Silva, 1200',
    'moro na rua lima e silva 1200',
    'Endereço de entrega: Rua Lima e Silva, 1200',
    'Oi! Meu endereço é Rua Lima e Silva, 1200, apto 302',
    '[14:32, 09/01/2027] Mãe: lima e silva 1200',
    'Rua: Lima e Silva N°: 1200 Bairro: Cidade Baixa',
    'Shopping Nova Olaria - R. Gen. Lima e Silva, 1200 https://maps.app.goo.gl/a1B2c3',
    'R. Gen. Lima e Silva, 1200 - Cidade Baixa, Porto Alegre - RS, 90050-100, Brasil',
  ])('finds the door of %j', async (query) => {
    const [result] = await searchAddresses(query);

    expect(result).toMatchObject({
      number: '1200',
      precision: 'house',
      lat: -30.042,
      lng: -51.218,
    });
  });

  it('locates an unknown number at the nearest known one', async () => {
    const [result] = await searchAddresses('lima e silva 150');

    expect(result).toMatchObject({ number: '150', precision: 'street', lat: -30.035 });
  });

  it('lists only the district that holds the number', async () => {
    const results = await searchAddresses('rua general lima e silva 740');

    expect(results).toMatchObject([{ district: 'Cidade Baixa' }]);
  });

  it('corrects a typed district that is kilometres from the number along one street', async () => {
    const results = await searchAddresses('Estrada do Varejão, 4000, Lami');

    expect(results).toMatchObject([{ district: 'Extrema', precision: 'house' }]);
  });

  it('lists each separate street of one name that has the number', async () => {
    const results = await searchAddresses('rua c 45');

    expect(results.map(({ district }) => district)).toEqual(['Bom Jesus', 'Restinga']);
  });

  it.each([
    ['rua 20', 'Rua 20', null],
    ['rua 20 15', 'Rua 20', '15'],
    ['acesso b3 49', 'Acesso B3', '49'],
    ['rua lima apto 302', 'Rua Lima', null],
    ['rua lima quadra 3 lote 12', 'Rua Lima', null],
    ['Condomínio Azenha, Travessa Alberto Reis, 12', 'Travessa Doutor Alberto Reis', '12'],
    ['lima e silva 100 esquina av azenha', LIMA_E_SILVA, '100'],
    ['rua barão da torre 500', 'Rua Barão da Torre', '500'],
    ['rua lima s/nº', 'Rua Lima', 's/n'],
    ['rua lima 74A', 'Rua Lima', '74A'],
  ])('splits %j into %s and %s', async (query, street, number) => {
    const [result] = await searchAddresses(query);

    expect(result).toMatchObject({ street, number });
  });
});

describe('locality', () => {
  it('prefers the nearer of two streets of one name', async () => {
    const [result] = await searchAddresses('rua santa rita', { lat: -8.06, lng: -34.88 });

    expect(result).toMatchObject({ city: 'Recife', distanceKm: 1.1 });
  });

  it('prefers the launch city without a position', async () => {
    const [result] = await searchAddresses('rua santa rita', {});

    expect(result).toMatchObject({ city: 'Porto Alegre', distanceKm: null });
  });

  it.each(['rua c restinga', 'Rua C, 45, Restinga', 'Rua C, 900, Restinga'])(
    'prefers the district in %j',
    async (query) => {
      const [result] = await searchAddresses(query);

      expect(result.district).toBe('Restinga');
    },
  );

  it.each([
    ['anita garibaldi mont serrat', "Mont'Serrat"],
    ['anita garibaldi montserrat', "Mont'Serrat"],
    ['anita garibaldi bonfim', 'Bom Fim'],
  ])('reads the joined or split district in %j', async (query, expectedDistrict) => {
    const [result] = await searchAddresses(query);

    expect(result.district).toBe(expectedDistrict);
  });

  it.each(['rua santa rita recife', 'R Sta Rita 9, Recife - PE'])(
    'prefers the city in %j',
    async (query) => {
      const [result] = await searchAddresses(query);

      expect(result.city).toBe('Recife');
    },
  );

  it('corrects a typo far from the centre of a wide city', async () => {
    const [result] = await searchAddresses('rua dos bamcarios', { lat: -22.92, lng: -43.73 });

    expect(result.street).toBe('Rua dos Bancários');
  });

  it.each(['pelotas', 'Pelotas - RS, 96010-000'])('returns the city for %j', async (query) => {
    const [result] = await searchAddresses(query);

    expect(result).toMatchObject({ street: null, city: 'Pelotas', precision: 'city' });
  });
});
