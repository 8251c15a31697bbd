import type { StageContent } from './content';
import { splitBottom, splitTop } from './geometry';
import {
  centerIn,
  fillWithReading,
  focusReading,
  GAP,
  hasBothReadings,
  splitOffMessage,
  type StageRegions,
} from './regions';
import type { Rect } from './scene';

const HEADER_HEIGHT = 88;
const SECONDARY_SHARE = 0.28;
const SECONDARY_FONT_SIZE = 76;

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
    readings.height * SECONDARY_SHARE,
    gap,
  );
  return {
    ...focusReading(content, primaryRect, {
      ...centerIn(secondaryRect),
      maxNominalSize: SECONDARY_FONT_SIZE * unit,
    }),
    captions,
    message,
  };
};
