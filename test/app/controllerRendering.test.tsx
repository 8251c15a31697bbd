import { appendSegments } from '../../src/domain/changes/rundownChanges';
import { parseRundown } from '../../src/domain/rundown/parseRundown';
import { pressInOrder } from '../support/controllerSteps';
import { advanceTime } from '../support/fakeTime';
import { startSession } from '../support/testNetwork';

const mockRenderedIds = [];

/** Wraps the export `name` of a module in a Profiler that records each render. */
function mockProfileExport(modulePath, name, getId) {
  const { Profiler } = jest.requireActual('react');
  const exports = jest.requireActual(modulePath);
  const Component = exports[name];
  const ProfiledComponent = props => (
    <Profiler id={getId(props)} onRender={id => mockRenderedIds.push(id)}>
      <Component {...props} />
    </Profiler>
  );
  return { ...exports, [name]: ProfiledComponent };
}

// Every card and control draws an AppText, which renders whenever its parent does.
jest.mock('../../src/components/Common/AppText', () =>
  mockProfileExport(
    '../../src/components/Common/AppText',
    'AppText',
    props => props.testID ?? String(props.children),
  ),
);
jest.mock('../../src/components/Common/ProgressBar', () =>
  mockProfileExport(
    '../../src/components/Common/ProgressBar',
    'ProgressBar',
    () => 'bar',
  ),
);
jest.mock('../../src/screens/Controller/ControllerScreen', () =>
  mockProfileExport(
    '../../src/screens/Controller/ControllerScreen',
    'ControllerScreen',
    () => 'commit',
  ),
);

/** Skips the first seconds, in which the clock offset settles. */
const recordRenders = async durationMs => {
  await advanceTime(10_000);
  mockRenderedIds.length = 0;
  await advanceTime(durationMs);
  return mockRenderedIds;
};

const RENDERS_OF_20_TICKS = Array(20)
  .fill(['controller-timer', 'bar', 'commit'])
  .flat();

test('a tick renders only the time and its bar', async () => {
  const { host, addDevice } = await startSession();
  await addDevice('Display');
  await pressInOrder(host, 'Show “Wrap up”', 'Start');
  expect(await recordRenders(20_000)).toEqual(RENDERS_OF_20_TICKS);
});

test('with 200 segments, a tick renders only the time and its bar', async () => {
  const { host } = await startSession();
  const { segments } = parseRundown('Talk,5\n'.repeat(200));
  await host.applyChange(appendSegments(segments));
  await pressInOrder(host, 'Next segment', 'Load and start');
  expect(await recordRenders(20_000)).toEqual(RENDERS_OF_20_TICKS);
});

test('heartbeats render nothing', async () => {
  const { addDevice } = await startSession();
  await addDevice('Display');
  await addDevice('Controller');
  expect(await recordRenders(20_000)).toEqual([]);
});
