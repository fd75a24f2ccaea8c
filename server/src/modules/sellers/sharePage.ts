import type { Locale } from '../../db/schema/users.js';
import { html, renderPage } from '../../http/page.js';

const REFERRAL_CODE_PATTERN = /^[A-Z2-9]{6}$/;

const TEXTS_BY_LOCALE = {
  'pt-BR': {
    title: 'Gás e água com quem você confia',
    description: 'Este código leva direto à loja do seu entregador.',
    openApp: 'Abrir no Botijá',
    hint: 'Não abriu? Instale o Botijá e digite o código na tela inicial.',
    invalidTitle: 'Este link veio com erro',
    invalidDescription: 'Peça ao seu entregador para enviar o link ou o código de novo.',
  },
  en: {
    title: 'Gas and water from a driver you trust',
    description: "This code takes you straight to your driver's store.",
    openApp: 'Open in Botijá',
    hint: "Didn't open? Install Botijá and type the code on the Home screen.",
    invalidTitle: 'This link is broken',
    invalidDescription: 'Ask your driver to send the link or the code again.',
  },
};

/** Reads no data, so an anonymous visitor cannot learn whether `referralCode` exists. */
export function renderSharePage(referralCode: string, locale: Locale): string {
  const texts = TEXTS_BY_LOCALE[locale];
  const isWellFormed = REFERRAL_CODE_PATTERN.test(referralCode);
  const title = isWellFormed ? texts.title : texts.invalidTitle;
  const details = isWellFormed
    ? html`<p>${texts.description}</p>
        <p class="code">${referralCode}</p>
        <a class="button" href="botija://seller/${referralCode}">${texts.openApp}</a>
        <p>${texts.hint}</p>`
    : html`<p>${texts.invalidDescription}</p>`;

  const content = html`<div class="artwork"><img src="/assets/scooter.svg" alt="" /></div>
    <h1>${title}</h1>
    ${details}`;
  return renderPage({ locale, title, content });
}
