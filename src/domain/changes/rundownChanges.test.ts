import {
  appendText,
  atMinute,
  buildRundownState,
  getSegmentId,
  listTitles,
  loadByTitle,
  playChanges,
} from '../../../test/support/rundownState';
import { applySections, buildState } from '../../../test/support/sessionState';
import { fitsPayloadLimit } from '../session/payload';
import { showNote } from './noteChanges';
import { loadSegment } from './progressChanges';
import {
  appendSegments,
  captureSegment,
  deleteSegment,
  duplicateSegment,
  editSegment,
  moveSegment,
  replaceSegments,
  restoreSegment,
} from './rundownChanges';

const DRAFT = { title: 'Panel', durationMs: null, firstPage: 2, pageTotal: 9 };

const idle = buildRundownState();
const talkId = getSegmentId(idle, 'Talk');
const live = playChanges(
  idle,
  [0, loadByTitle('Welcome')],
  [5, loadByTitle('Talk')],
);

test('segments added in the same millisecond get different ids', () => {
  const { segments } = applySections(
    idle,
    appendSegments([DRAFT, DRAFT]),
  ).rundown;
  expect(new Set(segments.map(({ id }) => id)).size).toBe(5);
});

test('an append past 200 segments changes nothing', () => {
  expect(appendSegments(Array(198).fill(DRAFT))(idle, atMinute(1))).toEqual({});
});

test('an edit keeps the id and changes no other section', () => {
  const sections = editSegment(talkId, DRAFT)(live, atMinute(6));
  expect(Object.keys(sections)).toEqual(['rundown']);
  expect(sections.rundown.segments[1]).toEqual({ id: talkId, ...DRAFT });
});

test('a duplicate follows its original', () => {
  const state = applySections(idle, duplicateSegment(talkId));
  expect(listTitles(state)).toEqual(['Welcome', 'Talk', 'Talk', 'Close']);
});

test.each([
  [0, ['Talk', 'Welcome', 'Close']],
  [2, ['Welcome', 'Close', 'Talk']],
  [-1, ['Talk', 'Welcome', 'Close']],
])('moves a segment to index %i', (toIndex, titles) => {
  expect(listTitles(applySections(idle, moveSegment(talkId, toIndex)))).toEqual(
    titles,
  );
});

test('deleting the current segment drops its run', () => {
  const { progress } = applySections(live, deleteSegment(talkId));
  expect(progress.currentSegmentId).toBeNull();
  expect(Object.keys(progress.runs)).toEqual([getSegmentId(live, 'Welcome')]);
});

test('undo restores the position, the run and the current segment', () => {
  const undo = restoreSegment(captureSegment(live, talkId));
  expect(playChanges(live, [6, deleteSegment(talkId)], [7, undo])).toEqual(
    live,
  );
});

test('undo leaves a segment that was loaded since as the current one', () => {
  const undo = restoreSegment(captureSegment(live, talkId));
  const { progress } = playChanges(
    live,
    [6, deleteSegment(talkId)],
    [7, loadByTitle('Close')],
    [8, undo],
  );
  expect(progress.currentSegmentId).toBe(getSegmentId(live, 'Close'));
  expect(progress.runs[talkId].endedAt).not.toBeNull();
});

test('undo does not add a segment twice', () => {
  expect(
    restoreSegment(captureSegment(live, talkId))(live, atMinute(6)),
  ).toEqual({});
});

test('replacing the rundown clears the progress', () => {
  const state = applySections(live, replaceSegments([DRAFT]));
  expect(listTitles(state)).toEqual(['Panel']);
  expect(state.progress).toEqual({ currentSegmentId: null, runs: {} });
});

test('the largest rundown, with every run, fits one payload', () => {
  const row = `${'🎤'.repeat(60)},9:59:59,9999,9999\n`;
  let state = applySections(
    buildState(),
    appendText(`Title,Duration,First page,Pages\n${row.repeat(200)}`),
  );
  for (const { id } of state.rundown.segments) {
    const fromSegmentId = state.progress.currentSegmentId;
    state = applySections(
      state,
      loadSegment({ segmentId: id, fromSegmentId, shouldStart: true }),
    );
  }
  expect(Object.keys(state.progress.runs)).toHaveLength(200);
  expect(
    fitsPayloadLimit(applySections(state, showNote('🎤'.repeat(280)))),
  ).toBe(true);
});
