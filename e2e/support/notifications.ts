import type { Page } from '@playwright/test';
import { getText } from './texts';

export function openNotifications(page: Page) {
  return page.getByRole('button', { name: getText('notifications.title') }).click();
}
