import { expect, test } from '../browser/support/fixtures';
import { createSession, pressButton } from '../browser/support/flows';
import { chooseLogo } from '../browser/support/logoFlows';
import { captureScreen } from './support/captureScreen';

const setBillingMode = (page, mode) =>
  page.evaluate(value => window.wingcueFakes.billing.setMode(value), mode);

const captureLogoCard = (page, name, visibleText) =>
  captureScreen(page, name, {
    prepare: () =>
      page
        .getByText(visibleText)
        .evaluate(element => element.scrollIntoView({ block: 'center' })),
  });

const sendMessage = async page => {
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('The lectern display dropped out twice during the second talk.');
  await pressButton(page, 'Send');
};

test('Settings and Legal', async ({ openDevice, server }) => {
  const page = await openDevice();
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings', {
    sizes: ['small', 'phone', 'tablet', 'tall'],
  });

  await pressButton(page, 'Device name');
  await captureScreen(page, 'settings-device-name');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Open links in');
  await captureScreen(page, 'settings-links');

  await pressButton(page, 'Close');
  await pressButton(page, 'Legal');
  await captureScreen(page, 'legal');

  await pressButton(page, 'Privacy');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'legal-privacy');

  await pressButton(page, 'Back');
  await page.route('**/legal/licences', () => {});
  await pressButton(page, 'Licences');
  await captureScreen(page, 'legal-loading');

  await pressButton(page, 'Back');
  await server.kill();
  await pressButton(page, 'Terms');
  await expect(page.getByText('Couldn’t load this page')).toBeVisible();
  await captureScreen(page, 'legal-error');
});

test('Upgrade', async ({ openDevice }) => {
  const page = await openDevice();
  await setBillingMode(page, 'hangs');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Wingcue Pro');
  await captureScreen(page, 'upgrade-loading');

  await setBillingMode(page, 'unreachable');
  await captureScreen(page, 'upgrade-unreachable');

  await setBillingMode(page, 'succeeds');
  await pressButton(page, 'Try again');
  await captureScreen(page, 'upgrade');

  await pressButton(page, 'Restore purchase');
  await captureScreen(page, 'upgrade-nothing-to-restore');

  for (const mode of ['pends', 'cancels', 'fails', 'succeeds']) {
    await setBillingMode(page, mode);
    await pressButton(page, /^Buy/);
    await captureScreen(page, `upgrade-${mode}`);
  }
});

test('Contact support and the logo with no services on the server', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await createSession(page);
  await pressButton(page, 'Style');
  await chooseLogo(page);
  await captureLogoCard(page, 'logo-failed', 'Logo not uploaded');

  await page.reload();
  await pressButton(page, 'Settings');
  await pressButton(page, 'Contact support');
  await captureScreen(page, 'support');

  await pressButton(page, 'Read diagnostics');
  await captureScreen(page, 'support-diagnostics');

  await pressButton(page, 'Close');
  await sendMessage(page);
  await expect(page.getByText('Not sent')).toBeVisible();
  await captureScreen(page, 'support-failed');
});

test.describe('with every service', () => {
  test.use({ serverEntry: 'dev' });

  test('Contact support and the logo', async ({ openDevice }) => {
    const page = await openDevice();
    await createSession(page);
    await pressButton(page, 'Style');
    await chooseLogo(page);
    await captureLogoCard(page, 'logo', 'Replace');

    await page.route('**/v1/logos', () => {});
    await chooseLogo(page, 'Replace');
    await captureLogoCard(page, 'logo-uploading', 'Cancel');

    await page.reload();
    await pressButton(page, 'Settings');
    await pressButton(page, 'Contact support');
    await sendMessage(page);
    await expect(page.getByText('Message sent')).toBeVisible();
    await captureScreen(page, 'support-sent');
  });
});
