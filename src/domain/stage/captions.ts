import type { StageContent } from './content';
import { alignRect, createBox, scaleFontSize, splitTop } from './geometry';
import type { LayoutContext, Rect, StageElement } from './scene';
import { layoutText } from './text';
import { estimateTextWidth, RESERVED_LINE_HEIGHT } from './textMetrics';

const PAUSED_TEXT = 'Paused';
const PAUSED_FONT_SIZE = 40;
const HEADLINE_FONT_SIZE = 34;
const DETAIL_FONT_SIZE = 20;
const HEADLINE_HEIGHT_SHARE = 0.62;

export type CaptionsRegion = { rect: Rect; textAlign: 'left' | 'center' };

export const isPaused = ({ timer }: StageContent) => timer?.status === 'paused';

export const hasCaptions = (content: StageContent) =>
  isPaused(content) || content.title !== null || content.nextTitle !== null;

/** The word, after a pause symbol of two bars. */
const layoutPaused = (
  color: string,
  { rect, textAlign }: CaptionsRegion,
  { unit, scale }: LayoutContext,
): StageElement[] => {
  const symbolWidth = 0.95;
  const width = symbolWidth + estimateTextWidth(PAUSED_TEXT);
  const em = scaleFontSize(
    PAUSED_FONT_SIZE * unit,
    Math.min(rect.width / width, rect.height / RESERVED_LINE_HEIGHT),
    scale,
  );
  const line = alignRect(
    { width: width * em, height: RESERVED_LINE_HEIGHT * em },
    rect,
    textAlign === 'left' ? 'start' : 'center',
    'end',
  );
  const bars = [0, 1].map(index =>
    createBox(
      `stage-paused-bar-${index}`,
      {
        left: line.left + index * 0.4 * em,
        top: line.top + 0.27 * em,
        width: 0.24 * em,
        height: 0.76 * em,
      },
      { fill: color, borderRadius: 0.06 * em },
    ),
  );
  const label = layoutText(
    alignRect(
      { width: (width - symbolWidth) * em, height: line.height },
      line,
      'end',
      'center',
    ),
    {
      id: 'stage-paused',
      text: PAUSED_TEXT,
      color,
      nominalSize: em,
      scale: 1,
      textAlign: 'left',
    },
  );
  return [...bars, label];
};

/** A headline ("Paused", or else the title) over a line with the rest. */
export const layoutCaptions = (
  content: StageContent,
  { rect, textAlign }: CaptionsRegion,
  context: LayoutContext,
): StageElement[] => {
  const { palette, title, nextTitle } = content;
  const { unit, scale } = context;
  const common = { scale, textAlign, justifyContent: 'flex-end' } as const;
  const detail = [isPaused(content) ? title : null, nextTitle]
    .filter(text => text !== null)
    .join(' · ');
  const hasHeadline = isPaused(content) || title !== null;
  const [headlineRect, detailRect] =
    hasHeadline && detail !== ''
      ? splitTop(rect, rect.height * HEADLINE_HEIGHT_SHARE, 0)
      : [rect, rect];

  const elements: StageElement[] = [];
  if (isPaused(content)) {
    const region = { rect: headlineRect, textAlign };
    elements.push(...layoutPaused(palette.foreground, region, context));
  } else if (title !== null) {
    elements.push(
      layoutText(headlineRect, {
        ...common,
        id: 'stage-title',
        text: title,
        color: palette.caption,
        nominalSize: HEADLINE_FONT_SIZE * unit,
      }),
    );
  }
  if (detail !== '') {
    elements.push(
      layoutText(detailRect, {
        ...common,
        id: 'stage-detail',
        text: detail,
        color: palette.muted,
        nominalSize: DETAIL_FONT_SIZE * unit,
      }),
    );
  }
  return elements;
};
