import { getContrastWarning } from './colors';
import { BUILT_IN_PRESETS, parsePresetLabel } from './presets';

test.each(BUILT_IN_PRESETS)('$label has enough contrast', ({ colors }) => {
  expect(getContrastWarning(colors)).toBeNull();
});

test('a label is trimmed', () => {
  expect(parsePresetLabel('  Main  hall ', []).value).toBe('Main hall');
});

test.each([
  [' ', /Enter a name/],
  ['x'.repeat(25), /at most 24/],
  ['daylight', /Another preset/],
  ['MAIN HALL', /Another preset/],
])('the label "%s" is refused with its cause', (text, cause) => {
  expect(parsePresetLabel(text, [{ label: 'Main hall' }]).message).toMatch(
    cause,
  );
});
