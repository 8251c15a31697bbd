import { startTimer } from '../../src/domain/changes/timerChanges';
import * as joinLink from '../../src/domain/input/joinLink';
import { startSession } from '../support/testNetwork';

/** Returns a running host whose Share screen throws when it renders. */
const startWithBrokenScreen = async () => {
  const { host } = await startSession();
  await host.applyChange(startTimer());
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(joinLink, 'formatJoinLink').mockImplementation(() => {
    throw new Error('Injected render error.');
  });
  return host;
};

afterEach(() => jest.restoreAllMocks());

test('a render error returns to the running session by itself', async () => {
  const host = await startWithBrokenScreen();
  await host.press('Share');
  expect(host.view.getByRole('button', { name: 'Pause' })).toBeEnabled();
});

test('a repeated error waits for the user, then returns to the session', async () => {
  const host = await startWithBrokenScreen();
  await host.press('Share');
  await host.press('Share');
  expect(host.view.getByText('Something went wrong')).toBeOnTheScreen();

  await host.press('Return to session');
  expect(host.view.getByRole('button', { name: 'Pause' })).toBeEnabled();
});
