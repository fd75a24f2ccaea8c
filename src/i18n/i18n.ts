import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { I18N_OPTIONS, type Locale } from './options';

export const i18n = createInstance(I18N_OPTIONS);

void i18n.use(initReactI18next).init();

export function getDeviceLocale(): Locale {
  return getLocales()[0].languageCode === 'pt' ? 'pt-BR' : 'en';
}
