import type { Page } from '@playwright/test';

/** Sets fields of dev/fakes/fakeDevice.ts in the running app. */
export function setDeviceState(page: Page, state: object) {
  return page.evaluate((fields) => globalThis.fakeDevice.setState(fields), state);
}

/** Drags the map with this accessible name by the given offset. */
export async function dragMap(page: Page, name: string, { x, y }) {
  const map = page.getByRole('group', { name });
  // Unlike the mouse's own methods, this waits until the map's position is stable.
  await map.scrollIntoViewIfNeeded();
  const box = await map.boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + x, start.y + y, { steps: 4 });
  await page.mouse.up();
}
