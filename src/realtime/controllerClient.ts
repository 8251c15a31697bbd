import { hashPin } from '../domain/session/joinCredentials';
import { stampChange } from '../domain/session/merge';
import { fitsPayloadLimit } from '../domain/session/payload';
import type { RoleHandler } from './admittedSession';
import type { Channel } from './channel';
import { startConnection } from './connection';
import { createSessionContext } from './context';
import { createDeliveryTracker } from './deliveryTracker';
import { createJoinResponder } from './joinResponder';
import type { MessageOf } from './messages';
import { createPinLockout } from './pinLockout';
import { createSessionClient } from './sessionClient';
import { createSnapshotResponder } from './snapshotResponder';
import { createStateSync, type StateSync } from './stateSync';
import type { ControllerClient, ControllerClientOptions } from './types';

export const createControllerClient = (
  options: ControllerClientOptions,
): ControllerClient => {
  const context = createSessionContext(options);
  const { api, store, clock, roster } = context;
  const pinHash = hashPin(options.code, options.pin);
  const pinLockout = createPinLockout(context);
  const delivery = createDeliveryTracker(context);
  let expectsPeers = !options.isNewSession;
  /** Of the latest admitted socket. */
  let currentStateSync: StateSync | null = null;

  const createHandler = (channel: Channel): RoleHandler => {
    const stateSync = createStateSync(context, channel, delivery);
    currentStateSync = stateSync;
    const answerSnapshotRequest = createSnapshotResponder(
      channel,
      stateSync.sendSnapshot,
    );
    const joinResponder = createJoinResponder(context, channel, {
      expectedPinHash: pinHash,
      pinLockout,
      expectsPeers,
    });

    const answerPing = ({ senderId, sentAt }: MessageOf<'ping'>) => {
      const sessionTime = clock.getMeasuredTime();
      if (sessionTime === null) return;
      channel.send({
        type: 'pong',
        recipientId: senderId,
        sentAt,
        sessionTime,
      });
    };

    return {
      expectsPeers,
      isPeer: ({ senderId }) => !joinResponder.isEvicted(senderId),
      handleMessage: message => {
        switch (message.type) {
          case 'join':
            return joinResponder.handleJoin(message);
          case 'state':
          case 'snapshot':
            return stateSync.mergeMessage(message);
          case 'snapshot_request':
            return answerSnapshotRequest(message.senderId);
          case 'ping':
            return answerPing(message);
        }
      },
      onSynced: () => {
        if (delivery.isPending()) stateSync.publishState();
        joinResponder.handleSynced();
      },
      onClose: () => {
        expectsPeers = true;
      },
    };
  };

  const connection = startConnection(context, {
    role: 'controller',
    getJoinSecret: () => ({ pinHash }),
    createHandler,
  });

  const sessionClient = createSessionClient(context, connection);

  return {
    ...sessionClient,
    setForeground: isForeground => {
      // A suspended app misses the other controllers' changes, and a change to
      // its stale copy would replace them in the merge.
      const canBeStale =
        isForeground &&
        !context.health.isForeground &&
        roster.getPeers().some(({ role }) => role === 'controller');
      sessionClient.setForeground(isForeground);
      if (canBeStale) connection.getSession()?.restartSync();
    },
    applyChange: change => {
      const isOnline = context.getStatus().phase === 'online';
      const state = store.getState();
      const now = clock.getTime();
      if (!isOnline || !state || now === null) return 'offline';
      const author = { deviceId: api.deviceId, now };
      const nextState = stampChange(state, change(state, now), author);
      if (nextState === state) return 'unchanged';
      if (!fitsPayloadLimit(nextState)) return 'tooLarge';
      delivery.recordChange();
      store.setState(nextState);
      currentStateSync?.publishState();
      return 'applied';
    },
    disconnectDevice: recipientId => {
      const session = connection.getSession();
      if (!session) return;
      session.send({ type: 'disconnect_device', recipientId });
      // The relay sends no `leave` for a device that has no socket.
      roster.removePeer(recipientId);
    },
    liftPinLockout: pinLockout.lift,
  };
};
