import type { DenialReason, Role } from '../domain/session/types';
import type { SessionContext } from './context';
import type { JoinMessage, MessageOf, ServerMessage } from './messages';
import { openRelaySocket, type RelaySocket } from './relaySocket';

/** For the handshake and the token. No longer than the relay waits for a join. */
const OPEN_TIMEOUT_MS = 5000;
/** The relay's own 5 s for a join response, and a round trip. */
const JOIN_TIMEOUT_MS = 8000;
const DENIED_CLOSE_CODE = 4403;

export type JoinSecret = { pinHash: string } | { displayKey: string };

type Credential = { sessionToken: string } | JoinSecret;

/** `code` is null if the client gave the socket up, or never opened one. */
export type AttemptEnd = { code: number | null; denialReason?: DenialReason };

type AttemptListener = {
  onJoined(message: MessageOf<'joined'>): void;
  /** Called only after onJoined. */
  onMessage(message: ServerMessage): void;
  /** Called at most once, and never after `abandon`. */
  onEnd(end: AttemptEnd): void;
};

export type JoinAttempt = RelaySocket & { isOpen(): boolean };

/** One socket, from fetching the device token to its close. */
export const startJoinAttempt = (
  { runtime, api, code, deviceName, createTimer }: SessionContext,
  { role, credential }: { role: Role; credential: Credential },
  listener: AttemptListener,
): JoinAttempt => {
  const timer = createTimer();
  const abortController = new AbortController();
  let socket: RelaySocket | null = null;
  let phase: 'opening' | 'joining' | 'admitted' | 'ended' = 'opening';

  const abandon = () => {
    phase = 'ended';
    timer.cancel();
    abortController.abort();
    socket?.abandon();
    socket = null;
  };

  const endAttempt = (end: AttemptEnd) => {
    if (phase === 'ended') return;
    abandon();
    listener.onEnd(end);
  };
  const failAttempt = () => endAttempt({ code: null });

  const handleMessage = (message: ServerMessage) => {
    if (message.type === 'join_denied') {
      endAttempt({ code: DENIED_CLOSE_CODE, denialReason: message.reason });
    } else if (phase === 'admitted') {
      listener.onMessage(message);
    } else if (message.type === 'joined') {
      phase = 'admitted';
      timer.cancel();
      listener.onJoined(message);
    }
  };

  const sendJoin = (deviceToken?: string) => {
    if (phase === 'ended') return;
    const { deviceId, instanceId } = api;
    const identity = { code, deviceId, instanceId, name: deviceName, role };
    const join: JoinMessage = {
      type: 'join',
      ...identity,
      ...credential,
      deviceToken,
    };
    phase = 'joining';
    timer.start(failAttempt, JOIN_TIMEOUT_MS);
    socket?.send(join);
  };

  // The handshake overlaps the token request, which saves a round trip.
  const tokenRequest =
    'sessionToken' in credential
      ? Promise.resolve(undefined)
      : api.getDeviceToken(abortController.signal);

  const openSocket = () => {
    if (phase === 'ended') return;
    socket = openRelaySocket(runtime, api.serverUrl, {
      onOpen: () => void tokenRequest.then(sendJoin).catch(failAttempt),
      onMessage: handleMessage,
      onClose: closeCode => endAttempt({ code: closeCode }),
    });
  };

  timer.start(failAttempt, OPEN_TIMEOUT_MS);
  tokenRequest.catch(failAttempt);
  // Deferred, so that the listener is never called before this function returns.
  Promise.resolve().then(openSocket).catch(failAttempt);

  return {
    send: message => socket?.send(message),
    isOpen: () => phase === 'joining' || phase === 'admitted',
    abandon,
  };
};
