import escapeHtml from 'escape-html';
import type { Locale } from '../db/schema/users.js';

/** Markup in which every interpolated string has been escaped. */
export interface Html {
  markup: string;
}

/** A template tag that escapes strings and inserts nested `Html` unchanged. */
export function html(literals: TemplateStringsArray, ...values: (string | Html)[]): Html {
  const fragments = values.map((value) =>
    typeof value === 'string' ? escapeHtml(value) : value.markup,
  );
  return { markup: String.raw({ raw: literals }, ...fragments) };
}

interface Page {
  locale: Locale;
  title: string;
  /** Shown in a card under the logo. public/page.css defines the classes that it can use. */
  content: Html;
}

/** The response of a route with `responseContentType: 'text/html'`. */
export function renderPage({ locale, title, content }: Page): string {
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="robots" content="noindex" />
        <title>${title} · Botijá</title>
        <link rel="icon" href="/assets/logo.svg" />
        <link rel="stylesheet" href="/assets/poppins/400.css" />
        <link rel="stylesheet" href="/assets/poppins/700.css" />
        <link rel="stylesheet" href="/assets/page.css" />
      </head>
      <body>
        <header><img src="/assets/logo.svg" alt="" />Botijá</header>
        <main>${content}</main>
      </body>
    </html>`.markup;
}
