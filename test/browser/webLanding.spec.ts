import { TEST_PIN } from '../support/clientDevice';
import { pressButton } from './support/flows';
import { expect, test, waitForLiveStage } from './support/webFixtures';

test('Continue in browser opens the stage', async ({ host, openBrowser }) => {
  const page = await openBrowser(host.pinLink);
  await page.getByTestId('continue-in-browser').click();
  await expect(page.getByTestId('stage-timer')).toHaveText('5:00');
});

test('Open in app passes on the code and PIN', async ({
  host,
  openBrowser,
}) => {
  const page = await openBrowser(host.pinLink);
  await page.evaluate(() =>
    navigation.addEventListener('navigate', event => {
      event.preventDefault();
      window.requestedUrl = event.destination.url;
    }),
  );
  await pressButton(page, 'Open in app');
  expect(await page.evaluate(() => window.requestedUrl)).toBe(
    `wingcue://join?c=${host.code}&p=${TEST_PIN}`,
  );
});

test('no link on the landing page shows the PIN on hover', async ({
  host,
  openBrowser,
}) => {
  const page = await openBrowser(host.pinLink);
  await expect(page.getByText('Open in app')).toBeVisible();
  await expect(page.locator(`a[href*="p=${TEST_PIN}"]`)).toHaveCount(0);
});

test('the PIN leaves the address bar, and a reload keeps the link', async ({
  host,
  openBrowser,
  server,
}) => {
  const page = await openBrowser(host.pinLink);
  await expect(page).toHaveURL(`${server.url}/join`);
  await expect(page.locator('body')).not.toContainText(TEST_PIN);
  await page.reload();
  await page.getByTestId('continue-in-browser').click();
  await waitForLiveStage(page);
});

test('a display-only link joins as a display, and its key leaves the address bar', async ({
  host,
  openBrowser,
  server,
}) => {
  const page = await openBrowser(host.keyLink);
  await expect(page).toHaveURL(`${server.url}/join`);
  await page.getByTestId('continue-in-browser').click();
  await expect
    .poll(() => host.onlinePeers)
    .toMatchObject([{ role: 'display' }]);
});

test('/display skips the landing page', async ({ host, openBrowser }) => {
  await waitForLiveStage(
    await openBrowser(host.pinLink.replace('/join', '/display')),
  );
});

test('a link with a lower-case code, extra parameters and a fragment joins', async ({
  host,
  openBrowser,
}) => {
  const link = `${host.displayLink.toLowerCase()}&utm_source=chat#top`;
  await waitForLiveStage(await openBrowser(link));
});

test('a link with no PIN asks for the PIN', async ({
  host,
  openBrowser,
  server,
}) => {
  const page = await openBrowser(`${server.url}/join?c=${host.code}`);
  await expect(page.getByLabel('Code')).toHaveValue(host.code);
  await expect(page.getByLabel('PIN')).toBeFocused();
});

test('a truncated link says so, and offers the form', async ({
  openBrowser,
  server,
}) => {
  const page = await openBrowser(`${server.url}/join?c=K7M`);
  await expect(page.getByTestId('join-error')).toContainText(
    'This link is incomplete',
  );
  await expect(page.getByLabel('Code')).toBeFocused();
});

test('store links are hidden when unset', async ({ host, openBrowser }) => {
  const page = await openBrowser(host.pinLink);
  await expect(page.getByText('Open in app')).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(0);
});

test.describe('with only APP_STORE_URL set', () => {
  const APP_STORE_URL = 'https://store.example/ios';
  test.use({ serverEnvironment: { APP_STORE_URL } });

  test('only that store is linked', async ({ host, openBrowser }) => {
    const page = await openBrowser(host.pinLink);
    await expect(page.getByRole('link')).toHaveText(['App Store']);
    await expect(page.getByRole('link')).toHaveAttribute('href', APP_STORE_URL);
  });
});
