import dayjs, { type ConfigType } from 'dayjs';
import 'dayjs/locale/pt-br';
import { useTranslation } from 'react-i18next';
import { i18n } from './i18n';
import type { common } from './locales/en/common';
import type { Locale } from './options';

export interface Formatters {
  /** R$1,200.50 or R$ 1.200,50. */
  formatMoney(cents: number): string;
  formatDistance(distanceKm: number): string;
  formatRating(rating: number): string;
  formatTime(date: ConfigType): string;
  formatDate(date: ConfigType, format: keyof typeof common.dateFormats): string;
  /** "Today, 18:42" or "28 November, 11:05". */
  formatDateTime(date: ConfigType): string;
  /** The name of the month of a YYYY-MM period. */
  formatMonth(period: string): string;
  /** "13 kg refill" or "13 kg with container". */
  formatProductSize(product: { sizeLabel: string; isRefill: boolean }): string;
}

export function createFormatters(locale: Locale): Formatters {
  const t = i18n.getFixedT(locale);
  const currency = new Intl.NumberFormat(locale, { style: 'currency', currency: 'BRL' });
  const oneDecimal = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  function formatWithTemplate(date: ConfigType, template: string): string {
    return dayjs(date).locale(locale.toLowerCase()).format(template);
  }

  function formatDay(date: ConfigType): string {
    const today = dayjs();
    if (today.isSame(date, 'day')) return t('common.today');
    if (today.subtract(1, 'day').isSame(date, 'day')) return t('common.yesterday');
    const format = today.diff(date, 'month') < 11 ? 'dayAndMonth' : 'fullDate';
    return formatWithTemplate(date, t(`common.dateFormats.${format}`));
  }

  return {
    formatMoney: (cents) => currency.format(cents / 100),
    formatDistance: (distanceKm) => `${oneDecimal.format(distanceKm)} km`,
    formatRating: (rating) => oneDecimal.format(rating),
    formatTime: (date) => formatWithTemplate(date, 'HH:mm'),
    formatDate: (date, format) => formatWithTemplate(date, t(`common.dateFormats.${format}`)),
    formatDateTime: (date) => `${formatDay(date)}, ${formatWithTemplate(date, 'HH:mm')}`,
    formatMonth: (period) => formatWithTemplate(`${period}-01`, 'MMMM'),
    formatProductSize: ({ sizeLabel, isRefill }) =>
      t(isRefill ? 'common.product.refillSize' : 'common.product.newContainerSize', {
        size: sizeLabel,
      }),
  };
}

const FORMATTERS = { en: createFormatters('en'), 'pt-BR': createFormatters('pt-BR') };

function resolveLocale(language: string): Locale {
  return language === 'en' ? 'en' : 'pt-BR';
}

/** For code outside React. */
export function getFormatters(): Formatters {
  return FORMATTERS[resolveLocale(i18n.language)];
}

export function useLocale(): Locale {
  return resolveLocale(useTranslation().i18n.language);
}

export function useFormatters(): Formatters {
  return FORMATTERS[useLocale()];
}
