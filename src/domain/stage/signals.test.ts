import { NOW } from '../../../test/support/sessionState';
import { buildContent } from '../../../test/support/stageScene';
import { flashStage, showNote } from '../changes/noteChanges';
import { identifyDisplay, setDisplaySetup } from '../changes/stageChanges';

/** Follows nextChangeAt as a renderer does: [ms since NOW, selected value]. */
const recordChanges = (changes, select, input = {}) => {
  const records = [];
  for (let now = input.now ?? NOW; now !== null;) {
    const content = buildContent(changes, { ...input, now });
    records.push([now - NOW, select(content)]);
    now = content.nextChangeAt;
  }
  return records;
};

const flashNote = [showNote('Wrap up'), flashStage()];
const isHighlighted = content => content.message.isHighlighted;
const getBackground = content => content.palette.background;

test('a note flashes three times in two seconds, then stops', () => {
  expect(recordChanges(flashNote, isHighlighted)).toEqual([
    [0, true],
    [400, false],
    [800, true],
    [1200, false],
    [1600, true],
    [2000, false],
  ]);
});

test('Reduce Motion gives one steady highlight', () => {
  expect(
    recordChanges(flashNote, isHighlighted, { reduceMotion: true }),
  ).toEqual([
    [0, true],
    [2000, false],
  ]);
});

test('a display that joins after a flash does not replay it', () => {
  expect(recordChanges(flashNote, isHighlighted, { now: NOW + 2400 })).toEqual([
    [2400, false],
  ]);
});

test('a display whose clock is behind waits for the flash', () => {
  const records = recordChanges(flashNote, isHighlighted, { now: NOW - 30 });
  expect(records.slice(0, 2)).toEqual([
    [-30, false],
    [0, true],
  ]);
});

test('a flash inverts the whole stage only when there is no note', () => {
  expect(getBackground(buildContent([flashStage()]))).toBe('#FFFFFF');
  expect(getBackground(buildContent(flashNote))).toBe('#000000');
});

test('Identify shows the name for 3 s, then the note again', () => {
  const changes = [showNote('Wrap up'), identifyDisplay('lectern')];
  expect(recordChanges(changes, content => content.message.text)).toEqual([
    [0, 'Lectern'],
    [3000, 'Wrap up'],
  ]);
});

test('Identify shows the name that a controller gave', () => {
  const changes = [
    setDisplaySetup('lectern', { name: 'Stage left' }),
    identifyDisplay('lectern'),
  ];
  expect(buildContent(changes).message.text).toBe('Stage left');
});
