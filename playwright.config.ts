import { defineConfig } from '@playwright/test';
import { PREVIEW_URL } from './scripts/previewBuild';
import { CHROMIUM_ARGUMENTS, findChromium } from './scripts/findChromium';

/** `APP_URL` points the tests at a running preview. Without it they build and serve their own. */
const appUrl = process.env.APP_URL;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // WebGL runs in software, on as few as two cores.
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  webServer: appUrl
    ? undefined
    : { command: 'npx tsx scripts/servePreview.ts', url: PREVIEW_URL, timeout: 900_000 },
  use: {
    baseURL: appUrl ?? PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
