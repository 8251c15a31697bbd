import type { Channel } from './channel';
import { SNAPSHOT_REPLY_RATE } from './throttle';

/** Returns the handler of `snapshot_request`, which throttles each requester. */
export const createSnapshotResponder = (
  channel: Channel,
  sendSnapshot: (recipientId: string) => void,
) => {
  const throttles = new Map<string, () => void>();

  return (requesterId: string) => {
    const requestReply =
      throttles.get(requesterId) ??
      channel.createThrottle(SNAPSHOT_REPLY_RATE, () =>
        sendSnapshot(requesterId),
      );
    throttles.set(requesterId, requestReply);
    requestReply();
  };
};
