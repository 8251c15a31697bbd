import { showNote } from '../../src/domain/changes/noteChanges';
import { startTimer } from '../../src/domain/changes/timerChanges';
import { advanceTime } from '../support/fakeTime';
import { setTitles } from '../support/stageScene';
import { startSession } from '../support/testNetwork';

const mockRenderedIds = [];

// Puts a Profiler inside the real component's memo boundary.
jest.mock('../../src/components/Stage/StageElementView', () => {
  const { memo, Profiler } = jest.requireActual('react');
  const { type: Content, compare } = jest.requireActual(
    '../../src/components/Stage/StageElementView',
  ).StageElementView;
  const ProfiledContent = props => (
    <Profiler id={props.element.id} onRender={id => mockRenderedIds.push(id)}>
      <Content {...props} />
    </Profiler>
  );
  return { StageElementView: memo(ProfiledContent, compare) };
});

const startFullStage = async () => {
  const { host, addDevice } = await startSession();
  await addDevice('Display');
  await host.applyChange(setTitles('Opening talk'));
  await host.applyChange(showNote('Two more questions'));
  return host;
};

/** Skips the first seconds, in which the clock offset settles. */
const recordRenders = async durationMs => {
  await advanceTime(10_000);
  mockRenderedIds.length = 0;
  await advanceTime(durationMs);
  return mockRenderedIds;
};

test('a running timer renders only the time and its progress, once a second', async () => {
  const host = await startFullStage();
  await host.applyChange(startTimer());
  expect(await recordRenders(20_000)).toEqual(
    Array(20).fill(['stage-timer', 'stage-progress']).flat(),
  );
});

test('heartbeats render nothing on an idle stage', async () => {
  await startFullStage();
  expect(await recordRenders(20_000)).toEqual([]);
});
