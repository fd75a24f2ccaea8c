import { test as baseTest, expect, type Browser, type Page } from '@playwright/test';
import { enlargeText } from './largeText';
import { getServerUrl, runServerCommand, startServer } from './server';

// Messages of the browser or of a library, which the app's code cannot prevent.
const IGNORED_CONSOLE_MESSAGES = [
  /Failed to load resource/,
  /WebSocket connection to .* failed/,
  /WebSocket is already in CLOSING or CLOSED state/,
  /Blocked call to navigator\.vibrate/,
  /Disconnected from Metro/,
  /\[Reanimated\] Reduced motion setting is enabled/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
];

interface OpenAppOptions {
  path?: string;
  /** Initial fields of dev/fakes/fakeDevice.ts. */
  device?: object;
  /** Runs before the app loads, to intercept its first requests. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

async function createPhonePage(browser: Browser, appUrl: string, deviceState: object) {
  const localStorage = [
    { name: 'apiUrl', value: getServerUrl() },
    { name: 'fakeDevice', value: JSON.stringify(deviceState) },
  ];
  const context = await browser.newContext({
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
  });
  const page = await context.newPage();

  // A tall phone has a notch and a home bar; a short one has only a status bar.
  const insets =
    page.viewportSize().height > 700 ? { top: 44, bottom: 20 } : { top: 24, bottom: 0 };
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  if (baseTest.info().project.name === 'pt-large-text') await enlargeText(page);
  return page;
}

export const test = baseTest.extend<
  { openApp: (account?, options?: OpenAppOptions) => Promise<Page> },
  { workerServer: undefined }
>({
  workerServer: [
    async ({}, use, { project }) => {
      const stopServer = await startServer(project.use.baseURL);
      await use(undefined);
      await stopServer();
    },
    { scope: 'worker', auto: true },
  ],

  /** Opens the app on a new phone, signed in as `account`. A console error or warning fails the test. */
  openApp: async ({ browser, baseURL }, use) => {
    await runServerCommand('resetServer');
    const pages: Page[] = [];
    const consoleMessages: string[] = [];

    await use(async (account, { path = '/', device, beforeLoad } = {}) => {
      const storedToken = account ? JSON.stringify(account.session) : null;
      const page = await createPhonePage(browser, baseURL, { storedToken, ...device });
      pages.push(page);
      page.on('pageerror', (error) => consoleMessages.push(error.stack));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) consoleMessages.push(message.text());
      });
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    const isUnexpected = (text: string) =>
      !IGNORED_CONSOLE_MESSAGES.some((pattern) => pattern.test(text));
    expect(consoleMessages.filter(isUnexpected)).toEqual([]);
  },
});

export { expect };
