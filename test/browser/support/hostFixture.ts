import type { Page } from '@playwright/test';
import type { SessionChange } from '../../../src/domain/session/types';
import { ClientDevice, TEST_PIN } from '../../support/clientDevice';
import { realNetwork } from '../../support/realNetwork';
import { test as baseTest, expect } from './fixtures';
import { joinSession } from './flows';

type Host = {
  device: ClientDevice;
  applyChanges(...changes: SessionChange[]): void;
  /** Opens the app on a new device, and joins this session. */
  addDevice(role: 'Display' | 'Controller', name?: string): Promise<Page>;
};

/** Adds `host`: a session's controller with no screens, to arrange state. */
export const test = baseTest.extend<{ host: Host }>({
  host: async ({ server, openDevice }, provide) => {
    const device = new ClientDevice({
      serverUrl: server.url,
      network: realNetwork,
    });
    const code = await device.createSession();
    await expect.poll(() => device.status.phase).toBe('online');

    await provide({
      device,
      applyChanges: (...changes) =>
        changes.forEach(change => device.controller.applyChange(change)),
      addDevice: async (role, name) => {
        const page = await openDevice();
        await joinSession(page, { code, pin: TEST_PIN }, role, name);
        return page;
      },
    });
    device.stop();
  },
});

export { expect };
