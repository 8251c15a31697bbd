import {
  applySections,
  buildState,
  NOW,
} from '../../../test/support/sessionState';
import { getAutoHideCountdown, isNoteVisible } from '../session/notes';
import { HOUR_MS } from '../time';
import { hideNote, setAutoHide, showNote } from './noteChanges';
import { setPage, turnPage } from './pageChanges';
import { extendPro, shouldOfferFreshStart, startFresh } from './sessionChanges';
import { setBlank, setLogo } from './stageChanges';
import { startTimer } from './timerChanges';

const applyAll = (...changes) =>
  changes.reduce((state, change) => applySections(state, change), buildState());

test.each([
  ['Start', startTimer()],
  ['a page change', turnPage(1)],
  ['a note', showNote('Louder')],
])('%s takes the logo down', (_name, change) => {
  expect(applyAll(setLogo({ visible: true }), change).logo.visible).toBe(false);
});

test('a new page total leaves the logo up', () => {
  expect(
    applyAll(setLogo({ visible: true }), setPage({ current: 1, total: 9 })).logo
      .visible,
  ).toBe(true);
});

test('Start on a timer left running past +9:59:59 runs the full duration', () => {
  const later = NOW + 24 * HOUR_MS;
  expect(
    applySections(applyAll(startTimer()), startTimer(), later).timer.endAt,
  ).toBe(later + 300_000);
});

test.each([
  [{ current: 40, total: 40 }, 1],
  [{ current: 1, total: null }, -1],
  [{ current: 9999, total: null }, 1],
])('page %j does not turn by %i', (page, step) => {
  expect(applyAll(setPage(page), turnPage(step)).page).toEqual(page);
});

test('a 10 s note has 6 s left after 4 s', () => {
  expect(
    getAutoHideCountdown(
      applyAll(setAutoHide(10), showNote('Louder')).notes,
      NOW + 4000,
    ),
  ).toBe(6);
});

test('a 10 s note is hidden from 10 s', () => {
  const { notes } = applyAll(setAutoHide(10), showNote('Louder'));
  expect(
    [9999, 10_000].map(elapsedMs => isNoteVisible(notes, NOW + elapsedMs)),
  ).toEqual([true, false]);
});

test('a manual Hide clears hideAt', () => {
  expect(
    applyAll(setAutoHide(10), showNote('Louder'), hideNote()).notes,
  ).toMatchObject({ visible: false, hideAt: null });
});

test('turning auto-hide off does not bring back a note that has hidden itself', () => {
  const later = NOW + 11_000;
  const { notes } = applySections(
    applyAll(setAutoHide(10), showNote('Louder')),
    setAutoHide(0),
    later,
  );
  expect(isNoteVisible(notes, later)).toBe(false);
});

test('an earlier Pro expiry does not replace a later one', () => {
  expect(applyAll(extendPro(2000), extendPro(1000)).session.proExpiresAt).toBe(
    2000,
  );
});

describe('a fresh start', () => {
  const usedState = {
    ...applyAll(startTimer(), turnPage(1), showNote('Louder'), setBlank(true)),
    sectionVersions: { page: { revision: 2, changedAt: NOW } },
  };

  test('is offered after 12 hours with no change', () => {
    const offers = [12 * HOUR_MS - 1, 12 * HOUR_MS].map(elapsedMs =>
      shouldOfferFreshStart(usedState, NOW + elapsedMs),
    );
    expect(offers).toEqual([false, true]);
  });

  test('is not offered when there is nothing to reset', () => {
    expect(shouldOfferFreshStart(buildState(), NOW + 24 * HOUR_MS)).toBe(false);
  });

  test('resets the timer, page, note and Blank', () => {
    expect(applySections(usedState, startFresh())).toMatchObject({
      timer: { status: 'idle' },
      page: { current: 1 },
      notes: { text: '', visible: false },
      display: { blank: false },
    });
  });
});
