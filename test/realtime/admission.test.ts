import { setJoinLocked } from '../../src/domain/changes/sessionChanges';
import { MINUTE_MS } from '../../src/domain/time';
import { advanceTime, getEvents, startSimulation } from './support/simulation';

const getDenial = (reason, isRetrying = false) => ({
  phase: 'denied',
  reason,
  isRetrying,
});

describe('a first join', () => {
  test('gives a display the state and a session token', async () => {
    const { host, addDevice } = await startSimulation();
    const display = await addDevice('display');

    expect(display.phases).toEqual(['syncing', 'online']);
    expect(display.state).toEqual(host.state);
    expect(display.resumeData.sessionToken).toEqual(expect.any(String));
  });

  test('with a wrong PIN is denied and receives no state', async () => {
    const { code, createDevice } = await startSimulation();
    const display = createDevice();
    display.startDisplay(code, { pin: '9999' });
    await advanceTime(MINUTE_MS);

    expect(display.status).toEqual(getDenial('pin'));
    expect(display.state).toBeNull();
    expect(getEvents(display, 'socketClosed')).toHaveLength(1);
  });

  test('with the display key is accepted', async () => {
    const { host, code, createDevice } = await startSimulation();
    const display = createDevice();
    const { displayKey } = host.state.session;
    display.startDisplay(code, { pin: null, displayKey });
    await advanceTime();

    expect(display.status.phase).toBe('online');
  });

  test('with neither a PIN nor a key is denied', async () => {
    const { code, createDevice } = await startSimulation();
    const display = createDevice();
    display.startDisplay(code, { pin: null });
    await advanceTime();

    expect(display.status).toEqual(getDenial('pin'));
  });

  test('is denied while joining is locked', async () => {
    const { host, addDevice } = await startSimulation();
    host.controller.applyChange(setJoinLocked(true));

    expect((await addDevice('display')).status).toEqual(getDenial('locked'));
  });

  test('waits for an absent host, and completes when it returns', async () => {
    const { host, addDevice } = await startSimulation();
    host.link.goSilent();
    const display = await addDevice('display');
    await advanceTime(MINUTE_MS);
    expect(display.phases).toEqual(['waitingForHost']);

    host.link.restore();
    await advanceTime(8000);
    expect(display.status.phase).toBe('online');
  });

  test('is answered 1 s after a controller rejoins, not earlier', async () => {
    const { host, code, addDevice } = await startSimulation();
    host.startController(code);
    await advanceTime();
    const display = await addDevice('display');
    expect(display.status.phase).toBe('connecting');

    await advanceTime(1000);
    expect(display.status.phase).toBe('online');
  });

  test('of a controller is announced, and its resumption is not', async () => {
    const { relay, host, addDevice } = await startSimulation();
    await addDevice('controller', { name: 'Lights' });
    relay.restart();
    await advanceTime(3000);

    expect(getEvents(host, 'controllerJoined')).toEqual([
      { type: 'controllerJoined', name: 'Lights' },
    ]);
  });
});

describe('the device limit', () => {
  test('denies a second display and tells the operator', async () => {
    const { host, addDevice } = await startSimulation();
    await addDevice('display');
    const extra = await addDevice('display', { name: 'Balcony' });

    expect(extra.status).toEqual(getDenial('limit'));
    expect(getEvents(host, 'limitReached')).toEqual([
      { type: 'limitReached', name: 'Balcony', role: 'display' },
    ]);
  });

  test('gives the last slot to one of two simultaneous joins', async () => {
    const { addDevice } = await startSimulation();
    const displays = await Promise.all([
      addDevice('display'),
      addDevice('display'),
    ]);

    const phases = displays.map(({ status }) => status.phase);
    expect(phases.sort()).toEqual(['denied', 'online']);
  });

  test('frees a slot as soon as its device leaves', async () => {
    const { addDevice } = await startSimulation();
    (await addDevice('display')).client.leave();
    await advanceTime();

    expect((await addDevice('display')).status.phase).toBe('online');
  });

  test('keeps admitted displays through a restart after Pro ends', async () => {
    const { relay, addDevice, grantPro } = await startSimulation();
    grantPro(MINUTE_MS);
    const displays = [await addDevice('display'), await addDevice('display')];
    await advanceTime(2 * MINUTE_MS);
    relay.restart();
    await advanceTime(6000);

    expect(displays.map(({ status }) => status.phase)).toEqual([
      'online',
      'online',
    ]);
  });
});

describe('a display that returns after another took its slot', () => {
  const displaceDisplay = async () => {
    const simulation = await startSimulation();
    const display = await simulation.addDevice('display');
    display.link.goOffline();
    await advanceTime(MINUTE_MS);
    const successor = await simulation.addDevice('display');
    display.link.restore();
    display.client.reconnectNow();
    await advanceTime();
    return { ...simulation, display, successor };
  };

  test('retries every 10 s with a steady status', async () => {
    const { display } = await displaceDisplay();
    display.phases.length = 0;
    display.events.length = 0;
    await advanceTime(31_000);

    expect(display.status).toEqual(getDenial('limit', true));
    expect(display.phases).toEqual([]);
    expect(getEvents(display, 'socketClosed')).toHaveLength(3);
  });

  test('is reported to the operator once', async () => {
    const { host } = await displaceDisplay();
    await advanceTime(31_000);

    expect(getEvents(host, 'limitReached')).toHaveLength(1);
  });

  test('is online again once the slot is free', async () => {
    const { display, successor } = await displaceDisplay();
    successor.client.leave();
    await advanceTime(11_000);

    expect(display.status.phase).toBe('online');
  });
});
