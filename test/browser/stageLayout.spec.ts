import type { Locator } from '@playwright/test';
import { showNote } from '../../src/domain/changes/noteChanges';
import { setDuration } from '../../src/domain/changes/timerChanges';
import { editStyle } from '../support/stageScene';
import { expect, test } from './support/hostFixture';
import { setScreenSize } from './support/screenSizes';

const NOTES = [
  'W'.repeat(280),
  '終'.repeat(280),
  '🎤'.repeat(280),
  'Щи WWW mmm '.repeat(25).trim(),
  'شمس '.repeat(70).trim(),
  'Verse\nChorus\nBridge\nVerse\nChorus\nChorus\nSolo\nOutro',
];

/** How far the drawn text exceeds the rectangle that the layout gave it. */
const measureOverflow = (text: Locator) =>
  text.evaluate(element => {
    const region = element.parentElement!;
    return Math.max(
      element.scrollWidth - region.clientWidth,
      element.clientHeight - region.clientHeight,
    );
  });

test('a long note fits in real fonts at 200%', async ({ host }) => {
  const page = await host.addDevice('Display');
  const note = page.getByTestId('stage-notes');
  host.applyChanges(editStyle({ scale: 200 }));

  for (const size of ['small', 'phoneLandscape', 'tv'] as const) {
    await setScreenSize(page, size);
    for (const text of NOTES) {
      host.applyChanges(showNote(text));
      await expect(note).toHaveText(text);
      await expect.poll(() => measureOverflow(note)).toBeLessThanOrEqual(1);
    }
  }
});

test("the layout's digit widths match the font's", async ({ host }) => {
  const page = await host.addDevice('Display');
  const timer = page.getByTestId('stage-timer');
  const measureWidthError = () =>
    timer.evaluate(element => {
      const glyphs = document.createRange();
      glyphs.selectNodeContents(element.querySelector('[dir]')!);
      return Math.abs(
        glyphs.getBoundingClientRect().width -
          element.getBoundingClientRect().width,
      );
    });

  for (const [weight, durationMs, text] of [
    ['bold', 712_000, '11:52'],
    ['regular', 35_999_000, '9:59:59'],
  ] as const) {
    host.applyChanges(editStyle({ weight }), setDuration(durationMs));
    await expect(timer).toHaveText(text);
    await expect.poll(measureWidthError).toBeLessThan(3);
  }
});
