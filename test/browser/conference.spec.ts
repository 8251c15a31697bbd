import Papa from 'papaparse';
import { joinSession, pressButton } from './support/flows';
import { expect, expectStageText, test } from './support/proSessionFixture';
import { pasteRundown } from './support/rundownFlows';

const SEGMENTS = [
  { title: 'Welcome', minutes: 5, pageTotal: 6 },
  { title: 'Keynote: small stages, big shows', minutes: 40, pageTotal: 48 },
  { title: 'Questions', minutes: 10, pageTotal: 2 },
  { title: 'Sponsor message', minutes: 3, pageTotal: 4 },
  { title: 'Coffee break', minutes: 20, pageTotal: 1 },
  { title: 'Lighting on a budget', minutes: 25, pageTotal: 31 },
  { title: '=SUM() for stage managers', minutes: 15, pageTotal: 18 },
  { title: 'Café acoustics', minutes: 12, pageTotal: 14 },
  { title: 'Panel: "Cue, go"', minutes: 30, pageTotal: 3 },
  { title: 'Lightning talks', minutes: 18, pageTotal: 120 },
  { title: 'Awards', minutes: 8, pageTotal: 9 },
  { title: 'Closing remarks', minutes: 4, pageTotal: 5 },
];

const SPREADSHEET_TEXT = [
  'Title\tDuration\tFirst page\tPage total',
  ...SEGMENTS.map(
    ({ title, minutes, pageTotal }) => `${title}\t${minutes}\t1\t${pageTotal}`,
  ),
].join('\n');

const formatPlannedTime = minutes => `0:${String(minutes).padStart(2, '0')}:00`;

test('two controllers run a 12-segment morning, from paste to report', async ({
  proSession: { host, credentials, displays },
  openDevice,
}) => {
  test.slow();
  const partner = await openDevice();
  await joinSession(partner, credentials, 'Controller', 'Sound desk');

  await test.step('paste the rundown', async () => {
    await pasteRundown(host, SPREADSHEET_TEXT);
    await expect(host.getByText(/12 segments · 3 h 10 min/)).toBeVisible();
    await pressButton(host, 'Back');
  });

  for (const [index, { title, minutes, pageTotal }] of SEGMENTS.entries()) {
    const [operator, assistant] = index % 2 ? [partner, host] : [host, partner];

    await test.step(`segment ${index + 1}: ${title}`, async () => {
      await pressButton(operator, 'Next segment');
      await pressButton(operator, 'Load');
      await expectStageText(displays, {
        'stage-title': title,
        'stage-timer': `${minutes}:00`,
        'stage-page': `1 / ${pageTotal}`,
      });
      for (const display of displays) {
        await expect(display.getByTestId('stage-notes')).toBeHidden();
      }

      await expect(
        assistant.getByText(`${index + 1} of 12 · ${title}`),
      ).toBeVisible();
      await pressButton(assistant, 'Start');
      await pressButton(operator, 'Show “Wrap up”');
      await expectStageText(displays, {
        'stage-timer': new RegExp(`^${minutes - 1}:\\d\\d$`),
        'stage-notes': 'Wrap up',
      });
    });
  }

  await test.step('end the show', async () => {
    await pressButton(host, 'End show');
    await host.getByText('End the show?').waitFor();
    await pressButton(host, 'End show');
  });

  await test.step('the other controller shares the report', async () => {
    await pressButton(partner, 'See the report');
    await pressButton(partner, 'Share as CSV');
    const [file] = await partner.evaluate(
      () => window.wingcueFakes.sharing.sharedFiles,
    );

    expect(file.fileName).toMatch(/^Spring conference report .*\.csv$/);
    const { data: rows } = Papa.parse(file.contents, {
      header: true,
      skipEmptyLines: true,
    });
    expect(rows).toMatchObject([
      ...SEGMENTS.map(({ title, minutes }) => ({
        Segment: title.replace(/^=/, "'="),
        Planned: formatPlannedTime(minutes),
        Actual: expect.stringMatching(/^0:00:(?!00)\d\d$/),
        Ended: expect.stringMatching(/^\d+:\d\d:\d\d$/),
      })),
      { Segment: 'Total', Planned: '3:10:00' },
    ]);
  });
});
