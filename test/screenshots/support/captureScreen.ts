import path from 'node:path';
import type { Page } from '@playwright/test';
import {
  setScreenSize,
  type ScreenSize,
} from '../../browser/support/screenSizes';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../out/screenshots');
const DEFAULT_SIZES: ScreenSize[] = ['small', 'phone', 'tablet'];
/** Outlasts an overlay's entrance, and the delay before new insets apply. */
const SETTLE_DURATION_MS = 250;

type CaptureOptions = {
  sizes?: ScreenSize[];
  schemes?: ('light' | 'dark')[];
  /** Runs after each resize: to scroll, or to bring back a transient state. */
  prepare?(): Promise<unknown>;
};

/**
 * Writes <name>.<scheme>.<size>.png for each scheme and size, and leaves `page`
 * at the phone size in the light scheme.
 */
export const captureScreen = async (
  page: Page,
  name: string,
  {
    sizes = DEFAULT_SIZES,
    schemes = ['light', 'dark'],
    prepare,
  }: CaptureOptions = {},
): Promise<void> => {
  for (const size of sizes) {
    await setScreenSize(page, size);
    await prepare?.();
    for (const colorScheme of schemes) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.${size}.png`),
        scale: size.startsWith('phone') ? 'device' : 'css',
      });
    }
  }
  await setScreenSize(page, 'phone');
  await page.emulateMedia({ colorScheme: 'light' });
};
