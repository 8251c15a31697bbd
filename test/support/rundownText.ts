import { parseRundown } from '../../src/domain/rundown/parseRundown';

/** Each segment's title and minutes. Fails the test if a row is unreadable. */
export const readMinutes = (text: string) => {
  const { segments, errors } = parseRundown(text);
  expect(errors).toEqual([]);
  return segments.map(({ title, durationMs }) => [
    title,
    durationMs === null ? null : durationMs / 60_000,
  ]);
};
