import { PIN_HASH } from '../protocol/support/messages';
import { RelayDriver } from '../protocol/support/relayDriver';
import { CloseCode } from '../relay/constants';
import { expect, test } from './support/fixtures';
import { createSession, joinSession, pressButton } from './support/flows';

const startShow = async openDevice => {
  const host = await openDevice();
  const credentials = await createSession(host);
  const display = await openDevice({ size: 'phoneLandscape' });
  await joinSession(display, credentials, 'Display');
  await expect(display.getByTestId('stage-page')).toHaveText('1');
  await expect(display.getByTestId('stage-timer')).toHaveText('5:00');
  return { host, display, credentials };
};

const showNote = async (host, text) => {
  await host.getByRole('textbox', { name: 'Note' }).fill(text);
  await pressButton(host, 'Show');
};

const parseSeconds = text => {
  const [minutes, seconds] = text.split(':').map(Number);
  return minutes * 60 + seconds;
};

const readSeconds = async timer => parseSeconds(await timer.innerText());

const waitForTicks = async (timer, tickCount) => {
  const expected = (await readSeconds(timer)) - tickCount;
  await expect.poll(() => readSeconds(timer)).toBeLessThanOrEqual(expected);
};

/** Collects each new text of the stage's timer: null while it is absent. */
const recordTimerTexts = display =>
  display.evaluateHandle(() => {
    const texts: (string | null)[] = [];
    new MutationObserver(() => {
      const timer = document.querySelector('[data-testid=stage-timer]');
      const text = timer?.textContent ?? null;
      if (text !== texts.at(-1)) texts.push(text);
    }).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return texts;
  });

test('a display follows a show, and counts through a server restart', async ({
  openDevice,
  server,
}) => {
  const { host, display } = await startShow(openDevice);
  const timer = display.getByTestId('stage-timer');

  await test.step('set 12:00', async () => {
    await pressButton(host, 'Edit');
    await pressButton(host, '12:00');
    await pressButton(host, 'Set');
    await expect(timer).toHaveText('12:00');
  });

  await test.step('start', async () => {
    await pressButton(host, 'Start');
    await expect(timer).toHaveText(/^11:\d\d$/);
  });

  await test.step('turn the page', async () => {
    await pressButton(host, 'Next');
    await expect(display.getByTestId('stage-page')).toHaveText('2');
  });

  await test.step('show a note', async () => {
    await showNote(host, 'Questions next');
    await expect(display.getByText('Questions next')).toBeVisible();
  });

  await test.step('blank, and restore', async () => {
    await pressButton(host, 'Blank');
    await expect(display.getByTestId('stage-blank-dot')).toBeVisible();
    await expect(display.getByTestId('stage')).toHaveText('');
    await pressButton(host, 'Stage is blank');
    await expect(timer).toBeVisible();
  });

  const timerTexts = await recordTimerTexts(display);

  await test.step('kill the server', async () => {
    await server.kill();
    await expect(display.getByText('Reconnecting')).toBeVisible();
    await expect(host.getByText('Offline. Reconnecting…')).toBeVisible();
    await expect(host.getByRole('button', { name: 'Pause' })).toBeDisabled();
    await waitForTicks(timer, 3);
  });

  await test.step('restart the server', async () => {
    await server.start();
    await pressButton(host, 'Next');
    await expect(display.getByTestId('stage-page')).toHaveText('3');
    await expect(display.getByTestId('connection-tag')).toBeHidden();
    await expect(display.getByText('Questions next')).toBeVisible();
    await waitForTicks(timer, 2);
  });

  await test.step('the timer never disappeared or went back', async () => {
    const texts = await timerTexts.jsonValue();
    expect(texts).not.toContain(null);
    const seconds = texts.map(parseSeconds);
    expect(seconds).toEqual([...seconds].sort((a, b) => b - a));
  });

  await test.step('both pause at the same time', async () => {
    await pressButton(host, 'Pause');
    await expect(display.getByText('Paused')).toBeVisible();
    await expect(host.getByTestId('controller-timer')).toHaveText(
      await timer.innerText(),
    );
  });
});

const PIN_DENIAL = {
  type: 'join_denied',
  socketId: expect.any(String),
  reason: 'pin',
};

for (const [description, fields, expectedMessages, expectedCloseCode] of [
  ['no PIN', {}, [], CloseCode.invalidFrame],
  ['a wrong PIN', { pinHash: PIN_HASH }, [PIN_DENIAL], CloseCode.denied],
]) {
  test(`a socket with the code and ${description} receives nothing of the show`, async ({
    openDevice,
    server,
  }) => {
    const { host, display, credentials } = await startShow(openDevice);
    await pressButton(host, 'Start');
    const driver = new RelayDriver();
    driver.nodeUrls = [server.url];
    const device = await driver.createDevice();

    const [socket] = await Promise.all([
      driver.sendJoin(device, {
        code: credentials.code,
        deviceToken: device.deviceToken,
        ...fields,
      }),
      showNote(host, 'Questions next'),
    ]);
    await expect(display.getByText('Questions next')).toBeVisible();

    expect(await socket.waitForClose()).toBe(expectedCloseCode);
    expect(socket.messages).toEqual(expectedMessages);
  });
}
