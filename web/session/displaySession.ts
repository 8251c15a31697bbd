import { createApiClient } from '../../src/api/client';
import { decodePayload } from '../../src/domain/session/payload';
import type { SessionState } from '../../src/domain/session/types';
import { createDisplayClient } from '../../src/realtime/displayClient';
import type {
  ConnectionStatus,
  DisplayClient,
  ResumeData,
} from '../../src/realtime/types';
import { writeMembership, type Membership } from '../storage/memberships';
import { clearPinFailures } from '../storage/pinAttempts';
import { getDeviceName, loadDeviceSecret } from './identity';
import { browserRuntime } from './runtime';

type SessionData = {
  membership: Membership;
  state: SessionState | null;
  status: ConnectionStatus;
};

/** A live view: the client's callbacks update its fields. */
export type DisplaySession = Readonly<
  SessionData & { client: DisplayClient; deviceId: string; deviceName: string }
>;

/**
 * Connects, and keeps the stored membership current. Calls `onChange` when the
 * state, the status or the clock offset has changed.
 */
export const startDisplaySession = (
  membership: Membership,
  onChange: () => void,
): DisplaySession => {
  const { code, pin, displayKey, resumeData } = membership;
  const api = createApiClient({
    runtime: browserRuntime,
    serverUrl: location.origin,
    deviceSecret: loadDeviceSecret(membership),
  });
  const deviceName = getDeviceName(api.deviceId);
  const { signedState } = resumeData;
  const session: SessionData = {
    membership,
    state: signedState && decodePayload(signedState.payload, null),
    status: { phase: 'connecting' },
  };

  const saveResumeData = (nextResumeData: ResumeData) => {
    const previous = session.membership;
    // The state holds the display key, which replaces the PIN.
    const secrets = nextResumeData.signedState ? { pin: null } : {};
    session.membership = {
      ...previous,
      ...secrets,
      resumeData: nextResumeData,
    };
    writeMembership(session.membership);
    if (nextResumeData.clockOffsetMs !== previous.resumeData.clockOffsetMs) {
      onChange();
    }
  };

  const client = createDisplayClient({
    runtime: browserRuntime,
    api,
    code,
    pin,
    displayKey,
    deviceName,
    resumeData,
    store: {
      getState: () => session.state,
      setState: state => {
        if (session.membership.pin !== null) clearPinFailures();
        session.state = state;
        onChange();
      },
      setStatus: status => {
        session.status = status;
        onChange();
      },
      setResumeData: saveResumeData,
      // A display shows neither its peers nor their events.
      setPeers: () => {},
      handleEvent: () => {},
    },
  });

  writeMembership(membership);
  return Object.assign(session, { client, deviceId: api.deviceId, deviceName });
};
