import type { Page } from '@playwright/test';
import { getPositionAtDistance } from './accounts';
import { getButton } from './controls';
import { getText } from './texts';

/** The phone of a seller who is 0.8 km from the buyer and has granted every permission. */
export const SELLER_DEVICE = {
  position: { ...getPositionAtDistance(0.8), heading: 135 },
  permissions: {
    location: 'granted',
    backgroundLocation: 'granted',
    notifications: 'granted',
    camera: 'granted',
  },
};

/** Opens the buyer's only open order from Home. */
export function openTracking(page: Page) {
  const name = new RegExp(`${getText('home.activeOrder.action')}$`);
  return page.getByRole('button', { name }).click();
}

export function getProofPhoto(page: Page) {
  return getButton(page, 'photos.expand', { label: getText('tracking.proof') });
}

/** From the delivery screen of an order that is on the way. */
export async function confirmDeliveryWithPhoto(page: Page) {
  await getButton(page, 'delivery.deliver').click();
  await getButton(page, 'photos.takePhoto').click();
  await page.getByRole('checkbox').click();
  await getButton(page, 'delivery.proof.confirm').click();
}
