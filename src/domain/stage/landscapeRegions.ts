import { hasCaptions, isPaused } from './captions';
import type { StageContent } from './content';
import { alignRect, splitBottom, splitLeft } from './geometry';
import {
  centerIn,
  fillWithReading,
  focusReading,
  GAP,
  hasBothReadings,
  splitOffMessage,
  type ReadingRegions,
  type StageRegions,
} from './regions';
import type { Rect } from './scene';

const COLUMN_GAP = 24;
const FOOTER_HEIGHT = 68;
const TITLES_FOOTER_HEIGHT = 54;
const FOOTER_CAPTIONS_SHARE = 0.57;
const FOOTER_FONT_SIZE = 66;
/** The timer's share of the row above a message. */
const TIMER_WIDTH_SHARES = { timer: 0.74, split: 0.72, page: 0.38 };
/** The split layout with no message, in shares of the row's width. */
const EVEN_ROW = { timerWidth: 0.66, height: 0.33, fontSize: 0.25 };

const arrangeSideBySide = (
  { layout }: StageContent,
  rect: Rect,
  timerWidthShare: number,
  unit: number,
): ReadingRegions => {
  const timerWidth = rect.width * timerWidthShare;
  const [left, right] = splitLeft(rect, timerWidth, COLUMN_GAP * unit);
  return {
    timer: { ...centerIn(left), horizontal: 'start' },
    page: {
      ...centerIn(right),
      horizontal: 'end',
      total: layout === 'page' ? 'smaller' : 'below',
    },
  };
};

/** Timer and page in one size on one line, with the total hanging below. */
const arrangeEvenly = (
  content: StageContent,
  rect: Rect,
  unit: number,
): ReadingRegions => {
  const height = Math.min(rect.height, rect.width * EVEN_ROW.height);
  const row = alignRect({ width: rect.width, height }, rect, 'start', 'center');
  const { timer, page } = arrangeSideBySide(
    content,
    row,
    EVEN_ROW.timerWidth,
    unit,
  );
  const common = {
    vertical: content.page?.total === null ? 'center' : 'start',
    maxNominalSize: rect.width * EVEN_ROW.fontSize,
  } as const;
  return { timer: { ...timer, ...common }, page: { ...page, ...common } };
};

const getFooterHeight = (content: StageContent) => {
  const { layout, message } = content;
  const hasSecondaryReading =
    hasBothReadings(content) && layout !== 'split' && message === null;
  if (hasSecondaryReading || isPaused(content)) return FOOTER_HEIGHT;
  return hasCaptions(content) ? TITLES_FOOTER_HEIGHT : 0;
};

export const getLandscapeRegions = (
  content: StageContent,
  body: Rect,
  unit: number,
): StageRegions => {
  const footerHeight = getFooterHeight(content) * unit;
  const gap = footerHeight === 0 ? 0 : GAP * unit;
  const [main, footer] = splitBottom(body, footerHeight, gap);
  const [readings, message] = splitOffMessage(content, main, unit);
  const captions = { rect: footer, textAlign: 'left' } as const;

  if (!hasBothReadings(content)) {
    return { ...fillWithReading(readings), captions, message };
  }
  if (content.message !== null) {
    const share = TIMER_WIDTH_SHARES[content.layout];
    return {
      ...arrangeSideBySide(content, readings, share, unit),
      captions,
      message,
    };
  }
  if (content.layout === 'split') {
    return { ...arrangeEvenly(content, readings, unit), captions, message };
  }
  const [captionsRect, secondaryRect] = splitLeft(
    footer,
    footer.width * FOOTER_CAPTIONS_SHARE,
    COLUMN_GAP * unit,
  );
  return {
    ...focusReading(content, readings, {
      rect: secondaryRect,
      horizontal: 'end',
      vertical: 'end',
      maxNominalSize: FOOTER_FONT_SIZE * unit,
    }),
    captions: { ...captions, rect: captionsRect },
    message,
  };
};
