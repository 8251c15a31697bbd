import fc from 'fast-check';
import { CODE_PATTERN, RANDOM_KEY_PATTERN } from '../limits';
import { formatJoinLink, parseJoinLink } from './joinLink';

test.each([
  'https://wingcue.test/join?c=K7M4QX&p=0042',
  'https://wingcue.test/join?utm=x&p=0042&c=k7m4qx#top',
  'https://other.test/join/?c=K7M4QX&p=0042',
  'wingcue://join?c=K7M4QX&p=0042',
  'wingcue.test/join?c=K7M4QX&p=0042',
  'Join us (https://wingcue.test/join?c=K7M4QX&p=0042). Thanks!',
])('%s gives its code and PIN', text => {
  expect(parseJoinLink(text)).toEqual({
    code: 'K7M4QX',
    pin: '0042',
    displayKey: null,
  });
});

test.each([
  '',
  'K7M4QX',
  'https://example.test/?c=K7M4QX&p=0042',
  'https://wingcue.test/join?c=K7M&p=0042',
  'WIFI:S:hall;;',
])('%j is not a join link', text => {
  expect(parseJoinLink(text)).toBeNull();
});

test('a link cut off inside the PIN keeps its code', () => {
  expect(parseJoinLink('https://wingcue.test/join?c=K7M4QX&p=00')).toEqual({
    code: 'K7M4QX',
    pin: null,
    displayKey: null,
  });
});

test('every formatted link parses to its own values', () => {
  const code = fc.stringMatching(CODE_PATTERN);
  const link = fc.oneof(
    fc.record({
      code,
      pin: fc.stringMatching(/^\d{4}$/),
      displayKey: fc.constant(null),
    }),
    fc.record({
      code,
      pin: fc.constant(null),
      displayKey: fc.stringMatching(RANDOM_KEY_PATTERN),
    }),
  );
  fc.assert(
    fc.property(link, expected => {
      expect(
        parseJoinLink(formatJoinLink('https://wingcue.test', expected)),
      ).toEqual(expected);
    }),
  );
});

test('any PIN parameter gives four digits or no PIN', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      expect(parseJoinLink(`/join?c=K7M4QX&p=${text}`).pin ?? '0000').toMatch(
        /^\d{4}$/,
      );
    }),
  );
});
