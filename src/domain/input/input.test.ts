import { parseCode, parsePin } from './credentials';
import { parsePageNumber, parsePageTotal } from './pages';
import { parseDeviceName, parseNote, parseSessionName } from './text';

test.each([
  'k7m 4qx',
  'K7M-4QX',
  '  K7M4QX\n',
  'K7M–4QX',
  'Ｋ７Ｍ４ＱＸ',
  '\u200EK7M4QX',
])('the code %j reads as K7M4QX', text => {
  expect(parseCode(text)).toEqual({ ok: true, value: 'K7M4QX' });
});

test.each(['K7M4QO', 'K7M4Qi', 'K7M4Q0', 'K7M4Q1'])(
  'the code %s names the characters that codes never hold',
  text => {
    expect(parseCode(text).message).toContain('never contain O, I, 0 or 1');
  },
);

test('a short code names the length', () => {
  expect(parseCode('K7M').message).toContain('6-character');
});

test.each(['0042', '٠٠٤٢', '۰۰۴۲', '００４２', ' 00 42 '])(
  'the PIN %j reads as 0042',
  text => {
    expect(parsePin(text)).toEqual({ ok: true, value: '0042' });
  },
);

test.each(['', '042', '00425', '0o42'])('the PIN %j is refused', text => {
  expect(parsePin(text).ok).toBe(false);
});

test.each(['12', '١٢', '１２', ' 012 '])('the page %j reads as 12', text => {
  expect(parsePageNumber(text, 40)).toEqual({ ok: true, value: 12 });
});

test.each(['0', '41', '1.5', '1e1', '-3', ''])(
  'the page %j of 40 names the range',
  text => {
    expect(parsePageNumber(text, 40).message).toBe(
      'Enter a page from 1 to 40.',
    );
  },
);

test('a total below the current page names the range', () => {
  expect(parsePageTotal('11', 12).message).toBe(
    'Enter a total from 12 to 9999.',
  );
});

test('an empty total means no total', () => {
  expect(parsePageTotal(' ', 12)).toEqual({ ok: true, value: null });
});

test('a note is limited to 280 code points', () => {
  expect([280, 281].map(length => parseNote('🎤'.repeat(length)).ok)).toEqual([
    true,
    false,
  ]);
});

test('a pasted name becomes one line', () => {
  expect(parseDeviceName(' Stage\n left\t')).toEqual({
    ok: true,
    value: 'Stage left',
  });
});

test('a device name is required', () => {
  expect(parseDeviceName('  ').ok).toBe(false);
});

test('a session name is optional', () => {
  expect(parseSessionName('  ')).toEqual({ ok: true, value: '' });
});
