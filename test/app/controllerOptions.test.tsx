import { appendSegments } from '../../src/domain/changes/rundownChanges';
import { parseRundown } from '../../src/domain/rundown/parseRundown';
import { getButton, pressInOrder } from '../support/controllerSteps';
import { startSession } from '../support/testNetwork';

const startWithRundown = async () => {
  const { host } = await startSession();
  await host.applyChange(
    appendSegments(parseRundown('Welcome,5\nTalk,20').segments),
  );
  return host;
};

test('Blank clears the stage, and the button says so', async () => {
  const { host, addDevice } = await startSession();
  const display = await addDevice('Display');
  await host.press('Blank');
  expect(display.view.queryByTestId('stage-timer')).toBeNull();
  await host.press('Stage is blank');
  expect(display.view.getByTestId('stage-timer')).toBeVisible();
});

test.each([
  ['Show timer', 'stage-timer', 'controller-timer'],
  ['Show page', 'stage-page', 'controller-page'],
])(
  '"%s" off removes it from the stage and the Controller',
  async (name, stageId, cardId) => {
    const { host, addDevice } = await startSession();
    const display = await addDevice('Display');
    await host.press(name, 'switch');
    expect(display.view.queryByTestId(stageId)).toBeNull();
    expect(host.view.queryByTestId(cardId)).toBeNull();
  },
);

test.each([
  ['Show timer', 'Show page'],
  ['Show page', 'Show timer'],
])('with "%s" off, "%s" cannot be turned off', async (name, otherName) => {
  const { host } = await startSession();
  await host.press(name, 'switch');
  expect(host.view.getByRole('switch', { name: otherName })).toBeDisabled();
});

test('the wall clock appears only once it is confirmed', async () => {
  const { host } = await startSession();
  await host.press('Show wall clock', 'switch');
  expect(host.state.stageOptions.showWallClock).toBe(false);
  await host.press('Show clock');
  expect(host.state.stageOptions.showWallClock).toBe(true);
});

test('the next title is an option only with a rundown', async () => {
  const { host } = await startSession();
  expect(
    host.view.queryByRole('switch', { name: 'Show next title' }),
  ).toBeNull();
});

test('"Show next title" changes the session', async () => {
  const host = await startWithRundown();
  await host.press('Show next title', 'switch');
  expect(host.state.stageOptions.showNextTitle).toBe(true);
});

test('the timer card names the current segment', async () => {
  const host = await startWithRundown();
  await pressInOrder(host, 'Next segment', 'Load');
  expect(host.view.getByText('1 of 2 · Welcome')).toBeVisible();
});

test('a set list with no timer keeps "Next segment"', async () => {
  const host = await startWithRundown();
  await host.press('Show timer', 'switch');
  expect(getButton(host, 'Next segment')).toBeEnabled();
});
