import type { Page } from '@playwright/test';
import type { SessionChange } from '../../../src/domain/session/types';
import { ClientDevice, TEST_PIN } from '../../support/clientDevice';
import { realNetwork } from '../../support/realNetwork';
import { test as baseTest, expect } from './fixtures';
import type { ScreenSize } from './screenSizes';

/** A session's owner: the real controller client, running in Node. */
export class HeadlessHost {
  readonly device: ClientDevice;
  code = '';

  constructor(private readonly serverUrl: string) {
    this.device = new ClientDevice({ serverUrl, network: realNetwork });
  }

  get pinLink() {
    return `${this.serverUrl}/join?c=${this.code}&p=${TEST_PIN}`;
  }

  get keyLink() {
    const { displayKey } = this.device.state!.session;
    return `${this.serverUrl}/join?c=${this.code}&k=${displayKey}`;
  }

  get displayLink() {
    return `${this.pinLink}&view=display`;
  }

  get onlinePeers() {
    return this.device.peers.filter(({ status }) => status === 'online');
  }

  async createSession() {
    this.code = await this.device.createSession();
    await this.waitUntilOnline();
  }

  async resumeSession() {
    this.device.startController(this.code);
    await this.waitUntilOnline();
  }

  applyChanges(...changes: SessionChange[]) {
    for (const change of changes) {
      expect(this.device.controller.applyChange(change)).toMatch(
        /applied|unchanged/,
      );
    }
  }

  /** Resolves with the id of the one connected display. */
  async waitForDisplayId() {
    await expect.poll(() => this.onlinePeers).toHaveLength(1);
    return this.onlinePeers[0].deviceId;
  }

  private waitUntilOnline() {
    return expect
      .poll(() => this.device.status.phase, { intervals: [20] })
      .toBe('online');
  }
}

export const waitForLiveStage = async (page: Page) => {
  await expect(page.getByTestId('stage')).toBeVisible();
  await expect(page.getByTestId('connection-tag')).toBeHidden();
};

/** Opens `url` in the browser that holds `page`. */
export const openTab = async (page: Page, url: string) => {
  const tab = await page.context().newPage();
  await tab.goto(url);
  return tab;
};

/** Headless Chromium never hides a tab, so this stands in for the browser. */
export const setTabHidden = (page: Page, isHidden: boolean) =>
  page.evaluate(value => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);

type Fixtures = {
  createHost(): Promise<HeadlessHost>;
  host: HeadlessHost;
  /** Opens a browser display of `host`'s session, and waits until it is online. */
  openDisplay(options?: {
    size?: ScreenSize;
    /** Runs in the page before each load. */
    initScript?(): void;
  }): Promise<Page>;
};

export const test = baseTest.extend<Fixtures>({
  createHost: async ({ server }, provide) => {
    const hosts: HeadlessHost[] = [];
    await provide(async () => {
      const host = new HeadlessHost(server.url);
      hosts.push(host);
      await host.createSession();
      return host;
    });
    hosts.forEach(host => host.device.stop());
  },

  host: async ({ createHost }, provide) => provide(await createHost()),

  openDisplay: async ({ openBrowser, host }, provide) => {
    await provide(async ({ size = 'phoneLandscape', initScript } = {}) => {
      const page = await openBrowser('about:blank', size);
      if (initScript) await page.addInitScript(initScript);
      await page.goto(host.displayLink);
      await waitForLiveStage(page);
      return page;
    });
  },
});

export { expect };
