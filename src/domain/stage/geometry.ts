import type { Alignment, BoxElement, Rect, Size } from './scene';

export const ALIGNMENT_FRACTIONS = { start: 0, center: 0.5, end: 1 };

export const insetRect = (rect: Rect, x: number, y: number): Rect => ({
  left: rect.left + x,
  top: rect.top + y,
  width: rect.width - 2 * x,
  height: rect.height - 2 * y,
});

export const alignRect = (
  size: Size,
  region: Rect,
  horizontal: Alignment,
  vertical: Alignment,
): Rect => ({
  ...size,
  left:
    region.left + (region.width - size.width) * ALIGNMENT_FRACTIONS[horizontal],
  top:
    region.top + (region.height - size.height) * ALIGNMENT_FRACTIONS[vertical],
});

/** Returns the top part, `height` tall, and what remains below `gap`. */
export const splitTop = (rect: Rect, height: number, gap: number) =>
  [
    { ...rect, height },
    {
      ...rect,
      top: rect.top + height + gap,
      height: rect.height - height - gap,
    },
  ] as const;

/** Returns what remains above `gap`, and the bottom part, `height` tall. */
export const splitBottom = (rect: Rect, height: number, gap: number) =>
  splitTop(rect, rect.height - height - gap, gap);

/** Returns the left part, `width` wide, and what remains after `gap`. */
export const splitLeft = (rect: Rect, width: number, gap: number) =>
  [
    { ...rect, width },
    { ...rect, left: rect.left + width + gap, width: rect.width - width - gap },
  ] as const;

export const createBox = (
  id: string,
  rect: Rect,
  appearance: Partial<Omit<BoxElement, 'kind' | 'id' | 'rect'>>,
): BoxElement => ({
  kind: 'box',
  id,
  rect,
  fill: 'transparent',
  borderColor: 'transparent',
  borderWidth: 0,
  borderRadius: 0,
  ...appearance,
});

export const createPill = (id: string, rect: Rect, fill: string) =>
  createBox(id, rect, { fill, borderRadius: rect.height / 2 });

/** Applies the text scale to `nominalSize`, up to the size that fills. */
export const scaleFontSize = (
  nominalSize: number,
  fillingSize: number,
  scale: number,
) => Math.min(Math.min(nominalSize, fillingSize) * scale, fillingSize);
