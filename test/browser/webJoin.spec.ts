import type { Page } from '@playwright/test';
import { setJoinLocked } from '../../src/domain/changes/sessionChanges';
import { TEST_PIN } from '../support/clientDevice';
import { pressButton } from './support/flows';
import { expect, test, waitForLiveStage } from './support/webFixtures';

const submitForm = async (page: Page, code: string, pin: string) => {
  await page.getByLabel('Code').fill(code);
  await page.getByLabel('PIN').fill(pin);
  await pressButton(page, 'Join');
};

test.describe('the form', () => {
  test('works with the keys of a TV remote', async ({
    host,
    openBrowser,
    server,
  }) => {
    const page = await openBrowser(server.url, 'tv');
    await page.keyboard.type(host.code);
    await page.keyboard.press('ArrowDown');
    await page.keyboard.type(TEST_PIN);
    await page.keyboard.press('ArrowDown');
    await expect(page.getByRole('button', { name: 'Join' })).toBeFocused();
    await page.keyboard.press('Enter');
    await waitForLiveStage(page);
  });

  test('moves from the code to a masked PIN on Enter', async ({
    openBrowser,
    server,
  }) => {
    const page = await openBrowser(`${server.url}/join`);
    await page.keyboard.type('K7M4QX\n');
    await expect(page.getByLabel('PIN')).toBeFocused();
    await expect(page.getByLabel('PIN')).toHaveAttribute('type', 'password');
    await expect(page.getByLabel('PIN')).toHaveAttribute(
      'aria-invalid',
      'false',
    );
  });

  test('accepts separators, lower case and Arabic-Indic digits', async ({
    host,
    openBrowser,
    server,
  }) => {
    const page = await openBrowser(server.url);
    const typedCode = ` ${host.code.slice(0, 3)}-${host.code.slice(3)} `;
    await submitForm(page, typedCode.toLowerCase(), '٠٠٤٢');
    await waitForLiveStage(page);
  });

  test('takes only the code and PIN from a pasted link', async ({
    openBrowser,
    server,
  }) => {
    const page = await openBrowser(server.url);
    await page
      .getByLabel('Code')
      .fill('Join: https://other.example/join?c=k7m4qx&p=0042.');
    await expect(page.getByLabel('Code')).toHaveValue('K7M4QX');
    await expect(page.getByLabel('PIN')).toHaveValue('0042');
  });

  test('joins with a pasted display-only link', async ({
    host,
    openBrowser,
    server,
  }) => {
    const page = await openBrowser(server.url);
    await page.getByLabel('Code').fill(host.keyLink);
    await waitForLiveStage(page);
  });

  test('shows each error at its field', async ({ openBrowser, server }) => {
    const page = await openBrowser(server.url);
    await submitForm(page, 'K7M4Q0', '12');
    await expect(page.getByLabel('Code')).toHaveAccessibleDescription(
      /never contain O, I, 0 or 1/,
    );
    await expect(page.getByLabel('PIN')).toHaveAccessibleDescription(
      'Enter the 4-digit PIN.',
    );
  });

  test('waits 60 s after 5 wrong PINs, across a reload', async ({
    host,
    openBrowser,
    server,
  }) => {
    const page = await openBrowser(server.url);
    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
      await submitForm(page, host.code, '9999');
      await expect(page.getByTestId('join-error')).toContainText('Wrong PIN');
    }
    await page.clock.install();
    await page.goto(host.displayLink);
    await expect(
      page.getByRole('button', { name: /^Try again in \d+ s$/ }),
    ).toBeDisabled();
    await page.clock.fastForward(60_000);
    await pressButton(page, 'Join');
    await waitForLiveStage(page);
  });
});

test.describe('a join that does not succeed', () => {
  test('with a wrong PIN keeps the code and asks again', async ({
    host,
    openBrowser,
  }) => {
    const page = await openBrowser(
      host.displayLink.replace(`p=${TEST_PIN}`, 'p=9999'),
    );
    await expect(page.getByTestId('join-error')).toContainText(
      'Check the PIN with the host',
    );
    await page.keyboard.type(`${TEST_PIN}\n`);
    await waitForLiveStage(page);
  });

  test('in a full session says what to do', async ({
    host,
    openBrowser,
    openDisplay,
  }) => {
    await openDisplay();
    const page = await openBrowser(host.displayLink);
    await expect(page.getByTestId('join-error')).toContainText(
      /Session full.*Ask the host to disconnect a device/s,
    );
  });

  test('in a locked session can be tried again', async ({
    host,
    openBrowser,
  }) => {
    host.applyChanges(setJoinLocked(true));
    const page = await openBrowser(host.displayLink);
    await expect(page.getByTestId('join-error')).toContainText(
      'Ask the host to unlock joining',
    );
    host.applyChanges(setJoinLocked(false));
    await pressButton(page, 'Try again');
    await waitForLiveStage(page);
  });

  test('with no host keeps trying, across a reload', async ({
    host,
    openBrowser,
  }) => {
    host.device.stop();
    const page = await openBrowser(host.displayLink);
    await page.reload();
    await expect(page.getByTestId('join-error')).toContainText(
      'Waiting for the host',
    );
    await host.resumeSession();
    await waitForLiveStage(page);
  });

  test('with no server keeps trying', async ({ host, openBrowser, server }) => {
    const page = await openBrowser(host.pinLink);
    await server.kill();
    await page.getByTestId('continue-in-browser').click();
    await expect(page.getByTestId('join-error')).toContainText(
      'Can’t reach Wingcue',
    );
    await server.start();
    await waitForLiveStage(page);
  });

  test('can be cancelled', async ({ openBrowser, server }) => {
    const page = await openBrowser(
      `${server.url}/join?c=K7M4QX&p=0042&view=display`,
    );
    await pressButton(page, 'Use another code');
    await page.reload();
    await expect(page.getByLabel('Code')).toBeFocused();
  });
});
