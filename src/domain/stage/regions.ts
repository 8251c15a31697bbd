import { hasCaptions, type CaptionsRegion } from './captions';
import type { StageContent } from './content';
import type { DigitsRegion, PageRegion } from './digits';
import { splitBottom, splitLeft, splitTop } from './geometry';
import { getMessageHeight } from './message';
import type { Rect } from './scene';

const GAP = 12;
const COLUMN_GAP = 24;
const FOOTER_HEIGHT = 68;
/** Beside a message, which needs the height more. */
const COMPACT_FOOTER_HEIGHT = 52;
const FOOTER_CAPTIONS_SHARE = 0.57;
const FOOTER_FONT_SIZE = 66;
const HEADER_HEIGHT = 88;
const PORTRAIT_SECONDARY_SHARE = 0.28;
const PORTRAIT_SECONDARY_FONT_SIZE = 76;
/** The timer's share of a row that it shares with the page. */
const TIMER_WIDTH_SHARES = { timer: 0.74, split: 0.72, page: 0.38 };
const EVEN_TIMER_WIDTH_SHARE = 0.62;

type ReadingRegions = { timer: DigitsRegion; page: PageRegion };

/** Regions ignore the text scale, which only sizes the text inside them. */
type StageRegions = ReadingRegions & {
  captions: CaptionsRegion;
  message: Rect;
};

const centerIn = (rect: Rect): DigitsRegion => ({
  rect,
  horizontal: 'center',
  vertical: 'center',
});

/** For a stage that shows only one of the two readings. */
const fillWithReading = (rect: Rect): ReadingRegions => ({
  timer: centerIn(rect),
  page: { ...centerIn(rect), total: 'smaller' },
});

const focusReading = (
  { layout }: StageContent,
  primaryRect: Rect,
  secondary: DigitsRegion,
): ReadingRegions =>
  layout === 'page'
    ? { ...fillWithReading(primaryRect), timer: secondary }
    : { timer: centerIn(primaryRect), page: { ...secondary, total: 'equal' } };

const arrangeSideBySide = (
  { layout, message }: StageContent,
  rect: Rect,
  unit: number,
): ReadingRegions => {
  const share = message ? TIMER_WIDTH_SHARES[layout] : EVEN_TIMER_WIDTH_SHARE;
  const [left, right] = splitLeft(rect, rect.width * share, COLUMN_GAP * unit);
  return {
    timer: { ...centerIn(left), horizontal: 'start' },
    page: {
      ...centerIn(right),
      horizontal: 'end',
      total: layout === 'page' ? 'smaller' : 'below',
    },
  };
};

/** Returns the readings' and the message's parts of `body`. */
const splitOffMessage = (content: StageContent, body: Rect, unit: number) => {
  const { message, timer, page } = content;
  if (message === null || (timer === null && page === null)) {
    return [body, body] as const;
  }
  const height = getMessageHeight(message, body, unit);
  return splitBottom(body, height, 2 * GAP * unit);
};

const hasBothReadings = ({ timer, page }: StageContent) =>
  timer !== null && page !== null;

const getFooterHeight = (content: StageContent) => {
  if (content.message === null) return FOOTER_HEIGHT;
  return hasCaptions(content) ? COMPACT_FOOTER_HEIGHT : 0;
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
  if (content.layout === 'split' || content.message !== null) {
    return { ...arrangeSideBySide(content, readings, unit), captions, message };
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

export const getPortraitRegions = (
  content: StageContent,
  body: Rect,
  unit: number,
): StageRegions => {
  const gap = GAP * unit;
  const [header, main] = splitTop(body, HEADER_HEIGHT * unit, gap);
  const [readings, message] = splitOffMessage(content, main, unit);
  const captions = { rect: header, textAlign: 'center' } as const;

  if (!hasBothReadings(content)) {
    return { ...fillWithReading(readings), captions, message };
  }
  if (content.layout === 'split') {
    const [top, bottom] = splitTop(readings, (readings.height - gap) / 2, gap);
    const { page } = fillWithReading(bottom);
    return { timer: centerIn(top), page, captions, message };
  }
  const [primaryRect, secondaryRect] = splitBottom(
    readings,
    readings.height * PORTRAIT_SECONDARY_SHARE,
    gap,
  );
  return {
    ...focusReading(content, primaryRect, {
      ...centerIn(secondaryRect),
      maxNominalSize: PORTRAIT_SECONDARY_FONT_SIZE * unit,
    }),
    captions,
    message,
  };
};
