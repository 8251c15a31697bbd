import { randomBytes, randomUUID } from 'node:crypto';
import { createApiClient } from '../../src/api/client';
import { createSessionState } from '../../src/domain/session/createState';
import { generateDisplayKey } from '../../src/domain/session/identity';
import type { SessionState } from '../../src/domain/session/types';
import { createControllerClient } from '../../src/realtime/controllerClient';
import { createDisplayClient } from '../../src/realtime/displayClient';
import type { Runtime } from '../../src/realtime/runtime';
import type {
  ConnectionStatus,
  ControllerClient,
  DisplayClient,
  Peer,
  ResumeData,
  SessionEvent,
  SessionStore,
} from '../../src/realtime/types';

export const TEST_PIN = '0042';

type DeviceOptions = {
  serverUrl: string;
  network: Pick<Runtime, 'openSocket' | 'fetch'>;
  name?: string;
  deviceSecret?: string;
  getRandomBytes?: Runtime['getRandomBytes'];
};

/** A real session client, on a plain store that survives a relaunch. */
export class ClientDevice {
  state: SessionState | null = null;
  resumeData: ResumeData = {
    sessionToken: null,
    publicUrl: null,
    clockOffsetMs: null,
    signedState: null,
  };
  status: ConnectionStatus = { phase: 'connecting' };
  peers: Peer[] = [];
  readonly phases: ConnectionStatus['phase'][] = [];
  readonly events: SessionEvent[] = [];
  /** Added to the wall clock. A change is a step of that clock. */
  clockErrorMs = 0;
  /** Subtracted from the monotonic clock, which stops in sleep. */
  sleptMs = 0;
  onStateChange: (state: SessionState) => void = () => {};
  readonly deviceSecret: string;
  readonly deviceId: string;
  private readonly runtime: Runtime;
  private activeClient?: ControllerClient | DisplayClient;

  readonly store: SessionStore = {
    getState: () => this.state,
    setState: state => {
      this.state = state;
      this.onStateChange(state);
    },
    setStatus: status => {
      this.status = status;
      this.phases.push(status.phase);
    },
    setPeers: peers => (this.peers = peers),
    setResumeData: resumeData => (this.resumeData = resumeData),
    handleEvent: event => this.events.push(event),
  };

  constructor(private readonly options: DeviceOptions) {
    this.deviceSecret = options.deviceSecret ?? randomUUID();
    this.runtime = {
      openSocket: url => options.network.openSocket(url),
      fetch: request => options.network.fetch(request),
      getWallTime: () => Date.now() + this.clockErrorMs,
      getMonotonicTime: () => performance.now() - this.sleptMs,
      getRandomBytes: options.getRandomBytes ?? randomBytes,
    };
    this.deviceId = this.createApi().deviceId;
  }

  get client() {
    if (!this.activeClient) throw new Error('The device has no client yet');
    return this.activeClient;
  }

  get controller() {
    return this.client as ControllerClient;
  }

  get display() {
    return this.client as DisplayClient;
  }

  /** Starts a controller on a new session, and resolves with its code. */
  async createSession(): Promise<string> {
    const { code, sessionToken } = await this.createApi().createSession();
    this.resumeData = { ...this.resumeData, sessionToken };
    this.state = createSessionState({
      code,
      name: '',
      ownerId: this.deviceId,
      displayKey: generateDisplayKey(this.runtime.getRandomBytes),
      clockFormat: { utcOffsetMinutes: 0, hour12: false },
      now: this.runtime.getWallTime(),
    });
    this.startController(code, { isNewSession: true });
    return code;
  }

  startController(code: string, { pin = TEST_PIN, isNewSession = false } = {}) {
    const options = { ...this.relaunch(code), pin, isNewSession };
    this.activeClient = createControllerClient(options);
  }

  startDisplay(
    code: string,
    secrets: { pin?: string | null; displayKey?: string } = {},
  ) {
    const { pin = TEST_PIN, displayKey = null } = secrets;
    const options = { ...this.relaunch(code), pin, displayKey };
    this.activeClient = createDisplayClient(options);
  }

  stop() {
    this.activeClient?.stop();
  }

  private createApi() {
    const { runtime, deviceSecret } = this;
    const { serverUrl } = this.options;
    return createApiClient({ runtime, serverUrl, deviceSecret });
  }

  private relaunch(code: string) {
    this.stop();
    this.status = { phase: 'connecting' };
    this.peers = [];
    const { runtime, store, resumeData } = this;
    const deviceName = this.options.name ?? 'Device';
    const api = this.createApi();
    return { runtime, api, store, code, deviceName, resumeData };
  }
}
