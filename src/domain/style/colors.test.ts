import { DEFAULT_STYLE } from '../session/createState';
import { getContrastWarning, parseHexColor } from './colors';

test.each([
  '#FFBB22',
  'ffbb22',
  ' #fb2 ',
  'FB2',
  '0xFFBB22',
  '＃ＦＦＢＢ２２',
  'FF BB 22',
  '##ffbb22;',
  '#FFBB22FF',
])('"%s" is #FFBB22', text => {
  expect(parseHexColor(text)).toEqual({ ok: true, value: '#FFBB22' });
});

test.each([
  ['', /Enter 6 digits/],
  ['#FFBB', /Enter 6 digits/],
  ['#FFBB2', /Enter 6 digits/],
  ['#FFBBZZ', /letters A–F/],
  ['#FFBB2280', /see-through/],
])('"%s" is refused with its cause', (text, cause) => {
  expect(parseHexColor(text).message).toMatch(cause);
});

test.each([
  [{}, null],
  [
    { fg: '#222222' },
    'The text colour is too like the background to read from a distance.',
  ],
  [
    { bg: '#FFFFFF' },
    'The text, warning and overrun colours are too like the background to read from a distance.',
  ],
])('the contrast warning for the default style with %j', (colors, expected) => {
  expect(getContrastWarning({ ...DEFAULT_STYLE, ...colors })).toBe(expected);
});
