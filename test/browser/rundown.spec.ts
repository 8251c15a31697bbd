import { expect, test } from './support/fixtures';
import { createSession } from './support/flows';
import { grabRow, pasteRundown } from './support/rundownFlows';

const FULL_RUNDOWN = Array.from(
  { length: 200 },
  (_, index) => `Talk ${index + 1}\t5`,
).join('\n');

const openFullRundown = async openDevice => {
  const page = await openDevice();
  await createSession(page);
  await pasteRundown(page, FULL_RUNDOWN);
  return page;
};

test('dragging a handle reorders the rundown', async ({ openDevice }) => {
  const page = await openFullRundown(openDevice);
  const { x, y, height } = await grabRow(page, 0);
  await page.mouse.move(x, y + 2.2 * height, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByLabel('3. Talk 1', { exact: true })).toBeVisible();
  await expect(page.getByLabel('1. Talk 2', { exact: true })).toBeVisible();
});

test('holding a row at the bottom edge scrolls the list', async ({
  openDevice,
}) => {
  const page = await openFullRundown(openDevice);
  const { x } = await grabRow(page, 0);
  await page.mouse.move(x, 780, { steps: 5 });
  await page.getByLabel(/^2\d\. Talk 1$/).waitFor();
  await page.mouse.up();

  await expect(
    page.getByRole('button', { name: /^[23]\d\. Talk 1$/ }),
  ).toBeInViewport();
});

test('the list unmounts the rows that it has scrolled past', async ({
  openDevice,
}) => {
  const page = await openFullRundown(openDevice);
  await page.getByTestId('segment-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByLabel('200. Talk 200')).toBeInViewport({
      timeout: 500,
    });
  }).toPass();

  await expect(page.getByLabel('100. Talk 100')).toHaveCount(0);
});
