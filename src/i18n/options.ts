import type { InitOptions } from 'i18next';
import { en } from './locales/en';
import { ptBR } from './locales/ptBR';

export type Locale = 'pt-BR' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const I18N_OPTIONS: InitOptions = {
  resources: { en: { translation: en }, 'pt-BR': { translation: ptBR } },
  lng: 'pt-BR',
  fallbackLng: false,
  initAsync: false,
  // React Native renders text as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
};
