import type { Page } from '@playwright/test';
import { dragMap } from './device';
import { getText } from './texts';

/** Rua General Osório, 740 in server/dev/e2e/sample-addresses.csv. */
export const SAMPLE_HOUSE_POSITION = { lat: -31.769, lng: -52.344 };

/** The button on Home that shows the selected address and opens the picker. */
export function getAddressPill(page: Page) {
  return page.getByRole('button', { name: getText('home.address.deliverTo', { label: '' }) });
}

export function movePin(page: Page, offset = { x: 40, y: 30 }) {
  return dragMap(page, getText('addresses.pin.map'), offset);
}
