import type { Page, StageStyle } from '../session/types';
import { ALIGNMENT_FRACTIONS, alignRect, scaleFontSize } from './geometry';
import type { StagePalette } from './palette';
import type { Alignment, DigitsElement, LayoutContext, Rect } from './scene';

// Barlow Semi Condensed, in em. `digit` is the tabular figures' advance.
const ADVANCES: Record<
  StageStyle['weight'],
  { digit: number } & Record<string, number>
> = {
  bold: { digit: 0.521, ':': 0.319, '+': 0.462, '/': 0.444, ' ': 0.2 },
  regular: { digit: 0.495, ':': 0.291, '+': 0.468, '/': 0.395, ' ': 0.2 },
};
const ASCENT = 1;
const NATURAL_LINE_HEIGHT = 1.2;
/** Round digits overshoot the 0.7 em cap height at both ends. */
const GLYPH_TOP = 0.72;
const GLYPH_HEIGHT = 0.74;
/** Keeps a line from wrapping when a platform rounds its width up. */
const LINE_BOX_SLACK = 0.15;

/** The share of its region that the text takes at 100%. */
const NOMINAL_FILL = 0.93;
/** Sizing for this keeps one size from 59:59 through 0:00 to +9:59. */
const TIMER_TEMPLATE = '00:00';
/** The total's font size, relative to the current page's. */
const TOTAL_SIZES = { equal: 1, smaller: 0.52, below: 0.42 };
const STACKED_TOTAL_GAP = 0.14;

export type DigitsRegion = {
  rect: Rect;
  horizontal: Alignment;
  vertical: Alignment;
  /** Limits the font size at 100%, for a secondary reading. */
  maxNominalSize?: number;
};

export type PageRegion = DigitsRegion & { total: keyof typeof TOTAL_SIZES };

/** A run's position and size, in em of the element's main font size. */
type RelativeRun = {
  text: string;
  color: string;
  size: number;
  left: number;
  baseline: number;
};

const measureDigits = (text: string, { weight }: LayoutContext) =>
  Array.from(text).reduce(
    (width, character) =>
      width + (ADVANCES[weight][character] ?? ADVANCES[weight].digit),
    0,
  );

const layoutRuns = (
  id: string,
  runs: RelativeRun[],
  templateWidth: number,
  region: DigitsRegion,
  context: LayoutContext,
): DigitsElement => {
  const getRunWidth = (run: RelativeRun) =>
    measureDigits(run.text, context) * run.size;
  const width = Math.max(...runs.map(run => run.left + getRunWidth(run)));
  const height =
    Math.max(...runs.map(run => run.baseline)) + GLYPH_HEIGHT - GLYPH_TOP;
  const getFillingSize = (widthInEm: number) =>
    Math.min(region.rect.width / widthInEm, region.rect.height / height);
  const nominalSize = Math.min(
    getFillingSize(Math.max(width, templateWidth)) * NOMINAL_FILL,
    region.maxNominalSize ?? Infinity,
  );
  const em = scaleFontSize(nominalSize, getFillingSize(width), context.scale);

  return {
    kind: 'digits',
    id,
    rect: alignRect(
      { width: width * em, height: height * em },
      region.rect,
      region.horizontal,
      region.vertical,
    ),
    runs: runs.map(run => ({
      text: run.text,
      color: run.color,
      fontSize: run.size * em,
      lineBox: {
        left: run.left * em,
        top: (run.baseline - ASCENT * run.size) * em,
        width: (getRunWidth(run) + LINE_BOX_SLACK * run.size) * em,
        height: NATURAL_LINE_HEIGHT * run.size * em,
      },
    })),
  };
};

const createMainRun = (text: string, color: string): RelativeRun => ({
  text,
  color,
  size: 1,
  left: 0,
  baseline: GLYPH_TOP,
});

export const layoutTimer = (
  text: string,
  palette: StagePalette,
  region: DigitsRegion,
  context: LayoutContext,
) =>
  layoutRuns(
    'stage-timer',
    [createMainRun(text, palette.timer)],
    measureDigits(TIMER_TEMPLATE, context),
    region,
    context,
  );

const createPageRuns = (
  page: Page,
  palette: StagePalette,
  region: PageRegion,
  context: LayoutContext,
): RelativeRun[] => {
  const current = createMainRun(String(page.current), palette.foreground);
  if (page.total === null) return [current];

  const currentWidth = measureDigits(current.text, context);
  const size = TOTAL_SIZES[region.total];
  const total = { text: ` / ${page.total}`, color: palette.muted, size };
  if (region.total !== 'below') {
    return [current, { ...total, left: currentWidth, baseline: GLYPH_TOP }];
  }
  const totalWidth = measureDigits(total.text, context) * size;
  const width = Math.max(currentWidth, totalWidth);
  const fraction = ALIGNMENT_FRACTIONS[region.horizontal];
  return [
    { ...current, left: (width - currentWidth) * fraction },
    {
      ...total,
      left: (width - totalWidth) * fraction,
      baseline: GLYPH_TOP + STACKED_TOTAL_GAP + GLYPH_TOP * size,
    },
  ];
};

export const layoutPage = (
  page: Page,
  palette: StagePalette,
  region: PageRegion,
  context: LayoutContext,
) =>
  layoutRuns(
    'stage-page',
    createPageRuns(page, palette, region, context),
    measureDigits('00', context),
    region,
    context,
  );
