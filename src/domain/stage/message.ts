import type { StageMessage } from './content';
import { createBox, insetRect } from './geometry';
import type { StagePalette } from './palette';
import type { LayoutContext, Rect, StageElement } from './scene';
import { layoutText, normalizeStageText } from './text';
import { findFillingFontSize } from './textMetrics';

const NOMINAL_FONT_SIZE = 54;
/** Below this size, a message takes a larger share of the stage. */
const COMFORTABLE_FONT_SIZE = 38;
const SMALLER_HEIGHT_SHARES = [0.35, 0.45];
const MAX_HEIGHT_SHARE = 0.56;

const getTextRect = (rect: Rect, unit: number) =>
  insetRect(rect, 18 * unit, 8 * unit);

/** The height that `message` takes from `body`. It ignores the text scale. */
export const getMessageHeight = (
  message: StageMessage,
  body: Rect,
  unit: number,
) => {
  const text = normalizeStageText(message.text);
  const share = SMALLER_HEIGHT_SHARES.find(candidate => {
    const rect = getTextRect(
      { ...body, height: body.height * candidate },
      unit,
    );
    return findFillingFontSize(text, rect) >= COMFORTABLE_FONT_SIZE * unit;
  });
  return body.height * (share ?? MAX_HEIGHT_SHARE);
};

export const layoutMessage = (
  { id, text, isHighlighted }: StageMessage,
  palette: StagePalette,
  rect: Rect,
  { unit, scale }: LayoutContext,
): StageElement[] => [
  createBox('stage-message-box', rect, {
    fill: isHighlighted ? palette.foreground : palette.background,
    borderColor: palette.foreground,
    borderWidth: 4 * unit,
    borderRadius: 22 * unit,
  }),
  layoutText(getTextRect(rect, unit), {
    id,
    text,
    color: isHighlighted ? palette.background : palette.foreground,
    nominalSize: NOMINAL_FONT_SIZE * unit,
    scale,
  }),
];
