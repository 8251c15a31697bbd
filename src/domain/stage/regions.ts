import type { CaptionsRegion } from './captions';
import type { StageContent } from './content';
import type { DigitsRegion, PageRegion } from './digits';
import { splitBottom } from './geometry';
import { getMessageHeight } from './message';
import type { Rect } from './scene';

export const GAP = 12;

export type ReadingRegions = { timer: DigitsRegion; page: PageRegion };

/** Regions ignore the text scale, which only sizes the text inside them. */
export type StageRegions = ReadingRegions & {
  captions: CaptionsRegion;
  message: Rect;
};

export const centerIn = (rect: Rect): DigitsRegion => ({
  rect,
  horizontal: 'center',
  vertical: 'center',
});

/** For a stage that shows only one of the two readings. */
export const fillWithReading = (rect: Rect): ReadingRegions => ({
  timer: centerIn(rect),
  page: {
    ...centerIn(rect),
    total: rect.width < rect.height ? 'below' : 'smaller',
  },
});

export const focusReading = (
  { layout }: StageContent,
  primaryRect: Rect,
  secondary: DigitsRegion,
): ReadingRegions =>
  layout === 'page'
    ? { ...fillWithReading(primaryRect), timer: secondary }
    : { timer: centerIn(primaryRect), page: { ...secondary, total: 'equal' } };

/** Returns the readings' and the message's parts of `body`. */
export const splitOffMessage = (
  content: StageContent,
  body: Rect,
  unit: number,
) => {
  const { message, timer, page } = content;
  if (message === null || (timer === null && page === null)) {
    return [body, body] as const;
  }
  const height = getMessageHeight(message, body, unit);
  return splitBottom(body, height, 2 * GAP * unit);
};

export const hasBothReadings = ({ timer, page }: StageContent) =>
  timer !== null && page !== null;
