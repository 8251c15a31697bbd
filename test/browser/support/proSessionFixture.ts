import type { Page } from '@playwright/test';
import { test as baseTest, expect } from './fixtures';
import {
  createSession,
  joinSession,
  pressButton,
  type Credentials,
} from './flows';

type ProSession = {
  /** On the Controller. */
  host: Page;
  credentials: Credentials;
  /** An app display and a browser display. */
  displays: Page[];
};

const buyPro = async (page: Page) => {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Wingcue Pro');
  await pressButton(page, /^Buy for/);
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
};

/** Waits until each display shows each text in the element with its test id. */
export const expectStageText = async (
  displays: Page[],
  textsByTestId: Record<string, string | RegExp>,
) => {
  for (const display of displays) {
    for (const [testId, text] of Object.entries(textsByTestId)) {
      await expect(display.getByTestId(testId)).toHaveText(text);
    }
  }
};

/** Adds `proSession`: a host that bought Pro, with a display of each kind. */
export const test = baseTest.extend<{ proSession: ProSession }>({
  proSession: async ({ openDevice, openBrowser, server }, provide) => {
    const host = await openDevice();
    await buyPro(host);
    const credentials = await createSession(host, 'Spring conference');

    const appDisplay = await openDevice({ size: 'tabletLandscape' });
    await joinSession(appDisplay, credentials, 'Display', 'Lectern');
    const browserDisplay = await openBrowser(
      `${server.url}/join?c=${credentials.code}&p=${credentials.pin}&view=display`,
      'tv',
    );

    const displays = [appDisplay, browserDisplay];
    await expectStageText(displays, { 'stage-timer': '5:00' });

    await provide({ host, credentials, displays });
  },
});

export { expect };
