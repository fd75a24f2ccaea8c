// The page contains every state, and public/passkey.js shows one at a time.
import type { PasskeyFlowRow } from '../../db/schema/passkeys.js';
import type { Locale } from '../../db/schema/users.js';
import type { ServiceContext } from '../../dependencies.js';
import { html, renderPage, type Html } from '../../http/page.js';
import { getCeremonyType } from './ceremonies.js';
import { buildRedirectUrl, findFlow, isFlowPending } from './flows.js';
import { en } from './locales/en.js';
import { ptBR } from './locales/ptBR.js';

type Texts = typeof en;

const TEXTS: Record<Locale, Texts> = { en, 'pt-BR': ptBR };

/** `browserLocale` applies when the flow no longer exists. */
export async function renderPasskeyPage(
  context: ServiceContext,
  flowId: string,
  browserLocale: Locale,
): Promise<string> {
  const flow = await findFlow(context, flowId);
  const locale = flow?.locale ?? browserLocale;
  const texts = TEXTS[locale];
  if (flow && isFlowPending(flow, context.clock.getNow())) {
    const { title } = texts.intents[flow.ceremony.intent];
    return renderPage({ locale, title, content: renderStates(flow, texts) });
  }

  const { expired } = texts.outcomes;
  const returnLink = flow ? renderReturnLink(flow, texts) : '';
  const content = html`${renderMessage('passkey-warning', expired)} ${returnLink}`;
  return renderPage({ locale, title: expired.title, content });
}

function renderStates(flow: PasskeyFlowRow, texts: Texts): Html {
  const { completed, expired, unsupported } = texts.outcomes;
  const returnLink = renderReturnLink(flow, texts);
  return html`
    <section id="prompt">${renderPrompt(flow, texts)}</section>
    <section id="completed" hidden>
      ${renderMessage('passkey-confirmed', completed)} ${returnLink}
    </section>
    <section id="expired" hidden>
      ${renderMessage('passkey-warning', expired)} ${returnLink}
    </section>
    <section id="unsupported" hidden>
      ${renderMessage('passkey-warning', unsupported)} ${returnLink}
    </section>
    <script type="module" src="/assets/passkey.js"></script>
  `;
}

function renderPrompt(flow: PasskeyFlowRow, { intents, errors, cancel }: Texts): Html {
  const { intent, options } = flow.ceremony;
  return html`
    ${renderMessage('passkey', intents[intent])}
    <p id="cancelled" class="error" role="alert" hidden>${errors.cancelled}</p>
    <p id="unknown" class="error" role="alert" hidden>${errors.unknown}</p>
    <p id="duplicate" class="error" role="alert" hidden>${errors.duplicate}</p>
    <p id="failed" class="error" role="alert" hidden>${errors.failed}</p>
    <button
      class="button"
      data-ceremony-type="${getCeremonyType(flow)}"
      data-options="${JSON.stringify(options)}"
      disabled
    >
      ${intents[intent].action}
    </button>
    <a class="button secondary" href="${buildCancelUrl(flow)}">${cancel}</a>
  `;
}

function renderMessage(imageName: string, { title, body }: { title: string; body: string }): Html {
  return html`
    <div class="artwork"><img src="/assets/${imageName}.svg" alt="" /></div>
    <h1 tabindex="-1">${title}</h1>
    <p>${body}</p>
  `;
}

function renderReturnLink(flow: PasskeyFlowRow, texts: Texts): Html {
  return html`<a class="button" href="${buildCancelUrl(flow)}">${texts.returnToApp}</a>`;
}

function buildCancelUrl(flow: PasskeyFlowRow): string {
  return buildRedirectUrl(flow, { error: 'access_denied' });
}
