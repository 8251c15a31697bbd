import { buildState, NOW } from '../../../test/support/sessionState';
import { isNewerVersion, mergeStates, stampChange } from './merge';

const setPage = (state, current, deviceId, now = NOW) =>
  stampChange(state, { page: { current, total: null } }, { deviceId, now });

const setNote = (state, text, deviceId, now = NOW) =>
  stampChange(state, { notes: { ...state.notes, text } }, { deviceId, now });

describe('isNewerVersion', () => {
  test.each([
    ['a higher revision', 3, 'a', true],
    ['a lower revision', 1, 'c', false],
    ['a higher device id', 2, 'c', true],
    ['the same version', 2, 'b', false],
  ])('with %s', (_, revision, updatedBy, expected) => {
    const other = { revision: 2, updatedBy: 'b' };

    expect(isNewerVersion({ revision, updatedBy }, other)).toBe(expected);
  });
});

describe('stampChange', () => {
  test('stamps only the sections that differ', () => {
    const state = buildState();
    const sections = {
      page: { current: 2, total: null },
      logo: { ...state.logo },
    };
    const changed = stampChange(state, sections, { deviceId: 'a', now: NOW });

    expect(changed).toMatchObject({ revision: 2, updatedBy: 'a' });
    expect(changed.sectionVersions).toEqual({
      ...state.sectionVersions,
      page: { revision: 2, changedAt: NOW },
    });
  });

  test('returns the same state if no section differs', () => {
    const state = buildState();

    expect(setPage(state, 1, 'a')).toBe(state);
  });

  test('stamps later than the previous change when its clock is behind', () => {
    const state = setPage(setPage(buildState(), 2, 'a'), 3, 'b', NOW - 500);

    expect(state.sectionVersions.page.changedAt).toBe(NOW + 1);
  });
});

describe('mergeStates', () => {
  const base = buildState();

  test('returns a descendant unchanged, whichever side holds it', () => {
    const descendant = setPage(base, 2, 'a');

    expect(mergeStates(base, descendant, 'c')).toBe(descendant);
    expect(mergeStates(descendant, base, 'c')).toBe(descendant);
  });

  test("carries the loser's later section into the next revision", () => {
    const loser = setPage(base, 2, 'a');
    const merged = mergeStates(loser, setNote(base, 'Hello', 'b'), 'c');

    expect(merged).toMatchObject({
      revision: 3,
      updatedBy: 'c',
      page: { current: 2 },
      notes: { text: 'Hello' },
      sectionVersions: { page: loser.sectionVersions.page },
    });
  });

  test.each([
    [2000, 9],
    [2001, 5],
  ])('a loser %i ms later at one revision gives page %i', (delayMs, page) => {
    const loser = setPage(base, 5, 'a', NOW + delayMs);
    const winner = setPage(base, 9, 'b');

    expect(mergeStates(loser, winner, 'c').page.current).toBe(page);
  });

  test('stamps of different revisions do not tie', () => {
    const loser = setPage(base, 5, 'a', NOW + 1);
    const winner = setPage(setNote(base, 'Hello', 'b'), 9, 'b');

    expect(mergeStates(loser, winner, 'c').page.current).toBe(5);
  });

  test('carries a section that this app does not know', () => {
    const author = { deviceId: 'a', now: NOW };
    const loser = stampChange(base, { lighting: { cue: 4 } }, author);

    expect(mergeStates(setPage(base, 2, 'b'), loser, 'c').lighting).toEqual({
      cue: 4,
    });
  });

  test('replaces two different states of one version with a new one', () => {
    const lost = setPage(base, 5, 'a');
    const reissued = setPage(base, 9, 'a', NOW + 60_000);

    expect(mergeStates(reissued, lost, 'a')).toMatchObject({
      revision: 3,
      page: { current: 9 },
    });
  });
});
