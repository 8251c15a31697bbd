import { NOW } from '../../../test/support/sessionState';
import {
  buildScene,
  editStyle,
  setTitles,
} from '../../../test/support/stageScene';
import { flashStage, showNote } from '../changes/noteChanges';
import { setPage } from '../changes/pageChanges';
import {
  identifyDisplay,
  setBlank,
  setLogo,
  setStageOptions,
} from '../changes/stageChanges';
import { pauseTimer, setDuration, startTimer } from '../changes/timerChanges';

const DIGIT_HEIGHT_EM = 0.7;
const PORTRAIT_PHONE = { width: 390, height: 844 };
const showLogo = setLogo({ id: 'a'.repeat(32), visible: true });

const getFontSize = (scene, id) => {
  const element = scene.getElement(id);
  return element.fontSize ?? element.runs[0].fontSize;
};

test.each([
  ['no insets', { top: 0, right: 0, bottom: 0, left: 0 }],
  ['a notch', { top: 0, right: 47, bottom: 21, left: 47 }],
])(
  '"11:52" at 844×390 is at least 52 percent of the height, with %s',
  (_name, insets) => {
    const scene = buildScene([setDuration(712_000)], { insets });
    expect(
      (getFontSize(scene, 'stage-timer') * DIGIT_HEIGHT_EM) / 390,
    ).toBeGreaterThanOrEqual(0.52);
  },
);

test.each(['regular', 'bold'])(
  '1:11 and 8:08 are equally wide in %s',
  weight => {
    const getRect = durationMs =>
      buildScene([editStyle({ weight }), setDuration(durationMs)]).getElement(
        'stage-timer',
      ).rect;
    expect(getRect(71_000)).toEqual(getRect(488_000));
  },
);

test('the digits keep one size from 10:00 to overtime', () => {
  const fontSizes = [0, 1000, 599_000, 601_000].map(elapsedMs =>
    getFontSize(
      buildScene([setDuration(600_000), startTimer()], {
        size: PORTRAIT_PHONE,
        now: NOW + elapsedMs,
      }),
      'stage-timer',
    ),
  );
  expect(new Set(fontSizes).size).toBe(1);
});

test.each(['timer', 'page', 'split'])(
  'the page reads "12 / 40" in the %s layout',
  layout => {
    const scene = buildScene([
      editStyle({ layout }),
      setPage({ current: 12, total: 40 }),
    ]);
    expect(scene.getElement('stage-page').runs.map(run => run.text)).toEqual([
      '12',
      ' / 40',
    ]);
  },
);

describe.each(['stage-timer', 'stage-page', 'stage-notes', 'stage-title'])(
  'the text scale on %s',
  id => {
    const getScaledSize = scale =>
      getFontSize(
        buildScene([
          editStyle({ scale }),
          showNote('Louder'),
          setTitles('Talk'),
        ]),
        id,
      );

    test('halves it at 50%', () => {
      expect(getScaledSize(50)).toBeCloseTo(getScaledSize(100) / 2);
    });

    test('grows it at 200%', () => {
      expect(getScaledSize(200)).toBeGreaterThan(getScaledSize(100));
    });
  },
);

test('the page fills the stage when the timer is off', () => {
  const scene = buildScene([setStageOptions({ showTimer: false })]);
  expect(getFontSize(scene, 'stage-page') * DIGIT_HEIGHT_EM).toBeGreaterThan(
    390 / 2,
  );
});

test('overtime replaces the progress bar with a frame', () => {
  const { ids } = buildScene([startTimer()], { now: NOW + 342_000 });
  expect(ids).toContain('stage-overtime-frame');
  expect(ids).not.toContain('stage-progress');
});

test('the progress bar shows the share that remains', () => {
  const { getElement } = buildScene([startTimer()], { now: NOW + 225_000 });
  expect(getElement('stage-progress').rect.width).toBeCloseTo(
    getElement('stage-progress-track').rect.width / 4,
  );
});

test('"Paused" takes the headline, and the title stays below it', () => {
  const { getElement } = buildScene([
    setTitles('Talk'),
    startTimer(),
    pauseTimer(),
  ]);
  expect(getElement('stage-paused').text).toBe('Paused');
  expect(getElement('stage-detail').text).toBe('Talk');
});

test('the connection tag moves no text', () => {
  const changes = [setTitles('Talk'), showNote('Louder')];
  const texts = buildScene(changes).elements.filter(
    ({ kind }) => kind !== 'box',
  );
  expect(
    buildScene(changes, { connectionTag: 'Reconnecting' }).elements,
  ).toEqual(expect.arrayContaining(texts));
});

test('the logo replaces the readings', () => {
  expect(buildScene([showLogo]).ids).toEqual(['stage-logo']);
});

test('Blank is black but for the dot, whatever else is going on', () => {
  const scene = buildScene(
    [
      editStyle({ bg: '#FFFFFF' }),
      showLogo,
      flashStage(),
      identifyDisplay('lectern'),
      setBlank(true),
    ],
    { connectionTag: 'Reconnecting' },
  );
  expect(scene).toMatchObject({
    background: '#000000',
    ids: ['stage-blank-dot'],
  });
});

test("Blank's dot shows the connection", () => {
  const getDotColor = connectionTag =>
    buildScene([setBlank(true)], { connectionTag }).getElement(
      'stage-blank-dot',
    ).fill;
  expect(getDotColor('Reconnecting')).not.toBe(getDotColor(null));
});

test('a stage with no area has no elements', () => {
  expect(buildScene([], { size: { width: 0, height: 0 } }).ids).toEqual([]);
});
