import { MINUTE_MS } from '../../src/domain/time';
import { advanceTime, getEvents, startSimulation } from './support/simulation';

const sendWrongPins = async ({ code, createDevice }, attemptCount) => {
  const device = createDevice();
  for (let index = 0; index < attemptCount; index++) {
    device.startDisplay(code, { pin: '9999' });
    await advanceTime();
  }
};

const startLockedOut = async () => {
  const simulation = await startSimulation();
  await sendWrongPins(simulation, 20);
  return simulation;
};

test('20 wrong PINs lock out the right PIN and tell the operator', async () => {
  const { host, addDevice } = await startLockedOut();

  expect((await addDevice('display')).status.reason).toBe('locked');
  expect(getEvents(host, 'pinLockoutChanged')).toEqual([
    { type: 'pinLockoutChanged', isLockedOut: true },
  ]);
});

test('wrong PINs older than 10 minutes do not count', async () => {
  const simulation = await startSimulation();
  await sendWrongPins(simulation, 19);
  await advanceTime(10 * MINUTE_MS);
  await sendWrongPins(simulation, 19);

  expect((await simulation.addDevice('display')).status.phase).toBe('online');
});

test('the lockout ends after 10 minutes', async () => {
  const { host, addDevice } = await startLockedOut();
  await advanceTime(10 * MINUTE_MS);

  expect(getEvents(host, 'pinLockoutChanged').at(-1).isLockedOut).toBe(false);
  expect((await addDevice('display')).status.phase).toBe('online');
});

test('the operator can lift the lockout', async () => {
  const { host, addDevice } = await startLockedOut();
  host.controller.liftPinLockout();

  expect((await addDevice('display')).status.phase).toBe('online');
});
