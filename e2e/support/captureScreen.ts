import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { THEMES } from '../../src/theme/themes';

const HIDE_METRO_BADGE = '.__expo_fast_refresh { display: none !important; }';

/** Saves the page in both themes under screenshots/, and checks each with axe-core. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await applyColorScheme(page, colorScheme);
    await waitForStableLayout(page);
    await page.screenshot({
      path: `screenshots/${test.info().project.name}/${name}-${colorScheme}.png`,
      style: HIDE_METRO_BADGE,
    });
    expect.soft(await findSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await page.innerText('body'), `${name}: unfilled placeholder`).not.toContain('{{');
}

// The page can miss a change of the emulated scheme, so it is toggled until the theme follows.
async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  const { background } = THEMES[colorScheme].colors;
  const themeRoot = page.locator(`[style*="--background: ${background}"]`);
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await waitForStableLayout(page);
    await page.emulateMedia({ colorScheme });
    await expect(themeRoot).toBeAttached({ timeout: 3000 });
  }).toPass({ timeout: 30_000 });
}

/**
 * Waits until every image has loaded and only spinners have moved for 10 frames. It counts frames
 * because a busy browser can render none between two timed polls.
 */
async function waitForStableLayout(page: Page) {
  await page.waitForFunction(
    (state) => {
      const previousLayout = state.layout;
      state.layout = [...document.querySelectorAll('div:not([role=progressbar] *)')]
        .map((element) => Math.round(element.getBoundingClientRect().top))
        .join();
      state.stableFrameCount = state.layout === previousLayout ? state.stableFrameCount + 1 : 0;
      const images = [...document.images];
      // A lazy image outside the viewport would never load.
      images.forEach((image) => (image.loading = 'eager'));
      return state.stableFrameCount >= 10 && images.every((image) => image.complete);
    },
    { layout: '', stableFrameCount: 0 },
    { polling: 'raf' },
  );
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}
