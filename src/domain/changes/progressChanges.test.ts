import {
  atMinute,
  buildRundownState,
  getSegmentId,
  loadByTitle,
  playChanges,
} from '../../../test/support/rundownState';
import { showNote } from './noteChanges';
import { endShow, loadSegment, restartShow } from './progressChanges';
import { shouldOfferFreshStart } from './sessionChanges';
import { setLogo } from './stageChanges';
import { pauseTimer, startTimer } from './timerChanges';

const idle = buildRundownState(
  'Title,Duration,First page,Pages\nWelcome,5,,\nTalk,20,3,40\nSong,,,',
);
const [welcomeId, talkId, songId] = ['Welcome', 'Talk', 'Song'].map(title =>
  getSegmentId(idle, title),
);
const live = playChanges(idle, [0, loadByTitle('Welcome')]);

const confirmNext = shouldStart =>
  loadSegment({ segmentId: talkId, fromSegmentId: welcomeId, shouldStart });

test('Load sets an idle timer and the pages', () => {
  expect(playChanges(live, [5, confirmNext(false)])).toMatchObject({
    timer: { status: 'idle', mode: 'countdown', remainingAtPauseMs: 1_200_000 },
    page: { current: 3, total: 40 },
  });
});

test('Load hides the last note', () => {
  const state = playChanges(
    live,
    [4, showNote('Wrap up')],
    [5, confirmNext(false)],
  );
  expect(state.notes.visible).toBe(false);
});

test('Load keeps the logo up for the walk-on', () => {
  const state = playChanges(
    live,
    [4, setLogo({ visible: true })],
    [5, confirmNext(false)],
  );
  expect(state.logo.visible).toBe(true);
});

test('a run lasts from the first Start to the next Load', () => {
  const { progress } = playChanges(
    live,
    [5, confirmNext(false)],
    [7, startTimer()],
    [8, pauseTimer()],
    [9, startTimer()],
  );
  expect(progress.runs).toEqual({
    [welcomeId]: { startedAt: atMinute(0), endedAt: atMinute(5) },
    [talkId]: { startedAt: atMinute(7), endedAt: null },
  });
});

test('Load and start runs the new countdown', () => {
  expect(playChanges(live, [5, confirmNext(true)]).timer).toMatchObject({
    status: 'running',
    endAt: atMinute(25),
  });
});

test('a segment with no duration counts up', () => {
  expect(playChanges(live, [5, loadByTitle('Song')]).timer).toMatchObject({
    mode: 'countUp',
    status: 'running',
  });
});

test('a segment with no pages keeps the page', () => {
  const state = playChanges(
    live,
    [5, confirmNext(true)],
    [25, loadByTitle('Song')],
  );
  expect(state.page).toEqual({ current: 3, total: 40 });
});

test('the current segment can be loaded again', () => {
  expect(playChanges(live, [2, loadByTitle('Welcome')]).timer.endAt).toBe(
    atMinute(7),
  );
});

describe('a second operator’s confirmation', () => {
  test.each([true, false])(
    'does not restart the segment (shouldStart: %s)',
    shouldStart => {
      const state = playChanges(live, [5, confirmNext(true)]);
      expect(confirmNext(shouldStart)(state, atMinute(6))).toEqual({});
    },
  );

  test('starts the segment that the first one only loaded', () => {
    const state = playChanges(
      live,
      [5, confirmNext(false)],
      [6, confirmNext(true)],
    );
    expect(state.timer.endAt).toBe(atMinute(26));
  });

  test('does not take the show back', () => {
    const state = playChanges(
      live,
      [5, confirmNext(true)],
      [6, loadByTitle('Song')],
      [7, confirmNext(true)],
    );
    expect(state.progress.currentSegmentId).toBe(songId);
  });

  test('does not end a show that has moved on', () => {
    const state = playChanges(live, [5, confirmNext(true)]);
    expect(endShow(welcomeId)(state, atMinute(6))).toEqual({});
  });
});

test('ending the show ends the last run and the timer', () => {
  expect(playChanges(live, [5, endShow(welcomeId)])).toMatchObject({
    timer: { status: 'idle' },
    progress: {
      currentSegmentId: null,
      runs: { [welcomeId]: { endedAt: atMinute(5) } },
    },
  });
});

test('a show that ended 12 hours ago offers a fresh start', () => {
  const ended = playChanges(live, [5, endShow(welcomeId)]);
  expect(shouldOfferFreshStart(ended, atMinute(5 + 12 * 60))).toBe(true);
});

test('restarting the show clears the progress', () => {
  expect(playChanges(live, [5, restartShow()]).progress).toEqual(idle.progress);
});
