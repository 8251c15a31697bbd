import { extendPro } from '../../../src/domain/changes/sessionChanges';
import type { Role } from '../../../src/domain/session/types';
import { DAY_MS } from '../../../src/domain/time';
import { readTimer } from '../../../src/domain/timer/readTimer';
import { createInMemoryRelay } from '../../relay/inMemoryRelay';
import type { Link } from '../../relay/link';
import { ClientDevice } from '../../support/clientDevice';

type SimulatedDevice = ClientDevice & { link: Link };

type DeviceOptions = Partial<
  Omit<ConstructorParameters<typeof ClientDevice>[0], 'serverUrl' | 'network'>
>;

/** Long enough for a join and its clock samples on a link with no delay. */
const SETTLE_MS = 200;

export const advanceTime = (durationMs = SETTLE_MS) =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Real clients on the in-memory relay, in fake time, with a live session. */
export const startSimulation = async (hostOptions: DeviceOptions = {}) => {
  jest.useFakeTimers({
    now: Date.UTC(2027, 0, 10, 10),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const relay = createInMemoryRelay();

  const createDevice = (options: DeviceOptions = {}): SimulatedDevice => {
    const link = relay.createLink();
    const { serverUrl } = relay;
    const device = new ClientDevice({ ...options, serverUrl, network: link });
    return Object.assign(device, { link });
  };

  const host = createDevice({ name: 'Host', ...hostOptions });
  const creation = host.createSession();
  await advanceTime();
  const code = await creation;

  const addDevice = async (role: Role, options?: DeviceOptions) => {
    const device = createDevice(options);
    if (role === 'display') device.startDisplay(code);
    else device.startController(code);
    await advanceTime();
    return device;
  };

  const grantPro = (durationMs = 7 * DAY_MS) =>
    host.controller.applyChange(extendPro(Date.now() + durationMs));

  return { relay, host, code, createDevice, addDevice, grantPro };
};

export const getTimerText = ({ state, client }: ClientDevice) =>
  readTimer(state.timer, client.getSessionTime(), state.stageOptions).text;

export const getClockError = ({ client }: ClientDevice) =>
  client.getSessionTime() - Date.now();

export const getSentMessages = ({ link }: SimulatedDevice, type: string) =>
  link.frames.uplink
    .map(frame => JSON.parse(frame))
    .filter(message => message.type === type);

export const getEvents = ({ events }: ClientDevice, type: string) =>
  events.filter(event => event.type === type);

/** Forgets the frames so far, so that a test sees only the later ones. */
export const clearFrames = ({ link }: SimulatedDevice) => {
  link.frames.uplink.length = 0;
  link.frames.downlink.length = 0;
};

/** The device's latest socket, for frames that a real relay does not send. */
export const interceptSocket = ({ link }: SimulatedDevice) => {
  const openSocket = jest.spyOn(link, 'openSocket');
  const getSocket = () => openSocket.mock.results.at(-1).value;
  return {
    getOpenCount: () => openSocket.mock.calls.length,
    receiveFrame: (data: unknown) => getSocket().onmessage({ data }),
    receiveClose: (code: number) => getSocket().onclose({ code }),
  };
};
