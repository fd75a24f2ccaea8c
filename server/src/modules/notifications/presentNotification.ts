import {
  NOTIFICATION_TYPE_BY_KIND,
  type NotificationParams,
  type notifications,
} from '../../db/schema/notifications.js';
import type { Locale } from '../../db/schema/users.js';
import { en } from './locales/en.js';
import { ptBR } from './locales/ptBR.js';
import type { Notification } from './schemas.js';

interface Language {
  templates: typeof en;
  currencyFormat: Intl.NumberFormat;
  monthFormat: Intl.DateTimeFormat;
}

const LANGUAGES: Record<Locale, Language> = {
  en: createLanguage('en', en),
  'pt-BR': createLanguage('pt-BR', ptBR),
};

function createLanguage(locale: Locale, templates: typeof en): Language {
  return {
    templates,
    currencyFormat: new Intl.NumberFormat(locale, { style: 'currency', currency: 'BRL' }),
    monthFormat: new Intl.DateTimeFormat(locale, { month: 'long', timeZone: 'UTC' }),
  };
}

export function presentNotification(
  row: typeof notifications.$inferSelect,
  locale: Locale,
): Notification {
  const language = LANGUAGES[locale];
  const { title, body } = language.templates[row.kind];
  const values = formatParams(row.params, language);
  return {
    ...row,
    type: NOTIFICATION_TYPE_BY_KIND[row.kind],
    title: renderTemplate(title, values),
    body: renderTemplate(body, values),
  };
}

function formatParams(
  params: NotificationParams,
  language: Language,
): Record<string, string | undefined> {
  const { sellerName, amountCents = 0, period } = params;
  return {
    seller: sellerName?.split(' ')[0],
    amount: language.currencyFormat.format(amountCents / 100),
    month: period && language.monthFormat.format(new Date(period)),
  };
}

function renderTemplate(template: string, values: Record<string, string | undefined>): string {
  return template.replaceAll(/\{(\w+)\}/g, (_placeholder, name: string) => values[name] ?? '');
}
