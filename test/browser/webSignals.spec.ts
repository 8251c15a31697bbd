import { flashStage } from '../../src/domain/changes/noteChanges';
import {
  identifyDisplay,
  setDisplaySetup,
  setLogo,
} from '../../src/domain/changes/stageChanges';
import { expect, test } from './support/webFixtures';

const BLACK = 'rgb(0, 0, 0)';
const WHITE = 'rgb(255, 255, 255)';

for (const [reducedMotion, litCount] of [
  ['no-preference', 3],
  ['reduce', 1],
] as const) {
  test(`a flash lights the stage ${litCount} times with prefers-reduced-motion: ${reducedMotion}`, async ({
    host,
    openDisplay,
  }) => {
    const page = await openDisplay();
    await page.emulateMedia({ reducedMotion });
    await page.getByTestId('stage').evaluate(stage => {
      window.backgrounds = [];
      new MutationObserver(() =>
        window.backgrounds.push(stage.style.backgroundColor),
      ).observe(stage, { attributes: true });
    });
    host.applyChanges(flashStage());
    await expect
      .poll(() => page.evaluate(() => window.backgrounds))
      .toEqual(Array(litCount).fill([WHITE, BLACK]).flat());
  });
}

test('a display’s own layout and mirror survive a reload', async ({
  host,
  openDisplay,
}) => {
  const page = await openDisplay();
  host.applyChanges(
    setDisplaySetup(await host.waitForDisplayId(), {
      layout: 'page',
      mirrored: true,
    }),
  );
  await page.reload();
  await expect(page.getByTestId('stage')).toHaveCSS(
    'transform',
    'matrix(-1, 0, 0, 1, 0, 0)',
  );
  const timerBox = await page.getByTestId('stage-timer').boundingBox();
  const pageBox = await page.getByTestId('stage-page').boundingBox();
  expect(pageBox!.height).toBeGreaterThan(timerBox!.height);
});

test('Identify briefly shows the name that the controller lists', async ({
  host,
  openDisplay,
}) => {
  const page = await openDisplay();
  host.applyChanges(identifyDisplay(await host.waitForDisplayId()));
  await expect(page.getByTestId('stage-identify')).toHaveText(
    host.onlinePeers[0].name,
  );
  await expect(page.getByTestId('stage-identify')).toBeHidden();
});

test('a missing logo leaves the stage whole', async ({ host, openDisplay }) => {
  const page = await openDisplay();
  const logoResponse = page.waitForResponse(/\/v1\/logos\//);
  host.applyChanges(setLogo({ id: 'a'.repeat(32), visible: true }));
  await logoResponse;
  await expect(page.getByTestId('stage-timer')).toHaveText('5:00');
  await expect(page.getByTestId('stage-logo')).toBeHidden();
});

test.describe('with file storage', () => {
  test.use({ serverEntry: 'dev' });

  test('an uploaded logo replaces the timer', async ({
    host,
    openDisplay,
    server,
  }) => {
    const page = await openDisplay();
    const response = await fetch(`${server.url}/v1/logos`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${host.device.resumeData.sessionToken}`,
        'Content-Type': 'image/png',
      },
      body: await page.screenshot(),
    });
    expect(response.status).toBe(201);
    host.applyChanges(
      setLogo({ id: (await response.json()).id, visible: true }),
    );
    await expect(page.getByTestId('stage-logo')).toHaveJSProperty(
      'naturalWidth',
      844,
    );
    await expect(page.getByTestId('stage-timer')).toBeHidden();
  });
});
