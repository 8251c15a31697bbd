import { setDuration } from '../../src/domain/changes/timerChanges';
import { advanceTime } from '../support/fakeTime';
import { createTestNetwork, startSession } from '../support/testNetwork';

test('a fresh install has no recent session', async () => {
  const device = await createTestNetwork().launchDevice();
  expect(device.view.getByText('No sessions yet')).toBeOnTheScreen();
});

test('Back on the Controller goes Home, with the session live and one tap away', async () => {
  const { host, credentials, addDevice } = await startSession();
  await host.press('Back');
  const display = await addDevice('Display');
  expect(display.state.session.code).toBe(credentials.code);

  await host.press('Return to session');
  expect(host.view.getByRole('button', { name: 'Start' })).toBeEnabled();
});

test('the only controller rejoins from Recent with its duration, code and PIN', async () => {
  const { host, credentials } = await startSession();
  await host.applyChange(setDuration(720_000));
  await host.kill();
  await host.launch();

  await host.press('Sunday service');
  await advanceTime(1500);
  expect(host.view.getByText('12:00')).toBeOnTheScreen();
  expect(
    host.view.getByText(`${credentials.code} · PIN ${credentials.pin}`),
  ).toBeOnTheScreen();
});

test('a recent session reopens in the last role used', async () => {
  const { addDevice } = await startSession();
  const display = await addDevice('Display');
  await display.kill();
  await display.launch();

  await display.press('Sunday service');
  expect(display.store.getState().session.membership.role).toBe('display');
});

test('removing a recent session deletes its PIN and state from the device', async () => {
  const { host, credentials } = await startSession();
  await host.kill();
  await host.launch();

  await host.press('Edit');
  await host.press('Remove Sunday service');
  await host.press('Remove');
  expect(host.view.getByText('No sessions yet')).toBeOnTheScreen();
  expect([...host.services.storage.items].join()).not.toContain(
    credentials.code,
  );
});

test('Create session asks before leaving the live one', async () => {
  const { host, credentials } = await startSession();
  await host.press('Back');
  await host.press('Create session');
  await host.press('Stay');
  expect(host.store.getState().session.membership.code).toBe(credentials.code);
});
