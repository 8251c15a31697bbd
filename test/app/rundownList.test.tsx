import { turnPage } from '../../src/domain/changes/pageChanges';
import { editSegment } from '../../src/domain/changes/rundownChanges';
import * as labels from '../../src/domain/rundown/labels';
import { advanceTime } from '../support/fakeTime';
import { openRundown } from '../support/rundownScreens';
import { loadByTitle } from '../support/rundownState';

// Each render of a row formats its pages, so the calls count the renders.
jest.mock('../../src/domain/rundown/labels', () => {
  const actual = jest.requireActual('../../src/domain/rundown/labels');
  return { ...actual, formatPages: jest.fn(actual.formatPages) };
});

const FULL_RUNDOWN = Array.from(
  { length: 200 },
  (_, index) => `Talk ${index + 1},5`,
).join('\n');

const listRenderedTitles = () => [
  ...new Set(labels.formatPages.mock.calls.map(([{ title }]) => title)),
];

const openRunningShow = async () => {
  const { host, addDevice } = await openRundown(FULL_RUNDOWN);
  await host.applyChange(loadByTitle('Talk 1'));
  const partner = await addDevice('Controller');
  labels.formatPages.mockClear();
  return { host, partner };
};

test('mounts only the first rows of 200', async () => {
  const { host } = await openRundown(FULL_RUNDOWN);
  await advanceTime(1000);
  const rowCount = host.view.getAllByLabelText(/^\d+\. Talk/).length;
  expect(rowCount).toBeLessThan(30);
});

test('opens at the current segment', async () => {
  const { host } = await openRundown(FULL_RUNDOWN);
  await host.press('Back');
  await host.applyChange(loadByTitle('Talk 150'));
  await host.press('Rundown');
  expect(host.view.getByLabelText('150. Talk 150')).toBeOnTheScreen();
});

test('ticks, heartbeats and page turns render no row', async () => {
  const { partner } = await openRunningShow();
  await partner.applyChange(turnPage(1));
  await advanceTime(12_000);
  expect(listRenderedTitles()).toEqual([]);
});

test('another operator’s edit renders only that row', async () => {
  const { partner } = await openRunningShow();
  const segment = partner.state.rundown.segments[4];
  await partner.applyChange(
    editSegment(segment.id, { ...segment, title: 'Panel' }),
  );
  await advanceTime(100);
  expect(listRenderedTitles()).toEqual(['Panel']);
});
