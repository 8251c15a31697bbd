import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/browser/support/chromium';
import { screenSizes } from './test/browser/support/screenSizes';

// Workers load this file too, and inherit the runner's value.
process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);

export default defineConfig({
  outputDir: `out/playwright/${process.env.PLAYWRIGHT_RUN_ID}`,
  globalSetup: './test/browser/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  expect: { timeout: 15_000 },
  use: {
    launchOptions: chromiumOptions,
    viewport: screenSizes.phone.viewport,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'browser',
      testDir: 'test/browser',
      testMatch: '*.spec.ts',
      timeout: 120_000,
    },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.spec.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
