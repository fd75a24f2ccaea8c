import { expect, it } from 'vitest';
import { openPage, startAddFlow, startSignInFlow } from '../../../test/factories/passkeys.js';
import { createBuyer } from '../../../test/factories/users.js';
import { advanceClock, anonymousClient } from '../../../test/testServer.js';
import { MINUTE_MS } from '../../utils/time.js';

it('puts only the flow id in the URL', async () => {
  const response = await startAddFlow(await createBuyer());

  expect(response.body.url).toMatch(/^http:\/\/localhost:3000\/auth\/passkey\/flows\/[\w-]{43}$/);
});

it.each([
  ['en', 'Use my passkey'],
  ['pt-BR', 'Usar chave de acesso'],
])("uses the app's locale %s", async (locale, expectedText) => {
  const page = await openPage(startSignInFlow({ locale }));

  expect(page.text).toContain(expectedText);
});

it('cancels by returning to the app with an error and the state', async () => {
  const page = await openPage(startSignInFlow({ state: 'abc' }));

  expect(page.text).toContain('href="botija://passkey?error=access_denied&amp;state=abc"');
});

it("escapes the user's name", async () => {
  const user = await createBuyer({ name: '<b>Ana</b>' });

  const page = await openPage(startAddFlow(user));

  expect(page.text).toContain('&lt;b&gt;Ana&lt;/b&gt;');
});

it('lets a popup keep window.opener', async () => {
  const page = await openPage(startSignInFlow());

  expect(page.headers['cross-origin-opener-policy']).toBe('unsafe-none');
});

it('explains an expired flow', async () => {
  const { path } = await openPage(startSignInFlow());
  advanceClock(10 * MINUTE_MS);

  const response = await anonymousClient.get(path);

  expect(response.text).toContain('<title>This page has expired');
});

it("explains an unknown flow in the browser's language", async () => {
  const response = await anonymousClient
    .get('/auth/passkey/flows/unknown')
    .set('Accept-Language', 'de,en;q=0.9');

  expect(response.text).toContain('<title>This page has expired');
});

it("serves the library that the page's script imports", async () => {
  const script = await anonymousClient.get('/assets/passkey.js');
  const [, libraryPath] = script.text.match(/from '(.+)'/);

  const library = await anonymousClient.get(libraryPath);

  expect(library.text).toContain('startRegistration');
});
