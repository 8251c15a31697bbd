import { DEFAULT_STYLE } from '../session/createState';
import { needsPro } from './draft';

const customStyle = { ...DEFAULT_STYLE, fg: '#38BDF8' };

test.each([
  ['a new color', customStyle, DEFAULT_STYLE, true],
  ['a new layout', { ...DEFAULT_STYLE, layout: 'split' }, DEFAULT_STYLE, false],
  ['a saved custom color', { ...customStyle, scale: 150 }, customStyle, false],
  [
    'a saved color in lower case',
    { ...customStyle, fg: '#38bdf8' },
    customStyle,
    false,
  ],
  ['a return to the default', DEFAULT_STYLE, customStyle, false],
])('needsPro for %s', (_name, draft, saved, expected) => {
  expect(needsPro(draft, saved)).toBe(expected);
});
