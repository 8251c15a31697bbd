import { extendPro } from '../../../src/domain/changes/sessionChanges';
import { startTimer } from '../../../src/domain/changes/timerChanges';
import type { SessionChange } from '../../../src/domain/session/types';
import { DAY_MS } from '../../../src/domain/time';
import { ClientDevice } from '../../support/clientDevice';
import { startFaultProxy, type FaultProxy } from '../../support/faultProxy';
import { realNetwork } from '../../support/realNetwork';
import { waitForAssertion } from '../../support/waitForAssertion';

export const FAULT_TEST_TIMEOUT_MS = 120_000;
/** The product's promise: devices read the same second, within 1 s. */
export const MAX_CLOCK_ERROR_MS = 1000;
const STAGE_SAMPLE_INTERVAL_MS = 50;

type ProxiedDevice = ClientDevice & { proxy: FaultProxy };

export const waitForPhase = (device: ClientDevice, phase: string) =>
  waitForAssertion(() => expect(device.status.phase).toBe(phase));

/** Retries while the controller is offline, as its operator would. */
export const applyWhenOnline = (device: ClientDevice, change: SessionChange) =>
  waitForAssertion(() =>
    expect(device.controller.applyChange(change)).toBe('applied'),
  );

export const waitForConvergence = (devices: ClientDevice[]) =>
  waitForAssertion(() => {
    for (const { status, state } of devices) {
      expect(status.phase).toBe('online');
      expect(state).toEqual(devices[0].state);
    }
  });

/** Resolves when each device has noticed its reset. */
export const resetConnections = (devices: ProxiedDevice[]) =>
  Promise.all(
    devices.map(({ proxy, events }) => {
      const eventCount = events.length;
      proxy.resetConnections();
      return waitForAssertion(() =>
        expect(events.slice(eventCount)).toContainEqual(
          expect.objectContaining({ type: 'socketClosed' }),
        ),
      );
    }),
  );

/** A host, an operator and a display, each behind its own fault proxy. */
export class Show {
  host: ProxiedDevice;
  operator: ProxiedDevice;
  display: ProxiedDevice;
  readonly devices: ProxiedDevice[] = [];
  /** Each sample at which the display's timer was missing or wrong. */
  readonly stageFaults: string[] = [];
  private stageSampler?: NodeJS.Timeout;

  /** Both lists are in the order host, operator, display. */
  async start(serverUrls: string[], clockErrorsMs = [0, 0, 0]) {
    for (const [index, clockErrorMs] of clockErrorsMs.entries()) {
      const proxy = await startFaultProxy(
        serverUrls[index % serverUrls.length],
      );
      const options = { serverUrl: proxy.url, network: realNetwork };
      this.devices.push(
        Object.assign(new ClientDevice(options), { proxy, clockErrorMs }),
      );
    }
    [this.host, this.operator, this.display] = this.devices;

    const code = await this.host.createSession();
    await applyWhenOnline(this.host, extendPro(Date.now() + DAY_MS));
    await applyWhenOnline(this.host, startTimer());
    this.operator.startController(code);
    this.display.startDisplay(code);
    await waitForConvergence(this.devices);
    this.stageSampler = setInterval(
      () => this.sampleStage(),
      STAGE_SAMPLE_INTERVAL_MS,
    );
    return this;
  }

  async stop() {
    clearInterval(this.stageSampler);
    this.devices.forEach(device => device.stop());
    await Promise.all(this.devices.map(({ proxy }) => proxy.stop()));
  }

  private sampleStage() {
    const { state, client } = this.display;
    const status = state?.timer.status;
    const errorMs = client.getSessionTime() - Date.now();
    if (status !== 'running' || Math.abs(errorMs) > MAX_CLOCK_ERROR_MS) {
      this.stageFaults.push(`status ${status}, clock error ${errorMs} ms`);
    }
  }
}
