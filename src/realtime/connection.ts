import type { Role } from '../domain/session/types';
import {
  createAdmittedSession,
  type AdmittedSession,
  type RoleHandler,
} from './admittedSession';
import { createBackoff } from './backoff';
import { createChannel, type Channel } from './channel';
import { getCloseReaction } from './closePolicy';
import type { SessionContext } from './context';
import {
  startJoinAttempt,
  type AttemptEnd,
  type JoinAttempt,
  type JoinSecret,
} from './joinAttempt';
import type { MessageOf } from './messages';
import { isFinalStatus, type StatusEvent } from './status';

const DENIED_RETRY_MS = 10_000;

type RoleOptions = {
  role: Role;
  /** For a join with no session token. Null if the device has none. */
  getJoinSecret(): JoinSecret | null;
  createHandler(channel: Channel): RoleHandler;
};

export type Connection = {
  /** Null while the device is not admitted. */
  getSession(): AdmittedSession | null;
  restartBackoff(): void;
  stop(): void;
};

/** Keeps one socket admitted, until a final status or `stop`. */
export const startConnection = (
  context: SessionContext,
  { role, getJoinSecret, createHandler }: RoleOptions,
): Connection => {
  const { runtime, api, store } = context;
  const backoff = createBackoff(runtime);
  const retryTimer = context.createTimer();
  let attempt: JoinAttempt | null = null;
  let session: AdmittedSession | null = null;

  const closeSocket = () => {
    const closedSession = session;
    session = null;
    attempt?.abandon();
    attempt = null;
    closedSession?.close();
  };

  const stop = () => {
    context.dispose();
    closeSocket();
  };

  const retryOrStop = (event: StatusEvent) => {
    // The relay has already held the attempt for 5 s, so retry promptly.
    if (event.type === 'hostAbsent') backoff.reset();
    retryTimer.start(
      connect,
      event.type === 'denied' ? DENIED_RETRY_MS : backoff.getNextDelay(),
    );
    context.updateStatus(event);
    if (isFinalStatus(context.getStatus())) stop();
  };

  const handleEnd = (end: AttemptEnd) => {
    closeSocket();
    const { event, shouldDiscardTokens } = getCloseReaction(end, {
      isOwner: store.getState()?.session.ownerId === api.deviceId,
      isResumingDisplay:
        role === 'display' && context.getResumeData().sessionToken !== null,
    });
    if (shouldDiscardTokens) {
      api.discardDeviceToken();
      context.updateResumeData({ sessionToken: null });
    }
    store.handleEvent({ type: 'socketClosed', code: end.code });
    retryOrStop(event);
  };

  const handleJoined = ({ sessionToken, publicUrl }: MessageOf<'joined'>) => {
    backoff.reset();
    const channel = createChannel(
      runtime,
      message => attempt?.send(message),
      () => handleEnd({ code: null }),
    );
    session = createAdmittedSession(context, channel, createHandler(channel));
    session.start();
    context.updateResumeData({ sessionToken, publicUrl });
    context.updateStatus({ type: 'syncStarted' });
  };

  const connect = () => {
    closeSocket();
    const { sessionToken } = context.getResumeData();
    const credential = sessionToken ? { sessionToken } : getJoinSecret();
    if (!credential) {
      const denial: AttemptEnd = { code: null, denialReason: 'pin' };
      return retryTimer.start(() => handleEnd(denial), 0);
    }
    retryTimer.cancel();
    attempt = startJoinAttempt(
      context,
      { role, credential },
      {
        onJoined: handleJoined,
        onMessage: message => session?.handleMessage(message),
        onEnd: handleEnd,
      },
    );
  };

  connect();

  return {
    getSession: () => session,
    restartBackoff: () => {
      backoff.reset();
      // A retry that is still opening probably started on the old network.
      const isFirstAttempt = context.getStatus().phase === 'connecting';
      if (isFirstAttempt || attempt?.isOpen() || context.isDisposed()) return;
      connect();
    },
    stop,
  };
};
