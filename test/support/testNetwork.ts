import { createInMemoryRelay } from '../relay/inMemoryRelay';
import { installFakeTime } from './fakeTime';
import { createTestDevice } from './testDevice';

/** An in-memory relay and its devices, in fake time. */
export const createTestNetwork = () => {
  installFakeTime();
  const relay = createInMemoryRelay();

  /** Not launched yet, so that a test can prepare its services. */
  const createDevice = (clockErrorMs = 0) =>
    createTestDevice(relay, clockErrorMs);

  const launchDevice = async (clockErrorMs = 0) => {
    const device = createDevice(clockErrorMs);
    await device.launch();
    return device;
  };

  return { relay, createDevice, launchDevice };
};

/** A host on the Controller of a new session, and a way to add devices. */
export const startSession = async (name = 'Sunday service') => {
  const network = createTestNetwork();
  const host = await network.launchDevice();
  const credentials = await host.createSession(name);

  const addDevice = async (
    role: 'Display' | 'Controller',
    deviceName?: string,
  ) => {
    const device = await network.launchDevice();
    await device.joinSession(credentials, role, deviceName);
    return device;
  };

  return { ...network, host, credentials, addDevice };
};
