import { getConnectionTag } from './connectionTag';

test.each([
  [{ phase: 'online' }, null],
  [{ phase: 'reconnecting' }, 'Reconnecting'],
  [{ phase: 'waitingForHost' }, 'Waiting for the host'],
  [{ phase: 'denied', reason: 'limit' }, 'Session full — host needs Pro'],
])('the tag for %j is %s', (status, expected) => {
  expect(getConnectionTag(status)).toBe(expected);
});
