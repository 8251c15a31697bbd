import { hashPin } from '../domain/session/joinCredentials';
import { isNewerVersion } from '../domain/session/merge';
import { decodePayload } from '../domain/session/payload';
import type { RoleHandler } from './admittedSession';
import type { Channel } from './channel';
import { startConnection } from './connection';
import { createSessionContext, type SessionContext } from './context';
import type { JoinSecret } from './joinAttempt';
import type { MessageOf } from './messages';
import { createSessionClient } from './sessionClient';
import { createSnapshotResponder } from './snapshotResponder';
import type { DisplayClient, DisplayClientOptions } from './types';

const createDisplayHandler = (
  context: SessionContext,
  channel: Channel,
): RoleHandler => {
  const { store, deviceName } = context;

  const adoptState = (message: MessageOf<'state' | 'snapshot'>) => {
    const { payload, signature } = message;
    const local = store.getState();
    const received = decodePayload(payload, local);
    if (!received || (local && isNewerVersion(local, received))) return;
    if (received !== local) store.setState(received);
    context.updateResumeData({ signedState: { payload, signature } });
  };

  const sendSnapshot = (recipientId: string) => {
    const { signedState } = context.getResumeData();
    if (!signedState) return;
    channel.send({
      type: 'snapshot',
      recipientId,
      name: deviceName,
      ...signedState,
    });
  };
  const answerSnapshotRequest = createSnapshotResponder(channel, sendSnapshot);

  return {
    expectsPeers: true,
    // Displays do not receive each other's heartbeats.
    isPeer: ({ role }) => role !== 'display',
    handleMessage: message => {
      if (message.type === 'snapshot_request') {
        answerSnapshotRequest(message.senderId);
      }
      if (message.type === 'state' || message.type === 'snapshot') {
        adoptState(message);
      }
    },
  };
};

export const createDisplayClient = (
  options: DisplayClientOptions,
): DisplayClient => {
  const { code, pin, displayKey } = options;
  const context = createSessionContext(options);

  const getJoinSecret = (): JoinSecret | null => {
    if (displayKey !== null) return { displayKey };
    if (pin !== null) return { pinHash: hashPin(code, pin) };
    const state = context.store.getState();
    return state && { displayKey: state.session.displayKey };
  };

  const connection = startConnection(context, {
    role: 'display',
    getJoinSecret,
    createHandler: channel => createDisplayHandler(context, channel),
  });

  return {
    ...createSessionClient(context, connection),
    reportDrawn: () => connection.getSession()?.sendReceipt(),
  };
};
