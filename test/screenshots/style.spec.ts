import type { Page } from '@playwright/test';
import { setPage } from '../../src/domain/changes/pageChanges';
import { extendPro } from '../../src/domain/changes/sessionChanges';
import { DAY_MS } from '../../src/domain/time';
import { pressButton } from '../browser/support/flows';
import { test } from '../browser/support/hostFixture';
import { captureScreen } from './support/captureScreen';

const choose = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

const scrollTo = (page: Page, text: string) => () =>
  page
    .getByText(text, { exact: true })
    .evaluate(element => element.scrollIntoView({ block: 'center' }));

test('Style in a free session', async ({ host, server }) => {
  host.applyChanges(setPage({ current: 12, total: 40 }));
  const page = await host.addDevice('Controller');
  await pressButton(page, 'Style');
  await captureScreen(page, 'style', {
    sizes: ['small', 'phone', 'tablet', 'tabletLandscape', 'tall'],
  });

  await choose(page, 'Split');
  await choose(page, 'Midnight');
  await pressButton(page, 'Save');
  await captureScreen(page, 'style-needs-pro');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Back');
  await captureScreen(page, 'style-discard');
  await pressButton(page, 'Keep editing');

  await server.kill();
  await page.getByText(/^Your changes stay here/).waitFor();
  await captureScreen(page, 'style-offline');
});

test('Style with Pro', async ({ host }) => {
  host.applyChanges(extendPro(Date.now() + DAY_MS));
  const page = await host.addDevice('Controller');
  await pressButton(page, 'Style');

  await choose(page, 'Chalkboard');
  await pressButton(page, 'Save as a preset');
  await page.getByLabel('Preset name').fill('Main hall, evening');
  await captureScreen(page, 'style-preset-name');
  await pressButton(page, 'Save preset');
  await captureScreen(page, 'style-presets', {
    prepare: scrollTo(page, 'Dim red'),
  });

  await page.getByRole('tab', { name: 'Warning colour' }).click();
  await pressButton(page, /^Hex code/);
  await page.getByRole('textbox', { name: 'Hex code' }).fill('#12345G');
  await pressButton(page, 'Use colour');
  await captureScreen(page, 'style-hex-error');
  await pressButton(page, 'Cancel');

  await choose(page, 'Blue');
  await captureScreen(page, 'style-too-alike', {
    prepare: scrollTo(page, 'Hex code: 1D4ED8'),
  });
  await pressButton(page, 'Save');
  await captureScreen(page, 'style-too-alike-confirm');
});
