import { isIncompletePostalCode, isPostalCodeSearch, parseSearchText } from './searchText';

describe('parseSearchText', () => {
  it.each([
    ['Beco das Flores 12', 'Beco das Flores', '12'],
    [' Rua 24 de Outubro, 100A ', 'Rua 24 de Outubro', '100A'],
    ['Rua 7', 'Rua 7', ''],
    ['Rua 7, 15', 'Rua 7', '15'],
    ['Rua Sofia nº 1.200 apto 3', 'Rua Sofia', '1.200'],
    ['Rua Marino 12', 'Rua Marino', '12'],
    ['Estrada Velha, s/n', 'Estrada Velha', 's/n'],
    ['R. Sofia, 12 - Centro, Canoas - RS, 92010-000', 'R. Sofia', '12'],
    ['CEP 92010-000 12', '', '12'],
    ['https://maps.app.goo.gl/a1B2c3', '', ''],
    ['', '', ''],
  ])('reads "%s" as street "%s" and number "%s"', (text, street, number) => {
    expect(parseSearchText(text)).toMatchObject({ street, number });
  });

  it.each([
    ['Rua Sofia 12 apto 302 bloco B', 'apto 302, bloco B'],
    ['90010-150, 12, Ap. 31', 'Ap. 31'],
    ['Av. Carlos Gomes, 700 - 8º andar - Auxiliadora', '8º andar'],
    ['Rua 10 Qd 3 Lt 12', 'Qd 3 Lt 12'],
    ['Rua Sofia 12 fundos', 'fundos'],
    ['Rua Barão da Torre 500', ''],
    ['Rua da Casa Férrea 12', ''],
    ['Beco dos Fundos 12', ''],
  ])('reads the complement of "%s" as "%s"', (text, complement) => {
    expect(parseSearchText(text).complement).toBe(complement);
  });
});

describe('isIncompletePostalCode', () => {
  it.each(['900', '90010-1', '90.0', 'CEP', 'cep: 9', '900101500'])('accepts "%s"', (text) => {
    expect(isIncompletePostalCode(text)).toBe(true);
  });

  it.each(['24', '740 Rua Sofia', '90010-150', '90010 150 12', 'Cepeda'])(
    'rejects "%s"',
    (text) => {
      expect(isIncompletePostalCode(text)).toBe(false);
    },
  );
});

describe('isPostalCodeSearch', () => {
  it.each(['90010150', 'CEP 90.010-150', '90010-150, nº 12 apto 3'])('accepts "%s"', (text) => {
    expect(isPostalCodeSearch(text)).toBe(true);
  });

  it.each(['12', 'Rua Sofia, 12, 90010-150'])('rejects "%s"', (text) => {
    expect(isPostalCodeSearch(text)).toBe(false);
  });
});
