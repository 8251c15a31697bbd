import { expect, test } from './support/fixtures';
import { pressButton } from './support/flows';

for (const [title, expectedText] of [
  ['Terms', /\bPro\b/],
  ['Privacy', /diagnostics/],
  ['Licences', /react-native/],
]) {
  test(`${title} loads from the server`, async ({ openDevice }) => {
    const page = await openDevice();
    await pressButton(page, 'Settings');
    await pressButton(page, 'Legal');
    await pressButton(page, title);

    const document = page.frameLocator('iframe');
    await expect(document.getByRole('heading', { level: 1 })).toContainText(
      title,
    );
    await expect(document.locator('body')).toContainText(expectedText);
    await expect(page.getByRole('progressbar')).toBeHidden();
  });
}
