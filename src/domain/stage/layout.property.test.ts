import fc from 'fast-check';
import { NOW } from '../../../test/support/sessionState';
import {
  buildScene,
  editStyle,
  setTitles,
} from '../../../test/support/stageScene';
import { showNote } from '../changes/noteChanges';
import { setPage } from '../changes/pageChanges';
import { setStageOptions } from '../changes/stageChanges';
import { MAX_DURATION_MS } from '../limits';
import { estimateTextWidth } from './textMetrics';

const RUN_OPTIONS = { numRuns: 600, seed: 1 };
const TOLERANCE = 0.01;
/** These are drawn under another element by design. */
const UNDERLAY_ID = /overtime|message-box|tag-pill|progress-track/;

const defineText = maxLength =>
  fc
    .array(fc.constantFrom('W', 'm', 'i', 'e', ' ', '\n', '終', '🎤', 'ש'), {
      maxLength: maxLength - 1,
      size: 'max',
    })
    .map(characters => `W${characters.join('')}`);

const stages = fc.record({
  size: fc
    .tuple(
      fc.constantFrom(
        [320, 568],
        [390, 844],
        [162, 350],
        [768, 1024],
        [600, 600],
        [1080, 1920],
        [2160, 3840],
        [400, 2400],
      ),
      fc.boolean(),
    )
    .map(([[short, long], isPortrait]) =>
      isPortrait
        ? { width: short, height: long }
        : { width: long, height: short },
    ),
  hasNotch: fc.boolean(),
  style: fc.record({
    layout: fc.constantFrom('timer', 'page', 'split'),
    weight: fc.constantFrom('regular', 'bold'),
    scale: fc.oneof(
      fc.constantFrom(50, 100, 200),
      fc.integer({ min: 50, max: 200 }),
    ),
  }),
  options: fc.record({
    showTimer: fc.boolean(),
    showPage: fc.boolean(),
    showWallClock: fc.boolean(),
    showNextTitle: fc.boolean(),
    hour12: fc.boolean(),
  }),
  remainingMs: fc.constantFrom(
    MAX_DURATION_MS,
    -MAX_DURATION_MS,
    712_000,
    1000,
  ),
  status: fc.constantFrom('running', 'paused'),
  page: fc.constantFrom(
    { current: 9999, total: 9999 },
    { current: 1, total: 9999 },
    { current: 1, total: null },
  ),
  note: fc.option(defineText(280), { freq: 2 }),
  titles: fc.array(defineText(60), { maxLength: 2 }),
  connectionTag: fc.constantFrom(null, 'Session full — host needs Pro'),
});

const getInsets = ({ size, hasNotch }) => {
  const depth = hasNotch && Math.min(size.width, size.height) >= 390 ? 59 : 0;
  return size.width < size.height
    ? { top: depth, right: 0, bottom: depth, left: 0 }
    : { top: 0, right: 0, bottom: 0, left: depth };
};

const getForegroundElements = stage => {
  const { status, remainingMs, note } = stage;
  const timer = {
    status,
    endAt: NOW + remainingMs,
    remainingAtPauseMs: remainingMs,
  };
  const changes = [
    state => ({ timer: { ...state.timer, ...timer } }),
    editStyle(stage.style),
    setStageOptions(stage.options),
    setPage(stage.page),
    setTitles(...stage.titles),
    ...(note === null ? [] : [showNote(note)]),
  ];
  const { size, connectionTag } = stage;
  const scene = buildScene(changes, {
    size,
    connectionTag,
    insets: getInsets(stage),
  });
  return scene.elements.filter(({ id }) => !UNDERLAY_ID.test(id));
};

const getEdges = ({ left, top, width, height }) => ({
  left,
  top,
  right: left + width,
  bottom: top + height,
});

const isOverlapping = (first, second) =>
  Math.min(first.right, second.right) - Math.max(first.left, second.left) >
    TOLERANCE &&
  Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) >
    TOLERANCE;

test('every element clears the overscan margin and the insets', () => {
  fc.assert(
    fc.property(stages, stage => {
      const { width, height } = stage.size;
      const insets = getInsets(stage);
      const outsideElements = getForegroundElements(stage).filter(
        ({ rect }) => {
          const { left, top, right, bottom } = getEdges(rect);
          const clearance = Math.min(
            left - Math.max(width * 0.05, insets.left),
            top - Math.max(height * 0.05, insets.top),
            width * 0.95 - right,
            height - Math.max(height * 0.05, insets.bottom) - bottom,
          );
          return !(clearance > -TOLERANCE && rect.width > 0 && rect.height > 0);
        },
      );
      expect(outsideElements).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

test('no two elements overlap', () => {
  fc.assert(
    fc.property(stages, stage => {
      const elements = getForegroundElements(stage);
      const overlappingPairs = elements.flatMap((first, index) =>
        elements
          .slice(index + 1)
          .filter(second =>
            isOverlapping(getEdges(first.rect), getEdges(second.rect)),
          )
          .map(second => [first.id, second.id]),
      );
      expect(overlappingPairs).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

test('every text needs no more lines than its rectangle holds', () => {
  fc.assert(
    fc.property(stages, stage => {
      const texts = getForegroundElements(stage).filter(
        ({ kind }) => kind === 'text',
      );
      for (const { text, fontSize, lineHeight, rect } of texts) {
        const minLineCount = text
          .split('\n')
          .map(line => estimateTextWidth(line.replace(/ /g, '')) * fontSize)
          .reduce(
            (sum, width) => sum + Math.ceil(width / (rect.width + TOLERANCE)),
            0,
          );
        expect(fontSize).toBeGreaterThan(0);
        expect(minLineCount * lineHeight).toBeLessThanOrEqual(rect.height);
      }
    }),
    RUN_OPTIONS,
  );
});
