import path from 'node:path';
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import { startDevServer, startServer } from '../../support/server';
import { BUILD_TIMEOUT_MS } from '../../support/serverBuild';
import type { ServerProcess } from '../../support/serverProcess';
import { setScreenSize, type ScreenSize } from './screenSizes';

const WEB_DIR = path.resolve(__dirname, '../../../web/dist');

type DeviceOptions = {
  size?: ScreenSize;
  /** The link that starts the app. */
  link?: string;
};

type Fixtures = {
  /** `dev` adds PostgreSQL and the stand-ins for S3, SMTP and Redis. */
  serverEntry: 'production' | 'dev';
  serverEnvironment: Record<string, string>;
  /** A new server for each test, so that no rate limit carries over. */
  server: ServerProcess;
  /** Opens `url` in a browser of its own. An uncaught error fails the test. */
  openBrowser(url: string, size?: ScreenSize): Promise<Page>;
  /** Opens the app on a new device that uses `server`. */
  openDevice(options?: DeviceOptions): Promise<Page>;
};

export const test = baseTest.extend<Fixtures>({
  serverEntry: ['production', { option: true }],
  serverEnvironment: [{}, { option: true }],

  server: [
    async ({ serverEntry, serverEnvironment }, provide) => {
      const environment = { WEB_DIR, ...serverEnvironment };
      if (serverEntry === 'dev') {
        const { server, stop } = await startDevServer(environment);
        await provide(server);
        await stop();
      } else {
        const server = await startServer(environment);
        await provide(server);
        await server.kill();
      }
    },
    { timeout: BUILD_TIMEOUT_MS },
  ],

  openBrowser: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async (url, size = 'phone') => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      await setScreenSize(page, size);
      await page.goto(url);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  openDevice: async ({ openBrowser, server }, provide) => {
    await provide(async ({ size, link } = {}) => {
      const parameters = new URLSearchParams({ server: server.url });
      if (link) parameters.set('link', link);
      const page = await openBrowser(
        `${process.env.PREVIEW_URL}/?${parameters}`,
        size,
      );
      await page.locator('#root > *').first().waitFor();
      return page;
    });
  },
});

export { expect };
