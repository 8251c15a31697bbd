import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setPage } from '../../src/domain/changes/pageChanges';
import { setStyle } from '../../src/domain/changes/stageChanges';
import { startTimer } from '../../src/domain/changes/timerChanges';
import { TEST_PIN } from '../support/clientDevice';
import { chromiumOptions } from './support/chromium';
import { pressButton } from './support/flows';
import { expect, test, waitForLiveStage } from './support/webFixtures';

const COLD_LOAD_BUDGET_BYTES = 40_000;
const DIST_DIRECTORY = path.resolve(__dirname, '../../web/dist');

// Chromium treats a loopback address as secure. Under this name the test's own
// server is plain HTTP, as on a LAN: no Web Crypto digest, wake lock or Brotli.
const LAN_HOST = 'stage.test';
const toLanUrl = (url: string) => url.replace('127.0.0.1', LAN_HOST);

test.use({
  launchOptions: {
    ...chromiumOptions,
    args: chromiumOptions.args!.map(argument =>
      argument.replace('rules=', `rules=MAP ${LAN_HOST} 127.0.0.1, `),
    ),
  },
});

/** Removes what Safari 12 or Chrome 69 lacks. */
const deleteNewerApis = () => {
  const namesByOwner = new Map<object, string>([
    [Object, 'fromEntries hasOwn groupBy'],
    [Array.prototype, 'at findLast findLastIndex toSorted toReversed with'],
    [Object.getPrototypeOf(Uint8Array.prototype), 'at findLast with'],
    [Uint8Array, 'fromHex fromBase64'],
    [Uint8Array.prototype, 'toHex toBase64'],
    [DataView.prototype, 'setBigUint64 getBigUint64'],
    [String.prototype, 'at matchAll replaceAll isWellFormed toWellFormed'],
    [TextEncoder.prototype, 'encodeInto'],
    [Promise, 'allSettled any withResolvers'],
    [AbortSignal, 'abort any timeout'],
    [AbortSignal.prototype, 'reason throwIfAborted'],
    [Crypto.prototype, 'randomUUID'],
    [Intl, 'Segmenter ListFormat RelativeTimeFormat'],
    [Navigator.prototype, 'vibrate getBattery clipboard'],
    [Element.prototype, 'replaceChildren animate requestFullscreen'],
    [Document.prototype, 'fullscreenEnabled fullscreenElement exitFullscreen'],
    [HTMLFormElement.prototype, 'requestSubmit'],
    [
      window,
      'BigInt BigUint64Array ResizeObserver IntersectionObserver PointerEvent WeakRef BroadcastChannel ' +
        'structuredClone queueMicrotask requestIdleCallback visualViewport globalThis',
    ],
  ]);
  namesByOwner.forEach((names, owner) => {
    for (const name of names.split(' ')) Reflect.deleteProperty(owner, name);
  });
  Object.assign(MediaQueryList.prototype, { addEventListener: undefined });
};

test('an old browser on plain HTTP joins, goes full screen and resumes', async ({
  host,
  openBrowser,
  server,
}) => {
  const page = await openBrowser('about:blank');
  await page.addInitScript(deleteNewerApis);
  await page.goto(toLanUrl(server.url));
  await page.keyboard.type(`${host.code}\n${TEST_PIN}\n`);
  await waitForLiveStage(page);
  await expect(page.getByText('can’t keep the screen awake')).toBeVisible();

  await pressButton(page, 'Full screen');
  await expect(
    page.getByRole('button', { name: 'Exit full screen' }),
  ).toBeAttached();

  await page.reload();
  host.applyChanges(startTimer(), setPage({ current: 12, total: 40 }));
  await expect(page.getByTestId('stage-page')).toHaveText('12 / 40');
  await expect(page.getByTestId('stage-timer')).toHaveText(/^4:\d\d$/);
});

test('the stylesheet uses nothing newer than Safari 12 and Chrome 69', () => {
  const readOutput = (name: string) =>
    readFileSync(path.join(DIST_DIRECTORY, name), 'utf8');
  const stylesheet = readOutput(
    /\/assets\/[\w-]+\.css/.exec(readOutput('index.html'))![0],
  );
  expect(stylesheet).not.toMatch(
    /[{;](inset|aspect-ratio|(margin|padding)-(inline|block))\b|\b(clamp|min|max|color-mix)\(|:(is|where|has)\(|\d[dsl]v[hw]|@(layer|container)/,
  );
  const rulesWithGap = stylesheet
    .split('}')
    .filter(rule => /[{;]gap:/.test(rule));
  expect(rulesWithGap.filter(rule => !rule.includes('display:grid'))).toEqual(
    [],
  );
});

for (const [encoding, toUrl] of [
  ['Brotli', String],
  ['gzip', toLanUrl],
] as const) {
  test(`a cold load with ${encoding} is within 40 kB, both fonts and headers included`, async ({
    host,
    openBrowser,
  }) => {
    // The regular weight is the largest load: the join screen uses the bold one.
    const { display, timer } = host.device.state!;
    host.applyChanges(
      setStyle({ ...display.style, weight: 'regular' }, timer.warnAtMs),
    );
    const page = await openBrowser('about:blank');
    const session = await page.context().newCDPSession(page);
    let byteCount = 0;
    session.on(
      'Network.loadingFinished',
      event => (byteCount += event.encodedDataLength),
    );
    await session.send('Network.enable');
    const regularFont = page.waitForEvent('requestfinished', request =>
      request.url().includes('barlow-medium'),
    );
    await page.goto(toUrl(host.displayLink), { waitUntil: 'networkidle' });
    await regularFont;
    await waitForLiveStage(page);
    test
      .info()
      .annotations.push({ type: 'bytes', description: String(byteCount) });
    expect(byteCount).toBeGreaterThan(0);
    expect(byteCount).toBeLessThanOrEqual(COLD_LOAD_BUDGET_BYTES);
  });
}

test('the pages cause no policy violation, third-party request, referrer or cookie', async ({
  host,
  openBrowser,
  server,
}) => {
  const page = await openBrowser('about:blank');
  const origins = new Set();
  const referrers = new Set();
  page.on('request', request => {
    origins.add(new URL(request.url()).origin);
    referrers.add(request.headers().referer ?? '');
  });
  await page.addInitScript(() => {
    window.violations = [];
    document.addEventListener('securitypolicyviolation', event =>
      window.violations.push(event.violatedDirective),
    );
  });
  const response = await page.goto(host.pinLink);
  await page.getByTestId('continue-in-browser').click();
  await page.getByRole('switch', { name: 'Chime' }).click();
  await pressButton(page, 'Leave');
  await pressButton(page, 'Leave');
  await expect(page.getByLabel('Code')).toBeFocused();

  expect(response!.headers()['content-security-policy']).toContain(
    "default-src 'self'",
  );
  expect(await page.evaluate(() => window.violations)).toEqual([]);
  expect([...origins]).toEqual([server.url]);
  expect([...referrers]).toEqual(['']);
  expect(await page.context().cookies()).toEqual([]);
});
