import { buildScene, editStyle } from '../../../test/support/stageScene';
import { showNote } from '../changes/noteChanges';
import { estimateTextWidth } from './textMetrics';

const getNote = (text, options) =>
  buildScene([showNote(text)], options).getElement('stage-notes');

test.each([
  ['בבקשה לסיים', 'rtl'],
  ['5 دقائق', 'rtl'],
  ['🎤 שלום Dan', 'rtl'],
  ['Say שלום', 'ltr'],
  ['Åse 終 🎤', 'ltr'],
])('"%s" runs %s', (text, direction) => {
  expect(getNote(text).direction).toBe(direction);
});

test('line breaks stay, and empty lines go', () => {
  expect(getNote('Verse 2\n\n  Chorus \n').text).toBe('Verse 2\nChorus');
});

test('more than 8 lines run together, so that they stay readable', () => {
  expect(getNote('a\n'.repeat(140)).text).toBe('a '.repeat(140).trim());
});

test('a long word shrinks the note rather than breaks', () => {
  const note = getNote('Congratulations', {
    size: { width: 320, height: 568 },
  });
  expect(estimateTextWidth(note.text) * note.fontSize).toBeLessThanOrEqual(
    note.rect.width,
  );
});

test.each(['W', '終', '🎤'])(
  '280 of "%s" at scale 200 stay readable, and so does the timer',
  character => {
    const { getElement } = buildScene([
      editStyle({ scale: 200 }),
      showNote(character.repeat(280)),
    ]);
    expect(getElement('stage-notes').fontSize).toBeGreaterThan(12);
    expect(getElement('stage-timer').rect.height).toBeGreaterThan(100);
  },
);
