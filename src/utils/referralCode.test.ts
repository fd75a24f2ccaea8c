import { findReferralCodeInLink, parseReferralCode } from './referralCode';

it.each([
  'k7mq4x',
  ' K7M Q4X\n',
  'K7M-Q4X',
  'botija://seller/k7mq4x',
  'Peça gás e água de CARLOS no Botijá com o código K7MQ4X: https://botija.example/s/K7MQ4X',
  'o código do Carlos é k7mq4x, pode pedir',
])('reads the code in %j', (text) => {
  expect(parseReferralCode(text)).toBe('K7MQ4X');
});

it('prefers an upper-case word to a six-letter name when the code has no digit', () => {
  expect(parseReferralCode('Carlos sent me KMQXTR')).toBe('KMQXTR');
});

it('reads a partial code', () => {
  expect(parseReferralCode('k7 m')).toBe('K7M');
});

it('finds no code in ordinary text', () => {
  expect(parseReferralCode('Carlos will call you later')).toBeUndefined();
});

it.each(['botija://passkey?code=K7MQ4X', 'botija://seller/K7MQ4XZ', 'botija://seller/K7MQ40'])(
  'finds no code in the link %s',
  (url) => {
    expect(findReferralCodeInLink(url)).toBeUndefined();
  },
);
