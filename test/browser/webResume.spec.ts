import type { Page } from '@playwright/test';
import { setPage } from '../../src/domain/changes/pageChanges';
import { extendPro } from '../../src/domain/changes/sessionChanges';
import { setDuration, startTimer } from '../../src/domain/changes/timerChanges';
import { HOUR_MS } from '../../src/domain/time';
import { TEST_PIN } from '../support/clientDevice';
import { expect, test, waitForLiveStage } from './support/webFixtures';

const openTab = async (page: Page, url: string) => {
  const tab = await page.context().newPage();
  await tab.goto(url);
  return tab;
};

test('a reload resumes with no controller present', async ({
  host,
  openDisplay,
}) => {
  host.applyChanges(setDuration(720_000));
  const page = await openDisplay();
  host.device.stop();
  await page.reload();
  await waitForLiveStage(page);
  await expect(page.getByTestId('stage-timer')).toHaveText('12:00');
});

test('a browser whose clock is an hour fast reopens on the right second with no socket', async ({
  server,
  host,
  openBrowser,
}) => {
  host.applyChanges(setDuration(720_000), startTimer());
  const page = await openBrowser('about:blank');
  await page.addInitScript(errorMs => {
    const { now } = Date;
    Date.now = () => window.fixedTime ?? now() + errorMs;
  }, HOUR_MS);
  await page.goto(host.displayLink);
  await waitForLiveStage(page);

  await page.goto('about:blank');

  await page.routeWebSocket(/./, socket => socket.close());
  const { endAt } = host.device.state!.timer;
  await page.addInitScript(
    time => (window.fixedTime = time),
    endAt! + HOUR_MS - 89_500,
  );
  await page.goto(server.url);
  await expect(page.getByTestId('stage-timer')).toHaveText('1:30');
});

test('a rebooted kiosk opens its link straight to the stage, as the same device', async ({
  host,
  openDisplay,
}) => {
  const page = await openDisplay();
  const deviceId = await host.waitForDisplayId();
  host.device.stop();
  await page.close();
  await waitForLiveStage(await openTab(page, host.pinLink));
  await host.resumeSession();
  expect(await host.waitForDisplayId()).toBe(deviceId);
});

test('the PIN is not stored once the display is admitted', async ({
  openDisplay,
}) => {
  const page = await openDisplay();
  const storedText = await page.evaluate(() =>
    [localStorage, sessionStorage].flatMap(Object.values).join(),
  );
  expect(storedText).toContain('sessionToken');
  expect(storedText).not.toContain(`"${TEST_PIN}"`);
});

test('a link to another session replaces the stored one', async ({
  createHost,
  openDisplay,
}) => {
  const page = await openDisplay();
  const otherHost = await createHost();
  otherHost.applyChanges(setDuration(420_000));
  await page.goto(otherHost.displayLink);
  await waitForLiveStage(page);
  await page.reload();
  await expect(page.getByTestId('stage-timer')).toHaveText('7:00');
});

test('two tabs in different sessions each reload into their own', async ({
  createHost,
  openDisplay,
}) => {
  const page = await openDisplay();
  const otherHost = await createHost();
  otherHost.applyChanges(setDuration(420_000));
  await waitForLiveStage(await openTab(page, otherHost.displayLink));
  await page.reload();
  await expect(page.getByTestId('stage-timer')).toHaveText('5:00');
});

test('a replaced tab rejoins as a second device, and stays it across a reload', async ({
  host,
  openDisplay,
}) => {
  host.applyChanges(extendPro(Date.now() + HOUR_MS));
  const firstTab = await openDisplay();
  const secondTab = await openTab(firstTab, host.displayLink);
  await expect.poll(() => host.onlinePeers).toHaveLength(2);
  await waitForLiveStage(firstTab);

  await firstTab.reload();
  host.applyChanges(setPage({ current: 7, total: null }));
  for (const tab of [firstTab, secondTab]) {
    await waitForLiveStage(tab);
    await expect(tab.getByTestId('stage-page')).toHaveText('7');
  }
  expect(host.device.peers).toHaveLength(2);
});

test('a replaced tab in a free session says that the session is full', async ({
  host,
  openDisplay,
}) => {
  const firstTab = await openDisplay();
  const secondTab = await openTab(firstTab, host.displayLink);
  await expect(firstTab.getByTestId('join-error')).toContainText(
    'Session full',
  );
  await waitForLiveStage(secondTab);
});

test('the timer keeps counting while the server is down', async ({
  host,
  openDisplay,
  server,
}) => {
  host.applyChanges(startTimer());
  const page = await openDisplay();
  await server.kill();
  await expect(page.getByTestId('connection-tag')).toHaveText('Reconnecting');
  const timer = page.getByTestId('stage-timer');
  await expect(timer).not.toHaveText(await timer.innerText());
  await server.start();
  await waitForLiveStage(page);
});

for (const damagedText of ['{"code":', '"text"', '{"code":7}']) {
  test(`storage that holds ${damagedText} does not block a join`, async ({
    host,
    openDisplay,
  }) => {
    const page = await openDisplay();
    const deviceId = await host.waitForDisplayId();
    host.device.controller.disconnectDevice(deviceId);
    await expect(page.getByTestId('join-error')).toBeVisible();
    await page.evaluate(text => {
      for (const name of ['session', 'deviceSecret', 'pinAttempts', 'chime']) {
        localStorage.setItem(`wingcue/v1/${name}`, text);
        sessionStorage.setItem(`wingcue/v1/${name}`, text);
      }
    }, damagedText);
    await page.goto(host.displayLink);
    expect(await host.waitForDisplayId()).not.toBe(deviceId);
    await waitForLiveStage(page);
  });
}

test('blocked storage does not block a join', async ({ openDisplay }) => {
  const page = await openDisplay({
    initScript: () => {
      for (const name of ['localStorage', 'sessionStorage']) {
        Object.defineProperty(window, name, {
          get: () => {
            throw new DOMException('Access is denied', 'SecurityError');
          },
        });
      }
    },
  });
  await expect(page.getByTestId('stage-timer')).toHaveText('5:00');
});

test('a stored token that the server refuses is replaced by the display key', async ({
  openDisplay,
}) => {
  const page = await openDisplay();
  await page.addInitScript(() => {
    const membership = JSON.parse(sessionStorage['wingcue/v1/session']);
    membership.resumeData.sessionToken = 'expired';
    sessionStorage['wingcue/v1/session'] = JSON.stringify(membership);
  });
  await page.reload();
  await waitForLiveStage(page);
});
