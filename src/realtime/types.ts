import type { ApiClient } from '../api/client';
import type {
  DenialReason,
  Role,
  SessionChange,
  SessionState,
  StateVersion,
} from '../domain/session/types';
import type { Runtime } from './runtime';

export type ConnectionStatus =
  /** The first attempt is under way. */
  | { phase: 'connecting' }
  /** The server answers, but no controller does. Retries until stopped. */
  | { phase: 'waitingForHost' }
  /** Admitted, and waiting for the clock offset, a snapshot or an ack. */
  | { phase: 'syncing' }
  | { phase: 'online' }
  /** The connection was lost or the server is unreachable. Retries. */
  | { phase: 'reconnecting' }
  /** Only a display that was resuming retries. */
  | { phase: 'denied'; reason: DenialReason; isRetrying: boolean }
  /** This device joined from somewhere else. Stopped. */
  | { phase: 'replaced' }
  /** A controller disconnected this device. Stopped. */
  | { phase: 'removed' };

type DeviceHealth = {
  batteryPercent: number | null;
  charging: boolean;
  background: boolean;
  poorConnection: boolean;
};

export type Peer = DeviceHealth & {
  deviceId: string;
  name: string;
  role: Role;
  status: 'online' | 'stale' | 'offline';
  /** The state that its last presence named, or null before the first. */
  version: StateVersion | null;
};

/** What a device stores, beside the state, to resume with no controller. */
export type ResumeData = {
  sessionToken: string | null;
  /** The origin of join links. */
  publicUrl: string | null;
  clockOffsetMs: number | null;
  /** A display's proof that its state came from a controller. */
  signedState: { payload: string; signature: string } | null;
};

export type SessionEvent =
  /** A first join, not a resumed one. */
  | { type: 'controllerJoined'; name: string }
  | { type: 'limitReached'; name: string; role: Role }
  /** This controller has begun or ceased to refuse all PIN joins. */
  | { type: 'pinLockoutChanged'; isLockedOut: boolean }
  | { type: 'deliveryChanged'; hasUndeliveredChange: boolean }
  /** `code` is null if the client abandoned the socket. */
  | { type: 'socketClosed'; code: number | null };

/** The client's owner keeps the state: Redux in the app. */
export type SessionStore = {
  getState(): SessionState | null;
  /** Sections that did not change keep their identity. */
  setState(state: SessionState): void;
  setStatus(status: ConnectionStatus): void;
  /** Called only when a field changed; unchanged peers keep their identity. */
  setPeers(peers: Peer[]): void;
  setResumeData(resumeData: ResumeData): void;
  handleEvent(event: SessionEvent): void;
};

export type SessionClientOptions = {
  runtime: Runtime;
  api: ApiClient;
  store: SessionStore;
  code: string;
  deviceName: string;
  pin: string | null;
  resumeData: ResumeData;
};

export type DisplayClientOptions = SessionClientOptions & {
  displayKey: string | null;
};

export type ControllerClientOptions = SessionClientOptions & {
  pin: string;
  /** This device has just created the session, so it has no peers to await. */
  isNewSession: boolean;
};

/** Connects when it is created, with the status `connecting`. */
export type SessionClient = {
  /** Whole milliseconds, or null until a clock offset is known. */
  getSessionTime(): number | null;
  /** Restarts the backoff. Call it when the network changes. */
  reconnectNow(): void;
  /** Reports it to the peers; a return also checks the socket and the clock. */
  setForeground(isForeground: boolean): void;
  setBattery(battery: { percent: number; charging: boolean } | null): void;
  /** Frees this device's slot, and stops. */
  leave(): void;
  /** Stops without telling the peers. The store gets no further call. */
  stop(): void;
};

export type DisplayClient = SessionClient & {
  /** Sends a presence now, as the receipt for the state just drawn. */
  reportDrawn(): void;
};

export type ChangeOutcome = 'applied' | 'unchanged' | 'offline' | 'tooLarge';

export type ControllerClient = SessionClient & {
  applyChange(change: SessionChange): ChangeOutcome;
  disconnectDevice(deviceId: string): void;
  liftPinLockout(): void;
};
