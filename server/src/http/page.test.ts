import { expect, it } from 'vitest';
import { anonymousClient } from '../../test/testServer.js';
import { html, renderPage } from './page.js';

it('escapes interpolated text', () => {
  const content = html`<p>${'<b>"Ana" & Cia</b>'}</p>`;

  const page = renderPage({ locale: 'en', title: 'Store', content });

  expect(page).toContain('<p>&lt;b&gt;&quot;Ana&quot; &amp; Cia&lt;/b&gt;</p>');
});

it('links only to assets that the server serves', async () => {
  const page = renderPage({ locale: 'en', title: 'Store', content: html`` });

  const responses = await Promise.all(
    page.match(/\/assets\/[^"]+/g).map((path) => anonymousClient.get(path)),
  );

  expect(new Set(responses.map((response) => response.status))).toEqual(new Set([200]));
});
