import { runtime } from './runtime';

jest.mock('react-native-get-random-values', () => ({}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('takes random bytes from the secure generator', () => {
  jest
    .spyOn(crypto, 'getRandomValues')
    .mockImplementation(bytes => bytes.fill(7));

  expect([...runtime.getRandomBytes(3)]).toEqual([7, 7, 7]);
});

test('a step of the wall clock does not move the monotonic clock', () => {
  jest.useFakeTimers({ now: 1000 });
  const monotonicTime = runtime.getMonotonicTime();

  jest.setSystemTime(9000);

  expect(runtime.getWallTime()).toBe(9000);
  expect(runtime.getMonotonicTime()).toBe(monotonicTime);
});
