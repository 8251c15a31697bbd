import { layoutCaptions } from './captions';
import type { StageContent } from './content';
import { layoutPage, layoutTimer } from './digits';
import {
  alignRect,
  createBox,
  createPill,
  insetRect,
  splitBottom,
} from './geometry';
import { getLandscapeRegions } from './landscapeRegions';
import { layoutMessage } from './message';
import { BLANK_COLORS } from './palette';
import { getPortraitRegions } from './portraitRegions';
import type {
  Insets,
  LayoutContext,
  Rect,
  Size,
  StageElement,
  StageScene,
} from './scene';
import { layoutStatusRow, STATUS_ROW_HEIGHT } from './statusRow';

const REFERENCE_AREA = 844 * 390;
/** Keeps the fixed-height rows from filling a very narrow stage. */
const MIN_SHORT_SIDE_UNITS = 340;
/** A TV may crop this share of each edge. */
const OVERSCAN_SHARE = 0.05;
const STATUS_ROW_GAP = 6;
const FRAME_WIDTH = 10;
const FRAME_RADIUS = 36;
const BLANK_DOT_SIZE = 6;

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

const getUnit = ({ width, height }: Size) =>
  Math.min(
    Math.sqrt((width * height) / REFERENCE_AREA),
    Math.min(width, height) / MIN_SHORT_SIDE_UNITS,
  );

/** The side margins are equal, so a mirrored stage also clears a notch. */
const getSafeRect = ({ width, height }: Size, insets: Insets): Rect => {
  const side = Math.max(width * OVERSCAN_SHARE, insets.left, insets.right);
  const top = Math.max(height * OVERSCAN_SHARE, insets.top);
  const bottom = Math.max(height * OVERSCAN_SHARE, insets.bottom);
  return {
    left: side,
    top,
    width: width - 2 * side,
    height: height - top - bottom,
  };
};

const layoutBlankDot = (
  content: StageContent,
  safeRect: Rect,
  unit: number,
) => {
  const size = { width: BLANK_DOT_SIZE * unit, height: BLANK_DOT_SIZE * unit };
  return createPill(
    'stage-blank-dot',
    alignRect(size, safeRect, 'end', 'end'),
    content.connectionTag === null
      ? BLANK_COLORS.connectedDot
      : BLANK_COLORS.disconnectedDot,
  );
};

/** Square outside and round inside, so it suits both a TV and a phone. */
const layoutOvertimeFrame = (
  { timer, palette }: StageContent,
  size: Size,
  unit: number,
) => {
  if (timer?.tone !== 'overrun') return [];
  const rect = { left: 0, top: 0, ...size };
  return [
    createBox('stage-overtime-frame', rect, { fill: palette.accent }),
    createBox(
      'stage-overtime-interior',
      insetRect(rect, FRAME_WIDTH * unit, FRAME_WIDTH * unit),
      { fill: palette.background, borderRadius: FRAME_RADIUS * unit },
    ),
  ];
};

const layoutBody = (
  content: StageContent,
  body: Rect,
  context: LayoutContext,
): StageElement[] => {
  const { timer, page, message, palette } = content;
  const getRegions =
    body.width >= body.height ? getLandscapeRegions : getPortraitRegions;
  const regions = getRegions(content, body, context.unit);
  return [
    ...(timer
      ? [layoutTimer(timer.text, palette, regions.timer, context)]
      : []),
    ...(page ? [layoutPage(page, palette, regions.page, context)] : []),
    ...(message
      ? layoutMessage(message, palette, regions.message, context)
      : []),
    ...layoutCaptions(content, regions.captions, context),
  ];
};

const layoutElements = (
  content: StageContent,
  size: Size,
  insets: Insets,
): StageElement[] => {
  const unit = getUnit(size);
  const context = { unit, scale: content.scale / 100, weight: content.weight };
  const safeRect = getSafeRect(size, insets);
  if (content.isBlank) return [layoutBlankDot(content, safeRect, unit)];

  const [body, statusRow] = splitBottom(
    safeRect,
    STATUS_ROW_HEIGHT * unit,
    STATUS_ROW_GAP * unit,
  );
  if (content.logoId !== null) {
    const tagOnly = { ...content, timer: null, wallClock: null };
    // The status row's height comes off both ends, to keep the logo centered.
    const rect = insetRect(safeRect, 0, safeRect.height - body.height);
    return [
      { kind: 'logo', id: 'stage-logo', rect, logoId: content.logoId },
      ...layoutStatusRow(tagOnly, statusRow, context),
    ];
  }
  return [
    ...layoutOvertimeFrame(content, size, unit),
    ...layoutBody(content, body, context),
    ...layoutStatusRow(content, statusRow, context),
  ];
};

/** A stage with no area, as before its first measurement, has no elements. */
export const layoutStage = (
  content: StageContent,
  size: Size,
  insets: Insets,
): StageScene => ({
  background: content.isBlank
    ? BLANK_COLORS.background
    : content.palette.background,
  weight: content.weight,
  isMirrored: content.isMirrored,
  elements:
    size.width > 0 && size.height > 0
      ? layoutElements(content, size, insets)
      : [],
});
