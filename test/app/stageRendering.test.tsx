import { showNote } from '../../src/domain/changes/noteChanges';
import { startTimer } from '../../src/domain/changes/timerChanges';
import { advanceTime } from '../support/fakeTime';
import { setTitles } from '../support/stageScene';
import { startSession } from '../support/testNetwork';

const mockRenders = [];

// Puts a Profiler inside the real component's memo boundary.
jest.mock('../../src/components/Stage/StageElementView', () => {
  const { memo, Profiler } = jest.requireActual('react');
  const { type: Content, compare } = jest.requireActual(
    '../../src/components/Stage/StageElementView',
  ).StageElementView;
  const { useServices } = jest.requireActual('../../src/hooks/useServices');
  const ProfiledContent = props => {
    const { screen } = useServices();
    const recordRender = id => mockRenders.push({ id, screen });
    return (
      <Profiler id={props.element.id} onRender={recordRender}>
        <Content {...props} />
      </Profiler>
    );
  };
  return { StageElementView: memo(ProfiledContent, compare) };
});

const startFullStage = async () => {
  const { host, addDevice } = await startSession();
  const display = await addDevice('Display');
  await host.applyChange(setTitles('Opening talk'));
  await host.applyChange(showNote('Two more questions'));
  return { host, display };
};

/** Skips the first seconds, in which the clock offset settles. */
const recordRenders = async (display, durationMs) => {
  await advanceTime(10_000);
  mockRenders.length = 0;
  await advanceTime(durationMs);
  // The Controller's preview draws a stage too.
  return mockRenders
    .filter(({ screen }) => screen === display.services.screen)
    .map(({ id }) => id);
};

test('a running timer renders only the time and its progress, once a second', async () => {
  const { host, display } = await startFullStage();
  await host.applyChange(startTimer());
  expect(await recordRenders(display, 20_000)).toEqual(
    Array(20).fill(['stage-timer', 'stage-progress']).flat(),
  );
});

test('heartbeats render nothing on an idle stage', async () => {
  const { display } = await startFullStage();
  expect(await recordRenders(display, 20_000)).toEqual([]);
});
