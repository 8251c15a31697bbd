import type { Page } from '@playwright/test';
import { showNote } from '../../src/domain/changes/noteChanges';
import { setPage } from '../../src/domain/changes/pageChanges';
import { setStageOptions } from '../../src/domain/changes/stageChanges';
import { setDuration } from '../../src/domain/changes/timerChanges';
import { MAX_DURATION_MS } from '../../src/domain/limits';
import type { SessionChange } from '../../src/domain/session/types';
import { editStyle, setTitles } from '../support/stageScene';
import { findLayoutFaults, measureTextBoxes } from './support/stageBoxes';
import { expect, test, type HeadlessHost } from './support/webFixtures';

const VIEWPORTS = [
  [320, 568],
  [1024, 768],
  [3840, 2160],
].flatMap(([width, height]) => [
  { width, height },
  { width: height, height: width },
]);

const pauseTimerAt =
  (remainingAtPauseMs: number): SessionChange =>
  ({ timer }) => ({
    timer: { ...timer, status: 'paused', remainingAtPauseMs },
  });

const applyAndWaitForReceipt = async (
  host: HeadlessHost,
  ...changes: SessionChange[]
) => {
  host.applyChanges(...changes);
  const { revision } = host.device.state!;
  await expect
    .poll(() => host.onlinePeers, { intervals: [10] })
    .toMatchObject([{ version: { revision } }]);
};

const measureTextBox = async (page: Page, id: string) => {
  const box = (await measureTextBoxes(page)).find(
    candidate => candidate.id === id,
  )!;
  return { ...box, width: box.right - box.left, height: box.bottom - box.top };
};

const EXTREME_CONTENTS = {
  '9:59:59': [setDuration(MAX_DURATION_MS)],
  '+9:59:59': [pauseTimerAt(-MAX_DURATION_MS)],
  '280 letters with no space': [
    showNote('W'.repeat(280)),
    setTitles('M'.repeat(60), 'Next speaker'),
    setStageOptions({ showNextTitle: true, showWallClock: true }),
  ],
};

for (const [name, changes] of Object.entries(EXTREME_CONTENTS)) {
  test(`${name} and 9999 / 9999 are never clipped or overlapped`, async ({
    host,
    openDisplay,
  }) => {
    test.slow();
    const page = await openDisplay({ size: 'tv' });
    host.applyChanges(...changes, setPage({ current: 9999, total: 9999 }));
    await expect(page.getByTestId('stage-page')).toHaveText('9999 / 9999');

    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      for (const layout of ['timer', 'page', 'split'] as const) {
        for (const scale of [50, 100, 200]) {
          await applyAndWaitForReceipt(host, editStyle({ layout, scale }));
          const label = `${viewport.width}×${viewport.height}, ${layout}, ${scale}%`;
          expect.soft(await findLayoutFaults(page), label).toEqual([]);
        }
      }
      await expect(page.getByTestId('stage-timer')).toBeInViewport({
        ratio: 0.99,
      });
    }
  });
}

for (const weight of ['bold', 'regular'] as const) {
  test(`1:11 and 8:08 have equal widths in ${weight}`, async ({
    host,
    openDisplay,
  }) => {
    const page = await openDisplay();
    await applyAndWaitForReceipt(
      host,
      editStyle({ weight }),
      setDuration(71_000),
    );
    const narrowBox = await measureTextBox(page, 'stage-timer');
    await applyAndWaitForReceipt(host, setDuration(488_000));
    const wideBox = await measureTextBox(page, 'stage-timer');
    const plannedBox = await page.getByTestId('stage-timer').boundingBox();
    expect(narrowBox.width).toBeCloseTo(wideBox.width, 0);
    // The layout plans with Barlow's advances, so another font would differ.
    expect(wideBox.width / plannedBox!.width).toBeCloseTo(1, 2);
  });
}

test('a Hebrew note runs right to left, while the digits keep their order', async ({
  host,
  openDisplay,
}) => {
  const page = await openDisplay();
  await applyAndWaitForReceipt(
    host,
    pauseTimerAt(-42_000),
    setPage({ current: 12, total: 40 }),
    showNote('עוד שתי שאלות!'),
  );
  await expect(page.getByTestId('stage-notes')).toHaveCSS('direction', 'rtl');
  await expect(page.getByTestId('stage-timer')).toHaveText('+0:42');
  await expect(page.getByTestId('stage-timer')).toHaveCSS('direction', 'ltr');
  const [current, total] = (await measureTextBoxes(page)).filter(
    ({ id }) => id === 'stage-page',
  );
  expect(current.left).toBeLessThan(total.left);
});

test('the text scale shrinks and grows the digits', async ({
  host,
  openDisplay,
}) => {
  const page = await openDisplay();
  const heights = [];
  for (const scale of [50, 100, 200]) {
    await applyAndWaitForReceipt(host, editStyle({ scale }));
    heights.push((await measureTextBox(page, 'stage-timer')).height);
  }
  expect(heights[0] / heights[1]).toBeCloseTo(0.5, 1);
  expect(heights[2]).toBeGreaterThan(heights[1]);
});

test('the stage clears the safe-area insets', async ({ host, openDisplay }) => {
  const page = await openDisplay({ size: 'phoneLandscape' });
  await applyAndWaitForReceipt(host, setTitles('Opening talk'));
  expect(
    (await measureTextBox(page, 'stage-title')).left,
  ).toBeGreaterThanOrEqual(47);
});
