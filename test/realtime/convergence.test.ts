import fc from 'fast-check';
import { isDeepEqual } from '../../src/domain/json';
import { advanceTime, startSimulation } from './support/simulation';

const TIE_WINDOW_MS = 2000;
const SECTION_NAMES = ['page', 'notes', 'timer'];
const DEVICE_COUNT = 5;
const deviceIndex = fc.nat(DEVICE_COUNT - 1);

const stepArbitrary = fc.record({
  deviceIndex,
  action: fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...SECTION_NAMES) },
    { weight: 3, arbitrary: fc.constantFrom('goOffline', 'goSilent') },
    { weight: 4, arbitrary: fc.constant('restore') },
    { weight: 1, arbitrary: fc.constant('depart') },
  ),
  pauseMs: fc.constantFrom(0, 0, 20, 300, 1500, 4000),
});

const scenarioArbitrary = fc.record({
  controllerCount: fc.integer({ min: 2, max: 4 }),
  deviceSecrets: fc.uniqueArray(fc.uuid({ version: 4 }), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  randomBytes: fc.infiniteStream(fc.noBias(fc.nat(0xff))),
  steps: fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
});

const startDevices = async ({
  controllerCount,
  deviceSecrets,
  randomBytes,
}) => {
  const getRandomByte = () => randomBytes.next().value;
  const getOptions = index => ({
    deviceSecret: deviceSecrets[index],
    getRandomBytes: length => Uint8Array.from({ length }, getRandomByte),
  });
  const { host, addDevice, grantPro } = await startSimulation(getOptions(0));
  grantPro();
  const controllers = [host];
  for (let index = 1; index < controllerCount; index++) {
    controllers.push(await addDevice('controller', getOptions(index)));
  }
  const display = await addDevice('display', getOptions(controllerCount));
  const latency = { delayMs: 10, jitterMs: 300 };
  for (const { link } of [...controllers, display]) {
    link.setFaults({
      uplink: latency,
      downlink: latency,
      duplicationProbability: 0.1,
      getRandomFraction: () => getRandomByte() / 256,
    });
  }
  return { controllers, display };
};

/** Returns the remaining devices, and each state that a controller held. */
const runScenario = async scenario => {
  const { controllers, display } = await startDevices(scenario);
  const seenStates = new Map(controllers.map(device => [device, []]));
  for (const device of controllers) {
    device.onStateChange = state => seenStates.get(device).push(state);
  }
  let devices = [display, ...controllers];
  for (const [changeId, step] of scenario.steps.entries()) {
    const { action, pauseMs } = step;
    const device = devices[step.deviceIndex % devices.length];
    if (action in device.link) {
      device.link[action]();
    } else if (device !== display && action !== 'depart') {
      device.controller.applyChange(state => ({
        [action]: { ...state[action], changeId },
      }));
    } else if (device !== display && devices.length > 2) {
      device.stop();
      devices = devices.filter(other => other !== device);
      seenStates.delete(device);
    }
    await advanceTime(pauseMs);
  }
  devices.forEach(({ link }) => link.restore());
  await advanceTime(30_000);
  devices.forEach(device => device.stop());
  return { devices, seenStates: [...seenStates.values()].flat() };
};

const isKeptOrSuperseded = (seenState, finalState, name) => {
  const seen = seenState.sectionVersions[name];
  const final = finalState.sectionVersions[name];
  if (isDeepEqual(seenState[name], finalState[name])) return true;
  return final.changedAt >= seen.changedAt - TIE_WINDOW_MS;
};

test('devices converge, and lose a change only to a later or simultaneous one', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    const { devices, seenStates } = await runScenario(scenario);
    const finalState = devices[0].state;

    for (const { state } of devices) expect(state).toEqual(finalState);
    for (const name of SECTION_NAMES) {
      const lostStates = seenStates.filter(
        state => !isKeptOrSuperseded(state, finalState, name),
      );
      expect(lostStates).toEqual([]);
    }
  });

  await fc.assert(property, { seed: 20270110, numRuns: 60 });
}, 120_000);
