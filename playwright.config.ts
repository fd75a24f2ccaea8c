import { execSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

const APP_PORT = process.env.E2E_APP_PORT ?? '8090';
const APP_URL = `http://localhost:${APP_PORT}`;

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim();

// Each pass captures every state in both themes. The narrowest also uses long names and amounts.
const SCREENSHOT_PASSES = {
  'en-390': { locale: 'en', viewport: { width: 390, height: 844 } },
  'pt-320': { locale: 'pt-BR', viewport: { width: 320, height: 640 } },
  'en-360': { locale: 'en', viewport: { width: 360, height: 640 } },
  'pt-360': { locale: 'pt-BR', viewport: { width: 360, height: 640 } },
  'pt-390': { locale: 'pt-BR', viewport: { width: 390, height: 844 } },
  // A browser reports a font scale of 1. Below 360 dp the app selects the layouts of enlarged text.
  'pt-large-text': { locale: 'pt-BR', viewport: { width: 359, height: 780 } },
};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  // Each worker runs a server with its own database connections.
  workers: Math.min(4, availableParallelism()),
  reporter: 'list',
  // The timeouts only end a test that has failed, so they allow for a very slow machine.
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    ...SCREENSHOT_PASSES['en-390'],
    baseURL: APP_URL,
    actionTimeout: 60_000,
    timezoneId: 'America/Sao_Paulo',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--disable-gpu', '--disable-software-rasterizer', '--font-render-hinting=none'],
    },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.test.ts' },
    ...Object.entries(SCREENSHOT_PASSES).map(([name, use]) => ({
      name,
      testMatch: '*.screenshots.ts',
      use: { ...use, deviceScaleFactor: 1.5 },
    })),
  ],
  webServer: {
    command: `expo start dev --dev-client --localhost --port ${APP_PORT}`,
    // Requesting the bundle makes Metro build it before the first test starts.
    url: `${APP_URL}/index.tsx.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_TELEMETRY: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
