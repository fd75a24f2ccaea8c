import { expect, it } from 'vitest';
import { createOnlineSeller, updateSellerProfile } from '../../../test/factories/sellers.js';
import { anonymousClient } from '../../../test/testServer.js';

it('links to the store in the app, with the code in upper case', async () => {
  const { text } = await anonymousClient.get('/s/k7mq4x').expect('Content-Type', /text\/html/);

  expect(text).toContain('href="botija://seller/K7MQ4X"');
});

it.each([
  ['pt-BR,pt;q=0.9,en;q=0.8', 'Abrir no Botijá'],
  ['en-US,en;q=0.9,pt;q=0.8', 'Open in Botijá'],
  ['de,en-GB;q=0.5', 'Open in Botijá'],
  ['es', 'Abrir no Botijá'],
])('answers Accept-Language: %s with "%s"', async (acceptLanguage, expectedText) => {
  const { text } = await anonymousClient.get('/s/K7MQ4X').set('Accept-Language', acceptLanguage);

  expect(text).toContain(expectedText);
});

it('is the same page whether or not the code exists', async () => {
  const unknownCodePage = await anonymousClient.get('/s/K7MQ4X');
  await updateSellerProfile(await createOnlineSeller(), { referralCode: 'K7MQ4X' });

  const knownCodePage = await anonymousClient.get('/s/K7MQ4X');

  expect(knownCodePage.text).toBe(unknownCodePage.text);
});

it('explains that a link with a truncated code is broken', async () => {
  const { text } = await anonymousClient.get('/s/K7M').set('Accept-Language', 'en');

  expect(text).toContain('This link is broken');
});

it('does not copy markup from the path into the page', async () => {
  const { text } = await anonymousClient.get(`/s/${encodeURIComponent('"><marquee>')}`).expect(200);

  expect(text).not.toMatch(/marquee/i);
});
