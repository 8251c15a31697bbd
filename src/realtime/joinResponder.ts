import {
  findDenialReason,
  getSlotHolders,
  holdsSlot,
} from '../domain/session/admission';
import type { DenialReason } from '../domain/session/types';
import { DENIAL_WINDOW_MS, PEER_DISCOVERY_MS } from './admittedSession';
import type { Channel } from './channel';
import type { SessionContext } from './context';
import type { MessageOf } from './messages';
import type { PinLockout } from './pinLockout';

type Join = MessageOf<'join'>;

type ResponderOptions = {
  expectedPinHash: string;
  pinLockout: PinLockout;
  expectsPeers: boolean;
};

/** Answers the joins that reach a controller over one socket. */
export const createJoinResponder = (
  context: SessionContext,
  channel: Channel,
  { expectedPinHash, pinLockout, expectsPeers }: ResponderOptions,
) => {
  const { runtime, api, store, roster, clock } = context;
  const queuedJoins: Join[] = [];
  /** The monotonic time of each device's last denial of a resumed join. */
  const evictionTimes = new Map<string, number>();
  let hasHeardPeers = !expectsPeers;
  let isSynced = false;

  const readSlotHolders = () => getSlotHolders(api.deviceId, roster.getPeers());

  const acceptJoin = (join: Join) => {
    const { socketId, deviceId, name, role, resumed } = join;
    const isNewDevice = !resumed && !holdsSlot(join, readSlotHolders());
    channel.send({ type: 'join_accepted', socketId });
    evictionTimes.delete(deviceId);
    roster.addPeer({ deviceId, name, role });
    if (isNewDevice && role === 'controller') {
      store.handleEvent({ type: 'controllerJoined', name });
    }
  };

  const denyJoin = (join: Join, reason: DenialReason) => {
    const { socketId, deviceId, name, role, resumed, pinHash } = join;
    const isAutomaticRetry = resumed && evictionTimes.has(deviceId);
    channel.send({ type: 'join_denied', socketId, reason });
    if (resumed) evictionTimes.set(deviceId, runtime.getMonotonicTime());
    if (reason === 'pin' && pinHash !== undefined) pinLockout.recordWrongPin();
    if (reason === 'limit' && !isAutomaticRetry) {
      store.handleEvent({ type: 'limitReached', name, role });
    }
  };

  const answerQueuedJoins = () => {
    const session = store.getState()?.session;
    const now = clock.getTime();
    if (!hasHeardPeers || !isSynced || !session || now === null) return;
    for (const join of queuedJoins.splice(0)) {
      const reason = findDenialReason(join, {
        session,
        expectedPinHash,
        isPinLockedOut: pinLockout.isLockedOut(),
        slotHolders: readSlotHolders(),
        now,
      });
      if (reason) denyJoin(join, reason);
      else acceptJoin(join);
    }
  };

  channel.createTimer().start(() => {
    hasHeardPeers = true;
    answerQueuedJoins();
  }, PEER_DISCOVERY_MS);

  return {
    handleJoin: (join: Join) => {
      queuedJoins.push(join);
      answerQueuedJoins();
    },
    handleSynced: () => {
      isSynced = true;
      answerQueuedJoins();
    },
    /**
     * The relay admits a resumed join before its denial arrives. The messages
     * that the device sends in between must not earn it a slot.
     */
    isEvicted: (deviceId: string) =>
      runtime.getMonotonicTime() - (evictionTimes.get(deviceId) ?? -Infinity) <
      DENIAL_WINDOW_MS,
  };
};
