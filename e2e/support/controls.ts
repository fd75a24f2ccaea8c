import type { Locator, Page } from '@playwright/test';
import { getText } from './texts';

/** The button whose whole name is the text at this i18n key. */
export function getButton(container: Page | Locator, key: string, values = {}) {
  return container.getByRole('button', { name: getText(key, values), exact: true });
}

export function getHeading(page: Page, key: string, values = {}) {
  return page.getByRole('heading', { name: getText(key, values), exact: true });
}

export function getField(page: Page, key: string) {
  return page.getByRole('textbox', { name: getText(key), exact: true });
}

export function openTab(page: Page, tabName: string) {
  return page.getByRole('tab', { name: getText(`common.tabs.${tabName}`) }).click();
}
