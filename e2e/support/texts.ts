import { test } from '@playwright/test';
import { createInstance } from 'i18next';
import { I18N_OPTIONS } from '../../src/i18n/options';

const i18n = createInstance(I18N_OPTIONS);
void i18n.init();

export function getLocale() {
  return test.info().project.use.locale;
}

/** The app's text in the current pass's language. Screenshot scripts use it to find controls. */
export function getText(key: string, values = {}): string {
  return i18n.t(key, { ...values, lng: getLocale() });
}

/** Chooses the long name or large amount in the 320 dp screenshot pass. */
export function pickSample<Value>(usualValue: Value, longValue: Value) {
  return test.info().project.name === 'pt-320' ? longValue : usualValue;
}
