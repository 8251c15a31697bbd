import { createSession, pressButton } from '../browser/support/flows';
import { test } from '../browser/support/hostFixture';
import { grabRow, pasteRundown } from '../browser/support/rundownFlows';
import { appendText, loadByTitle } from '../support/rundownState';
import { captureScreen } from './support/captureScreen';

const MORNING = [
  'Title\tDuration\tFirst page\tPage total',
  'Welcome\t5\t1\t6',
  'Keynote: small stages, big shows\t40\t1\t48',
  'Questions\t10',
  'Coffee break\t20',
  'Panel: what three hundred school plays taught us about cues\t45',
  'Lightning talks\t1h15\t1\t120',
  'House band',
  'Awards\t12:30',
  'Closing remarks\t5',
  'Total\t212,5',
].join('\n');

const FAULTY_LIST = [
  'Spring conference',
  'Welcome - 5 min',
  'Keynote - forty min',
  'Coffee break - 20 min',
  'Panel - 30-45 min',
  'Closing remarks - 5 min',
].join('\n');

const openSession = async openDevice => {
  const page = await openDevice();
  await createSession(page, 'Spring conference');
  return page;
};

/** Runs the first segments for `minutes` each, up to the present. */
const openShow = async (host, minutes) => {
  host.applyChanges(appendText(MORNING));
  let minutesAgo = minutes.reduce((sum, value) => sum + value);
  minutes.forEach((segmentMinutes, index) => {
    const { title } = host.device.state.rundown.segments[index];
    host.applyChanges((state, now) =>
      loadByTitle(title)(state, now - Math.round(minutesAgo * 60) * 1000),
    );
    minutesAgo -= segmentMinutes;
  });
  const page = await host.addDevice('Controller');
  await pressButton(page, 'Rundown');
  return page;
};

test('rundown: empty screens', async ({ openDevice }) => {
  const page = await openSession(openDevice);
  await pressButton(page, 'Rundown');
  await captureScreen(page, 'rundown-empty');
  await pressButton(page, 'Saved rundowns');
  await captureScreen(page, 'saved-rundowns-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add a segment');
  await captureScreen(page, 'segment-editor-new');
  await page.getByLabel('Duration (optional)').fill('soon');
  await page.getByLabel('First page').fill('12');
  await page.getByLabel('Page total').fill('10');
  await pressButton(page, 'Add segment');
  await captureScreen(page, 'segment-editor-errors');
});

test('rundown: paste', async ({ openDevice }) => {
  const page = await openSession(openDevice);
  await pressButton(page, 'Rundown');
  await pressButton(page, 'Paste a rundown');
  await captureScreen(page, 'rundown-paste-empty');
  await page.getByLabel('Rundown text').fill(MORNING);
  await captureScreen(page, 'rundown-paste-preview');
  await page.getByLabel('Rundown text').fill(FAULTY_LIST);
  await captureScreen(page, 'rundown-paste-errors');
  await pressButton(page, 'Use 3 segments');
  await captureScreen(page, 'rundown-paste-confirm');
});

test('rundown: editing', async ({ openDevice }) => {
  const page = await openSession(openDevice);
  await pasteRundown(page, MORNING);
  await captureScreen(page, 'rundown-ready');
  await pressButton(page, 'Report');
  await captureScreen(page, 'report-empty');
  await pressButton(page, 'Back');
  const { x, y, height } = await grabRow(page, 1);
  await page.mouse.move(x, y + 1.7 * height, { steps: 5 });
  await captureScreen(page, 'rundown-dragging', { sizes: ['phone'] });
  await page.mouse.move(x, y);
  await page.mouse.up();
  await pressButton(page, 'Rundown options');
  await captureScreen(page, 'rundown-options');
  await pressButton(page, 'Close');
  await pressButton(page, /^2\. Keynote/);
  await captureScreen(page, 'segment-actions');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'segment-editor');
  await pressButton(page, 'Close');
  await pressButton(page, '3. Questions');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'rundown-undo', { sizes: ['phone'] });
});

test('rundown: a running show', async ({ host, server }) => {
  const page = await openShow(host, [4.5, 43, 2]);
  await captureScreen(page, 'rundown-running');
  await pressButton(page, 'Back');
  await captureScreen(page, 'rundown-controller');
  await pressButton(page, 'Next segment');
  await captureScreen(page, 'rundown-next-segment');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Rundown');
  await server.kill();
  await page.getByText('Offline. Reconnecting…').last().waitFor();
  await captureScreen(page, 'rundown-offline');
});

test('rundown: the report during the show', async ({ host }) => {
  const page = await openShow(host, [4.5, 43.2, 7, 6]);
  await pressButton(page, 'Report');
  await captureScreen(page, 'report-running');
});

test('rundown: the end of the show', async ({ host }) => {
  const page = await openShow(host, [4.5, 43.2, 7, 23, 47, 76, 9, 12, 5]);
  await pressButton(page, 'End show');
  await captureScreen(page, 'rundown-end-show');
  await pressButton(page, 'End show');
  await captureScreen(page, 'rundown-ended');
  await pressButton(page, 'See the report');
  await captureScreen(page, 'report-finished');
});

test('rundown: saved rundowns', async ({ openDevice }) => {
  const page = await openSession(openDevice);
  await pasteRundown(page, MORNING);
  await pressButton(page, 'Saved');
  await pressButton(page, 'Save on this device');
  await captureScreen(page, 'saved-rundowns-name');
  await pressButton(page, 'Save');
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'saved-rundowns');
  await pressButton(page, 'Spring conference');
  await captureScreen(page, 'saved-rundowns-use');
});
