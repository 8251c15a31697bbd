import type { StageContent } from './content';
import { alignRect, createPill, splitLeft } from './geometry';
import type { StagePalette } from './palette';
import type { LayoutContext, Rect, StageElement } from './scene';
import { layoutText } from './text';
import { estimateTextWidth } from './textMetrics';

export const STATUS_ROW_HEIGHT = 26;
const GAP = 12;
const BAR_HEIGHT = 10;
const MIN_BAR_WIDTH = 40;
const TAG_FONT_SIZE = 13;
/** The tag's width beyond its text: the dot, and the padding at both ends. */
const TAG_PADDING = 32;
const TAG_DOT_SIZE = 8;
const CLOCK_FONT_SIZE = 18;

const layoutTag = (
  text: string,
  palette: StagePalette,
  rect: Rect,
  unit: number,
): StageElement[] => {
  const [dotRegion, textRegion] = splitLeft(rect, 18 * unit, 2 * unit);
  const dotSize = { width: TAG_DOT_SIZE * unit, height: TAG_DOT_SIZE * unit };
  return [
    createPill('stage-tag-pill', rect, palette.track),
    createPill(
      'stage-tag-dot',
      alignRect(dotSize, dotRegion, 'end', 'center'),
      palette.alert,
    ),
    layoutText(
      { ...textRegion, width: textRegion.width - 6 * unit },
      {
        id: 'connection-tag',
        text,
        color: palette.foreground,
        nominalSize: TAG_FONT_SIZE * unit,
        scale: 1,
      },
    ),
  ];
};

const layoutProgress = (
  { timer, palette }: StageContent,
  region: Rect,
  unit: number,
): StageElement[] => {
  const fraction = timer?.remainingFraction ?? 0;
  if (fraction === 0 || region.width < MIN_BAR_WIDTH * unit) return [];
  const height = BAR_HEIGHT * unit;
  const size = { width: region.width, height };
  const track = alignRect(size, region, 'start', 'center');
  const width = Math.max(track.width * fraction, height);
  return [
    createPill('stage-progress-track', track, palette.track),
    createPill('stage-progress', { ...track, width }, palette.accent),
  ];
};

/**
 * The bottom row: connection tag, progress bar and wall clock. The tag takes
 * its width from the bar, so losing the connection moves no text.
 */
export const layoutStatusRow = (
  content: StageContent,
  row: Rect,
  { unit, scale }: LayoutContext,
): StageElement[] => {
  const { connectionTag, wallClock, palette } = content;
  const elements: StageElement[] = [];
  let freeRegion = row;

  if (wallClock !== null) {
    const width = estimateTextWidth(wallClock) * CLOCK_FONT_SIZE * unit;
    const gap = GAP * unit;
    const [rest, rect] = splitLeft(row, row.width - width - gap, gap);
    freeRegion = rest;
    elements.push(
      layoutText(rect, {
        id: 'stage-wall-clock',
        text: wallClock,
        color: palette.caption,
        nominalSize: CLOCK_FONT_SIZE * unit,
        scale,
        textAlign: 'right',
      }),
    );
  }
  if (connectionTag !== null) {
    const width = Math.min(
      (estimateTextWidth(connectionTag) * TAG_FONT_SIZE + TAG_PADDING) * unit,
      freeRegion.width,
    );
    const [rect, rest] = splitLeft(freeRegion, width, GAP * unit);
    freeRegion = rest;
    elements.push(...layoutTag(connectionTag, palette, rect, unit));
  }
  return [...elements, ...layoutProgress(content, freeRegion, unit)];
};
