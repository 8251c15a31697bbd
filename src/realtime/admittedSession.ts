import { isNewerVersion } from '../domain/session/merge';
import type { Channel } from './channel';
import { createClockSync } from './clockSync';
import type { SessionContext } from './context';
import { hasSender, type Sender, type ServerMessage } from './messages';
import { createPresence } from './presence';

/** How long after `joined` every connected peer has had time to answer. */
export const PEER_DISCOVERY_MS = 1000;
/** How long after a resumed join a controller can still deny it. */
export const DENIAL_WINDOW_MS = 5000;

/** What a display or a controller adds to one admitted socket. */
export type RoleHandler = {
  /** False if the device has no peers whose snapshots it should await. */
  expectsPeers: boolean;
  /** Whether `sender` belongs in the roster. */
  isPeer(sender: Sender): boolean;
  handleMessage(message: ServerMessage): void;
  /** Called just before the status becomes `online`. */
  onSynced?(): void;
  onClose?(): void;
};

export type AdmittedSession = ReturnType<typeof createAdmittedSession>;

/** The protocol that both roles run from `joined` until the socket ends. */
export const createAdmittedSession = (
  context: SessionContext,
  channel: Channel,
  role: RoleHandler,
) => {
  const { store, roster, clock, deviceName } = context;
  const presence = createPresence(context, channel);
  const clockSync = createClockSync(context, channel);
  // A controller sends its denial before its snapshot, so after a denial only
  // a controller's snapshot shows that this retry was accepted.
  const wasDenied = context.getStatus().phase === 'denied';
  let isAwaitingPeers = role.expectsPeers;
  let isAwaitingAck = false;
  let isSynced = false;

  const requestSnapshot = () =>
    channel.send({ type: 'snapshot_request', name: deviceName });

  const checkSync = () => {
    if (isSynced || isAwaitingPeers || isAwaitingAck) return;
    if (!store.getState()) return context.updateStatus({ type: 'hostAbsent' });
    if (clock.getMeasuredTime() === null) return;
    isSynced = true;
    role.onSynced?.();
    context.updateStatus({ type: 'synced' });
  };

  const handleMessage = (message: ServerMessage) => {
    if (hasSender(message) && role.isPeer(message))
      roster.recordMessage(message);
    role.handleMessage(message);
    switch (message.type) {
      case 'ack':
        channel.watchdog.handleAck(message.sequenceNumber);
        isAwaitingAck = false;
        break;
      case 'pong':
        clockSync.handlePong(message);
        break;
      case 'snapshot_request':
        // A returning controller has missed the receipts sent in its absence.
        if (message.role === 'controller') presence.sendPresence();
        break;
      case 'snapshot':
        if (!wasDenied || message.role === 'controller')
          isAwaitingPeers = false;
        break;
      case 'presence': {
        const version = store.getState() ?? { revision: 0, updatedBy: '' };
        if (isNewerVersion(message, version)) {
          channel.scheduleRepair(requestSnapshot);
        }
        break;
      }
    }
    checkSync();
  };

  const start = () => {
    requestSnapshot();
    clockSync.restart();
    presence.sendPresence();
    channel.createTimer().start(
      () => {
        isAwaitingPeers = false;
        checkSync();
      },
      wasDenied ? DENIAL_WINDOW_MS : PEER_DISCOVERY_MS,
    );
  };

  /** The status is `syncing` until an ack shows that no state is in transit. */
  const restartSync = () => {
    isSynced = false;
    isAwaitingAck = true;
    context.updateStatus({ type: 'syncStarted' });
    presence.sendPresence();
  };

  return {
    ...presence,
    start,
    restartSync,
    handleMessage,
    send: channel.send,
    restartClockSync: clockSync.restart,
    close: () => {
      channel.dispose();
      role.onClose?.();
    },
  };
};
