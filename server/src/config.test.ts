import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { expect, it } from 'vitest';
import { parseConfig } from './config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://botija:password@localhost:5432/botija',
  PORT: '3000',
  PUBLIC_URL: 'https://api.example.com',
  PIX_KEY: '123e4567-e12b-12d1-a456-426655440000',
  PIX_MERCHANT_NAME: 'Botija',
  PIX_MERCHANT_CITY: 'Porto Alegre',
};

it.each(Object.keys(REQUIRED_VARIABLES))('names the missing variable %s', (name) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(name);
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/botija'],
  ['DATABASE_POOL_SIZE', '1'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['PUBLIC_URL', 'api.example.com'],
  ['TRUSTED_PROXY_COUNT', '-1'],
  ['LOG_LEVEL', 'verbose'],
  ['PIX_KEY', '123.456.789-00'],
  ['PIX_MERCHANT_NAME', '🔥'],
  ['PIX_WEBHOOK_SECRET', 'short'],
  ['PIX_WEBHOOK_SECRET', 'contains/a/path/separator'],
  ['PIX_MERCHANT_CITY', 'Santa Vitoria do Palmar'],
  ['SMTP_URL', 'https://mail.example.com'],
])('names the invalid variable %s=%s', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`at ${name}`);
});

it('requires MAIL_FROM with SMTP_URL', () => {
  const environment = { ...REQUIRED_VARIABLES, SMTP_URL: 'smtps://mail.example.com' };

  expect(() => parseConfig(environment)).toThrow('MAIL_FROM');
});

it('reads an empty variable as unset', () => {
  expect(parseConfig({ ...REQUIRED_VARIABLES, SMTP_URL: '' }).SMTP_URL).toBeUndefined();
});

it('reduces PUBLIC_URL to its origin', () => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, PUBLIC_URL: 'https://api.example.com/' });

  expect(config.PUBLIC_URL).toBe('https://api.example.com');
});

it('trusts no proxy by default', () => {
  expect(parseConfig(REQUIRED_VARIABLES).TRUSTED_PROXY_COUNT).toBe(0);
});

it('accepts .env.example', async () => {
  const example = await readFile(new URL('../.env.example', import.meta.url), 'utf8');

  expect(parseConfig(parseEnv(example)).PORT).toBe(3000);
});
