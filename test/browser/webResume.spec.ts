import { setDuration, startTimer } from '../../src/domain/changes/timerChanges';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { TEST_PIN } from '../support/clientDevice';
import { expect, openTab, test, waitForLiveStage } from './support/webFixtures';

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

test('a laptop that slept with the tab visible wakes on the right minute, with no network', async ({
  host,
  openDisplay,
  server,
}) => {
  host.applyChanges(setDuration(HOUR_MS), startTimer());
  const page = await openDisplay();
  await server.kill();
  // Sleep advances the wall clock, and not performance.now().
  await page.evaluate(sleepMs => {
    const { now } = Date;
    Date.now = () => now() + sleepMs;
  }, 20 * MINUTE_MS);
  await expect(page.getByTestId('stage-timer')).toHaveText(/^39:/);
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
