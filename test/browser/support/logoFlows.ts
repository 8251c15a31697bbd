import path from 'node:path';
import type { Page } from '@playwright/test';
import { pressButton } from './flows';

const LOGO_PATH = path.resolve(
  __dirname,
  '../../../ios/Wingcue/Images.xcassets/AppIcon.appiconset/AppIcon.png',
);

export const LOGO_WIDTH = 1024;

/** On Style, picks the app's icon as the event logo. */
export const chooseLogo = async (
  page: Page,
  buttonName = 'Choose a picture',
) => {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooser).setFiles(LOGO_PATH);
};
