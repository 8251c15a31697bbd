import { pressButton } from './support/flows';
import { chooseLogo, LOGO_WIDTH } from './support/logoFlows';
import { expect, expectStageText, test } from './support/proSessionFixture';

test.use({ serverEntry: 'dev' });

const uploadLogo = async host => {
  await pressButton(host, 'Style');
  await chooseLogo(host);
  await host.getByRole('button', { name: 'Replace' }).waitFor();
  await pressButton(host, 'Back');
};

const getLogoSwitch = host => host.getByRole('switch', { name: 'Show logo' });

const expectLogo = async displays => {
  for (const display of displays) {
    await expect(display.getByTestId('stage-logo')).toBeVisible();
    await expect(display.locator('img[src*="/v1/logos/"]')).toHaveJSProperty(
      'naturalWidth',
      LOGO_WIDTH,
    );
    await expect(display.getByTestId('stage-timer')).toBeHidden();
  }
};

test('an uploaded logo holds both displays until Start', async ({
  proSession: { host, displays },
}) => {
  await uploadLogo(host);
  await expect(getLogoSwitch(host)).not.toBeChecked();

  await getLogoSwitch(host).click();
  await expectLogo(displays);

  await pressButton(host, 'Start');
  await expectStageText(displays, { 'stage-timer': /^4:\d\d$/ });
  for (const display of displays) {
    await expect(display.getByTestId('stage-logo')).toBeHidden();
  }
  await expect(getLogoSwitch(host)).not.toBeChecked();
});

test('a missing logo leaves both displays whole', async ({
  proSession: { host, displays },
  server,
}) => {
  await uploadLogo(host);
  const unknownLogoUrl = `${server.url}/v1/logos/${'0'.repeat(32)}`;
  for (const display of displays) {
    await display.route('**/v1/logos/*', route =>
      route.continue({ url: unknownLogoUrl }),
    );
  }

  await Promise.all([
    ...displays.map(display => display.waitForRequest('**/v1/logos/*')),
    getLogoSwitch(host).click(),
  ]);

  for (const display of displays) {
    await expect(display.getByTestId('stage-logo')).toBeHidden();
  }
  await expectStageText(displays, { 'stage-timer': '5:00', 'stage-page': '1' });
});
