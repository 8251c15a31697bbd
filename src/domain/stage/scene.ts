import type { StageStyle } from '../session/types';

export type Size = { width: number; height: number };
export type Rect = Size & { left: number; top: number };
export type Insets = {
  top: number;
  right: number;
  bottom: number;
  left: number;
};
export type Alignment = 'start' | 'center' | 'end';

type PositionedElement = {
  /** Unique in a scene and stable between scenes. It is also the test id. */
  id: string;
  /** Relative to the stage. */
  rect: Rect;
};

export type BoxElement = PositionedElement & {
  kind: 'box';
  fill: string;
  borderColor: string;
  /** Drawn inside `rect`. */
  borderWidth: number;
  borderRadius: number;
};

/** One left-to-right line of tabular Barlow, with its spaces preserved. */
export type DigitRun = {
  text: string;
  color: string;
  fontSize: number;
  /** The font's natural line box, relative to the element, which it exceeds. */
  lineBox: Rect;
};

/** `rect` bounds the glyphs. The element must not clip its runs. */
export type DigitsElement = PositionedElement & {
  kind: 'digits';
  runs: DigitRun[];
};

/** The renderer wraps it, keeps its line breaks and breaks overlong words. */
export type TextElement = PositionedElement & {
  kind: 'text';
  text: string;
  color: string;
  fontSize: number;
  lineHeight: number;
  direction: 'ltr' | 'rtl';
  textAlign: 'left' | 'center' | 'right';
  justifyContent: 'center' | 'flex-end';
};

/** The renderer fits the image inside `rect`. */
type LogoElement = PositionedElement & { kind: 'logo'; logoId: string };

export type StageElement =
  BoxElement | DigitsElement | TextElement | LogoElement;

/** Everything that a renderer draws. Colors are #RRGGBB or #RRGGBBAA. */
export type StageScene = {
  background: string;
  weight: StageStyle['weight'];
  isMirrored: boolean;
  /** In drawing order. */
  elements: StageElement[];
};

/** What every part of the layout depends on. */
export type LayoutContext = {
  /** 1 on an 844×390 stage, for which the layout's lengths are written. */
  unit: number;
  /** The style's text scale, as a factor. */
  scale: number;
  weight: StageStyle['weight'];
};
